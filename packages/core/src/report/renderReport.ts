import { INSPECTION_PURPOSE_LABELS } from '../labels'
import { COLORS, MARK } from '../tokens'
import { formatScore } from './formatScore'
import type { InspectionReport, ReportCorrection, ReportDetail } from './inspectionReport'
import { html, quoteCssString, type Markup } from './markup'
import { renderAcknowledgment } from './renderAcknowledgment'
import { renderDetails, renderViolations } from './renderViolations'
import { REPORT_STYLES } from './reportStyles'

function renderLetterhead({ agencyName, isFinal }: InspectionReport): Markup {
  return html`<header>
    <div class="letterhead">
      <svg viewBox="${MARK.viewBox}" aria-hidden="true">
        <path d="${MARK.diamondPath}" fill="${COLORS.light.brand}" />
        <path
          d="${MARK.checkPath}"
          fill="none"
          stroke="${COLORS.light.header}"
          stroke-width="${MARK.checkStrokeWidth}"
          stroke-linecap="round"
          stroke-linejoin="round"
        />
      </svg>
      <div>
        <p class="agency">${agencyName}</p>
        <h1>Inspection report</h1>
      </div>
    </div>
    ${
      !isFinal &&
      html`<p class="draft"><strong>Not yet final.</strong> This report can change until the inspector submits it.</p>`
    }
  </header>`
}

function renderSubject({ site, score }: InspectionReport): Markup {
  const hasBusinessName = site.businessName !== null && site.businessName !== site.name
  return html`<div class="subject">
    <div>
      <p class="site-name"><bdi>${site.name}</bdi></p>
      ${hasBusinessName && html`<p><bdi>${site.businessName}</bdi></p>`}
      <p><bdi>${site.address}</bdi></p>
    </div>
    ${
      score !== null &&
      html`<div class="score">
        <p class="label">Score</p>
        <strong>${formatScore(score)}</strong>
      </div>`
    }
  </div>`
}

function renderVisit(report: InspectionReport): Markup {
  const details = renderDetails([
    { label: 'Date', text: report.date },
    { label: 'Time in', text: report.timeIn ?? '—' },
    { label: 'Time out', text: report.timeOut ?? '—' },
    { label: 'Inspection', text: `${report.typeName} · ${INSPECTION_PURPOSE_LABELS[report.purpose]}` },
    { label: 'Inspector', text: report.inspectorName },
    { label: 'CERS ID', text: report.site.cersId ?? '—' }
  ])
  return html`<dl class="details">${details}</dl>`
}

function renderFields(fields: ReportDetail[]): Markup {
  return html`<section>
    <h2>Inspection details</h2>
    <dl class="details">${renderDetails(fields)}</dl>
  </section>`
}

function renderCorrections(corrections: ReportCorrection[]): Markup {
  const items = corrections.map(
    correction =>
      html`<li class="correction">
        <h3>${correction.title}</h3>
        <p class="secondary">${correction.code} · Cited ${correction.citedOn}</p>
      </li>`
  )
  return html`<section>
    <h2>Earlier violations found corrected</h2>
    <ul>
      ${items}
    </ul>
  </section>`
}

/** Returns the report as a self-contained HTML document for Letter paper, with all text escaped. */
export function renderReport(report: InspectionReport): string {
  const footerText = [report.site.name, report.date, !report.isFinal && 'Not yet final'].filter(Boolean).join(' · ')
  const footerRule = `@page { @bottom-left { content: ${quoteCssString(footerText)}; } }`
  const styleElement: Markup = { source: `<style>${REPORT_STYLES}${footerRule}</style>` }

  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Inspection report: ${report.site.name}, ${report.date}</title>
        ${styleElement}
      </head>
      <body>
        ${renderLetterhead(report)}
        <main>
          ${renderSubject(report)} ${renderVisit(report)} ${report.fields.length > 0 && renderFields(report.fields)}
          ${renderViolations(report.violations)}
          ${report.corrections.length > 0 && renderCorrections(report.corrections)} ${renderAcknowledgment(report)}
        </main>
      </body>
    </html>`.source
}
