import { describe, expect, test } from 'vitest'

import { findFormulaError, type FormulaDraft } from './findFormulaError'
import { buildDefinition } from './testFactories'

describe('findFormulaError', () => {
  const draft: FormulaDraft = { entity: 'inspection', key: 'gallons', formula: 'drums * 55', inspectionTypeIds: [] }

  test('returns null for a formula whose inputs exist', () => {
    expect(findFormulaError(draft, [buildDefinition('drums')])).toBeNull()
  })

  test('returns null when the formula and its input share an inspection type', () => {
    const inspectionTypeIds = ['waste']

    expect(
      findFormulaError({ ...draft, inspectionTypeIds }, [buildDefinition('drums', { inspectionTypeIds })])
    ).toBeNull()
  })

  test.each([
    ['is a text field', { type: 'text' as const }],
    ['belongs to violations', { entity: 'violation' as const }],
    ['exists on fewer inspection types', { inspectionTypeIds: ['waste'] }]
  ])('reports an input that %s', (_, overrides) => {
    expect(findFormulaError(draft, [buildDefinition('drums', overrides)])).toBe(
      'No number, yes/no or formula field has the key "drums".'
    )
  })

  test('reports a cycle through another formula', () => {
    expect(findFormulaError(draft, [buildDefinition('drums', { formula: 'gallons / 55' })])).toBe(
      'The formula "gallons" depends on a circular reference.'
    )
  })
})
