import type { CersProgramElement, InspectionPurpose } from '@placard/core'
import type { Agency, Site, Violation } from '../../database/schema'

export type ExportAgency = Pick<Agency, 'name' | 'cersRegulatorCode' | 'contactEmail' | 'websiteUrl'>

export type ExportSite = Pick<
  Site,
  'id' | 'facilityId' | 'name' | 'businessName' | 'address' | 'city' | 'state' | 'postalCode' | 'lat' | 'lon' | 'cersId'
>

export type ExportViolation = Pick<
  Violation,
  | 'id'
  | 'libraryItemId'
  | 'code'
  | 'title'
  | 'severity'
  | 'status'
  | 'points'
  | 'isRepeat'
  | 'cersViolationType'
  | 'comment'
  | 'correctiveAction'
  | 'correctBy'
  | 'correctedOn'
  | 'correctionSource'
>

export type ExportInspection = {
  id: string
  site: ExportSite
  typeName: string
  cersProgramElement: CersProgramElement | null
  purpose: InspectionPurpose
  inspectorName: string
  inspectedOn: string
  score: number | null
  violations: ExportViolation[]
}

/** Inspections arrive in batches, so that a large export holds only its output in memory. */
export type InspectionBatches = AsyncIterable<ExportInspection[]> | Iterable<ExportInspection[]>
