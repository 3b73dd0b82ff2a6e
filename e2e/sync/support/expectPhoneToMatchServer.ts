import omit from 'lodash/omit'
import sortBy from 'lodash/sortBy'
import { expect } from 'vitest'

import { listLibraryItems } from '@/database/queries/libraryItems'
import { getSettings } from '@/database/queries/localState'
import { inspections, sites } from '@/database/schema'
import { canEditInspection } from '@/domain/entities/inspectionRules'
import type { Inspection, Site } from '@/domain/entities/records'
import { getPhotoDirectory } from '@/domain/entities/userFiles'

import { loadSyncPage } from '../../../server/src/modules/sync/loadSyncPage'
import type { TestServer } from '../../../server/test/testServer'
import type { TestPhone } from './TestPhone'

/** Compares the phone with what a newly installed phone of the same user would download. */
export async function expectPhoneToMatchServer(server: TestServer, phone: TestPhone): Promise<void> {
  const { database, fileStore, userId } = phone.dependencies
  const settings = await getSettings(database)
  const page = await loadSyncPage(server, settings.user, undefined)
  const localInspections = await database.select().from(inspections)

  expect(normalizeInspections(localInspections)).toEqual(normalizeInspections(page.inspections))
  expect(normalizeSites(await database.select().from(sites))).toEqual(normalizeSites(page.sites))
  expect(await listLibraryItems(database)).toEqual(page.libraryItems)
  expect(settings.fieldDefinitions).toEqual(page.settings?.fieldDefinitions)

  const fileNames = await fileStore.listFileNames(getPhotoDirectory(userId))
  const openInspections = localInspections.filter(inspection => canEditInspection(inspection, userId))
  expect(fileNames, 'photo files of open inspections').toEqual(
    expect.arrayContaining(listPhotoFileNames(openInspections))
  )
  expect(listPhotoFileNames(localInspections), 'photos of the stored files').toEqual(expect.arrayContaining(fileNames))
}

function listPhotoFileNames(records: Inspection[]): string[] {
  return records.flatMap(inspection => inspection.photos.map(photo => `${photo.id}.jpg`))
}

/** The server does not define the order of child rows that have no time or the same time. */
function normalizeInspections(records: Inspection[]): Inspection[] {
  return sortBy(records, 'id').map(inspection => ({
    ...inspection,
    corrections: sortBy(inspection.corrections, 'violationId'),
    fieldValues: sortBy(inspection.fieldValues, 'recordId', 'defId'),
    notes: sortBy(inspection.notes, 'id'),
    photos: sortBy(inspection.photos, 'id'),
    violations: sortBy(inspection.violations, 'id')
  }))
}

function normalizeSites(records: Site[]): object[] {
  return sortBy(records, 'id').map(site => omit(site, 'keepUntil'))
}
