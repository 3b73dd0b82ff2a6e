import { notes, photos } from '../../server/src/database/schema'
import { createJpeg } from '../../server/test/factories'
import { eq } from '../../server/test/operators'
import { addNote, getButton, openInspection } from '../support/inspectionDetail'
import { expect, test } from '../support/test'

test('a note and a photo added offline show as pending, and as synced after reconnecting', async ({
  database,
  scenario,
  phone
}) => {
  const { page } = phone
  const { inspection, inspector, site } = scenario
  const noteCard = page.getByTestId('note-card')
  const photoCard = page.getByTestId('photo-card')
  await phone.signIn(inspector)
  await phone.goOffline()
  await openInspection(page, site.name, 'Notes & Photos')

  await addNote(page, 'Foreman gave consent to inspect.')
  await phone.setNextImages([await createJpeg()])
  await getButton(page, 'Take a photo').click()

  await expect(noteCard).toContainText('Pending')
  await expect(photoCard).toContainText('Pending')

  await phone.goOnline()

  await expect(noteCard).toContainText('Synced')
  await expect(photoCard).toContainText('Synced')
  expect(await database.$count(notes, eq(notes.inspectionId, inspection.id))).toBe(1)
  expect(await database.$count(photos, eq(photos.inspectionId, inspection.id))).toBe(1)
})
