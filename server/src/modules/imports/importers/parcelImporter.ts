import { normalizeAddress } from '@placard/core'
import { type SQL, sql } from 'drizzle-orm'
import type { ImportRow } from '../ImportRow'
import type { RecordCounts } from '../importTypes'
import { readMultiPolygon } from '../readGeometry'
import { ADDRESS_FIELD, APN_FIELD } from './commonFields'
import type { ImportContext, Importer } from './importer'
import { countPlannedRecords, linkLayers, stageRows } from './staging'

/** Assessors give a lot without an address the number 0, or the street "Unknown". */
const PLACEHOLDER_PATTERN = /^(0( |$))?(unknown$)?/i

function readAddress(row: ImportRow): string {
  const address = (row.getText('address') ?? '').replace(PLACEHOLDER_PATTERN, '')
  const lastNumber = row.getText('lastHouseNumber')
  return address.replace(/^\d+(?= )/, firstNumber =>
    Number(lastNumber) > Number(firstNumber) ? `${firstNumber}-${lastNumber}` : firstNumber
  )
}

function parseParcelRow(row: ImportRow) {
  const apn = row.requireValue('apn', row.getIdentifier('apn'))
  const address = readAddress(row)
  return { apn, address, searchText: normalizeAddress(address), outline: readMultiPolygon(row) }
}

/** Repairs an outline that crosses itself. One without an area becomes empty. */
function insertBatch(batchJson: string): SQL {
  return sql`
    insert into staged_parcels
    select "rowNumber", apn, address, "searchText", ST_Multi(ST_CollectionExtract(ST_MakeValid(ST_GeomFromText(outline, 4326)), 3))
    from json_to_recordset(${batchJson}) as input("rowNumber" integer, apn text, address text, "searchText" text, outline text)`
}

/** The features that share a parcel number become one parcel. A blank address leaves the stored one. */
function createPlan(agencyId: string): SQL {
  return sql`
    create temporary table planned_parcels on commit drop as
    with merged as (
      select apn, (array_agg(address order by address = '', row_number))[1] as address,
        (array_agg(search_text order by address = '', row_number))[1] as search_text,
        array_agg(geometry order by row_number) as parts
      from staged_parcels group by apn
    ), united as materialized (
      select apn, address, search_text,
        case when cardinality(parts) = 1 then parts[1] else ST_Multi(ST_Union(parts)) end as geometry
      from merged
    )
    select parcels.id, united.*,
      united.address not in ('', parcels.address) or not (united.geometry = parcels.geometry) as is_changed
    from united left join parcels on parcels.agency_id = ${agencyId} and parcels.apn = united.apn`
}

async function saveParcels({ transaction, agencyId }: ImportContext): Promise<void> {
  await transaction.execute(sql`
    update parcels set geometry = plan.geometry,
      address = coalesce(nullif(plan.address, ''), parcels.address),
      search_text = coalesce(nullif(plan.search_text, ''), parcels.search_text)
    from planned_parcels as plan
    where plan.id = parcels.id and is_changed`)
  // Geometries sort along a space-filling curve, so neighbors share pages, and a map query reads few of them.
  await transaction.execute(sql`
    insert into parcels (agency_id, apn, address, search_text, geometry)
    select ${agencyId}, apn, address, search_text, geometry from planned_parcels where id is null order by geometry`)
}

async function importParcels(context: ImportContext): Promise<RecordCounts> {
  const { transaction, agencyId } = context
  await transaction.execute(sql`
    create temporary table staged_parcels (row_number integer, apn text, address text, search_text text, geometry geometry)
    on commit drop`)
  await stageRows(context, context.readRows(parseParcelRow), insertBatch)
  const { rows: emptyRows } = await transaction.execute<{ row_number: number }>(
    sql`delete from staged_parcels where ST_IsEmpty(geometry) returning row_number`
  )
  for (const row of emptyRows) context.rejectRow(row.row_number, 'The outline encloses no area.')

  await transaction.execute(sql`analyze staged_parcels (apn)`)
  await transaction.execute(createPlan(agencyId))
  await transaction.execute(sql`analyze planned_parcels (id, is_changed)`)
  if (!context.isDryRun) {
    await saveParcels(context)
    await linkLayers(context)
  }
  return countPlannedRecords(context, sql`planned_parcels`)
}

export const parcelImporter: Importer = {
  label: 'Parcels',
  description: 'The assessor’s parcel layer, in any projection.',
  formats: ['geojson', 'shapefile'],
  fields: [
    APN_FIELD,
    ADDRESS_FIELD,
    {
      key: 'lastHouseNumber',
      label: 'Last house number',
      hint: 'For a lot with a range of numbers.',
      aliases: ['to st', 'to addr', 'to address num']
    }
  ],
  requiredFields: [['apn']],
  importRows: importParcels
}
