import { eq } from 'drizzle-orm'
import type { Executor } from '../../database/connection'
import { fieldDefinitions, inspectionTypes, libraryItems } from '../../database/schema'
import { getAgency } from '../agencies/agencies'
import type { AppUser } from '../auth/appUser'
import { listInspectors } from '../inspectors/listInspectors'
import type { LibraryItemBody, Settings } from './schemas'

export async function loadSettings(executor: Executor, user: AppUser): Promise<Settings> {
  const {
    id,
    slug,
    name,
    timeZone,
    notificationChannel,
    defaultBounds: bounds,
    basemapKey,
    basemapAttribution,
    basemapByteCount
  } = await getAgency(executor, user.agencyId)
  return {
    agency: {
      id,
      slug,
      name,
      timeZone,
      notificationChannel,
      defaultBounds: bounds && { west: bounds[0], south: bounds[1], east: bounds[2], north: bounds[3] },
      basemap:
        basemapKey && basemapByteCount
          ? { key: basemapKey, byteCount: basemapByteCount, attribution: basemapAttribution ?? undefined }
          : null
    },
    user,
    inspectors: await listInspectors(executor, id),
    inspectionTypes: await executor.query.inspectionTypes.findMany({
      columns: { agencyId: false },
      where: eq(inspectionTypes.agencyId, id),
      orderBy: inspectionTypes.name
    }),
    fieldDefinitions: await executor.query.fieldDefinitions.findMany({
      columns: { agencyId: false, hasChangedForm: false },
      where: eq(fieldDefinitions.agencyId, id),
      orderBy: [fieldDefinitions.sortIndex, fieldDefinitions.label]
    })
  }
}

export function loadLibraryItems(executor: Executor, agencyId: string): Promise<LibraryItemBody[]> {
  return executor.query.libraryItems.findMany({
    columns: { agencyId: false },
    where: eq(libraryItems.agencyId, agencyId),
    orderBy: libraryItems.code
  })
}
