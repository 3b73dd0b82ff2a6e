import { type SQL, sql } from 'drizzle-orm'
import { getFirstRow } from '../../../database/sqlHelpers'
import type { RecordCounts } from '../importTypes'
import { linkSitesToParcels } from '../linking/linkSitesToParcels'
import type { ImportContext, Numbered } from './importer'

// A map layer is streamed into a temporary table and merged by a few statements, so memory use stays constant.

const ROWS_PER_BATCH = 2000

/** Reads the next batch while PostgreSQL inserts the previous one. */
export async function stageRows<Values extends object>(
  { transaction }: ImportContext,
  rows: AsyncIterable<Numbered<Values>>,
  createInsert: (batchJson: string) => SQL
): Promise<void> {
  await transaction.execute(sql`set local work_mem = '64MB'`)
  let batch: object[] = []
  let pendingInsert: Promise<unknown> = Promise.resolve()
  async function sendBatch(): Promise<void> {
    await pendingInsert
    pendingInsert = transaction.execute(createInsert(JSON.stringify(batch))).execute()
    // The next `await pendingInsert` throws the failure, which must not count as unhandled until then.
    pendingInsert.catch(() => {})
    batch = []
  }

  for await (const { rowNumber, values } of rows) {
    batch.push({ rowNumber, ...values })
    if (batch.length === ROWS_PER_BATCH) await sendBatch()
  }
  await sendBatch()
  await pendingInsert
}

/** `planTable` has one row a record, with `id` null for a new one, and `is_changed`. */
export async function countPlannedRecords({ transaction }: ImportContext, planTable: SQL): Promise<RecordCounts> {
  const { rows } = await transaction.execute<RecordCounts>(sql`
    select count(*) filter (where id is null)::integer as "createdCount",
      count(*) filter (where id is not null and is_changed)::integer as "updatedCount",
      count(*) filter (where id is not null and not is_changed)::integer as "unchangedCount"
    from ${planTable}`)
  return getFirstRow(rows)
}

/** Gives each parcel without an address the most common one among its address points, and links the sites. */
export async function linkLayers({ transaction, agencyId }: ImportContext): Promise<void> {
  await transaction.execute(sql`analyze parcels, address_points`)
  await transaction.execute(sql`
    update parcels set address = points.address, search_text = points.search_text
    from (
      select distinct on (apn) apn, address, search_text from address_points
      where agency_id = ${agencyId} and apn is not null
      group by apn, address, search_text
      order by apn, count(*) desc, address
    ) as points
    where parcels.agency_id = ${agencyId} and parcels.apn = points.apn and parcels.address = ''`)
  await linkSitesToParcels(transaction, agencyId)
}
