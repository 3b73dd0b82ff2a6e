import type { FieldDefinition, FieldEntity, FieldType } from '@placard/core'
import { eq } from 'drizzle-orm'
import { fieldDefinitions } from '../../../database/schema'
import type { BackOfficeContext } from '../context'

export const FIELD_ENTITY_LABELS: Record<FieldEntity, string> = {
  inspection: 'Inspection',
  violation: 'Violation',
  site: 'Site'
}

export const FIELD_TYPE_LABELS: Record<FieldType, string> = {
  text: 'Text',
  number: 'Number',
  date: 'Date',
  bool: 'Yes or no',
  choice: 'Choice',
  formula: 'Formula'
}

export function listFieldDefinitions({ var: { database, agency } }: BackOfficeContext): Promise<FieldDefinition[]> {
  return database
    .select()
    .from(fieldDefinitions)
    .where(eq(fieldDefinitions.agencyId, agency.id))
    .orderBy(fieldDefinitions.sortIndex, fieldDefinitions.label)
}
