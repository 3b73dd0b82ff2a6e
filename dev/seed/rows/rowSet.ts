import * as schema from '../../../server/src/database/schema'

/** In insertion order: each table references only tables above it. */
export const TABLES = {
  agencies: schema.agencies,
  users: schema.users,
  inspectionTypes: schema.inspectionTypes,
  libraryItems: schema.libraryItems,
  fieldDefinitions: schema.fieldDefinitions,
  parcels: schema.parcels,
  addressPoints: schema.addressPoints,
  contacts: schema.contacts,
  sites: schema.sites,
  schedules: schema.schedules,
  inspections: schema.inspections,
  assignments: schema.assignments,
  violations: schema.violations,
  corrections: schema.corrections,
  fieldValues: schema.fieldValues,
  notes: schema.notes,
  photos: schema.photos,
  signatures: schema.signatures,
  proofs: schema.proofs,
  ownerLinks: schema.ownerLinks,
  notifications: schema.notifications
}

export type TableName = keyof typeof TABLES
export type Row<Name extends TableName> = (typeof TABLES)[Name]['$inferInsert']
export type RowSet = { [Name in TableName]: Row<Name>[] }

export function createRowSet(): RowSet {
  return {
    agencies: [],
    users: [],
    inspectionTypes: [],
    libraryItems: [],
    fieldDefinitions: [],
    parcels: [],
    addressPoints: [],
    contacts: [],
    sites: [],
    schedules: [],
    inspections: [],
    assignments: [],
    violations: [],
    corrections: [],
    fieldValues: [],
    notes: [],
    photos: [],
    signatures: [],
    proofs: [],
    ownerLinks: [],
    notifications: []
  }
}
