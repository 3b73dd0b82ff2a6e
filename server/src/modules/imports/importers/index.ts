import type { ImportKind } from '../importTypes'
import { addressImporter } from './addressImporter'
import type { Importer } from './importer'
import { inspectionImporter } from './inspectionImporter'
import { libraryImporter } from './libraryImporter'
import { parcelImporter } from './parcelImporter'
import { scheduleImporter } from './scheduleImporter'
import { siteImporter } from './siteImporter'

export const IMPORTERS: Record<ImportKind, Importer> = {
  sites: siteImporter,
  library: libraryImporter,
  inspections: inspectionImporter,
  schedules: scheduleImporter,
  parcels: parcelImporter,
  addresses: addressImporter
}
