import {
  formatCount,
  type Severity,
  SEVERITY_LABELS,
  VIOLATION_STATUS_LABELS,
  type ViolationStatus
} from '@placard/core'
import Check from 'lucide-react-native/icons/check'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CloudCheck from 'lucide-react-native/icons/cloud-check'
import CloudUpload from 'lucide-react-native/icons/cloud-upload'
import GitMerge from 'lucide-react-native/icons/git-merge'
import Upload from 'lucide-react-native/icons/upload'
import type { ReactElement } from 'react'

import { SEVERITY_TONES, STATUS_APPEARANCES, VIOLATION_STATUS_TONES } from '@/constants/statusAppearance'
import { joinParts } from '@/utils/format'

import { Badge, type BadgeProps } from './Badge'

export function StatusBadge({ status }: { status: keyof typeof STATUS_APPEARANCES }): ReactElement {
  return <Badge {...STATUS_APPEARANCES[status]} />
}

export function SeverityBadge({ severity, points }: { severity: Severity; points?: number }): ReactElement {
  const label = joinParts(SEVERITY_LABELS[severity], points !== undefined && formatCount(points, 'pt'))
  return <Badge label={label} tone={SEVERITY_TONES[severity]} />
}

export function ViolationStatusBadge({ status }: { status: ViolationStatus }): ReactElement {
  const icon = status === 'corrected_on_site' ? Check : undefined
  return <Badge label={VIOLATION_STATUS_LABELS[status]} tone={VIOLATION_STATUS_TONES[status]} icon={icon} />
}

const SYNC_APPEARANCES = {
  synced: { label: 'Synced', icon: CloudCheck },
  pending: { label: 'Pending', icon: CloudUpload },
  conflict: { label: 'Conflict', tone: 'warning', icon: GitMerge },
  error: { label: 'Not synced', tone: 'danger', icon: CircleAlert },
  uploaded: { label: 'Synced', icon: CloudCheck },
  queued: { label: 'Pending', icon: CloudUpload },
  uploading: { label: 'Uploading', tone: 'accent', icon: Upload },
  failed: { label: 'Upload failed', tone: 'danger', icon: CircleAlert }
} satisfies Record<string, BadgeProps>

type SyncBadgeProps = {
  /** A record's sync state or a photo's upload state. */
  state: keyof typeof SYNC_APPEARANCES
  /** From 0 to 1. Shown as a percentage while `state` is `uploading`. */
  progress?: number
}

export function SyncBadge({ state, progress }: SyncBadgeProps): ReactElement {
  const appearance = SYNC_APPEARANCES[state]
  const hasProgress = state === 'uploading' && progress !== undefined
  return <Badge {...appearance} label={hasProgress ? `${Math.round(progress * 100)}%` : appearance.label} />
}
