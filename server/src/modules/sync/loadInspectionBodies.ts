import type { Executor } from '../../database/connection'
import {
  assignments,
  corrections,
  fieldValues,
  notes,
  photos,
  signatures,
  violations,
  type Inspection
} from '../../database/schema'
import { isAnyOf } from '../../database/sqlHelpers'
import { getInspectionState } from '../inspections/getInspectionState'
import { violationColumns } from '../sites/loadSiteHistories'
import type { InspectionBody } from './schemas'

/** Returns a function that gives the rows of one inspection. */
function indexByInspection<Row extends { inspectionId: string | null }>(rows: Row[]): (inspectionId: string) => Row[] {
  const rowsByInspectionId = Map.groupBy(rows, row => row.inspectionId)
  return inspectionId => rowsByInspectionId.get(inspectionId) ?? []
}

function serializeCreationTime<Row extends { createdAt: Date }>(
  row: Row
): Omit<Row, 'createdAt'> & { createdAt: string } {
  return { ...row, createdAt: row.createdAt.toISOString() }
}

/** Adds the child rows to `inspectionRows`, with one query a table. */
export async function loadInspectionBodies(
  executor: Executor,
  inspectionRows: Inspection[]
): Promise<InspectionBody[]> {
  if (inspectionRows.length === 0) return []

  const ids = inspectionRows.map(inspection => inspection.id)
  const getAssignments = indexByInspection(
    await executor
      .select()
      .from(assignments)
      .where(isAnyOf(assignments.inspectionId, ids))
      .orderBy(assignments.createdAt)
  )
  const getViolations = indexByInspection(
    await executor
      .select({
        ...violationColumns,
        cersViolationType: violations.cersViolationType,
        photoIds: violations.photoIds,
        authorId: violations.authorId,
        createdAt: violations.createdAt
      })
      .from(violations)
      .where(isAnyOf(violations.inspectionId, ids))
      .orderBy(violations.createdAt)
  )
  const getNotes = indexByInspection(
    await executor.select().from(notes).where(isAnyOf(notes.inspectionId, ids)).orderBy(notes.createdAt)
  )
  const getPhotos = indexByInspection(
    await executor.select().from(photos).where(isAnyOf(photos.inspectionId, ids)).orderBy(photos.takenAt)
  )
  const getValues = indexByInspection(
    await executor.select().from(fieldValues).where(isAnyOf(fieldValues.inspectionId, ids))
  )
  const getCorrections = indexByInspection(
    await executor.query.corrections.findMany({
      columns: { authorId: false },
      where: isAnyOf(corrections.inspectionId, ids)
    })
  )
  const getSignatures = indexByInspection(
    await executor.select().from(signatures).where(isAnyOf(signatures.inspectionId, ids))
  )

  return inspectionRows.map(inspection => {
    const { id, siteId, typeId, purpose, scheduledDate, score } = inspection
    const [signature] = getSignatures(id)
    return {
      id,
      siteId,
      typeId,
      purpose,
      scheduledDate,
      score,
      ...getInspectionState(inspection),
      submittedAt: inspection.submittedAt?.toISOString() ?? null,
      updatedAt: inspection.updatedAt.toISOString(),
      assignments: getAssignments(id).map(serializeCreationTime),
      violations: getViolations(id).map(serializeCreationTime),
      notes: getNotes(id).map(serializeCreationTime),
      photos: getPhotos(id).map(photo => ({ ...photo, takenAt: photo.takenAt.toISOString() })),
      fieldValues: getValues(id).map(({ defId, recordId, value }) => ({ defId, recordId, value })),
      reportFields: inspection.submittedAt ? inspection.reportFields : null,
      corrections: getCorrections(id),
      signature: signature
        ? {
            outcome: signature.outcome,
            signerName: signature.signerName,
            signerTitle: signature.signerTitle,
            path: signature.path,
            signedAt: signature.signedAt.toISOString()
          }
        : null
    }
  })
}
