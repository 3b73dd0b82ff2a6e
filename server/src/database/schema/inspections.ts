import { ASSIGNMENT_SOURCES, INSPECTION_PURPOSES, INSPECTION_STATUSES, type ReportField } from '@placard/core'
import { sql } from 'drizzle-orm'
import {
  bigint,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
  type AnyPgColumn
} from 'drizzle-orm/pg-core'
import { agencies, users } from './agencies'
import { inspectionTypes } from './catalog'
import { changeXidColumn, creationTimeColumn, idColumn, instantColumn } from './columns'
import { schedules } from './schedules'
import { sites } from './sites'

export const inspectionStatusEnum = pgEnum('inspection_status', INSPECTION_STATUSES)
export const inspectionPurposeEnum = pgEnum('inspection_purpose', INSPECTION_PURPOSES)
export const assignmentSourceEnum = pgEnum('assignment_source', ASSIGNMENT_SOURCES)
export const editOutcomeEnum = pgEnum('edit_outcome', ['applied', 'refused'])

export const inspections = pgTable(
  'inspections',
  {
    id: idColumn(),
    agencyId: uuid()
      .notNull()
      .references(() => agencies.id),
    siteId: uuid()
      .notNull()
      .references(() => sites.id),
    typeId: uuid()
      .notNull()
      .references(() => inspectionTypes.id),
    purpose: inspectionPurposeEnum().notNull().default('routine'),
    scheduledDate: date().notNull(),
    assignedUserId: uuid()
      .notNull()
      .references(() => users.id),
    /** The id of the current row in `assignments`. */
    assignmentId: uuid().notNull().defaultRandom(),
    status: inspectionStatusEnum().notNull().default('assigned'),
    startedAt: instantColumn(),
    completedAt: instantColumn(),
    submittedAt: instantColumn(),
    cancelledAt: instantColumn(),
    /** The date of `startedAt` in the agency's time zone. Set at submission, like `score` and `reportFields`. */
    inspectedOn: date(),
    score: doublePrecision(),
    reportFields: jsonb().$type<ReportField[]>().notNull().default([]),
    scheduleId: uuid().references(() => schedules.id, { onDelete: 'set null' }),
    followUpOfId: uuid().references((): AnyPgColumn => inspections.id),
    /** Identifies the inspection across imports. */
    importKey: text(),
    version: integer().notNull().default(1),
    /** Covers this row and its child rows. */
    changeXid: changeXidColumn(),
    updatedAt: creationTimeColumn()
  },
  table => [
    index('inspections_open_index')
      .on(table.agencyId, table.assignedUserId)
      .where(sql`${table.submittedAt} is null and ${table.cancelledAt} is null`),
    index('inspections_open_date_index')
      .on(table.agencyId, table.scheduledDate)
      .where(sql`${table.submittedAt} is null and ${table.cancelledAt} is null`),
    index('inspections_cancelled_index')
      .on(table.agencyId, table.scheduledDate)
      .where(sql`${table.cancelledAt} is not null`),
    // With `violations_open_index`, it counts the open violations without reading either table.
    index('inspections_submitted_index')
      .on(table.id, table.agencyId, table.siteId, table.inspectedOn, table.submittedAt)
      .where(sql`${table.status} = 'submitted'`),
    index().on(table.agencyId, table.submittedAt),
    index().on(table.agencyId, table.scheduledDate),
    index().on(table.agencyId, table.inspectedOn),
    index().on(table.siteId, table.inspectedOn),
    index()
      .on(table.scheduleId)
      .where(sql`${table.scheduleId} is not null`),
    uniqueIndex()
      .on(table.agencyId, table.importKey)
      .where(sql`${table.importKey} is not null`)
  ]
)

// oxlint-disable-next-line typescript/explicit-module-boundary-types -- Drizzle infers row types from the builder.
export const inspectionIdColumn = () =>
  uuid()
    .notNull()
    .references(() => inspections.id, { onDelete: 'cascade' })

export const assignments = pgTable(
  'assignments',
  {
    id: idColumn(),
    inspectionId: inspectionIdColumn(),
    fromUserId: uuid().references(() => users.id),
    toUserId: uuid()
      .notNull()
      .references(() => users.id),
    reason: text(),
    source: assignmentSourceEnum().notNull(),
    createdAt: creationTimeColumn()
  },
  table => [index().on(table.inspectionId)]
)

/** One row for each upload that was applied or refused: the idempotency record and the audit trail. */
export const editRecords = pgTable(
  'edit_records',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    /** The OutboxItem's id, or the photo's. */
    itemId: uuid().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    inspectionId: inspectionIdColumn(),
    kind: text().notNull(),
    /** Names the record that a field edit wrote, such as `note:<id>`. */
    recordKey: text(),
    payload: jsonb().$type<Record<string, unknown>>().notNull(),
    outcome: editOutcomeEnum().notNull(),
    errorCode: text(),
    /** The inspection's version after the edit. */
    version: integer().notNull(),
    createdAt: creationTimeColumn()
  },
  table => [uniqueIndex().on(table.itemId, table.userId, table.outcome), index().on(table.inspectionId)]
)

export type Inspection = typeof inspections.$inferSelect
export type EditRecord = typeof editRecords.$inferSelect
