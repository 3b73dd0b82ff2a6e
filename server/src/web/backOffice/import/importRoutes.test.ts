import { eq } from 'drizzle-orm'
import { beforeEach, describe, expect, it } from 'vitest'
import { type BackOfficeClient, readFormErrors, signInAdministrator } from '../../../../test/backOfficeClient'
import { insertAgency } from '../../../../test/factories'
import { setUpTestServer } from '../../../../test/setUpTestServer'
import { type Agency, importJobs, sites } from '../../../database/schema'
import { getFirstRow } from '../../../database/sqlHelpers'
import { runImportJob } from '../../../modules/imports/importJobs'

const server = await setUpTestServer()
const { database } = server
let agency: Agency
let client: BackOfficeClient

beforeEach(async () => {
  agency = await insertAgency(database)
  client = await signInAdministrator(server, agency)
})

const CSV = 'name,address\n<b>Mill Bakery</b>,12 Mill St\n,9 Cedar Ave'
const CONFIRMATION = { name: '0', address: '1', intent: 'import' }

function uploadFile(content: string, fileName = 'sites.csv') {
  const form = new FormData()
  form.set('kind', 'sites')
  form.set('file', new File([content], fileName))
  return client.post('/admin/import', form)
}

async function getJob() {
  const job = getFirstRow(await database.select().from(importJobs).where(eq(importJobs.agencyId, agency.id)))
  return { ...job, path: `/admin/import/${job.id}` }
}

async function previewFile(content: string) {
  await uploadFile(content)
  await runImportJob(server, (await getJob()).id)
  return getJob()
}

function countSites() {
  return database.$count(sites, eq(sites.agencyId, agency.id))
}

async function readPage(path: string) {
  return (await client.get(path)).text()
}

describe('the Import page', () => {
  it('reloads itself while the preview runs', async () => {
    await uploadFile(CSV)
    expect((await client.get((await getJob()).path)).headers.get('Refresh')).toBe('1')
  })

  it('previews the rows as text, without saving them', async () => {
    const job = await previewFile(CSV)
    expect(await readPage(job.path)).toContain('&lt;b&gt;Mill Bakery&lt;/b&gt;')
    expect(await countSites()).toBe(0)
  })

  it('saves the rows after the confirmation', async () => {
    const job = await previewFile(CSV)
    await client.post(job.path, CONFIRMATION)
    await runImportJob(server, job.id)
    expect(await countSites()).toBe(1)
  })

  it('previews again when the confirmation has other columns than the preview', async () => {
    const job = await previewFile(CSV)
    await client.post(job.path, { ...CONFIRMATION, address: '' })
    expect(await getJob()).toMatchObject({ status: 'previewing', mapping: { address: [] } })
  })

  it('ignores a confirmation before the preview has finished', async () => {
    await uploadFile(CSV)
    await client.post((await getJob()).path, CONFIRMATION)
    expect(await getJob()).toMatchObject({ status: 'previewing' })
  })

  it('asks for a required column that is not recognized', async () => {
    await uploadFile('a,b\n1,2')
    expect(await readFormErrors(await client.get((await getJob()).path))).toEqual({
      name: 'Choose the column for Site name, Facility ID or CERS ID.'
    })
  })

  it('names the cause beside the file field when the format is wrong', async () => {
    expect(await readFormErrors(await uploadFile(CSV, 'sites.pdf'))).toEqual({
      file: 'The file must be CSV or an Excel workbook (.xlsx).'
    })
  })

  it('asks for the file again once the upload has expired', async () => {
    const job = await previewFile(CSV)
    await server.mediaStore.remove(job.fileKey)
    await client.post(job.path, CONFIRMATION)
    await runImportJob(server, job.id)
    expect(await readPage(job.path)).toContain('Upload this one again.')
  })

  it('shows a failure when the server has stopped during every attempt', async () => {
    await uploadFile(CSV)
    const job = await getJob()
    await runImportJob(server, job.id, 2)
    expect(await readPage(job.path)).toContain('The server stopped during this import.')
  })

  it('downloads the rejected rows', async () => {
    const job = await previewFile(CSV)
    expect(await readPage(`${job.path}/rejected-rows.csv`)).toBe('row,reason\r\n3,Site name is missing.\r\n')
  })

  it('answers 404 to an administrator of another agency', async () => {
    const job = await previewFile(CSV)
    const otherClient = await signInAdministrator(server, await insertAgency(database))
    expect((await otherClient.post(job.path, CONFIRMATION)).status).toBe(404)
  })
})
