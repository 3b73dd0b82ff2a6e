import { deleteDraft, getDraft, saveDraft } from '@/database/queries/drafts'

import type { UserDependencies } from '../dependencies'

/** Null stands for no draft. */
export type DraftUpdate<Value> = (draft: Value | null) => Value | null

export async function updateDraft<Value>(
  { database }: Pick<UserDependencies, 'database'>,
  { key, update }: { key: string; update: DraftUpdate<Value> }
): Promise<void> {
  await database.transaction(async transaction => {
    const draft = update(await getDraft<Value>(transaction, key))
    await (draft === null ? deleteDraft(transaction, key) : saveDraft(transaction, key, draft))
  })
}
