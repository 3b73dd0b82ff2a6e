import type { JSX } from 'hono/jsx/jsx-runtime'
import { formatNumber } from '../components'

type StatisticProps = {
  label: string
  count: number
  href?: string
  detail?: string
  isUrgent?: boolean
  isCurrent?: boolean
}

/** One card of a `.statistics` row. With `isUrgent`, a count above 0 is red. */
export function Statistic({ label, count, href, detail, isUrgent, isCurrent }: StatisticProps): JSX.Element {
  const Container = href ? 'a' : 'div'
  return (
    <Container class="card statistic stack-tight" href={href} aria-current={isCurrent ? 'page' : undefined}>
      <span class="secondary">{label}</span>
      <strong class={isUrgent && count > 0 ? 'numeric text-danger' : 'numeric'}>{formatNumber(count)}</strong>
      {detail && <span class="secondary">{detail}</span>}
    </Container>
  )
}
