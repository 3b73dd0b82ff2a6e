import { and, desc, eq, isNotNull, isNull, sql } from 'drizzle-orm'
import type { Executor } from '../../database/connection'
import { notifications } from '../../database/schema'

/** At least one attempt has failed and none has succeeded. */
export const isUndelivered = and(isNull(notifications.sentAt), isNotNull(notifications.lastError))

export async function getUndeliveredSummary(
  executor: Executor,
  agencyId: string
): Promise<{ count: number; latestError: string | null }> {
  const [summary] = await executor
    .select({ count: sql`count(*) over ()`.mapWith(Number), latestError: notifications.lastError })
    .from(notifications)
    .where(and(eq(notifications.agencyId, agencyId), isUndelivered))
    .orderBy(desc(notifications.lastAttemptAt))
    .limit(1)
  return summary ?? { count: 0, latestError: null }
}
