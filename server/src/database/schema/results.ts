import { sql } from 'drizzle-orm'
import { index, integer, pgEnum, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core'
import { agencies, notificationChannelEnum, users } from './agencies'
import { creationTimeColumn, idColumn, instantColumn } from './columns'
import { violations } from './findings'
import { inspectionIdColumn } from './inspections'
import { contacts } from './sites'

export const proofStatusEnum = pgEnum('proof_status', ['pending', 'accepted', 'returned'])

/** The owner's private link to a report. The token is stored as it is, because the back office hands it over again. */
export const ownerLinks = pgTable(
  'owner_links',
  {
    token: text().primaryKey(),
    inspectionId: inspectionIdColumn(),
    revokedAt: instantColumn(),
    createdAt: creationTimeColumn()
  },
  table => [
    uniqueIndex()
      .on(table.inspectionId)
      .where(sql`${table.revokedAt} is null`)
  ]
)

/** An owner's statement and photos that a violation is corrected. */
export const proofs = pgTable(
  'proofs',
  {
    id: idColumn(),
    agencyId: uuid()
      .notNull()
      .references(() => agencies.id),
    violationId: text()
      .notNull()
      .references(() => violations.id),
    statement: text().notNull(),
    /** MediaStore keys. */
    photoKeys: text().array().notNull(),
    status: proofStatusEnum().notNull().default('pending'),
    returnReason: text(),
    reviewedByUserId: uuid().references(() => users.id),
    reviewedAt: instantColumn(),
    createdAt: creationTimeColumn()
  },
  table => [
    index().on(table.violationId),
    index().on(table.agencyId, table.status),
    index('proofs_review_order_index').on(table.agencyId, table.reviewedAt.desc().nullsFirst(), table.createdAt),
    uniqueIndex('proofs_pending_index')
      .on(table.violationId)
      .where(sql`${table.status} = 'pending'`)
  ]
)

export const notifications = pgTable(
  'notifications',
  {
    id: idColumn(),
    agencyId: uuid()
      .notNull()
      .references(() => agencies.id),
    inspectionId: inspectionIdColumn(),
    /** Set when the notification announces the review of a proof, and null when it announces the report. */
    proofId: uuid().references(() => proofs.id),
    recipientContactId: uuid()
      .notNull()
      .references(() => contacts.id),
    channel: notificationChannelEnum().notNull(),
    attemptCount: integer().notNull().default(0),
    lastError: text(),
    lastAttemptAt: instantColumn(),
    sentAt: instantColumn(),
    createdAt: creationTimeColumn()
  },
  table => [
    uniqueIndex()
      .on(table.inspectionId)
      .where(sql`${table.proofId} is null`),
    index('notifications_inspection_index').on(table.inspectionId),
    index().on(table.agencyId, table.createdAt),
    index('notifications_unsent_index')
      .on(table.agencyId)
      .where(sql`${table.sentAt} is null`)
  ]
)
