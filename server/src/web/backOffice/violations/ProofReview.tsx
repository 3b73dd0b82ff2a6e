import type { JSX } from 'hono/jsx/jsx-runtime'
import { Check, Clock, Undo2 } from 'lucide-static'
import type { Violation } from '../../../database/schema'
import type { Proof } from '../../../modules/proofs/proofs'
import {
  Badge,
  Button,
  Card,
  ConfirmButton,
  DescriptionList,
  Form,
  formatDate,
  formatDateTime,
  Notice,
  SeverityBadge,
  TextAreaField,
  type FormState
} from '../../components'
import { PROOFS_PATH } from './ViolationTabs'

export type ProofRow = {
  proof: Proof
  violation: Violation
  siteName: string
  citedOn: string
  reviewerName: string | null
}

const STATUS_APPEARANCES = {
  pending: { tone: 'warning', icon: Clock, children: 'Waiting for review' },
  accepted: { tone: 'success', icon: Check, children: 'Accepted' },
  returned: { tone: 'neutral', icon: Undo2, children: 'Returned' }
} as const

export function ProofStatusBadge({ status }: Pick<Proof, 'status'>): JSX.Element {
  return <Badge {...STATUS_APPEARANCES[status]} />
}

function Decision({ proof, form }: { proof: Proof; form: FormState | undefined }) {
  return (
    <Card title="Your decision">
      <div class="row">
        <ConfirmButton
          id="accept-proof"
          action={`${PROOFS_PATH}/${proof.id}/accept`}
          variant="primary"
          icon={Check}
          label="Accept proof"
          title="Accept this proof?"
          confirmLabel="Accept"
        >
          <p>
            The violation is recorded as corrected on the day the proof was sent, for the owner, the public and CERS.
            This cannot be undone.
          </p>
        </ConfirmButton>
      </div>
      <Form state={form} action={`${PROOFS_PATH}/${proof.id}/return`}>
        <TextAreaField
          name="returnReason"
          label="Or return it with a reason"
          hint="The owner sees this and can send new proof."
          rows={3}
        />
        <div class="row">
          <Button icon={Undo2}>Return to owner</Button>
        </div>
      </Form>
    </Card>
  )
}

export function ProofReview({
  row,
  timeZone,
  form
}: {
  row: ProofRow
  timeZone: string
  form?: FormState
}): JSX.Element {
  const { proof, violation, citedOn, reviewerName } = row
  const photoPaths = proof.photoKeys.map((_, index) => `${PROOFS_PATH}/${proof.id}/photos/${index}`)
  return (
    <div class="detail-layout">
      <div class="stack">
        {proof.status === 'pending' && violation.correctedOn && (
          <Notice>
            This violation was already recorded as corrected on {formatDate(violation.correctedOn)}. Accepting keeps
            that date.
          </Notice>
        )}
        <Card title="The owner’s statement" actions={<ProofStatusBadge status={proof.status} />}>
          <p class="multiline">{proof.statement}</p>
          {photoPaths.length > 0 && (
            <div class="photo-grid">
              {photoPaths.map((path, index) => (
                <a href={path}>
                  <img src={path} alt={`Owner’s photo ${index + 1}`} />
                </a>
              ))}
            </div>
          )}
          <p class="secondary">Sent {formatDateTime(proof.createdAt, timeZone)}</p>
        </Card>
        <Card title={violation.title} actions={<SeverityBadge severity={violation.severity} />}>
          <DescriptionList
            entries={[
              ['Cited', <a href={`/admin/inspections/${violation.inspectionId}`}>{formatDate(citedOn)}</a>],
              ['Correct by', violation.correctBy && formatDate(violation.correctBy)],
              ['Code', violation.code]
            ]}
          />
          {violation.comment && <p class="multiline">{violation.comment}</p>}
          <div>
            <p class="secondary">Corrective action</p>
            <p class="multiline">{violation.correctiveAction}</p>
          </div>
        </Card>
      </div>
      {proof.reviewedAt ? (
        <Card title="Decision">
          <DescriptionList
            entries={[
              ['Reviewed by', reviewerName],
              ['Reviewed', formatDateTime(proof.reviewedAt, timeZone)],
              ['Reason', proof.returnReason]
            ]}
          />
        </Card>
      ) : (
        <Decision proof={proof} form={form} />
      )}
    </div>
  )
}
