import { sql } from 'drizzle-orm'
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core'

import type { Edit } from '@/domain/entities/edits'
import type { ErrorCode } from '@/domain/entities/errors'
import type { Inspection, LibraryItem, Settings, Site } from '@/domain/entities/records'

const flagColumn = () => integer({ mode: 'boolean' }).notNull()
const jsonColumn = <Value>() => text({ mode: 'json' }).$type<Value>()

/** Always one row. */
export const localState = sqliteTable('local_state', {
  id: integer().primaryKey(),
  /** The stored download cursor counts only while it carries this id, so replacing the id clears it transactionally. */
  cursorId: text()
    .notNull()
    .default(sql`(lower(hex(randomblob(16))))`),
  lastSyncedAt: text(),
  settings: jsonColumn<Settings>()
})

export const libraryItems = sqliteTable('library_items', {
  id: text().primaryKey(),
  code: text().notNull(),
  title: text().notNull(),
  category: text().notNull(),
  defaultSeverity: text().$type<LibraryItem['defaultSeverity']>().notNull(),
  points: integer().notNull(),
  cersViolationType: text(),
  citation: text(),
  defaultCorrectiveAction: text().notNull(),
  inspectionTypeIds: jsonColumn<string[]>().notNull(),
  active: flagColumn()
})

export const recentLibraryItems = sqliteTable('recent_library_items', {
  sequence: integer().primaryKey({ autoIncrement: true }),
  libraryItemId: text().notNull().unique()
})

export const sites = sqliteTable('sites', {
  id: text().primaryKey(),
  name: text().notNull(),
  businessName: text(),
  address: text().notNull(),
  city: text(),
  state: text(),
  postalCode: text(),
  lat: real(),
  lon: real(),
  facilityId: text(),
  cersId: text(),
  cersFacilityType: text(),
  updatedAt: text().notNull(),
  parcel: jsonColumn<Site['parcel']>(),
  ownerContact: jsonColumn<Site['ownerContact']>(),
  fieldValues: jsonColumn<Site['fieldValues']>().notNull(),
  history: jsonColumn<Site['history']>().notNull(),
  /** Keeps a site that was opened from a search, although no inspection refers to it yet. */
  keepUntil: text()
})

/**
 * An inspection is downloaded, replaced and read whole, so its child records are JSON columns.
 * The row is what the user sees: the server's copy with this phone's outbox items applied.
 */
export const inspections = sqliteTable(
  'inspections',
  {
    id: text().primaryKey(),
    siteId: text().notNull(),
    typeId: text().notNull(),
    purpose: text().$type<Inspection['purpose']>().notNull(),
    scheduledDate: text().notNull(),
    assignedUserId: text().notNull(),
    assignmentId: text().notNull(),
    status: text().$type<Inspection['status']>().notNull(),
    startedAt: text(),
    completedAt: text(),
    submittedAt: text(),
    score: real(),
    version: integer().notNull(),
    updatedAt: text().notNull(),
    assignments: jsonColumn<Inspection['assignments']>().notNull(),
    violations: jsonColumn<Inspection['violations']>().notNull(),
    notes: jsonColumn<Inspection['notes']>().notNull(),
    photos: jsonColumn<Inspection['photos']>().notNull(),
    fieldValues: jsonColumn<Inspection['fieldValues']>().notNull(),
    corrections: jsonColumn<Inspection['corrections']>().notNull(),
    signature: jsonColumn<Inspection['signature']>(),
    reportFields: jsonColumn<Inspection['reportFields']>()
  },
  table => [index('inspections_site_id_index').on(table.siteId)]
)

/** One row for each inspection that has outbox items: the inspection without them. Removing an item rebuilds from it. */
export const serverCopies = sqliteTable('server_copies', {
  inspectionId: text().primaryKey(),
  inspection: jsonColumn<Inspection>().notNull(),
  /** A download skipped this inspection, so the cursor is cleared when its last item leaves the outbox. */
  isOutdated: flagColumn().default(false)
})

export const outboxItems = sqliteTable(
  'outbox_items',
  {
    sequence: integer().primaryKey({ autoIncrement: true }),
    id: text().notNull().unique(),
    inspectionId: text().notNull(),
    edit: jsonColumn<Edit>().notNull(),
    authorId: text().notNull(),
    createdAt: text().notNull(),
    attemptCount: integer().notNull().default(0),
    lastAttemptAt: text(),
    errorCode: text().$type<ErrorCode>(),
    isRefused: flagColumn().default(false)
  },
  table => [index('outbox_items_inspection_id_index').on(table.inspectionId)]
)

export const photoFiles = sqliteTable(
  'photo_files',
  {
    photoId: text().primaryKey(),
    inspectionId: text().notNull(),
    /** Relative to the documents directory. */
    localUri: text().notNull()
  },
  table => [index('photo_files_inspection_id_index').on(table.inspectionId)]
)

export const drafts = sqliteTable('drafts', {
  key: text().primaryKey(),
  value: jsonColumn<unknown>().notNull()
})

export const messages = sqliteTable('messages', {
  id: integer().primaryKey({ autoIncrement: true }),
  inspectionId: text().notNull(),
  title: text().notNull(),
  text: text().notNull(),
  createdAt: text().notNull()
})
