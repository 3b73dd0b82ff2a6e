import { canReassign, computeScore, formatCount, formatScore, INSPECTION_PURPOSE_LABELS } from '@placard/core'
import type { JSX } from 'hono/jsx/jsx-runtime'
import { ArrowLeftRight, CalendarDays } from 'lucide-static'
import type { Dependencies } from '../../../dependencies'
import { Card, ConfirmButton, DescriptionList, formatDateTime, LinkButton, Notice } from '../../components'
import type { BackOfficeContext } from '../context'
import { renderPage } from '../renderPage'
import { OwnerLinkPanel } from '../reports/OwnerLinkPanel'
import { CorrectionsCard, FieldsCard, NotesAndPhotosCard, SignatureCard, ViolationsCard } from './FindingCards'
import { AssignmentsCard, AUDIT_TRAIL_ID, AuditTrailCard } from './HistoryCards'
import { loadInspection } from './inspectionChanges'
import { type InspectionRow, InspectorName, isOpen, ScheduledDate, StatusBadge } from './inspectionTable'
import { type InspectionDetail, loadInspectionDetail } from './loadInspectionDetail'

function InspectionActions({ row: { inspection, inspectorName } }: { row: InspectionRow }): JSX.Element {
  const path = `/admin/inspections/${inspection.id}`
  return (
    <>
      <LinkButton href={`${path}/reschedule`} icon={CalendarDays}>
        Reschedule
      </LinkButton>
      {canReassign(inspection.status) && (
        <LinkButton href={`${path}/reassign`} icon={ArrowLeftRight}>
          Reassign
        </LinkButton>
      )}
      <ConfirmButton id="cancel" action={`${path}/cancel`} label="Cancel inspection" title="Cancel this inspection?">
        <p>
          {inspectorName} will not be able to finish or submit it. What has synced stays on this page. This cannot be
          undone.
        </p>
      </ConfirmButton>
    </>
  )
}

function SummaryCard({
  row,
  detail,
  today
}: {
  row: InspectionRow
  detail: InspectionDetail
  today: string
}): JSX.Element {
  const { inspection } = row
  const formatInstant = (instant: Date | null) => instant && formatDateTime(instant, detail.timeZone)
  const isSubmitted = inspection.status === 'submitted'
  const score = isSubmitted || inspection.status === 'assigned' ? inspection.score : computeScore(detail.fields)
  return (
    <Card title="Details" actions={<StatusBadge inspection={inspection} />}>
      <DescriptionList
        entries={[
          ['Site', <a href={`/admin/sites/${inspection.siteId}`}>{row.siteAddress}</a>],
          ['Inspector', <InspectorName row={row} />],
          ['Scheduled for', <ScheduledDate inspection={inspection} today={today} />],
          [isSubmitted ? 'Score' : 'Score so far', score === null ? null : <strong>{formatScore(score)}</strong>],
          ['Started', formatInstant(inspection.startedAt)],
          ['Completed', formatInstant(inspection.completedAt)],
          ['Submitted', formatInstant(inspection.submittedAt)],
          ['Cancelled', formatInstant(inspection.cancelledAt)],
          [
            'Follows up',
            inspection.followUpOfId && (
              <a href={`/admin/inspections/${inspection.followUpOfId}`}>The earlier inspection</a>
            )
          ]
        ]}
      />
    </Card>
  )
}

export async function renderInspection(dependencies: Dependencies, context: BackOfficeContext): Promise<Response> {
  const row = await loadInspection(context)
  const { inspection } = row
  const detail = await loadInspectionDetail(context, inspection)
  return renderPage(
    context,
    {
      title: row.siteName,
      description: `${row.typeName} · ${INSPECTION_PURPOSE_LABELS[inspection.purpose]} inspection`,
      parent: { href: '/admin/inspections', label: 'Inspections' },
      actions: isOpen(inspection) && <InspectionActions row={row} />
    },
    <>
      {detail.refusedCount > 0 && (
        <Notice tone="warning">
          {formatCount(detail.refusedCount, 'edit')} from a phone could not be applied.{' '}
          <a href={`?edits=refused#${AUDIT_TRAIL_ID}`}>See what was refused</a>
        </Notice>
      )}
      <div class="detail-layout">
        <div class="stack">
          <SummaryCard row={row} detail={detail} today={context.var.today} />
          <ViolationsCard detail={detail} />
          <CorrectionsCard detail={detail} />
          <FieldsCard detail={detail} />
          <NotesAndPhotosCard detail={detail} />
        </div>
        <div class="stack">
          {inspection.status === 'submitted' && (
            <OwnerLinkPanel dependencies={dependencies} agency={context.var.agency} inspectionId={inspection.id} />
          )}
          <SignatureCard detail={detail} />
          <AssignmentsCard detail={detail} />
          <AuditTrailCard detail={detail} url={context.req.url} />
        </div>
      </div>
    </>
  )
}
