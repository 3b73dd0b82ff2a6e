import { describe, expect, test } from 'vitest'

import { computeFormulaResults, computeScore } from './computeFormulaResults'
import { buildDefinition, buildFields, buildViolation } from './testFactories'

describe('computeFormulaResults', () => {
  test('an inspection formula reads site and inspection values', () => {
    const fields = buildFields({
      definitions: [
        buildDefinition('capacity', { entity: 'site' }),
        buildDefinition('stored'),
        buildDefinition('free', { formula: 'capacity - stored' })
      ],
      values: [
        { defId: 'capacity', recordId: 'site', value: 500 },
        { defId: 'stored', recordId: 'inspection', value: 120 }
      ]
    })

    expect(computeFormulaResults(fields).get('inspection')?.[0]?.result).toEqual({ kind: 'value', value: 380 })
  })

  test("a violation formula reads the inspection's values and its own", () => {
    const fields = buildFields({
      definitions: [
        buildDefinition('rate'),
        buildDefinition('days', { entity: 'violation' }),
        buildDefinition('fee', { entity: 'violation', formula: 'rate * days' })
      ],
      violations: [buildViolation({ id: 'first' }), buildViolation({ id: 'second' })],
      values: [
        { defId: 'rate', recordId: 'inspection', value: 10 },
        { defId: 'days', recordId: 'first', value: 3 }
      ]
    })

    const results = computeFormulaResults(fields)

    expect(results.get('first')?.[0]?.result).toEqual({ kind: 'value', value: 30 })
    expect(results.get('second')?.[0]?.result).toEqual({ kind: 'blank', missingKey: 'days' })
  })

  test('a text value stored before the field became a number counts as missing', () => {
    const fields = buildFields({
      definitions: [buildDefinition('drums'), buildDefinition('gallons', { formula: 'drums * 55' })],
      values: [{ defId: 'drums', recordId: 'inspection', value: 'twelve' }]
    })

    expect(computeFormulaResults(fields).get('inspection')?.[0]?.result).toEqual({ kind: 'blank', missingKey: 'drums' })
  })
})

describe('computeScore', () => {
  test('returns the value of the formula with the key score', () => {
    const definitions = [buildDefinition('score', { formula: 'score = 100 − POINTS()' })]

    expect(computeScore(buildFields({ definitions, violations: [buildViolation({ points: 4 })] }))).toBe(96)
  })

  test.each([
    ['has another key', buildDefinition('total', { formula: '100' })],
    ['is inactive', buildDefinition('score', { formula: '100', active: false })],
    ['belongs to another inspection type', buildDefinition('score', { formula: '100', inspectionTypeIds: ['pool'] })],
    ['has no value', buildDefinition('score', { formula: '1 / 0' })]
  ])('returns null when the formula %s', (_, definition) => {
    expect(computeScore(buildFields({ definitions: [definition] }))).toBeNull()
  })
})
