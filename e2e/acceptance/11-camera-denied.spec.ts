import { createJpeg } from '../../server/test/factories'
import { getButton, openInspection } from '../support/inspectionDetail'
import { expect, test } from '../support/test'

test('with camera access off, the message shows and the gallery adds photos', async ({ scenario, phone }) => {
  const { page } = phone
  await phone.signIn(scenario.inspector)
  await phone.setDevice({ cameraPermission: 'blocked' })
  await openInspection(page, 'Alder Plating Works', 'Notes & Photos')

  await getButton(page, 'Take a photo').click()
  await expect(page.getByText('Camera access is off')).toBeVisible()

  await phone.setNextImages([await createJpeg(), await createJpeg()])
  await getButton(page, 'Use the gallery').click()

  await expect(page.getByText('2 of 50 photos')).toBeVisible()
  await expect(page.getByTestId('photo-card').getByText('Synced')).toHaveCount(2)
})
