import { eq } from 'drizzle-orm'
import type { Transaction } from '../../database/connection'
import { agencies, inspections, notifications, sites, type Inspection } from '../../database/schema'
import { getFirstRow } from '../../database/sqlHelpers'
import type { Dependencies } from '../../dependencies'
import { createOwnerLink } from '../reports/ownerLinks'
import { queueDelivery } from './deliveryJob'

/**
 * Announces the report, or the review of `proofId`, to the site's owner contact when `transaction` commits. A site
 * without a contact gets no notification, but its report still gets a link for the back office to hand over.
 */
export async function queueOwnerNotification(
  dependencies: Dependencies,
  transaction: Transaction,
  { id: inspectionId }: Pick<Inspection, 'id'>,
  proofId?: string
): Promise<void> {
  if (!proofId) await createOwnerLink(transaction, inspectionId)

  const { agencyId, channel, recipientContactId } = getFirstRow(
    await transaction
      .select({
        agencyId: agencies.id,
        channel: agencies.notificationChannel,
        recipientContactId: sites.ownerContactId
      })
      .from(inspections)
      .innerJoin(agencies, eq(agencies.id, inspections.agencyId))
      .innerJoin(sites, eq(sites.id, inspections.siteId))
      .where(eq(inspections.id, inspectionId))
  )
  if (recipientContactId === null) return

  const createdAt = dependencies.clock.now()
  // The portal channel has nothing to deliver: the commit publishes the report.
  const sentAt = channel === 'portal' ? createdAt : null
  const [notification] = await transaction
    .insert(notifications)
    .values({ agencyId, inspectionId, proofId, recipientContactId, channel, createdAt, sentAt })
    .onConflictDoNothing()
    .returning()
  if (notification?.channel === 'email') await queueDelivery(dependencies, transaction, notification.id)
}
