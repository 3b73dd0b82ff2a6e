import { formatCount } from '@placard/core'
import { and, desc, eq, type SQL } from 'drizzle-orm'
import type { JSX } from 'hono/jsx/jsx-runtime'
import { Check, CircleAlert, Clock, Globe } from 'lucide-static'
import type { Executor } from '../../../database/connection'
import { contacts, inspections, notifications, sites, type Contact } from '../../../database/schema'
import { Badge, formatDateTime, type loadPage } from '../../components'

export type NotificationRow = { notification: typeof notifications.$inferSelect; contact: Contact; siteName: string }

type NotificationQuery = PromiseLike<NotificationRow[]> & Parameters<typeof loadPage<NotificationRow>>[1]

type NotificationProps = { notification: NotificationRow['notification'] }

/** Selects the agency's notifications that match `condition`, newest first. */
export function selectNotifications(
  executor: Executor,
  agencyId: string,
  condition: SQL | undefined
): NotificationQuery {
  return executor
    .select({ notification: notifications, contact: contacts, siteName: sites.name })
    .from(notifications)
    .innerJoin(contacts, eq(contacts.id, notifications.recipientContactId))
    .innerJoin(inspections, eq(inspections.id, notifications.inspectionId))
    .innerJoin(sites, eq(sites.id, inspections.siteId))
    .where(and(eq(notifications.agencyId, agencyId), condition))
    .orderBy(desc(notifications.createdAt), notifications.id)
}

export function describeSubject({ proofId }: NotificationRow['notification']): string {
  return proofId ? 'Decision on a proof' : 'Inspection report'
}

export function DeliveryStatus({ notification, timeZone }: NotificationProps & { timeZone: string }): JSX.Element {
  const { channel, sentAt, lastError, attemptCount } = notification
  if (sentAt) {
    return (
      <div>
        {channel === 'email' ? (
          <Badge tone="success" icon={Check}>
            Sent
          </Badge>
        ) : (
          <Badge tone="accent" icon={Globe}>
            Shared by link
          </Badge>
        )}
        <div class="secondary nowrap">{formatDateTime(sentAt, timeZone)}</div>
      </div>
    )
  }
  if (!lastError)
    return (
      <div>
        <Badge icon={Clock}>Sending</Badge>
      </div>
    )
  return (
    <div>
      <Badge tone="danger" icon={CircleAlert}>
        Not delivered
      </Badge>
      <div class="secondary">
        {lastError} · <span class="nowrap">{formatCount(attemptCount, 'attempt')}</span>
      </div>
    </div>
  )
}
