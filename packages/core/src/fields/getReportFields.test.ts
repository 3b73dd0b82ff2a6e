import { describe, expect, test } from 'vitest'

import { getReportFields } from './getReportFields'
import { buildDefinition, buildFields } from './testFactories'

describe('getReportFields', () => {
  test('formats values and formula results in sortIndex order', () => {
    const fields = buildFields({
      definitions: [
        buildDefinition('gallons', { formula: 'drums * 55', isOnReport: true, sortIndex: 2 }),
        buildDefinition('drums', { isOnReport: true, sortIndex: 1 })
      ],
      values: [{ defId: 'drums', recordId: 'inspection', value: 20 }]
    })

    expect(getReportFields(fields)).toEqual([
      { recordId: 'inspection', label: 'drums', text: '20' },
      { recordId: 'inspection', label: 'gallons', text: '1,100' }
    ])
  })

  test('omits a field without isOnReport', () => {
    const fields = buildFields({
      definitions: [buildDefinition('gate_code')],
      values: [{ defId: 'gate_code', recordId: 'inspection', value: 4411 }]
    })

    expect(getReportFields(fields)).toEqual([])
  })

  test('omits empty fields and formula errors', () => {
    const definitions = [
      buildDefinition('empty', { isOnReport: true }),
      buildDefinition('broken', { formula: '1 +', isOnReport: true })
    ]

    expect(getReportFields(buildFields({ definitions }))).toEqual([])
  })
})
