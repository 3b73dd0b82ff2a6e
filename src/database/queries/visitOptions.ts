import sortBy from 'lodash/sortBy'

import type { InspectionType } from '@/domain/entities/records'

import type { Database } from '../Database'
import { listInspectionSummaries } from './inspectionSummaries'
import { getSettings } from './localState'
import { getSite } from './sites'

export type VisitOptions = {
  siteName: string
  /** The active types, those already used at the site first. */
  types: (InspectionType & { isUsedAtSite: boolean })[]
  /** Set only when there is one likely type, because an inspection's type cannot be changed later. */
  defaultTypeId: string | undefined
}

/** The choices for an unscheduled visit. Resolves to null when the site is not on the phone. */
export async function getVisitOptions(database: Database, siteId: string): Promise<VisitOptions | null> {
  const site = await getSite(database, siteId)
  if (!site) return null

  const { inspectionTypes } = await getSettings(database)
  const inspections = await listInspectionSummaries(database, siteId)
  const usedTypeIds = new Set([...site.history, ...inspections].map(({ typeId }) => typeId))
  const types = inspectionTypes
    .filter(({ active }) => active)
    .map(type => ({ ...type, isUsedAtSite: usedTypeIds.has(type.id) }))
  const likelyTypes = types.length === 1 ? types : types.filter(type => type.isUsedAtSite)

  return {
    siteName: site.name,
    types: sortBy(types, [type => !type.isUsedAtSite, 'name']),
    defaultTypeId: likelyTypes.length === 1 ? likelyTypes[0]?.id : undefined
  }
}
