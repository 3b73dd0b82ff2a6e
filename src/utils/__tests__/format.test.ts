import { formatBytes, formatDistance, formatShortDate, formatTimestamp, getInitials, joinParts } from '../format'

describe('formatShortDate', () => {
  it('omits the current year', () => {
    expect(formatShortDate('2027-01-01', '2027-01-11')).toBe('Jan 1')
  })

  it('includes another year', () => {
    expect(formatShortDate('2026-12-31', '2027-01-11')).toBe('Dec 31, 2026')
  })
})

describe('formatTimestamp', () => {
  const now = new Date(2027, 0, 11, 15, 0)

  it('shows only the time on the same day', () => {
    expect(formatTimestamp(new Date(2027, 0, 11, 8, 42), now)).toBe('8:42 AM')
  })

  it('adds the date on another day', () => {
    expect(formatTimestamp(new Date(2027, 0, 8, 20, 5), now)).toBe('Jan 8, 8:05 PM')
  })
})

it.each([
  [20, '< 0.1 mi'],
  [3380, '2.1 mi'],
  [16_050, '10 mi'],
  [4_000_000, '2,485 mi']
])('formatDistance shows %d meters as %s', (meters, expected) => {
  expect(formatDistance(meters)).toBe(expected)
})

it.each([
  [0, '0 KB'],
  [1, '1 KB'],
  [999_600, '1 MB'],
  [1_450_001, '1.5 MB'],
  [62_000_000, '62 MB'],
  [1_200_000_000, '1.2 GB']
])('formatBytes shows %d bytes as %s', (byteCount, expected) => {
  expect(formatBytes(byteCount)).toBe(expected)
})

it.each([
  ['Dana Okafor', 'DO'],
  ['maría de la cruz', 'MC'],
  ['Linh', 'L']
])('getInitials shortens %s to %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected)
})

it('joinParts skips absent parts', () => {
  expect(joinParts('Retail food', null, false, 'Routine')).toBe('Retail food · Routine')
})
