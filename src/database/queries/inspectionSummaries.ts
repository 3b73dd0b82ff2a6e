import { eq } from 'drizzle-orm'
import groupBy from 'lodash/groupBy'
import keyBy from 'lodash/keyBy'

import { getSyncState, type SyncState } from '@/domain/entities/outbox'
import type { Inspection, InspectionType, Site } from '@/domain/entities/records'

import type { Database } from '../Database'
import { inspections, sites } from '../schema'
import { getSettings } from './localState'
import { listUploadStatuses } from './outbox'

/** An inspection without its child records, for the list and the map. */
export type InspectionSummary = Pick<
  Inspection,
  'id' | 'typeId' | 'purpose' | 'scheduledDate' | 'assignedUserId' | 'status' | 'submittedAt' | 'score'
> & {
  site: Pick<Site, 'id' | 'name' | 'businessName' | 'address' | 'city' | 'cersId' | 'lat' | 'lon'>
  typeName: string
  typeIcon: InspectionType['icon']
  assigneeName: string
  syncState: SyncState
}

/** Lists every inspection on the phone, or those at `siteId`. */
export async function listInspectionSummaries(database: Database, siteId?: string): Promise<InspectionSummary[]> {
  return database.transaction(async transaction => {
    const { id, typeId, purpose, scheduledDate, assignedUserId, status, submittedAt, score } = inspections
    const { name, businessName, address, city, cersId, lat, lon } = sites
    const site = { id: sites.id, name, businessName, address, city, cersId, lat, lon }
    const rows = await transaction
      .select({ id, typeId, purpose, scheduledDate, assignedUserId, status, submittedAt, score, site })
      .from(inspections)
      .innerJoin(sites, eq(sites.id, inspections.siteId))
      .where(siteId === undefined ? undefined : eq(inspections.siteId, siteId))
    const settings = await getSettings(transaction)
    const typesById = keyBy(settings.inspectionTypes, 'id')
    const inspectorsById = keyBy(settings.inspectors, 'id')
    const uploadStatusesByInspectionId = groupBy(await listUploadStatuses(transaction), 'inspectionId')

    return rows.map(row => ({
      ...row,
      typeName: typesById[row.typeId]?.name ?? 'Inspection',
      typeIcon: typesById[row.typeId]?.icon ?? 'general',
      assigneeName: inspectorsById[row.assignedUserId]?.displayName ?? 'Former inspector',
      syncState: getSyncState(uploadStatusesByInspectionId[row.id] ?? [])
    }))
  })
}
