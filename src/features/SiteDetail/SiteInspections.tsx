import { formatScore } from '@placard/core'
import { useRouter } from 'expo-router'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactElement } from 'react'

import { Badge } from '@/components/Badge'
import { Card, RowGroup } from '@/components/Card'
import { Icon } from '@/components/Icon'
import { ListRow } from '@/components/ListRow'
import { Row } from '@/components/Row'
import { SectionLabel } from '@/components/SectionLabel'
import { StatusBadge } from '@/components/StatusBadges'
import { Text } from '@/components/Text'
import { listInspectionSummaries } from '@/database/queries/inspectionSummaries'
import type { Settings, Site } from '@/domain/entities/records'
import { useLocalQuery } from '@/hooks/useLocalQuery'
import { formatDate, joinParts } from '@/utils/format'

import { formatInspectionKind, formatViolationCount } from './describePastInspection'

/** The site's inspections on this phone that are not yet part of its history. */
export function CurrentInspections({ site }: { site: Site }): ReactElement | null {
  const router = useRouter()
  const { data = [] } = useLocalQuery(['inspectionSummaries', site.id], database =>
    listInspectionSummaries(database, site.id)
  )
  const inspections = data.filter(({ id }) => !site.history.some(pastInspection => pastInspection.id === id))
  if (inspections.length === 0) return null

  return (
    <>
      <SectionLabel label="Current inspections" />
      <RowGroup>
        {inspections.map(({ id, typeName, scheduledDate, assigneeName, status }) => (
          <ListRow
            key={id}
            title={typeName}
            subtitle={joinParts(formatDate(scheduledDate), assigneeName)}
            trailing={<StatusBadge status={status} />}
            onPress={() => router.navigate(`/inspections/${id}`)}
          />
        ))}
      </RowGroup>
    </>
  )
}

export function InspectionHistory({ site, settings }: { site: Site; settings: Settings }): ReactElement {
  const router = useRouter()

  return (
    <>
      <SectionLabel label="Inspection history" />
      {site.history.length === 0 ? (
        <Card>
          <Text color="textSecondary">No inspection has been submitted for this site yet.</Text>
        </Card>
      ) : (
        <RowGroup>
          {site.history.map(inspection => (
            <ListRow
              key={inspection.id}
              title={formatDate(inspection.inspectedOn)}
              subtitle={`${formatInspectionKind(inspection, settings)}\n${formatViolationCount(inspection)}`}
              trailing={
                <Row>
                  {inspection.score === null ? null : <Badge label={`Score ${formatScore(inspection.score)}`} />}
                  <Icon icon={ChevronRight} color="textSecondary" />
                </Row>
              }
              onPress={() => router.navigate(`/sites/${site.id}/history/${inspection.id}`)}
            />
          ))}
        </RowGroup>
      )}
    </>
  )
}
