import { and, eq } from 'drizzle-orm'
import type { Executor } from '../../database/connection'
import { editRecords } from '../../database/schema'
import type { ErrorCode } from '../../errors'
import type { Edit } from './editContext'

/** Returns the version that this user's edit produced, if it has been applied before. */
export async function findAppliedVersion(
  executor: Executor,
  itemId: string,
  userId: string
): Promise<number | undefined> {
  const [record] = await executor
    .select({ version: editRecords.version })
    .from(editRecords)
    .where(and(eq(editRecords.itemId, itemId), eq(editRecords.userId, userId), eq(editRecords.outcome, 'applied')))
  return record?.version
}

function describeEdit({ id, inspectionId, kind, payload, target }: Edit, userId: string, version: number) {
  return {
    itemId: id,
    userId,
    inspectionId,
    kind,
    payload,
    version,
    recordKey: 'recordKey' in target ? target.recordKey : null
  }
}

export async function recordAppliedEdit(
  executor: Executor,
  edit: Edit,
  userId: string,
  version: number
): Promise<void> {
  await executor.insert(editRecords).values({ ...describeEdit(edit, userId, version), outcome: 'applied' })
}

/** An edit that is refused again keeps one record, with the latest reason. */
export async function recordRefusedEdit(
  executor: Executor,
  edit: Edit,
  userId: string,
  version: number,
  errorCode: ErrorCode
): Promise<void> {
  await executor
    .insert(editRecords)
    .values({ ...describeEdit(edit, userId, version), outcome: 'refused', errorCode })
    .onConflictDoUpdate({
      target: [editRecords.itemId, editRecords.userId, editRecords.outcome],
      set: { errorCode, version }
    })
}
