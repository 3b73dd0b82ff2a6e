import type { FieldDefinition } from '@placard/core'

import type {
  Inspector,
  LibraryItem,
  PastInspection,
  PastViolation,
  Settings,
  Site,
  SyncPage
} from '@/domain/entities/records'

import { buildDefinition } from '../../packages/core/src/fields/testFactories'

type ServerInspection = SyncPage['inspections'][number]

/** Each builder returns a record as `GET /sync` sends it. The default records refer to one another. */
export const USER_ID = 'user-dana'
export const COLLEAGUE_ID = 'user-linh'
export const SITE_ID = 'site-plating'
export const INSPECTION_ID = 'inspection-1'
export const INSPECTION_TYPE_ID = 'type-waste'
export const LIBRARY_ITEM_ID = 'item-open-container'

const INSTANT = '2027-01-04T16:00:00.000Z'

export function buildInspector(overrides: Partial<Inspector> = {}): Inspector {
  return {
    id: COLLEAGUE_ID,
    displayName: 'Linh Tran',
    role: 'inspector',
    active: true,
    openInspectionCount: 6,
    ...overrides
  }
}

export function buildFieldDefinition(overrides: Partial<FieldDefinition> = {}): FieldDefinition {
  return buildDefinition('drum_count', { id: 'field-drums', label: 'Drums on site', ...overrides })
}

export function buildSettings(overrides: Partial<Settings> = {}): Settings {
  return {
    agency: {
      id: 'agency-alder',
      slug: 'alder-county',
      name: 'Alder County',
      timeZone: 'America/Los_Angeles',
      notificationChannel: 'email',
      defaultBounds: null,
      basemap: null
    },
    user: {
      id: USER_ID,
      agencyId: 'agency-alder',
      displayName: 'Dana Okafor',
      email: 'dana@alder.example',
      role: 'inspector',
      active: true
    },
    inspectors: [buildInspector({ id: USER_ID, displayName: 'Dana Okafor' }), buildInspector()],
    inspectionTypes: [
      { id: INSPECTION_TYPE_ID, name: 'Hazardous waste', icon: 'chemical', cersProgramElement: 'e', active: true }
    ],
    fieldDefinitions: [
      buildFieldDefinition(),
      buildFieldDefinition({
        id: 'field-score',
        key: 'score',
        label: 'Score',
        type: 'formula',
        formula: '100 - POINTS()',
        sortIndex: 1
      })
    ],
    ...overrides
  }
}

export function buildLibraryItem(overrides: Partial<LibraryItem> = {}): LibraryItem {
  return {
    id: LIBRARY_ITEM_ID,
    code: 'HW-112',
    title: 'Waste container left open',
    category: 'Containers',
    defaultSeverity: 'major',
    points: 4,
    cersViolationType: null,
    citation: null,
    defaultCorrectiveAction: 'Keep containers closed.',
    inspectionTypeIds: [],
    active: true,
    ...overrides
  }
}

export function buildSite(overrides: Partial<Site> = {}): Site {
  return {
    id: SITE_ID,
    name: 'Alder Plating Works',
    businessName: 'Alder Metal Finishing LLC',
    address: '410 Foundry St',
    city: 'Alder',
    state: 'CA',
    postalCode: '95501',
    lat: 38.5,
    lon: -121.5,
    facilityId: null,
    cersId: '10482731',
    cersFacilityType: null,
    updatedAt: INSTANT,
    parcel: null,
    ownerContact: null,
    fieldValues: [],
    history: [],
    ...overrides
  }
}

export function buildPastViolation(overrides: Partial<PastViolation> = {}): PastViolation {
  return {
    id: `inspection-past:${LIBRARY_ITEM_ID}`,
    inspectionId: 'inspection-past',
    libraryItemId: LIBRARY_ITEM_ID,
    code: 'HW-112',
    title: 'Waste container left open',
    category: 'Containers',
    points: 4,
    citation: null,
    severity: 'major',
    status: 'out',
    comment: 'Two open drums.',
    correctiveAction: 'Keep containers closed.',
    correctBy: '2026-07-01',
    isRepeat: false,
    correctedOn: null,
    ...overrides
  }
}

export function buildPastInspection(overrides: Partial<PastInspection> = {}): PastInspection {
  return {
    id: 'inspection-past',
    typeId: INSPECTION_TYPE_ID,
    purpose: 'routine',
    inspectedOn: '2026-06-01',
    inspectorName: 'Linh Tran',
    score: 96,
    violations: [buildPastViolation()],
    ...overrides
  }
}

export function buildInspection(overrides: Partial<ServerInspection> = {}): ServerInspection {
  return {
    id: INSPECTION_ID,
    siteId: SITE_ID,
    typeId: INSPECTION_TYPE_ID,
    purpose: 'routine',
    scheduledDate: '2027-01-11',
    assignedUserId: USER_ID,
    assignmentId: 'assignment-1',
    status: 'assigned',
    startedAt: null,
    completedAt: null,
    submittedAt: null,
    score: null,
    version: 1,
    updatedAt: INSTANT,
    assignments: [],
    violations: [],
    notes: [],
    photos: [],
    fieldValues: [],
    reportFields: null,
    corrections: [],
    signature: null,
    ...overrides
  }
}

/** A page with no changes. */
export function buildSyncPage(overrides: Partial<SyncPage> = {}): SyncPage {
  return {
    cursor: 'cursor-1',
    hasMore: false,
    totals: { siteCount: 0, inspectionCount: 0, libraryItemCount: 0 },
    settings: null,
    libraryItems: null,
    sites: [],
    inspections: [],
    inspectionIds: null,
    ...overrides
  }
}

/** A first sync: the settings, one library item, and one assigned inspection with its site. */
export function buildFirstSyncPage(overrides: Partial<SyncPage> = {}): SyncPage {
  return buildSyncPage({
    settings: buildSettings(),
    libraryItems: [buildLibraryItem()],
    sites: [buildSite()],
    inspections: [buildInspection()],
    ...overrides
  })
}
