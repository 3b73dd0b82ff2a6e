import { hash } from 'node:crypto'

import type { Inspection, Inspector, SyncPage, User } from '@/domain/entities/records'

import type { MockRecords } from './mockRecords'

export function serializeInspection(inspection: Inspection): SyncPage['inspections'][number] {
  const { status, photos } = inspection
  if (status === 'reassigned') throw new Error(`Inspection ${inspection.id} has the phone-only status reassigned`)
  return { ...inspection, status, photos: photos.map(photo => ({ ...photo, remoteKey: photo.id })) }
}

export function listMockInspectors(records: MockRecords): Inspector[] {
  const openInspections = [...records.inspections.values()].filter(inspection => inspection.status !== 'submitted')
  return records.users.map(({ id, displayName, role, active }) => ({
    id,
    displayName,
    role,
    active,
    openInspectionCount: openInspections.filter(inspection => inspection.assignedUserId === id).length
  }))
}

/** The cursor is a hash of the user's records: any change sends them all again. */
export function createMockSyncPage(records: MockRecords, user: User, since: string | undefined): SyncPage {
  const { agency, inspectionTypes, fieldDefinitions, libraryItems } = records
  const inspections = [...records.inspections.values()]
    .filter(inspection => user.role === 'supervisor' || inspection.assignedUserId === user.id)
    .map(serializeInspection)
  const sites = records.sites.filter(site => inspections.some(inspection => inspection.siteId === site.id))
  const settings = { agency, user, inspectors: listMockInspectors(records), inspectionTypes, fieldDefinitions }

  const cursor = hash('sha256', JSON.stringify([settings, inspections]))
  if (cursor === since) {
    const totals = { siteCount: 0, inspectionCount: 0, libraryItemCount: 0 }
    return {
      cursor,
      hasMore: false,
      totals,
      settings: null,
      libraryItems: null,
      sites: [],
      inspections: [],
      inspectionIds: null
    }
  }
  const totals = { siteCount: sites.length, inspectionCount: inspections.length, libraryItemCount: libraryItems.length }
  return {
    cursor,
    hasMore: false,
    totals,
    settings,
    libraryItems,
    sites,
    inspections,
    inspectionIds: inspections.map(inspection => inspection.id)
  }
}
