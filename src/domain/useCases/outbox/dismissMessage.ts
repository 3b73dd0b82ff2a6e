import { deleteMessage } from '@/database/queries/messages'

import type { UserDependencies } from '../dependencies'

export async function dismissMessage(
  { database }: Pick<UserDependencies, 'database'>,
  { messageId }: { messageId: number }
): Promise<void> {
  await deleteMessage(database, messageId)
}
