import { CERS_PROGRAM_ELEMENT_LABELS, INSPECTION_PURPOSE_LABELS } from '@placard/core'
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right'
import type { ReactElement } from 'react'

import { Banner } from '@/components/Banner'
import { RowGroup } from '@/components/Card'
import { ValueRow } from '@/components/ListRow'
import { Row } from '@/components/Row'
import { ScreenScrollView } from '@/components/Screen'
import { SectionLabel } from '@/components/SectionLabel'
import { StatusBadge, SyncBadge } from '@/components/StatusBadges'
import type { InspectionDetail } from '@/database/queries/inspectionDetail'
import { getTypeName, getUserName } from '@/domain/entities/describeInspection'
import { OpenViolationsBanner } from '@/features/OpenViolations/OpenViolationsBanner'
import { useServices } from '@/services'
import { formatDateWithWeekday, formatTimestamp, joinParts } from '@/utils/format'

import type { InspectionProps } from '../InspectionLoader'
import { SiteCard } from './SiteCard'

export function OverviewTab({ detail }: InspectionProps): ReactElement {
  const { inspection, site, settings } = detail
  const now = useServices().clock.now()
  const programElement = settings.inspectionTypes.find(type => type.id === inspection.typeId)?.cersProgramElement
  const timestamps = [
    { label: 'Time in', instant: inspection.startedAt },
    { label: 'Time out', instant: inspection.completedAt }
  ]

  return (
    <ScreenScrollView>
      <ReassignmentNotice detail={detail} />
      <SiteCard site={site} status={inspection.status} />
      <OpenViolationsBanner detail={detail} />

      <SectionLabel label="Inspection" />
      <RowGroup>
        <ValueRow
          label="Status"
          value={
            <Row isWrapping style={{ flexShrink: 1 }}>
              {inspection.syncState === 'synced' ? null : <SyncBadge state={inspection.syncState} />}
              <StatusBadge status={inspection.status} />
            </Row>
          }
        />
        <ValueRow
          label="Type"
          value={joinParts(getTypeName(settings, inspection.typeId), INSPECTION_PURPOSE_LABELS[inspection.purpose])}
        />
        <ValueRow label="Scheduled" value={formatDateWithWeekday(inspection.scheduledDate)} />
        <ValueRow label="Inspector" value={getUserName(settings, inspection.assignedUserId)} />
        {timestamps.map(({ label, instant }) =>
          instant ? <ValueRow key={label} label={label} value={formatTimestamp(instant, now)} /> : null
        )}
      </RowGroup>

      {programElement ? (
        <>
          <SectionLabel label="CERS reporting" />
          <RowGroup>
            <ValueRow label="Program" value={CERS_PROGRAM_ELEMENT_LABELS[programElement]} />
            <ValueRow label="Inspection type" value={inspection.purpose === 'routine' ? 'Routine' : 'Other'} />
            {site.cersFacilityType ? <ValueRow label="Facility type" value={site.cersFacilityType} /> : null}
          </RowGroup>
        </>
      ) : null}
    </ScreenScrollView>
  )
}

/** Who had the inspection before, and the reason that was given. */
function ReassignmentNotice({ detail: { inspection, settings } }: { detail: InspectionDetail }): ReactElement | null {
  const assignment = inspection.assignments.find(({ id }) => id === inspection.assignmentId)
  if (!assignment?.fromUserId) return null

  return (
    <Banner
      variant="card"
      tone="accent"
      icon={ArrowLeftRight}
      title={`Reassigned from ${getUserName(settings, assignment.fromUserId)}`}
      message={assignment.reason ?? 'No reason was given.'}
    />
  )
}
