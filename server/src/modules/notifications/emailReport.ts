import { isNull } from 'drizzle-orm'
import { notifications } from '../../database/schema'
import { getFirstRow } from '../../database/sqlHelpers'
import type { Dependencies } from '../../dependencies'
import { queueDelivery } from './deliveryJob'

type ReportEmail = { agencyId: string; inspectionId: string; recipientContactId: string }

/** Emails a submitted inspection's report on request, whatever the agency's channel and whether or not it was sent. */
export async function emailReport(dependencies: Dependencies, email: ReportEmail): Promise<void> {
  const values = { ...email, channel: 'email' as const, sentAt: null, lastError: null }
  await dependencies.database.transaction(async transaction => {
    const notification = getFirstRow(
      await transaction
        .insert(notifications)
        .values({ ...values, createdAt: dependencies.clock.now() })
        .onConflictDoUpdate({
          target: notifications.inspectionId,
          targetWhere: isNull(notifications.proofId),
          set: values
        })
        .returning()
    )
    await queueDelivery(dependencies, transaction, notification.id)
  })
}
