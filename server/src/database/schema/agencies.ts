import { NOTIFICATION_CHANNELS, ROLES, type Bounds } from '@placard/core'
import { sql } from 'drizzle-orm'
import { bigint, boolean, index, jsonb, pgEnum, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core'
import { changeXidColumn, creationTimeColumn, idColumn } from './columns'

export const roleEnum = pgEnum('role', ROLES)
export const notificationChannelEnum = pgEnum('notification_channel', NOTIFICATION_CHANNELS)

export const agencies = pgTable('agencies', {
  id: idColumn(),
  slug: text().notNull().unique(),
  name: text().notNull(),
  timeZone: text().notNull(),
  defaultBounds: jsonb().$type<Bounds>(),
  notificationChannel: notificationChannelEnum().notNull().default('email'),
  cersRegulatorCode: text(),
  contactEmail: text(),
  websiteUrl: text(),
  /** `HH:MM` in `timeZone`. */
  scheduleRunTime: text().notNull().default('04:00'),
  /** The MediaStore key of the PMTiles archive. Each import uses a new key. */
  basemapKey: text(),
  basemapAttribution: text(),
  basemapByteCount: bigint({ mode: 'number' }),
  /** Covers this row, the users, the inspection types and the field definitions. */
  changeXid: changeXidColumn(),
  libraryChangeXid: changeXidColumn(),
  createdAt: creationTimeColumn()
})

export const users = pgTable(
  'users',
  {
    id: idColumn(),
    agencyId: uuid()
      .notNull()
      .references(() => agencies.id),
    email: text().notNull(),
    displayName: text().notNull(),
    role: roleEnum().notNull(),
    active: boolean().notNull().default(true),
    /** Null until the user has followed a set-password link. */
    passwordHash: text(),
    createdAt: creationTimeColumn()
  },
  table => [uniqueIndex('users_email_index').on(sql`lower(${table.email})`), index().on(table.agencyId)]
)

export type Agency = typeof agencies.$inferSelect
export type User = typeof users.$inferSelect
