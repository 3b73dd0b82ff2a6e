import type { FieldEntity, FieldType } from './enums'

/** A date field holds a `YYYY-MM-DD` string, and a choice field one of its `choices`. */
export type FieldValue = string | number | boolean | null

export type FieldDefinition = {
  id: string
  entity: FieldEntity
  key: string
  label: string
  type: FieldType
  choices: string[] | null
  formula: string | null
  required: boolean
  isCers: boolean
  isOnReport: boolean
  /** Empty when the field applies to every inspection type. */
  inspectionTypeIds: string[]
  sortIndex: number
  active: boolean
}

/** `recordId` is the id of the site, inspection or violation that holds the value. */
export type FieldValueRecord = { defId: string; recordId: string; value: FieldValue }

/** A field as the report prints it. `recordId` is the id of the site, the inspection or one of its violations. */
export type ReportField = { recordId: string; label: string; text: string }

/** West, south, east and north, in WGS 84 degrees. */
export type Bounds = [number, number, number, number]

/** The coordinate space of a signature's SVG path. */
export const SIGNATURE_VIEW_BOX = { width: 600, height: 240 } as const

/** The id is derived, so that two phones cannot record one library item twice on an inspection. */
export function getViolationId(inspectionId: string, libraryItemId: string): string {
  return `${inspectionId}:${libraryItemId}`
}

export function appliesToInspectionType(record: { inspectionTypeIds: string[] }, inspectionTypeId: string): boolean {
  return record.inspectionTypeIds.length === 0 || record.inspectionTypeIds.includes(inspectionTypeId)
}
