import type { ReactElement, ReactNode } from 'react'

import { Badge } from '@/components/Badge'
import { SectionLabel } from '@/components/SectionLabel'
import type { PastInspection } from '@/domain/entities/records'
import { getOpenViolations, type OpenViolation } from '@/domain/entities/violationHistory'
import { ViolationCard } from '@/features/InspectionDetail/violations/ViolationCard'
import { useToday } from '@/hooks/useToday'
import { formatShortDate } from '@/utils/format'

/** A section with the site's violations that are still Out. Renders nothing when there are none. */
export function OpenViolationList({ history }: { history: PastInspection[] }): ReactElement | null {
  const violations = getOpenViolations(history)
  if (violations.length === 0) return null

  return (
    <>
      <SectionLabel label={`Open violations · ${violations.length}`} color="warning" />
      {violations.map(violation => (
        <OpenViolationCard key={violation.id} violation={violation} />
      ))}
    </>
  )
}

export function OpenViolationCard({
  violation,
  children
}: {
  violation: OpenViolation
  children?: ReactNode
}): ReactElement {
  const today = useToday()

  return (
    <ViolationCard
      violation={violation}
      badges={<Badge label={`Cited ${formatShortDate(violation.citedOn, today)}`} />}
    >
      {children}
    </ViolationCard>
  )
}
