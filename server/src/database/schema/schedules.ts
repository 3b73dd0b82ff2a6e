import { boolean, date, index, integer, pgEnum, pgTable, uniqueIndex, uuid } from 'drizzle-orm/pg-core'
import { agencies, users } from './agencies'
import { inspectionTypes } from './catalog'
import { creationTimeColumn, idColumn } from './columns'
import { sites } from './sites'

export const intervalUnitEnum = pgEnum('interval_unit', ['days', 'months'])

export const schedules = pgTable(
  'schedules',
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
    assignedUserId: uuid()
      .notNull()
      .references(() => users.id),
    intervalCount: integer().notNull(),
    intervalUnit: intervalUnitEnum().notNull(),
    /** Due dates are whole intervals from this date, so that January 31 plus months does not drift to the 28th. */
    anchorDate: date().notNull(),
    nextDueDate: date().notNull(),
    /** How many days before the due date the inspection is assigned. */
    leadDayCount: integer().notNull().default(14),
    active: boolean().notNull().default(true)
  },
  table => [uniqueIndex().on(table.siteId, table.typeId), index().on(table.agencyId, table.nextDueDate)]
)

export const scheduleRuns = pgTable(
  'schedule_runs',
  {
    id: idColumn(),
    agencyId: uuid()
      .notNull()
      .references(() => agencies.id),
    createdCount: integer().notNull(),
    ranAt: creationTimeColumn()
  },
  table => [index().on(table.agencyId, table.ranAt)]
)

export type Schedule = typeof schedules.$inferSelect
