import { sql } from 'drizzle-orm'
import { customType, timestamp, uuid } from 'drizzle-orm/pg-core'

const xid8 = customType<{ data: string }>({ dataType: () => 'xid8' })

// Drizzle's own geometry column supports points only. Write these with ST_ functions and read them with ST_AsGeoJSON.
export const multiPolygon = customType<{ data: string }>({ dataType: () => 'geometry(MultiPolygon, 4326)' })
export const point = customType<{ data: string }>({ dataType: () => 'geometry(Point, 4326)' })

// Drizzle infers each table's row type from these builders, so their return types are left to inference.
/* oxlint-disable typescript/explicit-module-boundary-types */
export const idColumn = () => uuid().primaryKey().defaultRandom()
export const instantColumn = () => timestamp({ withTimezone: true, precision: 3 })
export const creationTimeColumn = () => instantColumn().notNull().defaultNow()

/** The transaction that last changed what phones download for this row. Triggers keep it current. */
export const changeXidColumn = () =>
  xid8()
    .notNull()
    .default(sql`pg_current_xact_id()`)
