import { formatCount, isCitedViolation } from '@placard/core'
import type { JSX } from 'hono/jsx/jsx-runtime'
import { Check } from 'lucide-static'
import type { Violation } from '../../database/schema'
import { Badge, ViolationStatusBadge } from '../components'

type Compliance = Pick<Violation, 'status' | 'correctedOn'>

export function isOpenViolation(violation: Compliance): boolean {
  return violation.status === 'out' && violation.correctedOn === null
}

/** Describes an inspection's violations as they stand today, later corrections included. */
export function describeCompliance(violations: Compliance[]): string {
  const citedCount = violations.filter(isCitedViolation).length
  const openCount = violations.filter(isOpenViolation).length
  if (citedCount === 0) return 'No violations'

  const total = formatCount(citedCount, 'violation')
  if (openCount === citedCount) return `${total}, not yet corrected`
  if (openCount > 0) return `${total}, ${openCount} not yet corrected`
  return citedCount === 1 ? `${total}, corrected` : `${total}, all corrected`
}

export function ComplianceBadge({ violation }: { violation: Compliance }): JSX.Element {
  if (violation.correctedOn === null) return <ViolationStatusBadge status={violation.status} />
  return (
    <Badge tone="success" icon={Check}>
      Corrected
    </Badge>
  )
}
