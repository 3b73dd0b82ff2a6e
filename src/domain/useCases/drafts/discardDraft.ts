import { deleteDraft } from '@/database/queries/drafts'

import type { UserDependencies } from '../dependencies'

export async function discardDraft(
  { database }: Pick<UserDependencies, 'database'>,
  { key }: { key: string }
): Promise<void> {
  await deleteDraft(database, key)
}
