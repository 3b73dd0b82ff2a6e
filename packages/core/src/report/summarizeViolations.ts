import type { ViolationStatus } from '../enums'

const numberFormatter = new Intl.NumberFormat('en-US')

/** Returns `count` with the regular English plural of `noun`. Hermes has no `Intl.PluralRules`. */
export function formatCount(count: number, noun: string): string {
  return `${numberFormatter.format(count)} ${count === 1 ? noun : `${noun}s`}`
}

/** The sentence that opens an inspection's findings. An item marked Not observed is not a violation. */
export function summarizeViolations(violations: { status: ViolationStatus }[]): string {
  const outCount = violations.filter(violation => violation.status === 'out').length
  const correctedCount = violations.filter(violation => violation.status === 'corrected_on_site').length
  if (outCount + correctedCount === 0) return 'No violations were found during this inspection.'

  const total = formatCount(outCount + correctedCount, 'violation')
  if (outCount === 0) return `${total}, corrected on site.`
  if (correctedCount === 0) return `${total} to correct.`
  return `${total}: ${outCount} to correct and ${correctedCount} corrected on site.`
}
