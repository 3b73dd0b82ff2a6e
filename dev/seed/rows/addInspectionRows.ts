import { randomUUID } from 'node:crypto'
import { addDays, getViolationId, hasReachedStatus } from '@placard/core'
import { generateFieldValues } from '../fields'
import { getLibraryEntry, getSharedColumns } from '../library'
import type { SiteEntry } from '../sites'
import type { Position } from '../town/projection'
import { CORRECTION_DAY_COUNTS } from '../visits/planVisits'
import type { Visit } from '../visits/types'
import { addSubmissionRows } from './addSubmissionRows'
import { reserveMediaKey, toFieldValueRecords, type SeedContext } from './context'
import type { InspectionRow, InspectionSeries, ViolationRow } from './inspectionSeries'
import type { Row } from './rowSet'

const VISIT_DURATION_MINUTES = 50
const LEAD_DAY_COUNT = 14
const SCHEDULE_RUN_MINUTE = 4 * 60

export function addInspectionRows(context: SeedContext, series: InspectionSeries, visit: Visit): void {
  const { agencyId, rows, today, getId, getInstant } = context
  const date = addDays(today, visit.dayOffset)
  const inspectionId = randomUUID()
  const { assignmentId, assignedUserId } = addAssignments(context, series.site, visit, inspectionId)
  const inspection: InspectionRow = {
    id: inspectionId,
    agencyId,
    siteId: getId('site', visit.siteName),
    typeId: getId('inspectionType', visit.program),
    purpose: visit.purpose,
    scheduledDate: date,
    assignedUserId,
    assignmentId,
    status: visit.status,
    startedAt: hasReachedStatus(visit.status, 'in_progress') ? getInstant(date, visit.startMinute) : null,
    completedAt: hasReachedStatus(visit.status, 'completed')
      ? getInstant(date, visit.startMinute + VISIT_DURATION_MINUTES)
      : null,
    scheduleId: visit.purpose === 'routine' ? series.scheduleId : null,
    followUpOfId: visit.purpose === 'follow_up' ? series.previous?.inspectionId : null
  }
  rows.inspections.push(inspection)

  const photoIdsByCode = addNotesAndPhotos(context, series.position, visit, inspection)
  const violations = createViolations(context, visit, inspection, photoIdsByCode)
  rows.violations.push(...violations)
  addFieldValues(context, series.site, visit, inspection)
  if (visit.status === 'submitted') addSubmissionRows(context, series, { visit, inspection, violations })
}

function addAssignments(
  { rows, today, getId, getInstant }: SeedContext,
  site: SiteEntry,
  visit: Visit,
  inspectionId: string
): { assignmentId: string; assignedUserId: string } {
  const firstAssignment = {
    id: randomUUID(),
    inspectionId,
    toUserId: getId('user', site.inspector),
    source: visit.purpose === 'routine' ? 'schedule' : 'manual',
    createdAt: getInstant(addDays(today, Math.min(visit.dayOffset - LEAD_DAY_COUNT, -1)), SCHEDULE_RUN_MINUTE)
  } satisfies Row<'assignments'>
  rows.assignments.push(firstAssignment)
  if (!visit.reassignment) return { assignmentId: firstAssignment.id, assignedUserId: firstAssignment.toUserId }

  const assignmentId = randomUUID()
  const assignedUserId = getId('user', visit.reassignment.to)
  rows.assignments.push({
    id: assignmentId,
    inspectionId,
    fromUserId: firstAssignment.toUserId,
    toUserId: assignedUserId,
    reason: visit.reassignment.reason,
    source: 'manual',
    createdAt: getInstant(today, visit.startMinute)
  })
  return { assignmentId, assignedUserId }
}

/** Returns the ids of the photos that are linked to a violation, by its code. */
function addNotesAndPhotos(
  context: SeedContext,
  [lon, lat]: Position,
  visit: Visit,
  inspection: InspectionRow
): Map<string, string[]> {
  const columns = { inspectionId: inspection.id, authorId: inspection.assignedUserId }
  const getTime = (minuteOffset: number): Date =>
    context.getInstant(inspection.scheduledDate, visit.startMinute + minuteOffset)
  for (const { text, minuteOffset } of visit.notes ?? []) {
    context.rows.notes.push({ ...columns, text, createdAt: getTime(minuteOffset) })
  }

  const photoIdsByCode = new Map<string, string[]>()
  for (const { scene, caption, code, minuteOffset } of visit.photos ?? []) {
    const id = randomUUID()
    const remoteKey = reserveMediaKey(context, inspection.id, id, scene)
    context.rows.photos.push({ ...columns, id, remoteKey, caption, takenAt: getTime(minuteOffset), lat, lon })
    if (code) photoIdsByCode.set(code, [id, ...(photoIdsByCode.get(code) ?? [])])
  }
  return photoIdsByCode
}

function createViolations(
  { getId, getInstant }: SeedContext,
  visit: Visit,
  inspection: InspectionRow,
  photoIdsByCode: Map<string, string[]>
): ViolationRow[] {
  return visit.findings.map(({ code, status, comment }, findingIndex) => {
    const entry = getLibraryEntry(code)
    const libraryItemId = getId('libraryItem', code)
    return {
      id: getViolationId(inspection.id, libraryItemId),
      inspectionId: inspection.id,
      libraryItemId,
      ...getSharedColumns(entry),
      severity: entry.severity,
      status,
      comment: comment ?? entry.exampleComment,
      correctiveAction: entry.correctiveAction,
      correctBy: status === 'out' ? addDays(inspection.scheduledDate, CORRECTION_DAY_COUNTS[entry.severity]) : null,
      photoIds: photoIdsByCode.get(code) ?? [],
      authorId: inspection.assignedUserId,
      createdAt: getInstant(inspection.scheduledDate, visit.startMinute + 5 * (findingIndex + 1))
    }
  })
}

function addFieldValues(context: SeedContext, site: SiteEntry, visit: Visit, inspection: InspectionRow): void {
  const generatedValues = hasReachedStatus(visit.status, 'completed')
    ? generateFieldValues('inspection', [visit.program], {
        random: context.random,
        site,
        date: inspection.scheduledDate
      })
    : {}
  const records = [
    ...toFieldValueRecords(context, inspection.id, visit.fieldValues ?? generatedValues),
    ...visit.findings.flatMap(({ code, fieldValues = {} }) =>
      toFieldValueRecords(context, getViolationId(inspection.id, context.getId('libraryItem', code)), fieldValues)
    )
  ]
  context.rows.fieldValues.push(
    ...records.map(record => ({ ...record, inspectionId: inspection.id, authorId: inspection.assignedUserId }))
  )
}
