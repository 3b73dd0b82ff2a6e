import type { JSX } from 'hono/jsx/jsx-runtime'
import type { ViolationSummary } from '../../../modules/proofs/openViolations'
import { defineStylesheet } from '../../assets'
import { formatNumber } from '../../components'

export const VIOLATIONS_PATH = '/admin/violations'
export const PROOFS_PATH = `${VIOLATIONS_PATH}/proofs`

export const VIOLATION_TABS_STYLESHEET = defineStylesheet(
  'violation-tabs',
  /* css */ `
.statistic[aria-current] { border-color: var(--color-accent); box-shadow: inset 0 0 0 1px var(--color-accent); }
`
)

type ViolationTabsProps = { summary: ViolationSummary; currentTab: 'open' | 'overdue' | 'proofs' }

export function ViolationTabs({ summary, currentTab }: ViolationTabsProps): JSX.Element {
  const tabs = [
    { name: 'open', label: 'Open', count: summary.openCount, href: VIOLATIONS_PATH },
    { name: 'overdue', label: 'Overdue', count: summary.overdueCount, href: `${VIOLATIONS_PATH}?filter=overdue` },
    { name: 'proofs', label: 'Proofs to review', count: summary.pendingProofCount, href: PROOFS_PATH }
  ]
  return (
    <nav class="statistics" aria-label="Violations">
      {tabs.map(({ name, label, count, href }) => (
        <a class="card statistic stack-tight" href={href} aria-current={name === currentTab ? 'page' : undefined}>
          <span class="secondary">{label}</span>
          <strong class={name === 'overdue' && count > 0 ? 'numeric text-danger' : 'numeric'}>
            {formatNumber(count)}
          </strong>
        </a>
      ))}
    </nav>
  )
}
