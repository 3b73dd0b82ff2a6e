import { and, eq, isNull } from 'drizzle-orm'
import { z } from 'zod'
import type { Transaction } from '../../database/connection'
import { contacts, notifications, proofs } from '../../database/schema'
import { getFirstRow } from '../../database/sqlHelpers'
import type { Dependencies } from '../../dependencies'
import { findReport } from '../reports/findReport'
import { findOwnerToken, getOwnerLinkUrl } from '../reports/ownerLinks'
import { composeProofEmail, composeReportEmail } from './composeEmails'
import { renderEmail } from './renderEmail'

type Notification = typeof notifications.$inferSelect

/** `deliveryId` is the same for every retry of one delivery. */
type Delivery = { notificationId: string; deliveryId: string }

/** `message` is stored as `lastError` and shown in the back office. */
type Failure = { message: string; isTransient: boolean }

const FAILURES = {
  missingAddress: { message: 'No email address', isTransient: false },
  revokedLink: { message: 'Report link revoked', isTransient: false },
  rejectedAddress: { message: 'Address rejected', isTransient: false },
  refusedMessage: { message: 'Mail server refused the message', isTransient: true },
  unreachableServer: { message: 'Mail server unreachable', isTransient: true }
} satisfies Record<string, Failure>

const SmtpResponseErrorSchema = z.object({ command: z.string(), responseCode: z.number() })

/** Only a permanent refusal of the recipient ends the retries. Any other can be fixed in the mail server's settings. */
function classifySmtpError(error: unknown): Failure {
  const { data: response } = SmtpResponseErrorSchema.safeParse(error)
  if (!response) return FAILURES.unreachableServer
  return response.command === 'RCPT TO' && response.responseCode >= 500
    ? FAILURES.rejectedAddress
    : FAILURES.refusedMessage
}

async function sendEmail(
  { config, logger, mailer }: Dependencies,
  transaction: Transaction,
  { id, inspectionId, proofId, recipientContactId }: Notification,
  deliveryId: string
): Promise<Failure | undefined> {
  const contact = getFirstRow(await transaction.select().from(contacts).where(eq(contacts.id, recipientContactId)))
  if (!contact.email) return FAILURES.missingAddress
  const token = await findOwnerToken(transaction, inspectionId)
  if (!token) return FAILURES.revokedLink
  const report = await findReport(transaction, inspectionId)
  if (!report) throw new Error(`Notification ${id} refers to inspection ${inspectionId}, which is not submitted`)

  const [proof] = proofId ? await transaction.select().from(proofs).where(eq(proofs.id, proofId)) : []
  const content = proof ? composeProofEmail(report, proof) : composeReportEmail(report)
  const { agency } = report
  const email = await renderEmail(content, { agency, recipientName: contact.name, url: getOwnerLinkUrl(config, token) })

  try {
    await mailer.sendMail({
      ...email,
      from: { name: agency.name, address: config.mailFrom },
      to: { name: contact.name, address: contact.email },
      replyTo: agency.contactEmail ?? undefined,
      // If the process dies between sending and committing, mail clients discard the second copy by this id.
      messageId: `<${deliveryId}@${new URL(config.publicUrl).hostname}>`
    })
    return undefined
  } catch (error) {
    logger.warn({ err: error, notificationId: id }, 'Notification delivery failed')
    return classifySmtpError(error)
  }
}

/** Makes one attempt and records its outcome. The row stays locked meanwhile, so that two jobs cannot both send. */
export function deliverNotification(
  dependencies: Dependencies,
  { notificationId, deliveryId }: Delivery
): Promise<{ shouldRetry: boolean }> {
  return dependencies.database.transaction(async transaction => {
    const [notification] = await transaction
      .select()
      .from(notifications)
      .where(and(eq(notifications.id, notificationId), isNull(notifications.sentAt)))
      .for('update')
    if (!notification) return { shouldRetry: false }

    const failure = await sendEmail(dependencies, transaction, notification, deliveryId)
    const now = dependencies.clock.now()
    await transaction
      .update(notifications)
      .set({
        attemptCount: notification.attemptCount + 1,
        lastAttemptAt: now,
        lastError: failure?.message ?? null,
        sentAt: failure ? null : now
      })
      .where(eq(notifications.id, notificationId))
    return { shouldRetry: failure?.isTransient ?? false }
  })
}
