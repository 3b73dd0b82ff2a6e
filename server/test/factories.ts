import { randomUUID } from 'node:crypto'
import { getCalendarDate, getViolationId } from '@placard/core'
import type { PgTable } from 'drizzle-orm/pg-core'
import sharp from 'sharp'
import type { Database } from '../src/database/connection'
import {
  agencies,
  contacts,
  fieldDefinitions,
  inspectionTypes,
  libraryItems,
  sites,
  users,
  violations,
  type Agency,
  type Inspection,
  type LibraryItem
} from '../src/database/schema'
import { getFirstRow } from '../src/database/sqlHelpers'
import { hashPassword } from '../src/modules/auth/passwords'
import { createInspections, type NewInspection } from '../src/modules/inspections/createInspections'

type Overrides<Table extends PgTable> = Partial<Table['$inferInsert']>

function createSuffix(): string {
  return randomUUID().slice(0, 8)
}

export async function insertAgency(database: Database, overrides: Overrides<typeof agencies> = {}) {
  const values = {
    slug: `agency-${createSuffix()}`,
    name: 'Alder County Environmental Health',
    timeZone: 'America/Los_Angeles',
    ...overrides
  }
  return getFirstRow(await database.insert(agencies).values(values).returning())
}

/** Give `password` for a user who signs in through a page. */
export async function insertUser(
  database: Database,
  agency: Agency,
  { password, ...overrides }: Overrides<typeof users> & { password?: string } = {}
) {
  const passwordHash = password ? await hashPassword(password) : null
  const values = {
    agencyId: agency.id,
    email: `user-${createSuffix()}@example.com`,
    displayName: 'Dana Okafor',
    passwordHash
  }
  return getFirstRow(
    await database
      .insert(users)
      .values({ ...values, role: 'inspector', ...overrides })
      .returning()
  )
}

export async function insertContact(database: Database, agency: Agency, overrides: Overrides<typeof contacts> = {}) {
  const values = {
    agencyId: agency.id,
    name: 'Ruth Calloway',
    email: `owner-${createSuffix()}@example.com`,
    ...overrides
  }
  return getFirstRow(await database.insert(contacts).values(values).returning())
}

export async function insertSite(database: Database, agency: Agency, overrides: Overrides<typeof sites> = {}) {
  const values = {
    agencyId: agency.id,
    name: 'Alder Plating Works',
    businessName: 'Alder Metal Finishing LLC',
    address: '418 Foundry St',
    city: 'Alder Falls',
    cersId: '10482213',
    lat: 38.5,
    lon: -121.5,
    ...overrides
  }
  return getFirstRow(await database.insert(sites).values(values).returning())
}

export async function insertInspectionType(
  database: Database,
  agency: Agency,
  overrides: Overrides<typeof inspectionTypes> = {}
) {
  const values = { agencyId: agency.id, name: 'Hazardous waste' }
  return getFirstRow(
    await database
      .insert(inspectionTypes)
      .values({ ...values, icon: 'chemical', cersProgramElement: 'e', ...overrides })
      .returning()
  )
}

export async function insertLibraryItem(
  database: Database,
  agency: Agency,
  overrides: Overrides<typeof libraryItems> = {}
) {
  const values = {
    agencyId: agency.id,
    code: 'HW-112',
    title: 'Waste containers kept closed',
    category: 'Containers',
    points: 4,
    cersViolationType: '3030017',
    defaultCorrectiveAction: 'Close each container except when adding or removing waste.'
  }
  return getFirstRow(
    await database
      .insert(libraryItems)
      .values({ ...values, defaultSeverity: 'major', ...overrides })
      .returning()
  )
}

/** An inspection field: a formula when `formula` is given, and otherwise text. */
export async function insertFieldDefinition(
  database: Database,
  agency: Agency,
  overrides: Overrides<typeof fieldDefinitions> & { key: string }
) {
  const values = { agencyId: agency.id, label: overrides.key }
  return getFirstRow(
    await database
      .insert(fieldDefinitions)
      .values({ ...values, entity: 'inspection', type: overrides.formula ? 'formula' : 'text', ...overrides })
      .returning()
  )
}

export async function insertInspection(
  database: Database,
  agency: Agency,
  values: Pick<NewInspection, 'siteId' | 'typeId' | 'assignedUserId'> & Partial<NewInspection>
) {
  const newInspection = { agencyId: agency.id, scheduledDate: getCalendarDate(new Date(), agency.timeZone), ...values }
  return getFirstRow(
    await database.transaction(transaction => createInspections(transaction, [newInspection], 'manual'))
  )
}

/** The columns of an inspection that took place and was submitted on `inspectedOn`. */
export function describeSubmission(inspectedOn: string) {
  return {
    status: 'submitted' as const,
    scheduledDate: inspectedOn,
    inspectedOn,
    startedAt: new Date(`${inspectedOn}T17:00:00Z`),
    completedAt: new Date(`${inspectedOn}T18:00:00Z`),
    submittedAt: new Date(`${inspectedOn}T18:05:00Z`)
  }
}

export async function insertViolation(
  database: Database,
  inspection: Inspection,
  item: LibraryItem,
  overrides: Overrides<typeof violations> = {}
) {
  const { code, title, category, points, citation, cersViolationType } = item
  const values = {
    id: getViolationId(inspection.id, item.id),
    inspectionId: inspection.id,
    libraryItemId: item.id,
    code,
    title,
    category,
    points,
    citation,
    cersViolationType,
    severity: item.defaultSeverity,
    correctiveAction: item.defaultCorrectiveAction,
    authorId: inspection.assignedUserId
  }
  return getFirstRow(
    await database
      .insert(violations)
      .values({ ...values, status: 'out', ...overrides })
      .returning()
  )
}

/** A new agency with one inspection assigned for today, at a site with an owner, and one library item worth 4 points. */
export async function insertScenario(
  database: Database,
  overrides: { inspection?: Partial<NewInspection>; password?: string } = {}
) {
  const agency = await insertAgency(database)
  const inspector = await insertUser(database, agency, { password: overrides.password })
  const contact = await insertContact(database, agency)
  const site = await insertSite(database, agency, { ownerContactId: contact.id })
  const inspectionType = await insertInspectionType(database, agency)
  const libraryItem = await insertLibraryItem(database, agency)
  const references = { siteId: site.id, typeId: inspectionType.id, assignedUserId: inspector.id }
  const inspection = await insertInspection(database, agency, { ...references, ...overrides.inspection })
  return { agency, inspector, contact, site, inspectionType, libraryItem, inspection, references }
}

export type Scenario = Awaited<ReturnType<typeof insertScenario>>

export function createJpeg(width = 64, height = 48): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background: '#6B7A90' } })
    .jpeg()
    .toBuffer()
}
