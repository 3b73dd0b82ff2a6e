import type { InspectionPurpose } from '@placard/core'
import { and, eq, or, sql } from 'drizzle-orm'
import { type Inspection, inspections, notes, photos } from '../../../database/schema'
import { isAnyOf } from '../../../database/sqlHelpers'
import { reassignInspection, updateInspection } from '../../inspections/changeInspection'
import { createInspections, type NewInspection } from '../../inspections/createInspections'
import type { RecordCounts } from '../importTypes'
import { readDate } from '../readDate'
import type { ImportContext, Importer } from './importer'
import { createCounts, findChanges, groupRows, rejectGroup } from './records'
import { loadReferenceResolver, REFERENCE_FIELDS, type References, REQUIRED_REFERENCE_FIELDS } from './references'

const PURPOSE_WORDS: [InspectionPurpose, string[]][] = [
  ['routine', ['routine', 'scheduled']],
  ['follow_up', ['followup', 'reinspection']],
  ['complaint', ['complaint']]
]

type InspectionValues = References & { inspectionId?: string; scheduledDate: string; purpose?: InspectionPurpose }

type StoredInspection = { inspection: Inspection; hasEvidence: boolean }

function getVisitKey({
  siteId,
  typeId,
  scheduledDate
}: Pick<Inspection, 'siteId' | 'typeId' | 'scheduledDate'>): string {
  return `${siteId}/${typeId}/${scheduledDate}`
}

function getImportKey(values: InspectionValues): string {
  return values.inspectionId ? `id:${values.inspectionId}` : `${getVisitKey(values)}/${values.purpose ?? 'routine'}`
}

/** Locks the inspections that have one of the file's import keys, or one of its sites and dates. */
function lockStoredInspections(
  { transaction, agencyId }: ImportContext,
  rows: InspectionValues[]
): Promise<StoredInspection[]> {
  const siteIds = sql.param(rows.map(row => row.siteId))
  const dates = sql.param(rows.map(row => row.scheduledDate))
  const isSameVisit = sql`(${inspections.siteId}, ${inspections.scheduledDate}) in (select * from unnest(${siteIds}::uuid[], ${dates}::date[]))`
  // Notes and photos can be added before an inspection is started.
  const hasEvidence = sql<boolean>`exists (select from ${notes} where inspection_id = inspections.id)
    or exists (select from ${photos} where inspection_id = inspections.id)`
  return transaction
    .select({ inspection: inspections, hasEvidence })
    .from(inspections)
    .where(
      and(eq(inspections.agencyId, agencyId), or(isAnyOf(inspections.importKey, rows.map(getImportKey)), isSameVisit))
    )
    .for('no key update')
}

/**
 * Returns a lookup by import key. A row without a match there takes an inspection of the same site, type and date, such as
 * one that a schedule created, unless another row has it or it has another ID.
 */
function createMatcher(
  storedInspections: StoredInspection[],
  importKeys: Set<string>
): (values: InspectionValues) => StoredInspection | undefined {
  const byImportKey = new Map(storedInspections.map(stored => [stored.inspection.importKey, stored]))
  const unclaimedInspections = new Set(
    storedInspections.filter(({ inspection }) => !inspection.cancelledAt && !importKeys.has(inspection.importKey ?? ''))
  )
  const byVisitKey = Map.groupBy(unclaimedInspections, stored => getVisitKey(stored.inspection))
  return values => {
    const match =
      byImportKey.get(getImportKey(values)) ??
      byVisitKey
        .get(getVisitKey(values))
        ?.filter(stored => unclaimedInspections.has(stored))
        .filter(({ inspection }) => !(values.inspectionId && inspection.importKey?.startsWith('id:')))
        .find(({ inspection }) => inspection.purpose === (values.purpose ?? inspection.purpose))
    if (match) unclaimedInspections.delete(match)
    return match
  }
}

function findRefusal({ inspection, hasEvidence }: StoredInspection, changes: Partial<Inspection>): string | undefined {
  if (changes.siteId || changes.typeId) return 'An inspection of another site or type already has this inspection ID.'
  if (inspection.cancelledAt) return 'This inspection was cancelled, so it is left as it is.'
  if (inspection.status !== 'assigned' || hasEvidence)
    return 'Work on this inspection has begun, so it is left as it is.'
  return undefined
}

async function saveChanges(
  { transaction }: ImportContext,
  inspection: Inspection,
  { assignedUserId, ...changes }: Partial<Inspection>
): Promise<void> {
  if (assignedUserId) await reassignInspection(transaction, inspection, { toUserId: assignedUserId, reason: null })
  if (Object.keys(changes).length > 0) await updateInspection(transaction, inspection, changes)
}

async function importInspections(context: ImportContext): Promise<RecordCounts> {
  const { transaction, agencyId } = context
  const resolver = await loadReferenceResolver(context)
  const rows = context.readRows((row): InspectionValues => ({
    inspectionId: row.getIdentifier('inspectionId'),
    scheduledDate: row.requireValue('date', readDate(row, 'date', context.addNote)),
    purpose: row.getChoice('purpose', PURPOSE_WORDS, 'routine, follow-up or complaint'),
    ...resolver.resolveRow(row)
  }))
  const groups = await groupRows(context, rows, getImportKey)
  const storedInspections = await lockStoredInspections(
    context,
    [...groups.values()].map(group => group.values)
  )
  const findMatch = createMatcher(storedInspections, new Set(groups.keys()))

  const counts = createCounts()
  const newInspections: NewInspection[] = []
  for (const [importKey, group] of groups) {
    const { inspectionId, ...values } = group.values
    const stored = findMatch(group.values)
    if (!stored) {
      newInspections.push({ ...values, agencyId, importKey })
      continue
    }
    // Without an ID the date only identifies the inspection, so a date that was changed since the last import stands.
    const scheduledDate = inspectionId ? values.scheduledDate : undefined
    const changes = findChanges(stored.inspection, { ...values, scheduledDate })
    const refusal = changes && findRefusal(stored, changes)
    if (refusal) {
      rejectGroup(context, group, refusal)
      continue
    }
    if (changes) await saveChanges(context, stored.inspection, changes)
    // The key finds the inspection again after its date has changed.
    if (!stored.inspection.importKey || (inspectionId && stored.inspection.importKey !== importKey)) {
      await transaction.update(inspections).set({ importKey }).where(eq(inspections.id, stored.inspection.id))
    }
    counts[changes ? 'updatedCount' : 'unchangedCount'] += 1
  }
  await resolver.createTypes(newInspections.map(inspection => inspection.typeId))
  if (!context.isDryRun) await createInspections(transaction, newInspections, 'manual')
  return { ...counts, createdCount: newInspections.length }
}

export const inspectionImporter: Importer = {
  label: 'Inspections',
  description: 'Visits to assign: site, inspection type, date and inspector.',
  formats: ['csv', 'xlsx'],
  fields: [
    ...REFERENCE_FIELDS,
    { key: 'date', label: 'Date', aliases: ['scheduled date', 'inspection date', 'due date', 'scheduled', 'due'] },
    { key: 'purpose', label: 'Purpose', hint: 'Routine, follow-up or complaint.', aliases: [] },
    {
      key: 'inspectionId',
      label: 'Inspection ID',
      hint: 'Lets a later import change the date.',
      aliases: ['inspection number']
    }
  ],
  requiredFields: [...REQUIRED_REFERENCE_FIELDS, ['date']],
  importRows: importInspections
}
