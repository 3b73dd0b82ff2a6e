import { formatScore } from '@placard/core'
import dayjs from 'dayjs'
import type { JSX } from 'hono/jsx/jsx-runtime'
import { formatDate } from '../components'

/** As many date labels as fit at 320 px. */
const MAX_POINT_COUNT = 6
const PLOT_TOP = 26
const PLOT_HEIGHT = 50
const MONTH_LABEL_Y = 104

export type ScorePoint = { date: string; score: number }

/** `points` is newest first. Horizontal positions are percentages, so that the labels keep their size at any width. */
export function ScoreChart({ title, points }: { title: string; points: ScorePoint[] }): JSX.Element {
  const visiblePoints = points.slice(0, MAX_POINT_COUNT).toReversed()
  const scores = visiblePoints.map(point => point.score)
  const maxScore = Math.max(...scores)
  const scoreRange = maxScore - Math.min(...scores)
  const marks = visiblePoints.map((point, index) => ({
    ...point,
    year: point.date.slice(0, 4),
    x: `${((index + 0.5) / visiblePoints.length) * 100}%`,
    y: PLOT_TOP + PLOT_HEIGHT * (scoreRange === 0 ? 0.5 : (maxScore - point.score) / scoreRange)
  }))
  const description = marks.map(mark => `${formatScore(mark.score)} on ${formatDate(mark.date)}`).join('; ')

  return (
    <section class="card stack-tight">
      <h2 class="section-label">{title}</h2>
      <svg class="chart" role="img" aria-label={description}>
        {marks.map((mark, index) => {
          const previous = marks[index - 1]
          return (
            <g>
              {previous && <line x1={previous.x} y1={previous.y} x2={mark.x} y2={mark.y} />}
              <circle cx={mark.x} cy={mark.y} r={5} />
              <text x={mark.x} y={mark.y - 12}>
                {formatScore(mark.score)}
              </text>
              <text class="axis-label" x={mark.x} y={MONTH_LABEL_Y}>
                {dayjs(mark.date).format('MMM')}
              </text>
              {mark.year !== previous?.year && (
                <text class="axis-label" x={mark.x} y={MONTH_LABEL_Y} dy="1.35em">
                  {mark.year}
                </text>
              )}
            </g>
          )
        })}
      </svg>
    </section>
  )
}
