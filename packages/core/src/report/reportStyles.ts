import { COLORS } from '../tokens'

const colors = COLORS.light

/** Uses borders and text colour only, because print dialogs omit backgrounds by default. */
export const REPORT_STYLES = `
@page {
  size: letter;
  margin: 0.6in 0.65in 0.7in;
  font: 8pt system-ui, sans-serif;
  color: ${colors.textSecondary};
  @bottom-right { content: 'Page ' counter(page) ' of ' counter(pages); white-space: nowrap; }
}
* { box-sizing: border-box; margin: 0; padding: 0; }
body {
  font: 10pt/1.4 system-ui, sans-serif;
  color: ${colors.text};
  overflow-wrap: anywhere;
}
h1 { font-size: 20pt; line-height: 1.15; }
h2 {
  margin-top: 18pt;
  padding-bottom: 4pt;
  border-bottom: 1.5pt solid ${colors.header};
  font-size: 11pt;
  break-after: avoid;
}
h3 { font-size: 10.5pt; }
dt, .label {
  font-size: 7.5pt;
  font-weight: 700;
  letter-spacing: 0.05em;
  text-transform: uppercase;
  color: ${colors.textSecondary};
}
dd, .statement { white-space: pre-line; }
ol, ul { list-style: none; }
.secondary { color: ${colors.textSecondary}; }

.letterhead { display: flex; gap: 12pt; align-items: center; padding-bottom: 10pt; border-bottom: 3pt solid ${colors.header}; }
.letterhead svg { flex: none; width: 42pt; height: 42pt; }
.agency { font-size: 11pt; font-weight: 600; }
.draft { margin-top: 10pt; padding: 6pt 10pt; border: 1.5pt dashed ${colors.warning}; color: ${colors.warning}; }

.subject { display: flex; gap: 16pt; justify-content: space-between; align-items: center; margin: 14pt 0; }
.site-name { font-size: 15pt; font-weight: 700; line-height: 1.25; }
.score { flex: none; min-width: 72pt; padding: 6pt 12pt; border: 1.5pt solid ${colors.header}; text-align: center; }
.score strong { font-size: 24pt; line-height: 1.1; font-variant-numeric: tabular-nums; }

.details { display: flex; flex-wrap: wrap; padding: 1px 0 0 1px; }
h2 + .details { margin-top: 8pt; }
.details > div { flex: 1 1 30%; margin: -1px 0 0 -1px; padding: 5pt 8pt; border: 1px solid ${colors.inputBorder}; break-inside: avoid; }

.summary { padding: 8pt 0; break-after: avoid; }
.violation { position: relative; padding: 9pt 0 9pt 24pt; border-top: 1px solid ${colors.border}; break-inside: avoid; }
.number { position: absolute; left: 0; font-size: 10.5pt; font-weight: 700; font-variant-numeric: tabular-nums; }
.violation-heading { display: flex; gap: 4pt 12pt; justify-content: space-between; align-items: flex-start; }
.tags { display: flex; flex: none; gap: 4pt; }
.tag { padding: 1pt 5pt; border: 1px solid; border-radius: 2pt; font-size: 8pt; font-weight: 700; white-space: nowrap; }
.critical, .out { color: ${colors.danger}; }
.major, .repeat { color: ${colors.warning}; }
.minor, .not_observed { color: ${colors.textSecondary}; }
.corrected_on_site { color: ${colors.success}; }
.findings > div { display: flex; gap: 0 10pt; align-items: baseline; margin-top: 4pt; }
.findings dt { flex: none; width: 96pt; }
.photos { display: grid; grid-template-columns: repeat(3, 1fr); gap: 6pt; margin-top: 8pt; }
.photos img { display: block; width: 100%; height: 1.55in; object-fit: contain; border: 1px solid ${colors.border}; }
.missing-photo { padding: 8pt; border: 1px dashed ${colors.border}; font-size: 8pt; color: ${colors.textSecondary}; }
.photos figcaption { margin-top: 2pt; font-size: 8pt; color: ${colors.textSecondary}; }
.photos figure, .correction, .acknowledgment { break-inside: avoid; }
.correction { padding: 6pt 0; }
.correction + .correction { border-top: 1px solid ${colors.border}; }

.acknowledgment > p { margin-top: 8pt; }
.signatories { display: grid; grid-template-columns: 1fr 1fr; gap: 10pt 28pt; }
.signature { display: flex; align-items: flex-end; height: 66pt; margin-bottom: 3pt; padding-bottom: 2pt; border-bottom: 1px solid ${colors.text}; }
.signature svg { width: 160pt; height: 64pt; }

@media screen {
  html { background: ${colors.background}; }
  body { max-width: 8.5in; margin: 24px auto; padding: 0.65in; border: 1px solid ${colors.border}; background: ${colors.surface}; }
}
@media screen and (max-width: 600px) {
  body { margin: 0; padding: 16px; border: 0; font-size: 11pt; }
  .details > div { flex-basis: 45%; }
  .violation-heading, .findings > div { flex-direction: column; }
  .tags { flex-wrap: wrap; }
  .findings dt { width: auto; }
  .photos { grid-template-columns: 1fr 1fr; }
  .signatories { grid-template-columns: 1fr; }
}
`
