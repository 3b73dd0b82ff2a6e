import { boolean, doublePrecision, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core'
import { agencies } from './agencies'
import { changeXidColumn, creationTimeColumn, idColumn } from './columns'
import { parcels } from './geo'

export const contacts = pgTable('contacts', {
  id: idColumn(),
  agencyId: uuid()
    .notNull()
    .references(() => agencies.id),
  name: text().notNull(),
  email: text(),
  phone: text()
})

export const sites = pgTable(
  'sites',
  {
    id: idColumn(),
    agencyId: uuid()
      .notNull()
      .references(() => agencies.id),
    /** The agency's own identifier, such as a permit or business number. */
    facilityId: text(),
    name: text().notNull(),
    businessName: text(),
    address: text().notNull(),
    city: text(),
    state: text(),
    postalCode: text(),
    parcelId: uuid().references(() => parcels.id, { onDelete: 'set null' }),
    lat: doublePrecision(),
    lon: doublePrecision(),
    cersId: text(),
    cersFacilityType: text(),
    ownerContactId: uuid().references(() => contacts.id, { onDelete: 'set null' }),
    active: boolean().notNull().default(true),
    /** Covers this row, its parcel, contact, field values and inspection history. */
    changeXid: changeXidColumn(),
    updatedAt: creationTimeColumn()
  },
  table => [
    uniqueIndex().on(table.agencyId, table.facilityId),
    index().on(table.agencyId, table.cersId),
    index().on(table.agencyId, table.name),
    index().on(table.parcelId),
    index().on(table.ownerContactId),
    index().using('gin', table.name.op('gin_trgm_ops')),
    index().using('gin', table.businessName.op('gin_trgm_ops')),
    index().using('gin', table.city.op('gin_trgm_ops')),
    index().using('gin', table.address.op('gin_trgm_ops'))
  ]
)

export type Contact = typeof contacts.$inferSelect
export type Site = typeof sites.$inferSelect
