import sharp from 'sharp'

import { inspections, notes, notifications, photos, violations } from '../server/src/database/schema'
import { createMediaStore } from '../server/src/mediaStore'
import { createJpeg, insertFieldDefinition } from '../server/test/factories'
import { eq } from '../server/test/operators'
import { addNote, addViolation, getButton, openInspection, openTab, submitInspection } from './support/inspectionDetail'
import { expect, test } from './support/test'

test('an inspection done and submitted offline survives a relaunch, reaches the server and notifies the owner once', async ({
  backend,
  database,
  inbox,
  scenario,
  phone
}) => {
  const { page } = phone
  const { agency, contact, inspection, inspector, site } = scenario
  await insertFieldDefinition(database, agency, { key: 'score', formula: '100 - POINTS()' })
  await phone.signIn(inspector)
  await phone.goOffline()

  await test.step('inspect and submit', async () => {
    await openInspection(page, site.name)
    await getButton(page, 'Start').click()

    await openTab(page, 'Violations')
    await addViolation(page, 'HW-112')

    await openTab(page, 'Notes & Photos')
    await addNote(page, 'Foreman gave consent to inspect.')
    await phone.setNextImages([await createJpeg(4000, 3000)])
    await getButton(page, 'Take a photo').click()
    await expect(page.getByTestId('photo-card')).toBeVisible()

    await openTab(page, 'Overview')
    await getButton(page, 'Complete').click()
    await submitInspection(page)
    await expect(page.getByText('Waiting to be sent to the agency.')).toBeVisible()
  })

  await test.step('relaunch and reconnect', async () => {
    await phone.reload()
    await expect(page.getByText('Waiting to be sent to the agency.')).toBeVisible()
    await phone.goOnline()
    await expect(page.getByText('The agency has this report.')).toBeVisible()
  })

  await test.step('the server holds the work', async () => {
    expect(await database.select().from(inspections).where(eq(inspections.id, inspection.id))).toMatchObject([
      { status: 'submitted', score: 96 }
    ])
    expect(await database.select().from(violations).where(eq(violations.inspectionId, inspection.id))).toMatchObject([
      { code: 'HW-112', status: 'out' }
    ])
    expect(await database.select().from(notes).where(eq(notes.inspectionId, inspection.id))).toMatchObject([
      { text: 'Foreman gave consent to inspect.' }
    ])

    const photoRows = await database.select().from(photos).where(eq(photos.inspectionId, inspection.id))
    const storedImages = photoRows.map(({ remoteKey }) =>
      sharp(createMediaStore(backend.mediaDirectory).getPath(remoteKey)).metadata()
    )
    expect(await Promise.all(storedImages)).toMatchObject([{ format: 'jpeg', width: 2048, height: 1536 }])
  })

  await test.step('the owner has one email', async () => {
    await expect
      .poll(() => database.select().from(notifications).where(eq(notifications.inspectionId, inspection.id)), {
        timeout: 30_000
      })
      .toMatchObject([{ sentAt: expect.any(Date) }])
    expect(inbox.getMessagesTo(contact.email ?? '')).toHaveLength(1)
  })
})
