import { expect, test } from 'vitest'

import { listMessages } from '@/database/queries/messages'
import { countOutboxItems } from '@/database/queries/outbox'
import { setFieldValue } from '@/domain/useCases/fields/setFieldValue'

import { fieldDefinitions, libraryItems, notes, notifications, photos } from '../../server/src/database/schema'
import { startNotificationWorker } from '../../server/src/modules/notifications/deliveryJob'
import { insertFieldDefinition, insertScenario } from '../../server/test/factories'
import { eq } from '../../server/test/operators'
import { addNote, citeViolation, finishInspection, takePhoto } from './support/phoneActions'
import { expireAccessTokens } from './support/serverActions'
import { setUpServer } from './support/setUpServer'

const { server, startPhone } = await setUpServer()
const { database } = server

test('responses lost after the server commits make one record of each edit and one email', async () => {
  await startNotificationWorker(server)
  const scenario = await insertScenario(database)
  const { contact, inspection, inspector } = scenario
  const phone = await startPhone(inspector)
  await takePhoto(phone, scenario)
  await addNote(phone, scenario, 'Gate code 4411')
  await finishInspection(phone, scenario)

  await phone.sync(['drop_response'])
  await phone.sync([null, 'drop_response'])
  await phone.sync()

  expect(await countOutboxItems(phone.database)).toBe(0)
  for (const table of [photos, notes, notifications]) {
    expect(await database.$count(table, eq(table.inspectionId, inspection.id))).toBe(1)
  }
  await expect.poll(() => server.inbox.getMessagesTo(contact.email ?? ''), { timeout: 30_000 }).toHaveLength(1)
})

test('a lost refresh response does not expire the session', async () => {
  const scenario = await insertScenario(database)
  const phone = await startPhone(scenario.inspector)
  await addNote(phone, scenario, 'Gate code 4411')
  await expireAccessTokens(server, phone.userId)

  await phone.sync([null, 'drop_response'])
  await phone.restart()
  await phone.sync()

  expect([phone.session.isExpired, await countOutboxItems(phone.database)]).toEqual([false, 0])
})

test('five requests that get 401 together make one refresh', async () => {
  const phone = await startPhone((await insertScenario(database)).inspector)
  await expireAccessTokens(server, phone.userId)
  phone.proxy.exchanges.length = 0

  await Promise.all(Array.from({ length: 5 }, () => phone.dependencies.api.listActiveInspectors()))

  expect(phone.proxy.exchanges.filter(exchange => exchange.route === 'POST /auth/token')).toHaveLength(1)
})

test('a value whose choice the office removed during the inspection is still submitted', async () => {
  const scenario = await insertScenario(database)
  const { agency, inspection, inspector } = scenario
  const field = await insertFieldDefinition(database, agency, {
    key: 'consent',
    type: 'choice',
    choices: ['Verbal', 'Written'],
    required: true
  })
  const phone = await startPhone(inspector)
  await setFieldValue(phone.dependencies, { inspectionId: inspection.id, defId: field.id, value: 'Verbal' })
  await finishInspection(phone, scenario)

  await database
    .update(fieldDefinitions)
    .set({ choices: ['Written'] })
    .where(eq(fieldDefinitions.id, field.id))
  await phone.sync()

  expect(await phone.getInspection(inspection.id)).toMatchObject({ status: 'submitted', syncState: 'synced' })
})

test('a required field that the office added during the inspection arrives, and the inspection can be finished', async () => {
  const scenario = await insertScenario(database)
  const { agency, inspection, inspector } = scenario
  const phone = await startPhone(inspector)
  await finishInspection(phone, scenario)
  const field = await insertFieldDefinition(database, agency, { key: 'consent', required: true })
  await phone.sync()
  expect(await phone.getInspection(inspection.id)).toMatchObject({ status: 'in_progress' })

  await setFieldValue(phone.dependencies, { inspectionId: inspection.id, defId: field.id, value: 'Given' })
  await finishInspection(phone, scenario)
  await phone.sync()

  expect(await phone.getInspection(inspection.id)).toMatchObject({ status: 'submitted', syncState: 'synced' })
})

test('a Submit whose score differs from the server’s is refused, and succeeds after review', async () => {
  const scenario = await insertScenario(database)
  const { agency, inspection, inspector, libraryItem } = scenario
  await insertFieldDefinition(database, agency, { key: 'score', formula: '100 - POINTS()' })
  const phone = await startPhone(inspector)
  await citeViolation(phone, scenario, 'Two open drums')
  await finishInspection(phone, scenario)
  await database.update(libraryItems).set({ points: 7 }).where(eq(libraryItems.id, libraryItem.id))
  await phone.sync()
  expect(await listMessages(phone.database)).toMatchObject([
    { title: 'Submit wasn’t accepted for Alder Plating Works' }
  ])

  await finishInspection(phone, scenario)
  await phone.sync()

  expect(await phone.getInspection(inspection.id)).toMatchObject({
    status: 'submitted',
    score: 93,
    syncState: 'synced'
  })
})
