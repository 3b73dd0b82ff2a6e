import { execFile } from 'node:child_process'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { promisify } from 'node:util'

import { expect, onTestFinished, test } from 'vitest'

import { getInspectionDetail } from '@/database/queries/inspectionDetail'
import { listInspectionIds } from '@/database/queries/inspections'

import { inspections, parcels, sites } from '../../server/src/database/schema'
import { rescheduleInspection } from '../../server/src/modules/inspections/changeInspection'
import { createInspections } from '../../server/src/modules/inspections/createInspections'
import {
  describeSubmission,
  insertInspection,
  insertScenario,
  insertSite,
  insertViolation
} from '../../server/test/factories'
import { eq, sql } from '../../server/test/operators'
import { expectPhoneToMatchServer } from './support/expectPhoneToMatchServer'
import { addNote } from './support/phoneActions'
import { changeInOffice } from './support/serverActions'
import { setUpServer } from './support/setUpServer'

const { server, startPhone } = await setUpServer()
const { database } = server

/** Dumps the tables with PostgreSQL's own tools, and resolves to the function that restores them. */
async function backUpDatabase(): Promise<() => Promise<unknown>> {
  const run = promisify(execFile)
  const backupDirectory = await mkdtemp(join(tmpdir(), 'placard-backup-'))
  onTestFinished(() => rm(backupDirectory, { recursive: true }))
  const backupPath = join(backupDirectory, 'backup.dump')
  const databaseOption = `--dbname=${server.config.databaseUrl}`
  await run('pg_dump', [
    databaseOption,
    '--format=custom',
    '--table=public.*',
    '--exclude-table=public.spatial_ref_sys',
    `--file=${backupPath}`
  ])

  return () => run('pg_restore', [databaseOption, '--clean', '--if-exists', '--single-transaction', backupPath])
}

test('a transaction that commits after a later one and after a download is in the next download', async () => {
  const { agency, inspector, inspection: earlyInspection, references } = await insertScenario(database)
  const lateInspection = await insertInspection(database, agency, references)
  const phone = await startPhone(inspector)

  await changeInOffice(server, lateInspection, async (openTransaction, lockedInspection) => {
    await rescheduleInspection(openTransaction, lockedInspection, '2099-02-02')
    await changeInOffice(server, earlyInspection, (transaction, locked) =>
      rescheduleInspection(transaction, locked, '2099-01-01')
    )
    await phone.sync()
    expect(await phone.getInspection(earlyInspection.id)).toMatchObject({ scheduledDate: '2099-01-01' })
  })
  await phone.sync()

  expect(await phone.getInspection(lateInspection.id)).toMatchObject({ scheduledDate: '2099-02-02' })
})

test('after a database restore, the phone matches the backup and still delivers its outbox', async () => {
  const scenario = await insertScenario(database)
  const { agency, inspector, inspection, references } = scenario
  const phone = await startPhone(inspector)
  await addNote(phone, scenario, 'In the backup')
  await phone.sync()
  const restoreDatabase = await backUpDatabase()
  await addNote(phone, scenario, 'Acknowledged after the backup')
  await insertInspection(database, agency, references)
  await phone.sync()
  await addNote(phone, scenario, 'Still in the outbox')

  await restoreDatabase()
  await phone.sync()

  expect(await phone.getInspection(inspection.id)).toMatchObject({
    notes: [{ text: 'In the backup' }, { text: 'Still in the outbox' }]
  })
  await expectPhoneToMatchServer(server, phone)
})

test('a site unchanged for a year arrives with its parcel and history when it gets an inspection', async () => {
  const { agency, inspector, libraryItem, references } = await insertScenario(database)
  const geometry = sql`st_multi(st_makeenvelope(-121.501, 38.499, -121.499, 38.501, 4326))`
  const [parcel] = await database
    .insert(parcels)
    .values({ agencyId: agency.id, apn: '014-220-031', address: '9 Mill Rd', geometry })
    .returning({ id: parcels.id })
  const site = await insertSite(database, agency, { name: 'Northgate Fuel', cersId: null, parcelId: parcel?.id })
  const atSite = { ...references, siteId: site.id }
  await insertViolation(
    database,
    await insertInspection(database, agency, { ...atSite, ...describeSubmission('2020-06-01') }),
    libraryItem
  )
  const phone = await startPhone(inspector)

  const inspection = await insertInspection(database, agency, atSite)
  await phone.sync()

  expect((await getInspectionDetail(phone.database, inspection.id))?.site).toMatchObject({
    name: 'Northgate Fuel',
    parcel: { apn: '014-220-031' },
    history: [{ inspectedOn: '2020-06-01', violations: [{ code: 'HW-112' }] }]
  })
})

test('an edit made directly in the database reaches the phone', async () => {
  const { inspector, inspection, site } = await insertScenario(database)
  const phone = await startPhone(inspector)

  await database.update(sites).set({ name: 'Alder Chrome' }).where(eq(sites.id, site.id))
  await phone.sync()

  expect((await getInspectionDetail(phone.database, inspection.id))?.site.name).toBe('Alder Chrome')
})

test('an inspection that is added and cancelled around an interrupted download leaves the phone', async () => {
  const { agency, inspector, inspection, references } = await insertScenario(database)
  const phone = await startPhone(inspector)
  const newInspections = Array.from({ length: 501 }, () => ({
    ...references,
    agencyId: agency.id,
    scheduledDate: '2099-03-03'
  }))
  await database.transaction(transaction => createInspections(transaction, newInspections, 'schedule'))
  await phone.sync([null, 'drop_request'])

  await database.update(inspections).set({ cancelledAt: new Date() }).where(eq(inspections.scheduledDate, '2099-03-03'))
  await phone.sync()

  expect(await listInspectionIds(phone.database)).toEqual([inspection.id])
})

test('a Wi-Fi login page changes neither the outbox nor the cursor', async () => {
  const scenario = await insertScenario(database)
  const phone = await startPhone(scenario.inspector)
  const cursorKey = `syncCursor.${phone.userId}`
  const storedCursor = phone.services.keyValueStore.getItem(cursorKey)
  await addNote(phone, scenario, 'Gate code 4411')

  await phone.sync(['login_page', 'login_page'])

  expect(await phone.getInspection(scenario.inspection.id)).toMatchObject({ notes: [{ syncState: 'pending' }] })
  expect(storedCursor).not.toBeNull()
  expect(phone.services.keyValueStore.getItem(cursorKey)).toBe(storedCursor)
})
