import { SIGNATURE_VIEW_BOX } from '../records'
import type { InspectionReport, ReportSignature } from './inspectionReport'
import { html, type Markup } from './markup'

function renderSignature(signature: ReportSignature): Markup {
  if (signature.outcome === 'declined') return html`<strong>Declined to sign</strong>`

  const { width, height } = SIGNATURE_VIEW_BOX
  return html`<svg viewBox="0 0 ${width} ${height}" role="img" aria-label="Signature of ${signature.name}">
    <path
      d="${signature.path}"
      fill="none"
      stroke="currentColor"
      stroke-width="4"
      stroke-linecap="round"
      stroke-linejoin="round"
    />
  </svg>`
}

/** Without a signature the line stays blank, so that a printed copy can be signed in ink. */
export function renderAcknowledgment({ signature, inspectorName, agencyName }: InspectionReport): Markup {
  return html`<section class="acknowledgment">
    <h2>Acknowledgment</h2>
    <p class="secondary">A signature acknowledges receipt of this report. It is not an admission of any violation.</p>
    <div class="signatories">
      <div>
        <div class="signature">${signature && renderSignature(signature)}</div>
        <p class="label">Person in charge</p>
        ${
          signature &&
          html`<p><bdi>${[signature.name, signature.title].filter(Boolean).join(', ')}</bdi></p>
            <p class="secondary">${signature.recordedAt}</p>`
        }
      </div>
      <div>
        <div class="signature"><bdi>${inspectorName}</bdi></div>
        <p class="label">Inspector</p>
        <p>${agencyName}</p>
      </div>
    </div>
  </section>`
}
