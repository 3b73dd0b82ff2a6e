import type { FieldDefinition } from '../records'
import { isFormulaInput } from './fieldValues'

export type InspectionEdit = {
  /** The outbox kind. */
  kind: string
  /** For `set_field_value`: the field's definition. */
  definition?: Pick<FieldDefinition, 'type' | 'isOnReport'> | undefined
  /** For `set_photo_caption` and `delete_photo`: whether a violation links the photo. */
  isPhotoLinked?: boolean | undefined
}

/** True when `edit` can change the owner's report, and so removes a signature. */
export function isReportEdit({ kind, definition, isPhotoLinked = false }: InspectionEdit): boolean {
  switch (kind) {
    case 'save_violation':
    case 'delete_violation':
    case 'save_correction':
    case 'delete_correction':
      return true
    case 'set_field_value':
      return definition !== undefined && (definition.isOnReport || isFormulaInput(definition))
    case 'set_photo_caption':
    case 'delete_photo':
      return isPhotoLinked
    default:
      return false
  }
}
