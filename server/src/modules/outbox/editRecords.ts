import { and, eq, sql } from 'drizzle-orm'
import { definePreparedQuery, type Executor } from '../../database/connection'
import { editRecords } from '../../database/schema'
import { createPlaceholders } from '../../database/sqlHelpers'
import type { ErrorCode } from '../../errors'
import type { Edit } from './editContext'

const selectAppliedVersion = definePreparedQuery(connection =>
  connection
    .select({ version: editRecords.version })
    .from(editRecords)
    .where(
      and(
        eq(editRecords.itemId, sql.placeholder('itemId')),
        eq(editRecords.userId, sql.placeholder('userId')),
        eq(editRecords.outcome, 'applied')
      )
    )
    .prepare('select_applied_version')
)

const insertRecord = definePreparedQuery(connection =>
  connection
    .insert(editRecords)
    .values(
      createPlaceholders(
        'itemId',
        'userId',
        'inspectionId',
        'kind',
        'recordKey',
        'payload',
        'outcome',
        'errorCode',
        'version'
      )
    )
    .prepare('insert_edit_record')
)

/** Returns the version that this user's edit produced, if it has been applied before. */
export async function findAppliedVersion(
  executor: Executor,
  itemId: string,
  userId: string
): Promise<number | undefined> {
  const [record] = await selectAppliedVersion(executor).execute({ itemId, userId })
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
  await insertRecord(executor).execute({ ...describeEdit(edit, userId, version), outcome: 'applied', errorCode: null })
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
