import { addDays, type Severity } from '@placard/core'

import type { FieldInputs } from './fieldInput'
import type { LibraryItem, Violation } from './records'

export type ViolationForm = Pick<
  Violation,
  'status' | 'severity' | 'comment' | 'correctiveAction' | 'correctBy' | 'photoIds'
>

/** Only what the inspector changed, so that the rest follows the recorded violation or the defaults. */
export type ViolationDraft = Partial<Omit<ViolationForm, 'photoIds'>> & {
  isLinkedByPhotoId?: Record<string, boolean>
  fieldInputs?: FieldInputs
}

export type ViolationSource = {
  libraryItem: LibraryItem
  recorded: Violation | undefined
  /** The earlier citation whose text "Cite again" carries over. */
  carriedOver: Pick<Violation, 'severity' | 'comment' | 'correctiveAction'> | undefined
  /** The ids of the inspection's photos. */
  photoIds: string[]
  today: string
}

/** The quick choices for a due date, in days from today. */
export const DUE_DAY_COUNTS: Record<Severity, { choices: number[]; initial: number }> = {
  minor: { choices: [7, 30], initial: 30 },
  major: { choices: [7, 30], initial: 30 },
  critical: { choices: [3, 7], initial: 3 }
}

export function getViolationForm(source: ViolationSource, draft: ViolationDraft): ViolationForm {
  const { libraryItem, recorded, today } = source
  const base = recorded ?? source.carriedOver
  const status = draft.status ?? recorded?.status ?? 'out'
  const severity = draft.severity ?? base?.severity ?? libraryItem.defaultSeverity
  const defaultAction = status === 'not_observed' ? '' : libraryItem.defaultCorrectiveAction
  const initialDueDate =
    recorded?.status === 'out' ? recorded.correctBy : addDays(today, DUE_DAY_COUNTS[severity].initial)

  return {
    status,
    severity,
    comment: draft.comment ?? base?.comment ?? '',
    correctiveAction: draft.correctiveAction ?? base?.correctiveAction ?? defaultAction,
    correctBy: status === 'out' ? (draft.correctBy ?? initialDueDate) : null,
    photoIds: source.photoIds.filter(id => draft.isLinkedByPhotoId?.[id] ?? recorded?.photoIds.includes(id))
  }
}

export function setPhotoLinks(draft: ViolationDraft, photoIds: string[], isLinked: boolean): ViolationDraft {
  const links = Object.fromEntries(photoIds.map(photoId => [photoId, isLinked]))

  return { ...draft, isLinkedByPhotoId: { ...draft.isLinkedByPhotoId, ...links } }
}
