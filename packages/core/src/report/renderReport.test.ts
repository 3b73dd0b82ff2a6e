import { describe, expect, it } from 'vitest'
import type { InspectionReport, ReportViolation } from './inspectionReport'
import { renderReport } from './renderReport'

function buildViolation(overrides: Partial<ReportViolation> = {}): ReportViolation {
  return {
    code: 'RF-7',
    title: 'Cold food held at 41°F or below',
    citation: 'HSC 113996',
    severity: 'major',
    status: 'out',
    points: 4,
    isRepeat: false,
    comment: 'Noodles measured 52°F.',
    correctiveAction: 'Repair the cooler.',
    correctBy: 'Feb 10, 2027',
    fields: [],
    photos: [],
    ...overrides
  }
}

function buildReport(overrides: Partial<InspectionReport> = {}): InspectionReport {
  return {
    agencyName: 'Alder County',
    isFinal: true,
    site: { name: 'Juniper Noodle House', businessName: null, address: '77 Market St', cersId: '10012345' },
    typeName: 'Retail food',
    purpose: 'routine',
    inspectorName: 'Dana Okafor',
    date: 'Jan 11, 2027',
    timeIn: '9:12 AM',
    timeOut: '10:40 AM',
    score: 96,
    fields: [],
    violations: [buildViolation()],
    corrections: [],
    signature: null,
    ...overrides
  }
}

describe('renderReport', () => {
  it.each(['Alder County', '77 Market St', '10012345', '9:12 AM', '10:40 AM', 'Dana Okafor'])(
    'prints the visit detail %s',
    text => {
      expect(renderReport(buildReport())).toContain(text)
    }
  )

  it.each(['RF-7 · HSC 113996 · 4 points', 'Noodles measured 52°F.', 'Repair the cooler.', 'Feb 10, 2027'])(
    'prints the violation detail %s',
    text => {
      expect(renderReport(buildReport())).toContain(text)
    }
  )

  it('prints a score of 0', () => {
    expect(renderReport(buildReport({ score: 0 }))).toContain('<strong>0</strong>')
  })

  it('rounds a fractional score to two decimals', () => {
    expect(renderReport(buildReport({ score: 200 / 3 }))).toContain('<strong>66.67</strong>')
  })

  it('omits the score when there is none', () => {
    expect(renderReport(buildReport({ score: null }))).not.toContain('Score')
  })

  it('marks an unsubmitted report as not yet final', () => {
    expect(renderReport(buildReport({ isFinal: false }))).toContain('Not yet final')
  })

  it('leaves a submitted report unmarked', () => {
    expect(renderReport(buildReport())).not.toContain('Not yet final')
  })

  it('does not count an item marked Not observed as a violation', () => {
    const report = buildReport({ violations: [buildViolation({ status: 'not_observed' })] })

    expect(renderReport(report)).toContain('No violations were found during this inspection.')
  })

  it('lists violations that are Out first, the most severe first', () => {
    const violations = [
      buildViolation({ title: 'Fixed', status: 'corrected_on_site', severity: 'critical' }),
      buildViolation({ title: 'Minor', severity: 'minor' }),
      buildViolation({ title: 'Critical', severity: 'critical' })
    ]

    const titles = renderReport(buildReport({ violations })).match(/(?<=<h3>)\w+/g)

    expect(titles).toEqual(['Critical', 'Minor', 'Fixed'])
  })

  it('flags a repeat violation', () => {
    expect(renderReport(buildReport({ violations: [buildViolation({ isRepeat: true })] }))).toContain('>Repeat<')
  })

  it('lists an earlier violation that was found corrected', () => {
    const corrections = [{ code: 'RF-2', title: 'Sink stocked', citedOn: 'Dec 14, 2026' }]

    expect(renderReport(buildReport({ corrections }))).toContain('RF-2 · Cited Dec 14, 2026')
  })

  it('draws the signature', () => {
    const report = buildReport({
      signature: { outcome: 'signed', name: 'Mei Lin', title: null, path: 'M1 2L3 4', recordedAt: 'Jan 11, 2027' }
    })

    expect(renderReport(report)).toContain('d="M1 2L3 4"')
  })

  it('records a refusal to sign', () => {
    const report = buildReport({
      signature: { outcome: 'declined', name: null, title: null, recordedAt: 'Jan 11, 2027' }
    })

    expect(renderReport(report)).toContain('Declined to sign')
  })

  it('escapes markup in every text, attribute and the page footer', () => {
    const text = '"></style><script>alert(1)</script>'
    const fields = [{ label: text, text }]
    const photos = [{ url: text, caption: text }]
    const report = buildReport({
      agencyName: text,
      site: { name: text, businessName: `${text} LLC`, address: text, cersId: text },
      typeName: text,
      inspectorName: text,
      fields,
      violations: [buildViolation({ code: text, title: text, comment: text, correctiveAction: text, fields, photos })],
      corrections: [{ code: text, title: text, citedOn: text }],
      signature: { outcome: 'signed', name: text, title: text, path: text, recordedAt: text }
    })

    expect(renderReport(report)).not.toContain('<script')
  })
})
