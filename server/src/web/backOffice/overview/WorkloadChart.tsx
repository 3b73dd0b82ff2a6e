import { formatCount } from '@placard/core'
import type { JSX } from 'hono/jsx/jsx-runtime'
import { Badge, Card, formatNumber } from '../../components'
import type { Workload } from './loadOverview'

const MAX_EXPANDED_BAR_COUNT = 8

function WorkloadBars({ workloads, maxCount }: { workloads: Workload[]; maxCount: number }): JSX.Element {
  const getWidth = (count: number) => `${(100 * count) / maxCount}%`
  return (
    <ul class="workload">
      {workloads.map(({ userId, name, isActive, openCount, overdueCount }) => (
        <li>
          <a href={`/admin/inspections?inspector=${userId}`}>{isActive ? name : `${name} (inactive)`}</a>
          <svg role="img">
            <title>{`${overdueCount} overdue, ${openCount - overdueCount} upcoming`}</title>
            <rect class="overdue" width={getWidth(overdueCount)} height="100%" />
            <rect x={getWidth(overdueCount)} width={getWidth(openCount - overdueCount)} height="100%" />
          </svg>
          <strong class="numeric">{formatNumber(openCount)}</strong>
        </li>
      ))}
    </ul>
  )
}

/** `workloads` is sorted by `openCount`, descending. */
export function WorkloadChart({ workloads }: { workloads: Workload[] }): JSX.Element | null {
  if (!workloads[0]) return null
  const maxCount = workloads[0].openCount
  const collapsedWorkloads = workloads.slice(MAX_EXPANDED_BAR_COUNT)
  return (
    <Card
      title="Open inspections by inspector"
      actions={
        <>
          <Badge tone="danger">Overdue</Badge>
          <Badge tone="accent">Upcoming</Badge>
        </>
      }
    >
      <WorkloadBars workloads={workloads.slice(0, MAX_EXPANDED_BAR_COUNT)} maxCount={maxCount} />
      {collapsedWorkloads.length > 0 && (
        <details class="disclosure">
          <summary>{formatCount(collapsedWorkloads.length, 'more inspector')}</summary>
          <WorkloadBars workloads={collapsedWorkloads} maxCount={maxCount} />
        </details>
      )}
    </Card>
  )
}
