import { isValidFieldValue, type FieldEntity } from '@placard/core'
import { and, eq, sql } from 'drizzle-orm'
import { definePreparedQuery } from '../../../database/connection'
import { fieldDefinitions, fieldValues, violations } from '../../../database/schema'
import { selectExcluded } from '../../../database/selectExcluded'
import { createPlaceholders } from '../../../database/sqlHelpers'
import { ApiError } from '../../../errors'
import type { EditContext } from '../editContext'
import type { OutboxPayload } from '../schemas'
import { removeOutdatedSignature } from './signatures'

const selectDefinition = definePreparedQuery(connection =>
  connection
    .select()
    .from(fieldDefinitions)
    .where(
      and(eq(fieldDefinitions.id, sql.placeholder('defId')), eq(fieldDefinitions.agencyId, sql.placeholder('agencyId')))
    )
    .prepare('select_field_definition')
)

const upsertValue = definePreparedQuery(connection =>
  connection
    .insert(fieldValues)
    .values(createPlaceholders('defId', 'recordId', 'inspectionId', 'value', 'authorId'))
    .onConflictDoUpdate({ target: [fieldValues.defId, fieldValues.recordId], set: selectExcluded('value', 'authorId') })
    .prepare('upsert_field_value')
)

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
  const [definition] = await selectDefinition(transaction).execute({ defId, agencyId: inspection.agencyId })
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

  await upsertValue(transaction).execute({ defId, recordId, inspectionId: inspection.id, value, authorId: user.id })
  await removeOutdatedSignature(context, { kind: 'set_field_value', definition })
}
