import { describe, expect, it } from 'vitest'
import { buildExportInspection, buildExportSite, buildExportViolation } from '../../../test/exportFactories'
import { convertToCers } from './convertToCers'
import type { ExportViolation } from './exportRecords'

function convertWithViolations(...overrides: Partial<ExportViolation>[]) {
  return convertToCers(buildExportInspection({ violations: overrides.map(buildExportViolation) }))
}

describe('convertToCers', () => {
  it.each([
    ['critical', '1'],
    ['major', '2'],
    ['minor', '9']
  ] as const)('maps severity %s to class %s', (severity, expectedClass) => {
    expect(convertWithViolations({ severity }).violations).toMatchObject([{ Class: expectedClass }])
  })

  it.each([
    ['routine', 'a'],
    ['follow_up', 'b'],
    ['complaint', 'b']
  ] as const)('maps purpose %s to type %s', (purpose, expectedType) => {
    expect(convertToCers(buildExportInspection({ purpose })).inspections).toMatchObject([{ Type: expectedType }])
  })

  it('derives a stable 32-character key from the violation id', () => {
    expect(convertWithViolations({ id: 'abc' }).violations).toMatchObject([
      { ViolationRegulatorKey: 'ba7816bf8f01cfea414140de5dae2223' }
    ])
  })

  it('reports a violation corrected on site as observed on the inspection date', () => {
    expect(convertWithViolations({ status: 'corrected_on_site' }).violations).toMatchObject([
      { ScheduledRTCOn: null, ActualRTCOn: '2027-01-11', ActualRTCQualifier: '2' }
    ])
  })

  it('reports an accepted proof as documented on its date', () => {
    const records = convertWithViolations({ correctedOn: '2027-01-20', correctionSource: 'documented' })

    expect(records.violations).toMatchObject([{ ActualRTCOn: '2027-01-20', ActualRTCQualifier: '1' }])
  })

  it('returns the inspection to compliance on the date of its last correction', () => {
    const records = convertWithViolations({ correctedOn: '2027-01-25' }, { correctedOn: '2027-01-20' })

    expect(records.inspections).toMatchObject([{ ViolationsRTCOn: '2027-01-25' }])
  })

  it('gives the inspection no compliance date while an omitted violation is open', () => {
    const records = convertWithViolations({ correctedOn: '2027-01-25' }, { cersViolationType: null })

    expect(records.inspections).toMatchObject([{ ViolationsRTCOn: null }])
  })

  it('does not report an item marked Not observed', () => {
    expect(convertWithViolations({ status: 'not_observed' })).toMatchObject({ violations: [], problems: [] })
  })

  it('returns nothing for an inspection type outside the CERS programs', () => {
    const records = convertToCers(buildExportInspection({ cersProgramElement: null }))

    expect(records).toEqual({ inspections: [], violations: [], problems: [] })
  })

  it.each([
    [null, 'missing_cers_id'],
    ['12-345', 'invalid_cers_id']
  ])('omits an inspection whose site has CERS ID %s, with problem %s', (cersId, code) => {
    const records = convertToCers(buildExportInspection({ site: buildExportSite({ cersId }) }))

    expect(records).toMatchObject({ inspections: [], violations: [], problems: [{ code, effect: 'omitted' }] })
  })

  it.each([
    [{ cersViolationType: null }, 'missing_violation_type'],
    [{ cersViolationType: '12345' }, 'invalid_violation_type'],
    [{ correctBy: null }, 'missing_date'],
    [{ correctBy: '2027-01-10' }, 'early_date']
  ])('omits a violation with %o, with problem %s', (overrides, code) => {
    expect(convertWithViolations(overrides)).toMatchObject({ violations: [], problems: [{ code, effect: 'omitted' }] })
  })

  it('keeps a comment of exactly 1,000 characters', () => {
    const comment = 'a'.repeat(1000)

    expect(convertWithViolations({ comment })).toMatchObject({ violations: [{ Comment: comment }], problems: [] })
  })

  it('shortens a longer comment and reports it', () => {
    expect(convertWithViolations({ comment: 'a'.repeat(1001) })).toMatchObject({
      violations: [{ Comment: `${'a'.repeat(999)}…` }],
      problems: [{ code: 'long_comment', effect: 'shortened' }]
    })
  })

  it('does not split a surrogate pair when it shortens a comment', () => {
    expect(convertWithViolations({ comment: '𠮷'.repeat(600) }).violations).toMatchObject([
      { Comment: `${'𠮷'.repeat(499)}…` }
    ])
  })
})
