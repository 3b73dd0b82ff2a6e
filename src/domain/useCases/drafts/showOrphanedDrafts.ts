import { deleteDraft, getDraftsByKey } from '@/database/queries/drafts'
import { getInspectionWithSite } from '@/database/queries/inspections'
import { insertMessage } from '@/database/queries/messages'

import type { NoteDraft } from '../../entities/draftKeys'
import type { ViolationDraft } from '../../entities/violationDraft'
import type { UserDependencies } from '../dependencies'

/** Matches `DRAFT_KEYS.newNote` and `DRAFT_KEYS.violation`, and captures the inspection id. */
const FINDING_DRAFT_KEY = /^(?:new_note|violation)\/([^/]+)/

/**
 * Turns the unsaved notes and violations of inspections that left the phone into messages. No screen could show those
 * drafts again.
 */
export async function showOrphanedDrafts({
  clock,
  database
}: Pick<UserDependencies, 'clock' | 'database'>): Promise<void> {
  await database.transaction(async transaction => {
    for (const [key, draft] of await getDraftsByKey(transaction)) {
      const inspectionId = FINDING_DRAFT_KEY.exec(key)?.[1]
      if (!inspectionId || (await getInspectionWithSite(transaction, inspectionId))) continue

      await deleteDraft(transaction, key)
      const { text, comment, correctiveAction } = draft as Partial<NoteDraft> & ViolationDraft
      const typedText = [text, comment, correctiveAction].filter(Boolean).join('\n').trim()
      if (!typedText) continue

      await insertMessage(transaction, {
        inspectionId,
        title: 'Text you hadn’t saved',
        text: `An inspection left your list before this was saved, so it wasn’t sent:\n${typedText}`,
        createdAt: clock.now().toISOString()
      })
    }
  })
}
