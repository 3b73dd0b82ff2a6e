import type { ExportInspection, ExportSite, ExportViolation } from '../src/modules/exports/exportRecords'

export function buildExportSite(overrides: Partial<ExportSite> = {}): ExportSite {
  return {
    id: 'site-1',
    facilityId: 'FA0001',
    name: 'Alder Plating Works',
    businessName: null,
    address: '418 Foundry St',
    city: 'Alder Falls',
    state: 'CA',
    postalCode: '95501',
    lat: 37.75,
    lon: -122.25,
    cersId: '10012345',
    ...overrides
  }
}

export function buildExportViolation(overrides: Partial<ExportViolation> = {}): ExportViolation {
  return {
    id: 'inspection-1:item-1',
    libraryItemId: 'item-1',
    code: 'HW-4',
    title: 'Containers closed',
    severity: 'major',
    status: 'out',
    points: 4,
    isRepeat: false,
    cersViolationType: '3030017',
    comment: 'Two drums were open.',
    correctiveAction: 'Close the drums.',
    correctBy: '2027-02-10',
    correctedOn: null,
    correctionSource: null,
    ...overrides
  }
}

export function buildExportInspection(overrides: Partial<ExportInspection> = {}): ExportInspection {
  return {
    id: 'inspection-1',
    site: buildExportSite(),
    typeName: 'Hazardous waste',
    cersProgramElement: 'e',
    purpose: 'routine',
    inspectorName: 'Dana Okafor',
    inspectedOn: '2027-01-11',
    score: 96,
    violations: [buildExportViolation()],
    ...overrides
  }
}
