import type { JSX } from 'hono/jsx/jsx-runtime'
import { X } from 'lucide-static'
import type { EditRecord } from '../../../database/schema'
import { Badge, Card, formatDateTime, Pagination } from '../../components'
import { describeEdit } from './describeEdit'
import type { InspectionDetail } from './loadInspectionDetail'

export const AUDIT_TRAIL_ID = 'audit-trail'

export function AssignmentsCard({
  detail: { assignments, namesById, timeZone }
}: {
  detail: InspectionDetail
}): JSX.Element {
  return (
    <Card title="Assignments">
      <ol class="card-list">
        {assignments.map(({ toUserId, fromUserId, source, reason, createdAt }) => (
          <li>
            <p>
              <strong>{namesById.get(toUserId)}</strong>
              {fromUserId && `, from ${namesById.get(fromUserId)}`}
              {source === 'schedule' && ', by the schedule'}
            </p>
            <p class="secondary">{formatDateTime(createdAt, timeZone)}</p>
            {reason && <p class="audit-detail secondary multiline">{reason}</p>}
          </li>
        ))}
      </ol>
    </Card>
  )
}

function EditItem({ detail, record }: { detail: InspectionDetail; record: EditRecord }): JSX.Element {
  const { namesById, fields, timeZone } = detail
  const { action, details, refusalReason } = describeEdit(record, { namesById, definitions: fields.definitions })
  return (
    <li>
      <div class="row row-spread">
        <strong>{action}</strong>
        {refusalReason && (
          <Badge tone="danger" icon={X}>
            Refused
          </Badge>
        )}
      </div>
      <p class="secondary">
        {namesById.get(record.userId)} · {formatDateTime(record.createdAt, timeZone)}
      </p>
      {refusalReason && <p class="secondary text-danger">{refusalReason}</p>}
      {details.length > 0 && <p class="audit-detail secondary multiline">{details.join('\n')}</p>}
    </li>
  )
}

export function AuditTrailCard({ detail, url }: { detail: InspectionDetail; url: string }): JSX.Element {
  const { editPage, showsRefusedOnly } = detail
  return (
    <div id={AUDIT_TRAIL_ID}>
      <Card
        title={showsRefusedOnly ? 'Audit trail: refused edits' : 'Audit trail'}
        actions={showsRefusedOnly && <a href={`?edits=all#${AUDIT_TRAIL_ID}`}>Show all edits</a>}
      >
        {editPage.rows.length === 0 ? (
          <p class="secondary">No edits are recorded.</p>
        ) : (
          <ol class="card-list">
            {editPage.rows.map(record => (
              <EditItem detail={detail} record={record} />
            ))}
          </ol>
        )}
        <Pagination url={url} page={editPage} fragment={`#${AUDIT_TRAIL_ID}`} />
      </Card>
    </div>
  )
}
