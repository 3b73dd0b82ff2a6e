import type { Transaction } from '../../../server/src/database/connection'
import { accessTokens, appSessions, type Inspection } from '../../../server/src/database/schema'
import { lockInspection, reassignInspection } from '../../../server/src/modules/inspections/changeInspection'
import { eq, inArray } from '../../../server/test/operators'
import type { TestServer } from '../../../server/test/testServer'

type InspectionKey = Pick<Inspection, 'id' | 'agencyId'>

/** Changes an inspection as the back office does: in a transaction that holds its lock. */
export async function changeInOffice(
  { database }: TestServer,
  { id, agencyId }: InspectionKey,
  change: (transaction: Transaction, inspection: Inspection) => Promise<unknown>
): Promise<void> {
  await database.transaction(async transaction => {
    const inspection = await lockInspection(transaction, agencyId, id)
    if (!inspection) throw new Error(`inspectionId ${id} does not exist`)

    await change(transaction, inspection)
  })
}

export async function reassignInOffice(server: TestServer, key: InspectionKey, toUserId: string): Promise<void> {
  await changeInOffice(server, key, (transaction, inspection) =>
    reassignInspection(transaction, inspection, { toUserId, reason: null })
  )
}

/** The user's refresh tokens stay valid. */
export async function expireAccessTokens({ database }: TestServer, userId: string): Promise<void> {
  const sessionIds = database.select({ id: appSessions.id }).from(appSessions).where(eq(appSessions.userId, userId))
  await database
    .update(accessTokens)
    .set({ expiresAt: new Date(0) })
    .where(inArray(accessTokens.sessionId, sessionIds))
}
