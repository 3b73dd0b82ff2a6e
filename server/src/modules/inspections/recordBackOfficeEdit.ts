import { randomUUID } from 'node:crypto'
import type { Transaction } from '../../database/connection'
import { type EditRecord, editRecords } from '../../database/schema'

export type BackOfficeEdit = Pick<EditRecord, 'userId' | 'inspectionId' | 'payload' | 'version'> & {
  kind: 'create_inspection' | 'reschedule_inspection' | 'reassign_inspection' | 'cancel_inspection'
}

/** Adds an administrator's change to the inspection's audit trail. */
export async function recordBackOfficeEdit(transaction: Transaction, edit: BackOfficeEdit): Promise<void> {
  await transaction.insert(editRecords).values({ ...edit, itemId: randomUUID(), outcome: 'applied' })
}
