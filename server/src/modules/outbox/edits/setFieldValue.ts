import { isValidFieldValue, type FieldEntity } from '@placard/core'
import { and, eq } from 'drizzle-orm'
import { fieldDefinitions, fieldValues, violations } from '../../../database/schema'
import { ApiError } from '../../../errors'
import type { EditContext } from '../editContext'
import type { OutboxPayload } from '../schemas'
import { removeOutdatedSignature } from './signatures'

async function isEditableRecord(
  { transaction, inspection }: EditContext,
  entity: FieldEntity,
  recordId: string
): Promise<boolean> {
  if (entity === 'site') return false
  if (entity === 'inspection') return recordId === inspection.id
  return (
    (await transaction.$count(
      violations,
      and(eq(violations.id, recordId), eq(violations.inspectionId, inspection.id))
    )) > 0
  )
}

export async function setFieldValue(
  context: EditContext,
  { defId, recordId, value }: OutboxPayload<'set_field_value'>
): Promise<void> {
  const { transaction, user, inspection } = context
  const [definition] = await transaction
    .select()
    .from(fieldDefinitions)
    .where(and(eq(fieldDefinitions.id, defId), eq(fieldDefinitions.agencyId, inspection.agencyId)))
  if (!definition) throw new ApiError('unknown_reference', `defId ${defId} is not a field of this agency`)
  if (!(await isEditableRecord(context, definition.entity, recordId))) {
    throw new ApiError(
      'unknown_reference',
      `recordId ${recordId} is not an editable ${definition.entity} of this inspection`
    )
  }
  // Refusing a value that was valid when the inspector entered it offline would hold back the rest of their inspection.
  if (!definition.hasChangedForm && !isValidFieldValue(definition, value)) {
    throw new ApiError('invalid_field_value', `value is not valid for the ${definition.type} field ${definition.key}`)
  }

  await transaction
    .insert(fieldValues)
    .values({ defId, recordId, inspectionId: inspection.id, value, authorId: user.id })
    .onConflictDoUpdate({ target: [fieldValues.defId, fieldValues.recordId], set: { value, authorId: user.id } })
  await removeOutdatedSignature(context, { kind: 'set_field_value', definition })
}
