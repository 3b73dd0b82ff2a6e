/** A double holds any decimal number of this many significant digits. */
const EXACT_DIGIT_COUNT = 15
const MAX_TO_FIXED_DIGIT_COUNT = 100

/** Rounds to the precision of the larger operand, so that `100 - 99.9` is 0.1 and `0.1 + 0.2 - 0.3` is 0. */
export function addDecimals(left: number, right: number): number {
  const exponent = Math.floor(Math.log10(Math.max(Math.abs(left), Math.abs(right))))
  const fractionDigitCount = Math.min(Math.max(EXACT_DIGIT_COUNT - 1 - exponent, 0), MAX_TO_FIXED_DIGIT_COUNT)
  return Number((left + right).toFixed(fractionDigitCount))
}

/** Drops the last digit, where binary rounding error accumulates, and turns -0 into 0. */
export function removeRoundingError(value: number): number {
  if (value === 0) return 0
  return Number.isInteger(value) ? value : Number(value.toPrecision(EXACT_DIGIT_COUNT - 1))
}
