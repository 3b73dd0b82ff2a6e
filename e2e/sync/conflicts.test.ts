import { expect, test } from 'vitest'

import { listMessages } from '@/database/queries/messages'
import { listQueueEntries } from '@/database/queries/queueEntries'
import { reassignInspection } from '@/domain/useCases/inspections/reassignInspection'
import { startInspection } from '@/domain/useCases/inspections/startInspection'

import { cancelInspection, rescheduleInspection } from '../../server/src/modules/inspections/changeInspection'
import { insertScenario, insertUser, type Scenario } from '../../server/test/factories'
import { addNote, citeViolation, finishInspection, takePhoto } from './support/phoneActions'
import { changeInOffice, reassignInOffice } from './support/serverActions'
import { setUpServer } from './support/setUpServer'
import type { TestPhone } from './support/TestPhone'

const { server, startPhone } = await setUpServer()

/** Dana has the inspection, and Linh is her colleague. */
async function setUpTeam(): Promise<{ scenario: Scenario; inspectionId: string; dana: TestPhone; linh: TestPhone }> {
  const scenario = await insertScenario(server.database)
  const colleague = await insertUser(server.database, scenario.agency, { displayName: 'Linh Tran' })

  return {
    scenario,
    inspectionId: scenario.inspection.id,
    dana: await startPhone(scenario.inspector),
    linh: await startPhone(colleague)
  }
}

test('the assignee’s edit and the office’s new date are both kept', async () => {
  const { scenario, inspectionId, dana } = await setUpTeam()
  await addNote(dana, scenario, 'Gate code 4411')
  await changeInOffice(server, scenario.inspection, (transaction, locked) =>
    rescheduleInspection(transaction, locked, '2099-01-01')
  )

  await dana.sync()

  expect(await dana.getInspection(inspectionId)).toMatchObject({
    scheduledDate: '2099-01-01',
    notes: [{ text: 'Gate code 4411' }],
    syncState: 'synced'
  })
})

test('a second phone’s Start of an inspection already started succeeds without a message', async () => {
  const { scenario, inspectionId, dana } = await setUpTeam()
  const tablet = await startPhone(scenario.inspector)

  for (const phone of [dana, tablet]) await startInspection(phone.dependencies, { inspectionId })
  for (const phone of [dana, tablet]) await phone.sync()

  expect([await listMessages(tablet.database), await listQueueEntries(tablet.database)]).toEqual([[], []])
})

test('a past assignee’s findings arrive under their name, but their Submit does not', async () => {
  const { scenario, inspectionId, dana, linh } = await setUpTeam()
  await citeViolation(dana, scenario, 'Two open drums')
  await finishInspection(dana, scenario)
  await reassignInOffice(server, scenario.inspection, linh.userId)

  await dana.sync()
  await linh.sync()

  expect(await dana.getInspection(inspectionId)).toBeUndefined()
  expect(await linh.getInspection(inspectionId)).toMatchObject({
    status: 'assigned',
    violations: [{ comment: 'Two open drums', authorId: dana.userId }]
  })
})

test('a past assignee’s edit of a record that the new assignee wrote stays in their Sync Queue', async () => {
  const { scenario, dana, linh } = await setUpTeam()
  await citeViolation(dana, scenario, 'Seen by Dana')
  await reassignInOffice(server, scenario.inspection, linh.userId)
  await linh.sync()
  await citeViolation(linh, scenario, 'Seen by Linh')
  await linh.sync()

  await dana.sync()

  expect(await listQueueEntries(dana.database)).toMatchObject([
    { isRefused: true, content: expect.stringContaining('Seen by Dana') }
  ])
})

test('after a reassignment from A to B and back while A is offline, A keeps the findings and can submit again', async () => {
  const { scenario, inspectionId, dana, linh } = await setUpTeam()
  await citeViolation(dana, scenario, 'Two open drums')
  await finishInspection(dana, scenario)
  await reassignInOffice(server, scenario.inspection, linh.userId)
  await linh.sync()
  await addNote(linh, scenario, 'Back to Dana')
  await reassignInspection(linh.dependencies, { inspectionId, toUserId: dana.userId, reason: null })
  await linh.sync()

  await dana.sync()
  expect(await listMessages(dana.database)).toMatchObject([
    { text: expect.stringContaining('Start, Complete and Submit were undone') }
  ])
  expect(await dana.getInspection(inspectionId)).toMatchObject({
    status: 'assigned',
    notes: [{ text: 'Back to Dana' }],
    violations: [{ comment: 'Two open drums' }]
  })

  await finishInspection(dana, scenario)
  await dana.sync()
  expect(await dana.getInspection(inspectionId)).toMatchObject({ status: 'submitted', syncState: 'synced' })
})

test('the recipient of a reassigned inspection has its photo files offline', async () => {
  const { scenario, inspectionId, dana, linh } = await setUpTeam()
  await takePhoto(dana, scenario)
  await reassignInspection(dana.dependencies, { inspectionId, toUserId: linh.userId, reason: 'Called to a spill' })

  await dana.sync()
  await linh.sync()

  const [photo] = (await linh.getInspection(inspectionId))?.photos ?? []
  expect(await linh.services.fileStore.exists(photo?.localUri ?? 'missing')).toBe(true)
})

test('a supervisor can reassign a colleague’s inspection twice without a download in between', async () => {
  const { scenario, inspectionId, dana, linh } = await setUpTeam()
  const priya = await startPhone(await insertUser(server.database, scenario.agency, { role: 'supervisor' }))

  for (const { userId } of [linh, dana]) {
    await reassignInspection(priya.dependencies, { inspectionId, toUserId: userId, reason: null })
    await priya.sync([null, 'drop_request'])
  }

  expect(await listMessages(priya.database)).toEqual([])
  expect(await priya.getInspection(inspectionId)).toMatchObject({ assignedUserId: dana.userId, syncState: 'synced' })
})

test('work on an inspection that the office cancelled stays readable on the phone', async () => {
  const { scenario, dana } = await setUpTeam()
  await addNote(dana, scenario, 'Gate code 4411')
  await changeInOffice(server, scenario.inspection, (transaction, locked) =>
    cancelInspection(transaction, locked, new Date())
  )

  await dana.sync()

  expect(await listQueueEntries(dana.database)).toMatchObject([
    { content: 'Gate code 4411', errorMessage: expect.stringContaining('The office cancelled this inspection.') }
  ])
})
