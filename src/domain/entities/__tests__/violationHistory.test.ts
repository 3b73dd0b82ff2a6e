import { buildInspection, buildPastInspection, buildPastViolation } from '@dev/fakes/recordFactories'

import { getEarlierInspections, getFollowUpDate, getOpenViolations, isRepeatViolation } from '../violationHistory'

describe('getOpenViolations', () => {
  test.each([
    ['corrected later', { correctedOn: '2026-06-20' }],
    ['corrected on site', { status: 'corrected_on_site' as const }],
    ['not observed', { status: 'not_observed' as const }]
  ])('omits a violation that was %s', (_, overrides) => {
    expect(getOpenViolations([buildPastInspection({ violations: [buildPastViolation(overrides)] })])).toEqual([])
  })

  test('lists only the newest citation of an item', () => {
    const history = [
      buildPastInspection({ inspectedOn: '2026-09-01' }),
      buildPastInspection({ inspectedOn: '2026-03-01' })
    ]

    expect(getOpenViolations(history).map(violation => violation.citedOn)).toEqual(['2026-09-01'])
  })
})

test('getEarlierInspections omits the inspection itself and later ones', () => {
  const history = ['later', 'current', 'earlier'].map(id => buildPastInspection({ id }))

  expect(getEarlierInspections(history, 'current').map(({ id }) => id)).toEqual(['earlier'])
})

describe('isRepeatViolation', () => {
  test('is true for an item cited at the previous inspection of the type', () => {
    expect(isRepeatViolation(buildPastViolation(), buildInspection(), [buildPastInspection()])).toBe(true)
  })

  test('is false for an item cited only at an inspection of another type', () => {
    expect(isRepeatViolation(buildPastViolation(), buildInspection(), [buildPastInspection({ typeId: 'pool' })])).toBe(
      false
    )
  })

  test('keeps the frozen flag when a later inspection cites the item', () => {
    const history = [buildPastInspection({ id: 'later' }), buildPastInspection({ id: 'current' })]

    expect(
      isRepeatViolation(buildPastViolation({ isRepeat: false }), buildInspection({ id: 'current' }), history)
    ).toBe(false)
  })
})

describe('getFollowUpDate', () => {
  test.each([
    ['the earliest due date', ['2027-02-10', '2027-01-18'], '2027-01-18'],
    ['today when that date has passed', ['2027-01-02'], '2027-01-11'],
    ['today when there is no due date', [null], '2027-01-11']
  ])('returns %s', (_, dueDates, expected) => {
    const violations = dueDates.map(correctBy => buildPastViolation({ correctBy }))

    expect(getFollowUpDate(violations, '2027-01-11')).toBe(expected)
  })

  test('returns null when no violation is Out', () => {
    expect(getFollowUpDate([buildPastViolation({ status: 'corrected_on_site' })], '2027-01-11')).toBeNull()
  })
})
