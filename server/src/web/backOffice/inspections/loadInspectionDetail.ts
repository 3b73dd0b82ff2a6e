import { and, desc, eq, inArray } from 'drizzle-orm'
import {
  assignments,
  corrections,
  editRecords,
  type Inspection,
  libraryItems,
  notes,
  photos,
  signatures,
  users,
  violations
} from '../../../database/schema'
import { loadInspectionFields } from '../../../modules/inspections/loadInspectionFields'
import { loadPage } from '../../components'
import type { BackOfficeContext } from '../context'
import { parseId } from '../editors'

// oxlint-disable-next-line typescript/explicit-module-boundary-types -- Drizzle infers the row types from the builders.
export async function loadInspectionDetail(context: BackOfficeContext, inspection: Inspection) {
  const { database, agency } = context.var
  const isOwnEdit = eq(editRecords.inspectionId, inspection.id)
  const isRefusedEdit = and(isOwnEdit, eq(editRecords.outcome, 'refused'))
  const showsRefusedOnly = context.req.query('edits') === 'refused'

  const [fields, noteRows, photoRows, [signature], correctionRows, assignmentRows, editPage, refusedCount, userNames] =
    await Promise.all([
      loadInspectionFields(database, inspection),
      database.select().from(notes).where(eq(notes.inspectionId, inspection.id)).orderBy(notes.createdAt),
      database.select().from(photos).where(eq(photos.inspectionId, inspection.id)).orderBy(photos.takenAt),
      database.select().from(signatures).where(eq(signatures.inspectionId, inspection.id)),
      database
        .select({ correctedOn: corrections.correctedOn, violation: violations })
        .from(corrections)
        .innerJoin(violations, eq(violations.id, corrections.violationId))
        .where(eq(corrections.inspectionId, inspection.id))
        .orderBy(violations.code),
      database
        .select()
        .from(assignments)
        .where(eq(assignments.inspectionId, inspection.id))
        .orderBy(desc(assignments.createdAt)),
      loadPage(
        context.req.url,
        database
          .select()
          .from(editRecords)
          .where(showsRefusedOnly ? isRefusedEdit : isOwnEdit)
          .orderBy(desc(editRecords.id))
      ),
      database.$count(editRecords, isRefusedEdit),
      database.select({ id: users.id, name: users.displayName }).from(users).where(eq(users.agencyId, agency.id))
    ])
  const editedItemIds = editPage.rows.flatMap(record => parseId(record.payload.libraryItemId) ?? [])
  const itemNames = await database
    .select({ id: libraryItems.id, name: libraryItems.title })
    .from(libraryItems)
    .where(and(eq(libraryItems.agencyId, agency.id), inArray(libraryItems.id, editedItemIds)))

  return {
    inspection,
    timeZone: agency.timeZone,
    fields,
    notes: noteRows,
    photos: photoRows,
    signature,
    corrections: correctionRows,
    assignments: assignmentRows,
    editPage,
    refusedCount,
    showsRefusedOnly,
    namesById: new Map([...userNames, ...itemNames].map(({ id, name }) => [id, name]))
  }
}

export type InspectionDetail = Awaited<ReturnType<typeof loadInspectionDetail>>
