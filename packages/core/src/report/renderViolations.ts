import { SEVERITY_LABELS, VIOLATION_STATUS_LABELS } from '../labels'
import type { ReportDetail, ReportPhoto, ReportViolation } from './inspectionReport'
import { html, type Markup } from './markup'
import { sortViolations } from './sortViolations'
import { formatCount, summarizeViolations } from './summarizeViolations'

/** `bdi` keeps right-to-left text from reordering the text around it. */
export function renderDetails(details: ReportDetail[]): Markup[] {
  return details
    .filter(detail => detail.text !== '')
    .map(
      detail =>
        html`<div>
          <dt>${detail.label}</dt>
          <dd><bdi>${detail.text}</bdi></dd>
        </div>`
    )
}

function renderPhoto(photo: ReportPhoto, violationTitle: string): Markup {
  const image = photo.url
    ? html`<img src="${photo.url}" alt="Photo for: ${violationTitle}" />`
    : html`<p class="missing-photo">This photo is on the online report only.</p>`

  return html`<figure>${image} ${photo.caption && html`<figcaption><bdi>${photo.caption}</bdi></figcaption>`}</figure>`
}

function renderViolation(violation: ReportViolation, index: number): Markup {
  const hasPoints = violation.points > 0 && violation.status !== 'not_observed'
  const references = [violation.code, violation.citation, hasPoints && formatCount(violation.points, 'point')]
  const findings = renderDetails([
    { label: 'Observation', text: violation.comment },
    { label: 'Corrective action', text: violation.correctiveAction },
    { label: 'Correct by', text: violation.status === 'out' ? (violation.correctBy ?? '') : '' },
    ...violation.fields
  ])
  const photos = violation.photos.map(photo => renderPhoto(photo, violation.title))

  return html`<li class="violation">
    <span class="number">${index + 1}.</span>
    <div class="violation-heading">
      <div>
        <h3>${violation.title}</h3>
        <p class="secondary">${references.filter(Boolean).join(' · ')}</p>
      </div>
      <p class="tags">
        ${violation.isRepeat && html`<span class="tag repeat">Repeat</span>`}
        <span class="tag ${violation.severity}">${SEVERITY_LABELS[violation.severity]}</span>
        <span class="tag ${violation.status}">${VIOLATION_STATUS_LABELS[violation.status]}</span>
      </p>
    </div>
    ${findings.length > 0 && html`<dl class="findings">${findings}</dl>`}
    ${photos.length > 0 && html`<div class="photos">${photos}</div>`}
  </li>`
}

export function renderViolations(violations: ReportViolation[]): Markup {
  return html`<section>
    <h2>Violations</h2>
    <p class="summary">${summarizeViolations(violations)}</p>
    <ol>
      ${sortViolations(violations).map(renderViolation)}
    </ol>
  </section>`
}
