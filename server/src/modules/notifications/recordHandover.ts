import { and, eq, isNull } from 'drizzle-orm'
import { notifications } from '../../database/schema'
import type { Dependencies } from '../../dependencies'

/** Records that staff gave the owner the link in place of an undelivered email, which ends its retries. */
export async function recordHandover(
  { clock, database }: Dependencies,
  agencyId: string,
  notificationId: string
): Promise<void> {
  await database
    .update(notifications)
    .set({ channel: 'portal', sentAt: clock.now(), lastError: null })
    .where(
      and(eq(notifications.id, notificationId), eq(notifications.agencyId, agencyId), isNull(notifications.sentAt))
    )
}
