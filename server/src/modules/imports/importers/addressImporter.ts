import { normalizeAddress } from '@placard/core'
import { type SQL, sql } from 'drizzle-orm'
import { RowError } from '../importErrors'
import type { ImportRow } from '../ImportRow'
import type { RecordCounts } from '../importTypes'
import { readPoint } from '../readGeometry'
import { ADDRESS_FIELD, APN_FIELD, CITY_FIELD, COORDINATE_FIELDS } from './commonFields'
import type { ImportContext, Importer } from './importer'
import { countPlannedRecords, linkLayers, stageRows } from './staging'

function parseAddressRow(row: ImportRow) {
  const address = row.requireValue('address', row.getText('address'))
  const point = readPoint(row)
  if (!point) throw new RowError('The coordinates are missing.')
  const searchText = normalizeAddress(address)
  const city = row.getText('city')
  const key = [searchText, row.getText('unit'), city].join('|').toLowerCase()
  return { key, address, searchText, city, apn: row.getIdentifier('apn'), ...point }
}

function insertBatch(batchJson: string): SQL {
  return sql`
    insert into staged_addresses
    select md5(key), address, "searchText", city, apn, lon, lat
    from json_to_recordset(${batchJson})
      as input(key text, address text, "searchText" text, city text, apn text, lon float8, lat float8)`
}

/** A layer can have several points with one address and unit, such as one for each entrance. They are numbered. */
function createPlan(agencyId: string): SQL {
  return sql`
    create temporary table planned_addresses on commit drop as
    with numbered as (
      select key || '/' || row_number() over (partition by key order by lon, lat, apn, address) as import_key,
        address, search_text, city, apn, ST_SetSRID(ST_MakePoint(lon, lat), 4326) as location
      from staged_addresses
    )
    select stored.id, import_key, numbered.address, numbered.search_text, numbered.city, numbered.location,
      coalesce(numbered.apn, stored.apn) as apn,
      (numbered.address, numbered.city, coalesce(numbered.apn, stored.apn), numbered.location)
        is distinct from (stored.address, stored.city, stored.apn, stored.location) as is_changed
    from numbered left join (select * from address_points where agency_id = ${agencyId}) as stored using (import_key)`
}

async function saveAddresses({ transaction, agencyId }: ImportContext): Promise<void> {
  await transaction.execute(sql`
    update address_points set address = plan.address, city = plan.city, apn = plan.apn, location = plan.location
    from planned_addresses as plan
    where plan.id = address_points.id and is_changed`)
  await transaction.execute(sql`
    insert into address_points (agency_id, import_key, address, search_text, city, apn, location)
    select ${agencyId}, import_key, address, search_text, city, apn, location
    from planned_addresses where id is null order by location`)
}

async function importAddresses(context: ImportContext): Promise<RecordCounts> {
  const { transaction, agencyId } = context
  await transaction.execute(sql`
    create temporary table staged_addresses
      (key text, address text, search_text text, city text, apn text, lon float8, lat float8)
    on commit drop`)
  await stageRows(context, context.readRows(parseAddressRow), insertBatch)
  await transaction.execute(sql`analyze staged_addresses (key)`)
  await transaction.execute(createPlan(agencyId))
  await transaction.execute(sql`analyze planned_addresses (id, is_changed)`)
  if (!context.isDryRun) {
    await saveAddresses(context)
    await linkLayers(context)
  }
  return countPlannedRecords(context, sql`planned_addresses`)
}

export const addressImporter: Importer = {
  label: 'Addresses',
  description: 'Address points, for map search and for placing sites that have no coordinates.',
  formats: ['geojson', 'shapefile', 'csv'],
  fields: [
    ADDRESS_FIELD,
    { key: 'unit', label: 'Unit', aliases: ['unit num', 'unit number', 'addr unit', 'apartment', 'suite'] },
    CITY_FIELD,
    APN_FIELD,
    ...COORDINATE_FIELDS.map(field => ({ ...field, hint: 'Only for a CSV file.' }))
  ],
  requiredFields: [['address']],
  importRows: importAddresses
}
