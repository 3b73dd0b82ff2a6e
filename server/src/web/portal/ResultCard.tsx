import { formatScore } from '@placard/core'
import type { JSX } from 'hono/jsx/jsx-runtime'
import { ClipboardCheck } from 'lucide-static'
import { Icon } from '../components'

const MAX_LARGE_SCORE_LENGTH = 3

type ResultCardProps = { title: string; score: number | null; lines: string[] }

/** The score takes no good or bad colour, because agencies count in both directions. */
export function ResultCard({ title, score, lines }: ResultCardProps): JSX.Element {
  const isLong = score !== null && formatScore(score).length > MAX_LARGE_SCORE_LENGTH
  return (
    <section class="card result">
      <p class={isLong ? 'score-diamond is-long' : 'score-diamond'}>
        {score === null ? <Icon svg={ClipboardCheck} /> : <span class="numeric">{formatScore(score)}</span>}
      </p>
      <div>
        <h2>{title}</h2>
        {lines.map(line => (
          <p class="secondary">{line}</p>
        ))}
      </div>
    </section>
  )
}
