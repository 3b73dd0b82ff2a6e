import { eq, inArray } from 'drizzle-orm'
import chunk from 'lodash/chunk'

import type { Inspection, Site } from '@/domain/entities/records'

import type { Database } from '../Database'
import { inspections, sites } from '../schema'
import { replaceRows, ROWS_PER_STATEMENT } from './replaceRows'

export async function getInspectionWithSite(
  database: Database,
  id: string
): Promise<{ inspection: Inspection; site: Site } | null> {
  const row = await database
    .select({ inspection: inspections, site: sites })
    .from(inspections)
    .innerJoin(sites, eq(sites.id, inspections.siteId))
    .where(eq(inspections.id, id))
    .get()

  return row ?? null
}

export async function listInspectionIds(database: Database): Promise<string[]> {
  const rows = await database.select({ id: inspections.id }).from(inspections)

  return rows.map(row => row.id)
}

export async function saveInspections(database: Database, records: Inspection[]): Promise<void> {
  await replaceRows(database, inspections, records)
}

export async function deleteInspections(database: Database, ids: string[]): Promise<void> {
  for (const idChunk of chunk(ids, ROWS_PER_STATEMENT)) {
    await database.delete(inspections).where(inArray(inspections.id, idChunk))
  }
}
