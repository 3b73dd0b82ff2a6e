import { index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core'
import { agencies } from './agencies'
import { idColumn, multiPolygon, point } from './columns'

export const parcels = pgTable(
  'parcels',
  {
    id: idColumn(),
    agencyId: uuid()
      .notNull()
      .references(() => agencies.id),
    apn: text().notNull(),
    /** Empty when the source layer has no address. */
    address: text().notNull().default(''),
    /** `address` after `normalizeAddress`. */
    searchText: text().notNull().default(''),
    geometry: multiPolygon().notNull()
  },
  table => [
    uniqueIndex().on(table.agencyId, table.apn),
    index().using('gist', table.geometry),
    index().using('gin', table.searchText.op('gin_trgm_ops'))
  ]
)

export const addressPoints = pgTable(
  'address_points',
  {
    id: idColumn(),
    agencyId: uuid()
      .notNull()
      .references(() => agencies.id),
    /** Identifies the point across imports. */
    importKey: text().notNull(),
    address: text().notNull(),
    city: text(),
    apn: text(),
    /** `address` after `normalizeAddress`. */
    searchText: text().notNull(),
    location: point().notNull()
  },
  table => [
    uniqueIndex().on(table.agencyId, table.importKey),
    index().using('gist', table.location),
    index().using('gin', table.searchText.op('gin_trgm_ops'))
  ]
)
