import { randomUUID } from 'node:crypto'

import { addDays, getCalendarDate } from '@placard/core'

import type { Inspection, LibraryItem, Parcel, Settings, Site, User } from '@/domain/entities/records'

import {
  buildFieldDefinition,
  buildInspection,
  buildLibraryItem,
  buildSettings,
  buildSite
} from '../fakes/recordFactories'
import { getSharedColumns, LIBRARY } from '../seed/library'
import { SITES } from '../seed/sites'
import { TEST_LOGINS } from '../seed/testLogins'

/** Everything that the mock server knows. It lasts as long as the process. */
export type MockRecords = Omit<Settings, 'user' | 'inspectors'> & {
  users: User[]
  libraryItems: LibraryItem[]
  sites: Site[]
  inspections: Map<string, Inspection>
  photoFiles: Map<string, ArrayBuffer>
  /** The version that each applied item produced, by item id. */
  appliedVersions: Map<string, number>
}

const SITE_COUNT = 8
const LOT_WIDTH_DEGREES = 0.0006

function createLot(address: string, index: number): Pick<Site, 'lat' | 'lon'> & { parcel: Parcel } {
  const west = -121.7 + (index % 4) * LOT_WIDTH_DEGREES * 2
  const south = 39.04 + Math.floor(index / 4) * LOT_WIDTH_DEGREES * 2
  const [east, north] = [west + LOT_WIDTH_DEGREES, south + LOT_WIDTH_DEGREES]
  const ring = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south]
  ]
  return {
    lat: (south + north) / 2,
    lon: (west + east) / 2,
    parcel: {
      id: randomUUID(),
      apn: `012-340-0${index + 1}`,
      address,
      geometry: { type: 'MultiPolygon', coordinates: [[ring]] }
    }
  }
}

/** A few of Alder County's hazardous waste sites, each with one inspection assigned to the first inspector. */
export function createMockRecords(): MockRecords {
  const agency = {
    ...buildSettings().agency,
    id: randomUUID(),
    defaultBounds: { west: -121.702, south: 39.038, east: -121.694, north: 39.044 }
  }
  const createUser = ({ displayName, email, role }: Pick<User, 'displayName' | 'email' | 'role'>): User => ({
    id: randomUUID(),
    agencyId: agency.id,
    displayName,
    email,
    role,
    active: true
  })
  const inspector = createUser(TEST_LOGINS.dana)
  const typeId = randomUUID()
  const today = getCalendarDate(new Date(), agency.timeZone)

  const sites = SITES.slice(0, SITE_COUNT).map(({ name, businessName, address }, index) =>
    buildSite({
      id: randomUUID(),
      name,
      businessName,
      address,
      city: 'Alder Falls',
      cersId: String(10_482_213 + index),
      ...createLot(address, index)
    })
  )
  const inspections = sites.map((site, index) =>
    buildInspection({
      id: randomUUID(),
      siteId: site.id,
      typeId,
      assignedUserId: inspector.id,
      assignmentId: randomUUID(),
      scheduledDate: addDays(today, Math.floor(index / 3))
    })
  )
  return {
    agency,
    users: [inspector, ...[TEST_LOGINS.mateo, TEST_LOGINS.linh, TEST_LOGINS.priya].map(createUser)],
    inspectionTypes: [{ id: typeId, name: 'Hazardous waste', icon: 'chemical', cersProgramElement: 'e', active: true }],
    fieldDefinitions: [
      buildFieldDefinition({ id: randomUUID() }),
      buildFieldDefinition({
        id: randomUUID(),
        key: 'score',
        label: 'Score',
        type: 'formula',
        formula: '100 − POINTS()'
      })
    ],
    libraryItems: LIBRARY.filter(entry => entry.program === 'hazardousWaste').map(entry =>
      buildLibraryItem({
        ...getSharedColumns(entry),
        id: randomUUID(),
        defaultSeverity: entry.severity,
        defaultCorrectiveAction: entry.correctiveAction
      })
    ),
    sites,
    inspections: new Map(inspections.map(inspection => [inspection.id, inspection])),
    photoFiles: new Map(),
    appliedVersions: new Map()
  }
}
