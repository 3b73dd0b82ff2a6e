import { and, eq, sql } from 'drizzle-orm'
import { inspections, notifications, sites } from '../../database/schema'
import type { Dependencies } from '../../dependencies'
import { ApiError } from '../../errors'
import { createOwnerLink } from '../reports/ownerLinks'
import { queueDelivery } from './deliveryJob'

/** Emails the notification again, to the site's current contact, with a new link if the last one was revoked. */
export async function resendNotification(
  dependencies: Dependencies,
  agencyId: string,
  notificationId: string
): Promise<void> {
  await dependencies.database.transaction(async transaction => {
    const [notification] = await transaction
      .update(notifications)
      .set({
        channel: 'email',
        recipientContactId: sql`coalesce(${sites.ownerContactId}, ${notifications.recipientContactId})`,
        sentAt: null,
        lastError: null
      })
      .from(inspections)
      .innerJoin(sites, eq(sites.id, inspections.siteId))
      .where(
        and(
          eq(notifications.id, notificationId),
          eq(notifications.agencyId, agencyId),
          eq(inspections.id, notifications.inspectionId)
        )
      )
      .returning({ inspectionId: notifications.inspectionId })
    if (!notification) throw new ApiError('not_found', `Agency ${agencyId} has no notification ${notificationId}`)

    await createOwnerLink(transaction, notification.inspectionId)
    await queueDelivery(dependencies, transaction, notificationId)
  })
}
