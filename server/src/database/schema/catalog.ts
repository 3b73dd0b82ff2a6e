import {
  FIELD_ENTITIES,
  FIELD_TYPES,
  SEVERITIES,
  type CersProgramElement,
  type InspectionTypeIcon
} from '@placard/core'
import { sql } from 'drizzle-orm'
import { boolean, integer, pgEnum, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core'
import { agencies } from './agencies'
import { idColumn } from './columns'

export const severityEnum = pgEnum('severity', SEVERITIES)
export const fieldEntityEnum = pgEnum('field_entity', FIELD_ENTITIES)
export const fieldTypeEnum = pgEnum('field_type', FIELD_TYPES)

const catalogColumns = () => ({
  id: idColumn(),
  agencyId: uuid()
    .notNull()
    .references(() => agencies.id),
  active: boolean().notNull().default(true)
})

/** Empty when the record applies to every inspection type. */
const inspectionTypeIdsColumn = () =>
  uuid()
    .array()
    .notNull()
    .default(sql`'{}'`)

export const inspectionTypes = pgTable(
  'inspection_types',
  {
    ...catalogColumns(),
    name: text().notNull(),
    icon: text().$type<InspectionTypeIcon>().notNull().default('general'),
    cersProgramElement: text().$type<CersProgramElement>()
  },
  table => [uniqueIndex('inspection_types_name_index').on(table.agencyId, sql`lower(${table.name})`)]
)

export const libraryItems = pgTable(
  'library_items',
  {
    ...catalogColumns(),
    code: text().notNull(),
    title: text().notNull(),
    category: text().notNull(),
    defaultSeverity: severityEnum().notNull(),
    points: integer().notNull().default(0),
    cersViolationType: text(),
    citation: text(),
    defaultCorrectiveAction: text().notNull().default(''),
    inspectionTypeIds: inspectionTypeIdsColumn()
  },
  table => [uniqueIndex().on(table.agencyId, table.code)]
)

export const fieldDefinitions = pgTable(
  'field_definitions',
  {
    ...catalogColumns(),
    entity: fieldEntityEnum().notNull(),
    key: text().notNull(),
    label: text().notNull(),
    type: fieldTypeEnum().notNull(),
    choices: text().array(),
    formula: text(),
    required: boolean().notNull().default(false),
    isCers: boolean().notNull().default(false),
    isOnReport: boolean().notNull().default(false),
    inspectionTypeIds: inspectionTypeIdsColumn(),
    /** Set by a trigger once `type` or `choices` has changed. A phone may then hold values of the earlier form. */
    hasChangedForm: boolean().notNull().default(false),
    sortIndex: integer().notNull().default(0)
  },
  // Formulas name fields of every entity by key, in any letter case.
  table => [uniqueIndex('field_definitions_key_index').on(table.agencyId, sql`lower(${table.key})`)]
)

export type InspectionType = typeof inspectionTypes.$inferSelect
export type LibraryItem = typeof libraryItems.$inferSelect
