import { SIGNATURE_VIEW_BOX } from '@placard/core'
import type { Random } from '../random'

const MARGIN = 50
const BASELINE = 160

/** Returns SVG path data with one cursive loop for each letter of `name`, taller for capitals. */
export function drawSignature(random: Random, name: string): string {
  const step = Math.floor((SIGNATURE_VIEW_BOX.width - 2 * MARGIN) / name.length)
  const strokes = [...name].map(letter => {
    if (letter === ' ') return `m${step} 0`
    const height = letter === letter.toUpperCase() ? random.getInteger(130, 170) : random.getInteger(20, 70)
    return `c${step * 2} ${-height} ${-step / 2} ${-height} ${step / 2} ${-height / 8}q${step / 4} ${height / 3} ${step / 2} ${height / 8}`
  })
  return `M${MARGIN} ${BASELINE}${strokes.join('')}`
}
