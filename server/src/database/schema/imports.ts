import { index, jsonb, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core'
import {
  type ColumnMapping,
  IMPORT_KINDS,
  type ImportProgress,
  type ImportResult
} from '../../modules/imports/importTypes'
import { agencies, users } from './agencies'
import { creationTimeColumn, idColumn } from './columns'
import { parcels } from './geo'
import { sites } from './sites'

export const importKindEnum = pgEnum('import_kind', IMPORT_KINDS)
export const importStatusEnum = pgEnum('import_status', [
  'mapping',
  'previewing',
  'previewed',
  'importing',
  'imported',
  'failed'
])

/** A file uploaded on the Import page. */
export const importJobs = pgTable(
  'import_jobs',
  {
    id: idColumn(),
    agencyId: uuid()
      .notNull()
      .references(() => agencies.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    kind: importKindEnum().notNull(),
    fileName: text().notNull(),
    /** A temporary MediaStore key. */
    fileKey: text().notNull(),
    columns: text().array().notNull(),
    mapping: jsonb().$type<ColumnMapping>().notNull(),
    status: importStatusEnum().notNull().default('mapping'),
    progress: jsonb().$type<ImportProgress>(),
    /** Of the preview, and then of the import. */
    result: jsonb().$type<ImportResult>(),
    failureMessage: text(),
    createdAt: creationTimeColumn()
  },
  table => [index().on(table.agencyId, table.createdAt)]
)

/** Lets sites, parcels and addresses be imported in any order with the same links as the result. */
export const parcelLinkHints = pgTable(
  'parcel_link_hints',
  {
    siteId: uuid()
      .primaryKey()
      .references(() => sites.id, { onDelete: 'cascade' }),
    /** The parcel number in the site's import file. The parcel may not exist yet. */
    apn: text(),
    /** While this is the site's parcel, the link rests on location alone, and a match by number or address replaces it. */
    nearestParcelId: uuid().references(() => parcels.id, { onDelete: 'set null' })
  },
  table => [index().on(table.nearestParcelId)]
)

export type ImportJob = typeof importJobs.$inferSelect
