import { randomUUID } from 'node:crypto'
import { and, eq } from 'drizzle-orm'
import { inspectionTypes, sites, users } from '../../../database/schema'
import { isAppUser } from '../../auth/appUser'
import type { ImportField } from '../columnMapping'
import { quoteValue, RowError } from '../importErrors'
import type { ImportRow } from '../ImportRow'
import { CERS_ID_FIELD, FACILITY_ID_FIELD, SITE_NAME_ALIASES } from './commonFields'
import type { ImportContext } from './importer'
import { saveRows } from './records'
import { describeAmbiguousSite, SiteIndex } from './SiteIndex'

// An inspection or a schedule names its site, its type and its inspector.

export const REFERENCE_FIELDS: ImportField[] = [
  FACILITY_ID_FIELD,
  { key: 'site', label: 'Site name', aliases: [...SITE_NAME_ALIASES, 'name'] },
  CERS_ID_FIELD,
  {
    key: 'address',
    label: 'Address',
    hint: 'Tells apart sites with the same name.',
    aliases: ['site address', 'street address']
  },
  { key: 'type', label: 'Inspection type', hint: 'A type that does not exist yet is created.', aliases: ['program'] },
  {
    key: 'inspector',
    label: 'Inspector',
    hint: 'Their email address or full name.',
    aliases: ['inspector email', 'inspector name', 'assigned to', 'assignee', 'assigned user', 'email']
  }
]

export const REQUIRED_REFERENCE_FIELDS = [['facilityId', 'site', 'cersId'], ['type'], ['inspector']]

export type References = { siteId: string; typeId: string; assignedUserId: string }

export type ReferenceResolver = {
  resolveRow(row: ImportRow): References
  /** Creates the types among `typeIds` that only the file names. */
  createTypes(typeIds: string[]): Promise<void>
}

async function loadSiteResolver({ transaction, agencyId }: ImportContext): Promise<(row: ImportRow) => string> {
  const index = new SiteIndex(await transaction.select().from(sites).where(eq(sites.agencyId, agencyId)))
  return row => {
    const [facilityId, cersId, name] = ['facilityId', 'cersId', 'site'].map(key => row.getIdentifier(key))
    const reference = row.requireValue('site', facilityId ?? cersId ?? name)
    const namedSites = index.findMatches({ facilityId, cersId, name, address: row.getText('address') })
    // A column named "Site" holds names in some files and IDs in others.
    const matches = namedSites.length > 0 ? namedSites : index.findMatches({ facilityId: name, cersId: name })
    const [site] = matches
    if (!site) throw new RowError(`No site matches ${quoteValue(reference)}. Import or add the site first.`)
    if (matches.length > 1) throw new RowError(describeAmbiguousSite(matches.length))
    if (!site.active) throw new RowError(`The site ${quoteValue(site.name)} is inactive.`)
    return site.id
  }
}

async function loadInspectorResolver({ transaction, agencyId }: ImportContext): Promise<(row: ImportRow) => string> {
  const inspectors = await transaction
    .select()
    .from(users)
    .where(and(eq(users.agencyId, agencyId), isAppUser))
  const inspectorsByEmail = Map.groupBy(inspectors, user => user.email.toLowerCase())
  const inspectorsByName = Map.groupBy(inspectors, user => user.displayName.toLowerCase())
  return row => {
    const text = row.requireValue('inspector', row.getText('inspector')).toLowerCase()
    const [inspector, namesake] = inspectorsByEmail.get(text) ?? inspectorsByName.get(text) ?? []
    if (!inspector) throw row.createError('inspector', 'is not an active inspector or supervisor of this agency.')
    if (namesake) throw row.createError('inspector', 'is the name of several people. Give the email address.')
    return inspector.id
  }
}

export async function loadReferenceResolver(context: ImportContext): Promise<ReferenceResolver> {
  const { transaction, agencyId } = context
  const resolveSite = await loadSiteResolver(context)
  const resolveInspector = await loadInspectorResolver(context)
  const storedTypes = await transaction.select().from(inspectionTypes).where(eq(inspectionTypes.agencyId, agencyId))
  const typesByName = new Map(
    storedTypes.map(({ id, name, active }) => [name.toLowerCase(), { id, name, active, isNew: false }])
  )

  function resolveType(row: ImportRow): string {
    const name = row.requireValue('type', row.getText('type'))
    const type = typesByName.get(name.toLowerCase()) ?? { id: randomUUID(), name, active: true, isNew: true }
    if (!type.active) throw row.createError('type', 'is inactive.')
    typesByName.set(name.toLowerCase(), type)
    return type.id
  }

  async function createTypes(typeIds: string[]): Promise<void> {
    const usedIds = new Set(typeIds)
    const newTypes = [...typesByName.values()].filter(type => type.isNew && usedIds.has(type.id))
    if (newTypes.length === 0) return
    await saveRows(
      transaction,
      inspectionTypes,
      newTypes.map(({ id, name }) => ({ id, agencyId, name }))
    )
    context.addNote(
      `New inspection ${newTypes.length > 1 ? 'types' : 'type'}: ${newTypes.map(type => type.name).join(', ')}.`
    )
  }

  return {
    resolveRow: row => ({ siteId: resolveSite(row), assignedUserId: resolveInspector(row), typeId: resolveType(row) }),
    createTypes
  }
}
