import { eq } from 'drizzle-orm'
import type { Transaction } from '../../database/connection'
import { agencies, notifications, sites, type Inspection } from '../../database/schema'
import { getFirstRow } from '../../database/sqlHelpers'
import type { Dependencies } from '../../dependencies'

export async function queueOwnerNotification(
  _dependencies: Dependencies,
  transaction: Transaction,
  inspection: Pick<Inspection, 'id' | 'agencyId' | 'siteId'>
): Promise<void> {
  const { recipientContactId, channel } = getFirstRow(
    await transaction
      .select({ recipientContactId: sites.ownerContactId, channel: agencies.notificationChannel })
      .from(sites)
      .innerJoin(agencies, eq(agencies.id, sites.agencyId))
      .where(eq(sites.id, inspection.siteId))
  )
  if (!recipientContactId) return
  await transaction
    .insert(notifications)
    .values({ agencyId: inspection.agencyId, inspectionId: inspection.id, recipientContactId, channel })
}
