import type { JSX } from 'hono/jsx/jsx-runtime'
import { Send } from 'lucide-static'
import { MAX_PROOF_PHOTO_COUNT, MAX_PROOF_PHOTO_MEGABYTES, PROOF_RATE_LIMIT } from '../../modules/proofs/proofLimits'
import type { Report, ViolationWithPhotos } from '../../modules/reports/findReport'
import { Button, Form, LinkButton, Notice, PageHeader, TextAreaField, TextField, type FormState } from '../components'
import { PublicPage } from '../portal/PublicPage'
import { REPORT_STYLESHEET } from './reportStylesheet'

export const PHOTO_LIMIT_TEXT = `up to ${MAX_PROOF_PHOTO_COUNT} JPEG or PNG photos of at most ${MAX_PROOF_PHOTO_MEGABYTES} MB each`

/** `refusal` explains a failure that no field can correct. */
export type ProofPageProps = {
  report: Report
  reportPath: string
  violation: ViolationWithPhotos
  form?: FormState
  refusal?: string
}

export function ProofPage({ report, reportPath, violation, form, refusal }: ProofPageProps): JSX.Element {
  return (
    <PublicPage agency={report.agency} title="Proof of correction" stylesheets={[REPORT_STYLESHEET]}>
      <PageHeader
        title="Proof of correction"
        description={report.site.name}
        parent={{ href: reportPath, label: 'Inspection report' }}
      />
      {refusal && <Notice tone="danger">{refusal}</Notice>}
      <section class="card stack-tight">
        <h2>{violation.title}</h2>
        <p class="multiline">{violation.correctiveAction}</p>
      </section>
      <Form class="card stack" state={form} enctype="multipart/form-data">
        <TextAreaField
          name="statement"
          label="What did you do to correct it?"
          hint="Say what was done, and when."
          rows={6}
        />
        <TextField
          name="photos"
          label="Photos"
          type="file"
          accept="image/jpeg,image/png"
          multiple
          isOptional
          hint={`Add ${PHOTO_LIMIT_TEXT}. Their location data is removed.`}
        />
        <p class="secondary">
          By sending this, you certify that the violation is corrected. Only {report.agency.name} sees your statement
          and photos. You can send {PROOF_RATE_LIMIT.requestCount} proofs an hour.
        </p>
        <div class="row actions">
          <Button variant="primary" icon={Send}>
            Send proof
          </Button>
          <LinkButton href={reportPath}>Cancel</LinkButton>
        </div>
      </Form>
    </PublicPage>
  )
}
