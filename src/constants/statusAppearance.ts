import { INSPECTION_STATUS_LABELS, type InspectionStatus, type Severity, type ViolationStatus } from '@placard/core'
import type { LucideIcon } from 'lucide-react-native'
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right'
import Check from 'lucide-react-native/icons/check'
import CircleDashed from 'lucide-react-native/icons/circle-dashed'
import CircleDot from 'lucide-react-native/icons/circle-dot'
import Send from 'lucide-react-native/icons/send'

import type { Tone } from './theme'

export const STATUS_APPEARANCES: Record<
  InspectionStatus | 'reassigned',
  { label: string; tone: Tone; icon: LucideIcon }
> = {
  assigned: { label: INSPECTION_STATUS_LABELS.assigned, tone: 'accent', icon: CircleDashed },
  in_progress: { label: INSPECTION_STATUS_LABELS.in_progress, tone: 'warning', icon: CircleDot },
  completed: { label: INSPECTION_STATUS_LABELS.completed, tone: 'completed', icon: Check },
  submitted: { label: INSPECTION_STATUS_LABELS.submitted, tone: 'success', icon: Send },
  reassigned: { label: 'Reassignment pending', tone: 'neutral', icon: ArrowLeftRight }
}

export const SEVERITY_TONES: Record<Severity, Tone> = { minor: 'neutral', major: 'warning', critical: 'danger' }

export const VIOLATION_STATUS_TONES: Record<ViolationStatus, Tone> = {
  out: 'danger',
  corrected_on_site: 'success',
  not_observed: 'neutral'
}
