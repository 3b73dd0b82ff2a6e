import { FIELD_ENTITIES, normalizeAddress, type FieldDefinition } from '@placard/core'
import { FIELDS } from '../fields'
import { getSharedColumns, LIBRARY } from '../library'
import { PROGRAMS } from '../programs'
import { DEMO_AGENCY_SLUG, TEST_LOGINS } from '../testLogins'
import type { Town } from '../town/generateTown'
import { TOWN_NAME } from '../town/getBasemapLayers'
import { getBounds } from '../town/projection'
import { TIME_ZONE, type SeedContext } from './context'

export function getDemoFieldDefinitions({ getId }: SeedContext): FieldDefinition[] {
  return FIELD_ENTITIES.flatMap(entity =>
    FIELDS[entity].map((field, sortIndex) => ({
      id: getId('field', field.key),
      entity,
      key: field.key,
      label: field.label,
      type: field.type,
      choices: field.choices ?? null,
      formula: field.formula ?? null,
      required: field.required ?? false,
      isCers: field.isCers ?? false,
      isOnReport: field.isOnReport ?? false,
      inspectionTypeIds: (field.programs ?? []).map(program => getId('inspectionType', program)),
      sortIndex,
      active: true
    }))
  )
}

/** Adds the agency with its users, catalog and parcel layer. */
export function addAgencyRows(context: SeedContext, town: Town, passwordHash: string): void {
  const { agencyId, rows, getId } = context
  rows.agencies.push({
    id: agencyId,
    slug: DEMO_AGENCY_SLUG,
    name: 'Alder County Environmental Health',
    timeZone: TIME_ZONE,
    defaultBounds: getBounds(town.lots.map(lot => lot.addressPosition)),
    cersRegulatorCode: '9900',
    contactEmail: 'environmental.health@example.com',
    websiteUrl: 'https://example.com/environmental-health'
  })

  for (const [key, { displayName, role, email }] of Object.entries(TEST_LOGINS)) {
    rows.users.push({ id: getId('user', key), agencyId, displayName, role, email, passwordHash })
  }
  for (const [program, { inspectionTypeName: name, icon, cersProgramElement }] of Object.entries(PROGRAMS)) {
    rows.inspectionTypes.push({ id: getId('inspectionType', program), agencyId, name, icon, cersProgramElement })
  }
  for (const entry of LIBRARY) {
    rows.libraryItems.push({
      ...getSharedColumns(entry),
      id: getId('libraryItem', entry.code),
      agencyId,
      defaultSeverity: entry.severity,
      defaultCorrectiveAction: entry.correctiveAction,
      inspectionTypeIds: [getId('inspectionType', entry.program)]
    })
  }
  rows.fieldDefinitions.push(...getDemoFieldDefinitions(context).map(definition => ({ ...definition, agencyId })))

  for (const { apn, address, outline, addressPosition } of town.lots) {
    const columns = { agencyId, apn, address, searchText: normalizeAddress(address) }
    const ring = outline.coordinates
      .flat()
      .map(position => position.join(' '))
      .join(',')
    rows.parcels.push({ ...columns, id: getId('parcel', apn), geometry: `SRID=4326;MULTIPOLYGON(((${ring})))` })
    rows.addressPoints.push({
      ...columns,
      importKey: apn,
      city: TOWN_NAME,
      location: `SRID=4326;POINT(${addressPosition.join(' ')})`
    })
  }
}
