import { importJobs } from '../../server/src/database/schema'
import { insertUser } from '../../server/test/factories'
import { signInToBackOffice } from '../support/backOffice'
import { captureWebPage } from '../support/captureScreen'
import { uploadImportFile, waitForImportStep } from '../support/importPage'
import { expect, test, TEST_PASSWORD } from '../support/test'

const SITES_CSV = `Permit No,Facility Name,Number,Street,City,Latitude,Longitude,Owner Email,District
FA-1041,Alder Plating Works,418,Foundry St,Alder Falls,39.0412,-121.7031,ruth@example.com,2
FA-1042,Courthouse Café,20,Court Plaza,Alder Falls,39.0461,-121.7002,ines@example.com,1
FA-1042,Courthouse Café,20,Court Plaza,Alder Falls,39.0461,-121.7002,ines@example.com,1
FA-1043,Northgate Fuel,2200,Levee Rd,Alder Falls,-121.6954,39.0533,sam@example.com,3
FA-1044,Alder Falls Unified School District Transportation Center,75,Depot Way,Alder Falls,,,,3
FA-1045,Cedar Swim Club,9,Cedar Ave,Alder Falls,39.0488,-121.7090,front desk,1
FA-1046,Juniper Noodle House,77,Market St,Alder Falls,39.0455,-121.7011,mei@example.com,1`

const DAY_FIRST_CSV = 'Site,Type,Inspector,Date\nAlder Plating Works,Hazardous waste,Dana Okafor,25/04/2027'

test('the Import page', async ({ page, database, scenario: { agency } }) => {
  const administrator = await insertUser(database, agency, {
    role: 'administrator',
    displayName: 'Glen Harper',
    password: TEST_PASSWORD
  })
  await signInToBackOffice(page, administrator)

  await uploadImportFile(page, 'Parcels', 'parcels.csv', SITES_CSV)
  await expect(page.getByRole('alert')).toBeVisible()
  await captureWebPage(page, 'import-wrong-format')

  await uploadImportFile(page, 'Violation library', 'codes.csv', 'Ref,Wording,Risk\n12,Floors clean,Low')
  await waitForImportStep(page, 'Match the columns')
  await captureWebPage(page, 'import-columns')

  await uploadImportFile(page, 'Inspections', 'april-visits.csv', DAY_FIRST_CSV)
  await waitForImportStep(page, 'Nothing was imported')
  await captureWebPage(page, 'import-failed')

  await uploadImportFile(page, 'Sites', 'permitted-facilities.csv', SITES_CSV)
  await waitForImportStep(page, 'Preview')
  await captureWebPage(page, 'import-preview')

  await page.getByRole('button', { name: 'Import 4 sites' }).click()
  await waitForImportStep(page, 'Import finished')
  await captureWebPage(page, 'import-finished')

  await database.insert(importJobs).values({
    agencyId: agency.id,
    userId: administrator.id,
    kind: 'parcels',
    fileName: 'assessor-parcels.zip',
    fileKey: 'temporary/parcels',
    columns: [],
    mapping: {},
    status: 'importing',
    progress: { rowCount: 286_000, readFraction: 0.57 }
  })
  await page.goto('/admin/import')
  await captureWebPage(page, 'import')

  // The progress page reloads every second, which would interrupt the capture.
  await page.route('**/admin/import/*', async route => {
    const response = await route.fetch()
    await route.fulfill({ response, headers: { 'Content-Type': 'text/html' } })
  })
  await page.getByRole('link', { name: 'assessor-parcels.zip' }).click()
  await waitForImportStep(page, 'Importing')
  await captureWebPage(page, 'import-progress')
})
