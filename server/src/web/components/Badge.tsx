import {
  INSPECTION_STATUS_LABELS,
  type InspectionStatus,
  type Severity,
  SEVERITY_LABELS,
  VIOLATION_STATUS_LABELS,
  type ViolationStatus
} from '@placard/core'
import type { Child } from 'hono/jsx'
import type { JSX } from 'hono/jsx/jsx-runtime'
import { Check, CircleDashed, CircleDot, EyeOff, Repeat, Send, X } from 'lucide-static'
import { Icon } from './Icon'

export type Tone = 'neutral' | 'accent' | 'warning' | 'completed' | 'success' | 'danger'

type Appearance = { tone?: Tone; icon?: string }

const INSPECTION_STATUS_APPEARANCES: Record<InspectionStatus, Appearance> = {
  assigned: { tone: 'accent', icon: CircleDashed },
  in_progress: { tone: 'warning', icon: CircleDot },
  completed: { tone: 'completed', icon: Check },
  submitted: { tone: 'success', icon: Send }
}

const VIOLATION_STATUS_APPEARANCES: Record<ViolationStatus, Appearance> = {
  out: { tone: 'danger', icon: X },
  corrected_on_site: { tone: 'success', icon: Check },
  not_observed: { tone: 'neutral', icon: EyeOff }
}

const SEVERITY_TONES: Record<Severity, Tone> = { minor: 'neutral', major: 'warning', critical: 'danger' }

export function Badge({ tone = 'neutral', icon, children }: Appearance & { children: Child }): JSX.Element {
  return (
    <span class={`badge tone-${tone}`}>
      {icon && <Icon svg={icon} />}
      {children}
    </span>
  )
}

export function InspectionStatusBadge({ status }: { status: InspectionStatus }): JSX.Element {
  return <Badge {...INSPECTION_STATUS_APPEARANCES[status]}>{INSPECTION_STATUS_LABELS[status]}</Badge>
}

export function ViolationStatusBadge({ status }: { status: ViolationStatus }): JSX.Element {
  return <Badge {...VIOLATION_STATUS_APPEARANCES[status]}>{VIOLATION_STATUS_LABELS[status]}</Badge>
}

export function SeverityBadge({ severity }: { severity: Severity }): JSX.Element {
  return <Badge tone={SEVERITY_TONES[severity]}>{SEVERITY_LABELS[severity]}</Badge>
}

export function RepeatBadge(): JSX.Element {
  return (
    <Badge tone="warning" icon={Repeat}>
      Repeat
    </Badge>
  )
}
