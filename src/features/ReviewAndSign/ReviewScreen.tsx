import { INSPECTION_PURPOSE_LABELS, sortViolations, summarizeViolations } from '@placard/core'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import FileClock from 'lucide-react-native/icons/file-clock'
import Lock from 'lucide-react-native/icons/lock'
import type { ReactElement } from 'react'

import { Banner } from '@/components/Banner'
import { RowGroup } from '@/components/Card'
import { ListRow, ValueRow } from '@/components/ListRow'
import { Screen, ScreenScrollView } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { SectionLabel } from '@/components/SectionLabel'
import { Text } from '@/components/Text'
import { buildReport, listReportFields } from '@/domain/useCases/reports/buildReport'
import { InspectionLoader, type InspectionProps } from '@/features/InspectionDetail/InspectionLoader'
import { ScoreTile } from '@/features/InspectionDetail/ScoreTile'
import { RecordedViolationCard } from '@/features/InspectionDetail/violations/RecordedViolationCard'
import { useGoBack } from '@/hooks/useGoBack'
import { joinParts } from '@/utils/format'

import { ReviewActionBar } from './ReviewActionBar'
import { SignatureSection } from './SignatureSection'

export function ReviewScreen(): ReactElement {
  return <InspectionLoader title="Report" Content={Review} />
}

/** Shows only what the owner gets, because the inspector hands the phone over to sign. */
function Review({ detail, isEditable }: InspectionProps): ReactElement {
  const { inspection } = detail
  const report = buildReport(detail, new Map())
  const reportFields = listReportFields(detail)
  const isAwaitingSubmission = isEditable && inspection.status === 'completed'

  return (
    <Screen>
      <ScreenHeader
        title={isAwaitingSubmission ? 'Review and sign' : 'Report'}
        subtitle={report.agencyName}
        onBack={useGoBack()}
        trailing={report.score === null ? null : <ScoreTile result={{ kind: 'value', value: report.score }} />}
      />
      {report.isFinal ? (
        <Banner tone="success" icon={Lock} title="Final report." message="It can no longer be changed." />
      ) : (
        <Banner tone="warning" icon={FileClock} title="Not yet final." message="The owner’s copy." />
      )}
      <ScreenScrollView>
        <RowGroup>
          <ListRow title={report.site.name} subtitle={report.site.address} />
          <ValueRow label="Inspection" value={joinParts(report.typeName, INSPECTION_PURPOSE_LABELS[report.purpose])} />
          <ValueRow label="Date" value={joinParts(report.date, report.timeIn)} />
          <ValueRow label="Inspector" value={report.inspectorName} />
        </RowGroup>

        <SectionLabel label="Findings" />
        <Text weight={600}>{summarizeViolations(inspection.violations)}</Text>
        {sortViolations(inspection.violations).map(violation => (
          <RecordedViolationCard
            key={violation.id}
            detail={detail}
            violation={violation}
            fields={reportFields.filter(field => field.recordId === violation.id)}
          />
        ))}

        {report.corrections.length > 0 ? (
          <>
            <SectionLabel label="Earlier violations now corrected" />
            <RowGroup>
              {report.corrections.map(({ code, title, citedOn }, index) => (
                <ListRow key={index} icon={CircleCheck} title={title} subtitle={joinParts(code, `Cited ${citedOn}`)} />
              ))}
            </RowGroup>
          </>
        ) : null}

        {report.fields.length > 0 ? (
          <>
            <SectionLabel label="Details" />
            <RowGroup>
              {report.fields.map(({ label, text }, index) => (
                <ValueRow key={index} label={label} value={text} />
              ))}
            </RowGroup>
          </>
        ) : null}

        <SignatureSection inspectionId={inspection.id} signature={report.signature} canSign={isAwaitingSubmission} />
      </ScreenScrollView>
      <ReviewActionBar detail={detail} canSubmit={isAwaitingSubmission} />
    </Screen>
  )
}
