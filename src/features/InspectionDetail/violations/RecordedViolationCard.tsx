import type { ComponentProps, ReactElement } from 'react'

import type { InspectionDetail } from '@/database/queries/inspectionDetail'
import type { Violation } from '@/domain/entities/records'
import { isRepeatViolation } from '@/domain/entities/violationHistory'

import { ViolationCard } from './ViolationCard'

type RecordedViolationCardProps = Pick<ComponentProps<typeof ViolationCard>, 'fields' | 'badges' | 'onPress'> & {
  detail: InspectionDetail
  violation: Violation
}

/** A violation of the open inspection, with its photos and its Repeat flag. */
export function RecordedViolationCard({
  detail: { inspection, site },
  violation,
  ...props
}: RecordedViolationCardProps): ReactElement {
  return (
    <ViolationCard
      violation={{ ...violation, isRepeat: isRepeatViolation(violation, inspection, site.history) }}
      photos={inspection.photos.filter(photo => violation.photoIds.includes(photo.id))}
      {...props}
    />
  )
}
