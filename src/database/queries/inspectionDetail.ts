import groupBy from 'lodash/groupBy'

import { getRecordId, getSyncState, type SyncState } from '@/domain/entities/outbox'
import type { Inspection, Note, Photo, Settings, Site, Violation } from '@/domain/entities/records'

import type { Database } from '../Database'
import { getInspectionWithSite } from './inspections'
import { getSettings } from './localState'
import { listInspectionItems } from './outbox'
import { getLocalUrisByPhotoId } from './photoFiles'

export type LocalNote = Note & { syncState: SyncState }
type LocalViolation = Violation & { syncState: SyncState }
/** `localUri` is a `FileStore` path. It is null while the file is only on the server. */
export type LocalPhoto = Photo & { syncState: SyncState; localUri: string | null }

export type LocalInspection = Omit<Inspection, 'notes' | 'photos' | 'violations'> & {
  notes: LocalNote[]
  photos: LocalPhoto[]
  violations: LocalViolation[]
  syncState: SyncState
}

export type InspectionDetail = {
  inspection: LocalInspection
  site: Site
  settings: Settings
  /** The name of the inspector to whom a pending reassignment goes. */
  pendingAssigneeName: string | null
}

/** Resolves to null when the inspection is not on the phone. */
export async function getInspectionDetail(database: Database, id: string): Promise<InspectionDetail | null> {
  return database.transaction(async transaction => {
    const row = await getInspectionWithSite(transaction, id)
    if (!row) return null

    const items = await listInspectionItems(transaction, id)
    const itemsByRecordId = groupBy(items, getRecordId)
    const localUrisByPhotoId = await getLocalUrisByPhotoId(transaction, id)
    const addSyncState = <Child extends { id: string }>(child: Child): Child & { syncState: SyncState } => ({
      ...child,
      syncState: getSyncState(itemsByRecordId[child.id] ?? [])
    })
    const reassignment = items.map(item => item.edit).find(edit => edit.kind === 'reassign_inspection')

    return {
      inspection: {
        ...row.inspection,
        notes: row.inspection.notes.map(addSyncState),
        photos: row.inspection.photos.map(photo => ({
          ...addSyncState(photo),
          localUri: localUrisByPhotoId.get(photo.id) ?? null
        })),
        violations: row.inspection.violations.map(addSyncState),
        syncState: getSyncState(items)
      },
      site: row.site,
      settings: await getSettings(transaction),
      pendingAssigneeName: reassignment?.toUserName ?? null
    }
  })
}
