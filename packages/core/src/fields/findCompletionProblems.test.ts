import { describe, expect, test } from 'vitest'

import { findCompletionProblems } from './findCompletionProblems'
import { buildDefinition, buildFields, buildViolation } from './testFactories'

describe('findCompletionProblems', () => {
  const definition = buildDefinition('contact', { type: 'text', required: true })

  test.each([null, '', '  '])('reports a required field whose value is %j', value => {
    const fields = buildFields({
      definitions: [definition],
      values: [{ defId: 'contact', recordId: 'inspection', value }]
    })

    expect(findCompletionProblems(fields)).toEqual([{ kind: 'required_field', recordId: 'inspection', definition }])
  })

  test.each([0, false])('counts %j as filled', value => {
    const fields = buildFields({
      definitions: [definition],
      values: [{ defId: 'contact', recordId: 'inspection', value }]
    })

    expect(findCompletionProblems(fields)).toEqual([])
  })

  test('counts a choice that was later removed from the definition as filled', () => {
    const fields = buildFields({
      definitions: [buildDefinition('result', { type: 'choice', choices: ['Pass'], required: true })],
      values: [{ defId: 'result', recordId: 'inspection', value: 'Conditional' }]
    })

    expect(findCompletionProblems(fields)).toEqual([])
  })

  test.each([
    ['an unparsable formula', { formula: '1 +' }],
    ['a site field', { entity: 'site' as const }],
    ['an inactive field', { active: false }],
    ['a field of another inspection type', { inspectionTypeIds: ['pool'] }]
  ])('ignores %s', (_, overrides) => {
    const definitions = [buildDefinition('other', { required: true, ...overrides })]

    expect(findCompletionProblems(buildFields({ definitions }))).toEqual([])
  })

  test('requires a corrective action of Out violations only', () => {
    const violations = [
      buildViolation({ id: 'out', status: 'out', correctiveAction: ' ' }),
      buildViolation({ id: 'corrected', status: 'corrected_on_site', correctiveAction: '' })
    ]

    expect(findCompletionProblems(buildFields({ violations }))).toEqual([
      { kind: 'corrective_action', recordId: 'out' }
    ])
  })

  test('requires a violation field of every violation except a Not observed one', () => {
    const fields = buildFields({
      definitions: [buildDefinition('area', { entity: 'violation', required: true })],
      violations: [
        buildViolation({ id: 'out', status: 'out' }),
        buildViolation({ id: 'corrected', status: 'corrected_on_site' }),
        buildViolation({ id: 'unobserved', status: 'not_observed' })
      ]
    })

    expect(findCompletionProblems(fields).map(problem => problem.recordId)).toEqual(['out', 'corrected'])
  })
})
