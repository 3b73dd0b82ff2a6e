import type { JSX } from 'hono/jsx/jsx-runtime'
import type { ViolationSummary } from '../../../modules/proofs/openViolations'
import { defineStylesheet } from '../../assets'
import { Statistic } from '../Statistic'

const VIOLATIONS_PATH = '/admin/violations'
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
      {tabs.map(({ name, ...tab }) => (
        <Statistic {...tab} isUrgent={name === 'overdue'} isCurrent={name === currentTab} />
      ))}
    </nav>
  )
}
