import { createJpeg } from '../server/test/factories'
import { getButton, openInspection } from './support/inspectionDetail'
import { expect, test } from './support/test'

test('a double tap zooms into a photo', async ({ scenario, phone }) => {
  const { page } = phone
  await phone.signIn(scenario.inspector)
  await openInspection(page, 'Alder Plating Works', 'Notes & Photos')
  await phone.setNextImages([await createJpeg()])
  await getButton(page, 'Take a photo').click()
  await page.getByTestId('photo-card').click()
  const image = page.getByRole('img', { name: /^Photo from/ })

  await image.dblclick()

  await expect.poll(async () => Math.round((await image.boundingBox())?.width ?? 0)).toBe(975)
})
