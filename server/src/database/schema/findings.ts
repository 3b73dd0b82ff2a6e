import { CORRECTION_SOURCES, SIGNATURE_OUTCOMES, VIOLATION_STATUSES, type FieldValue } from '@placard/core'
import { sql } from 'drizzle-orm'
import {
  boolean,
  customType,
  date,
  doublePrecision,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid
} from 'drizzle-orm/pg-core'
import { users } from './agencies'
import { fieldDefinitions, libraryItems, severityEnum } from './catalog'
import { creationTimeColumn, idColumn, instantColumn } from './columns'
import { inspectionIdColumn, inspections } from './inspections'
import { sites } from './sites'

export const violationStatusEnum = pgEnum('violation_status', VIOLATION_STATUSES)
export const correctionSourceEnum = pgEnum('correction_source', CORRECTION_SOURCES)
export const signatureOutcomeEnum = pgEnum('signature_outcome', SIGNATURE_OUTCOMES)

// Drizzle's jsonb column parses a stored string a second time, which would turn the text "12" into a number.
const jsonScalar = customType<{ data: FieldValue; driverData: string | null }>({
  dataType: () => 'jsonb',
  // Only a prepared query passes null to this function.
  toDriver: value => (value === null ? null : JSON.stringify(value))
})

/** The user who last wrote the row. */
const authorIdColumn = () =>
  uuid()
    .notNull()
    .references(() => users.id)

export const violations = pgTable(
  'violations',
  {
    /** See `getViolationId`. */
    id: text().primaryKey(),
    inspectionId: inspectionIdColumn(),
    libraryItemId: uuid()
      .notNull()
      .references(() => libraryItems.id),
    // These six are copied from the library item, so that a later library edit never changes a past report.
    code: text().notNull(),
    title: text().notNull(),
    category: text().notNull(),
    points: integer().notNull(),
    citation: text(),
    cersViolationType: text(),
    severity: severityEnum().notNull(),
    status: violationStatusEnum().notNull(),
    comment: text().notNull().default(''),
    correctiveAction: text().notNull().default(''),
    correctBy: date(),
    photoIds: uuid()
      .array()
      .notNull()
      .default(sql`'{}'`),
    /** Set at submission. */
    isRepeat: boolean().notNull().default(false),
    /** The return-to-compliance date of a violation that was left Out. Not part of this inspection's report. */
    correctedOn: date(),
    correctionSource: correctionSourceEnum(),
    authorId: authorIdColumn(),
    createdAt: creationTimeColumn()
  },
  table => [
    index().on(table.inspectionId),
    index('violations_open_index')
      .on(table.inspectionId, table.libraryItemId, table.correctBy)
      .where(sql`${table.status} = 'out' and ${table.correctedOn} is null`),
    index()
      .on(table.correctedOn)
      .where(sql`${table.correctedOn} is not null`)
  ]
)

export const notes = pgTable(
  'notes',
  {
    id: idColumn(),
    inspectionId: inspectionIdColumn(),
    authorId: authorIdColumn(),
    text: text().notNull(),
    createdAt: creationTimeColumn()
  },
  table => [index().on(table.inspectionId)]
)

export const photos = pgTable(
  'photos',
  {
    id: idColumn(),
    inspectionId: inspectionIdColumn(),
    authorId: authorIdColumn(),
    /** The MediaStore key of the JPEG file. */
    remoteKey: text().notNull(),
    caption: text(),
    takenAt: instantColumn().notNull(),
    lat: doublePrecision(),
    lon: doublePrecision()
  },
  table => [index().on(table.inspectionId)]
)

export const fieldValues = pgTable(
  'field_values',
  {
    defId: uuid()
      .notNull()
      .references(() => fieldDefinitions.id),
    /** The id of a site, an inspection or a violation. */
    recordId: text().notNull(),
    /** Set for a site's value. */
    siteId: uuid().references(() => sites.id, { onDelete: 'cascade' }),
    /** Set for an inspection's or a violation's value. */
    inspectionId: uuid().references(() => inspections.id, { onDelete: 'cascade' }),
    value: jsonScalar(),
    authorId: uuid().references(() => users.id)
  },
  table => [
    primaryKey({ columns: [table.defId, table.recordId] }),
    index().on(table.siteId),
    index().on(table.inspectionId)
  ]
)

/** An inspector's finding, on the current inspection, that an earlier inspection's violation is corrected. */
export const corrections = pgTable(
  'corrections',
  {
    inspectionId: inspectionIdColumn(),
    violationId: text()
      .notNull()
      .references(() => violations.id),
    correctedOn: date().notNull(),
    authorId: authorIdColumn()
  },
  table => [primaryKey({ columns: [table.inspectionId, table.violationId] }), index().on(table.violationId)]
)

export const signatures = pgTable('signatures', {
  inspectionId: inspectionIdColumn().primaryKey(),
  outcome: signatureOutcomeEnum().notNull(),
  signerName: text().notNull(),
  signerTitle: text().notNull(),
  /** SVG path data in `SIGNATURE_VIEW_BOX`. Null when the person declined. */
  path: text(),
  signedAt: instantColumn().notNull(),
  authorId: authorIdColumn()
})

export type Violation = typeof violations.$inferSelect
export type Photo = typeof photos.$inferSelect
export type Signature = typeof signatures.$inferSelect
