import { MAX_LONG_TEXT_LENGTH, type Severity } from '@placard/core'
import { eq } from 'drizzle-orm'
import { libraryItems } from '../../../database/schema'
import type { ImportRow } from '../ImportRow'
import type { RecordCounts } from '../importTypes'
import { ACTIVE_FIELD } from './commonFields'
import type { ImportContext, Importer } from './importer'
import { createCounts, findChanges, groupRows, rejectGroup, saveRows } from './records'

const MAX_POINTS = 1000
const DEFAULT_CATEGORY = 'General'

/** Placard's severities, risk levels, the FDA Food Code's priorities and the CERS violation classes. */
const SEVERITY_WORDS: [Severity, string[]][] = [
  ['minor', ['minor', 'low', 'lowrisk', 'core', 'noncritical', 'notcritical']],
  [
    'major',
    ['major', 'moderate', 'moderaterisk', 'medium', 'mediumrisk', 'serious', 'priorityfoundation', 'class2', 'classii']
  ],
  ['critical', ['critical', 'high', 'highrisk', 'priority', 'class1', 'classi']]
]

function parseLibraryRow(row: ImportRow) {
  return {
    code: row.requireValue('code', row.getCode('code')),
    title: row.getText('title'),
    category: row.getText('category'),
    defaultSeverity: row.getChoice(
      'severity',
      SEVERITY_WORDS,
      'minor, major or critical, or low, moderate or high risk'
    ),
    points: row.getInteger('points', 0, MAX_POINTS),
    cersViolationType: row.getIdentifier('cersViolationType'),
    citation: row.getText('citation', MAX_LONG_TEXT_LENGTH),
    defaultCorrectiveAction: row.getText('correctiveAction', MAX_LONG_TEXT_LENGTH),
    active: row.getBoolean('active')
  }
}

async function importLibrary(context: ImportContext): Promise<RecordCounts> {
  const { transaction, agencyId } = context
  const groups = await groupRows(context, context.readRows(parseLibraryRow), values => values.code)
  const storedItems = await transaction
    .select()
    .from(libraryItems)
    .where(eq(libraryItems.agencyId, agencyId))
    .for('no key update')
  const storedItemsByCode = new Map(storedItems.map(item => [item.code, item]))

  const counts = createCounts()
  const writes: (typeof libraryItems.$inferInsert)[] = []
  for (const [code, group] of groups) {
    const stored = storedItemsByCode.get(code)
    const { title, category = DEFAULT_CATEGORY, defaultSeverity, points } = group.values
    if (stored) {
      const changes = findChanges(stored, group.values)
      if (changes) writes.push({ ...stored, ...changes })
      counts[changes ? 'updatedCount' : 'unchangedCount'] += 1
    } else if (title) {
      writes.push({ ...group.values, agencyId, title, category, defaultSeverity: defaultSeverity ?? 'minor' })
      if (!defaultSeverity) context.addNote('New items without a severity are Minor.')
      if (points === undefined) context.addNote('New items without points are worth 0.')
      counts.createdCount += 1
    } else {
      rejectGroup(context, group, 'No item has this code, and a new item needs a title.')
    }
  }
  if (!context.isDryRun) await saveRows(transaction, libraryItems, writes)
  return counts
}

export const libraryImporter: Importer = {
  label: 'Violation library',
  description: 'A code list: code and title, with a severity or risk level and points if you have them.',
  formats: ['csv', 'xlsx'],
  fields: [
    {
      key: 'code',
      label: 'Code',
      aliases: [
        'violation code',
        'violation type id',
        'violation number',
        'item number',
        'item code',
        'violation type number',
        'number',
        'id'
      ]
    },
    {
      key: 'title',
      label: 'Title',
      aliases: ['violation title', 'violation name', 'name', 'violation description', 'description', 'violation']
    },
    { key: 'category', label: 'Category', aliases: ['violation category', 'section', 'group', 'program'] },
    {
      key: 'severity',
      label: 'Severity',
      hint: 'Minor, major or critical, or low, moderate or high risk.',
      aliases: [
        'default severity',
        'risk category',
        'risk level',
        'risk',
        'critical flag',
        'priority',
        'violation class'
      ]
    },
    { key: 'points', label: 'Points', aliases: ['point value', 'demerits', 'deduction', 'weight'] },
    { key: 'citation', label: 'Legal citation', aliases: ['code section', 'regulation'] },
    { key: 'correctiveAction', label: 'Corrective action', aliases: ['default corrective action'] },
    { key: 'cersViolationType', label: 'CERS violation type', aliases: ['cers type', 'cers code'] },
    ACTIVE_FIELD
  ],
  requiredFields: [['code']],
  importRows: importLibrary
}
