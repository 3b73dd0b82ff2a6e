import { formatFormulaResult } from '../fields'

/** A stored score keeps the formula's full precision. This rounds it as the inspector's phone showed it. */
export function formatScore(score: number): string {
  return formatFormulaResult({ kind: 'value', value: score })
}
