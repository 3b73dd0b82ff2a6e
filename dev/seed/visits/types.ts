import type { FieldValue, InspectionPurpose, InspectionStatus, ViolationStatus } from '@placard/core'
import type { SceneName } from '../photos/scenes'
import type { Program } from '../programs'
import type { UserKey } from '../testLogins'

export type Finding = {
  code: string
  status: ViolationStatus
  /** Defaults to the library entry's `exampleComment`. */
  comment?: string
  fieldValues?: Record<string, FieldValue>
  /** The owner's proof of correction, sent `dayCount` days after the visit. */
  proof?: { status: 'pending' | 'accepted'; dayCount: number; statement: string; scene?: SceneName }
}

/** The description of one inspection, from which its rows are built. Each `minuteOffset` counts from the start. */
export type Visit = {
  siteName: string
  program: Program
  /** Days from today. */
  dayOffset: number
  status: InspectionStatus
  purpose: InspectionPurpose
  /** Minutes after midnight in the agency's time zone. */
  startMinute: number
  findings: Finding[]
  notes?: { minuteOffset: number; text: string }[]
  photos?: { minuteOffset: number; scene: SceneName; caption: string; code?: string }[]
  /** Defaults to generated values once the inspection is completed. */
  fieldValues?: Record<string, FieldValue>
  /** Leaves the owner's email undelivered, with this error. */
  emailError?: string
  /** Hands the inspection over from the site's usual inspector. */
  reassignment?: { to: UserKey; reason: string }
}
