import { eq } from 'drizzle-orm'
import { describe, expect, it } from 'vitest'
import { readFormErrors, setUpBackOffice } from '../../../../test/backOfficeClient'
import { setUpTestServer } from '../../../../test/setUpTestServer'
import { insertFieldDefinition } from '../../../../test/factories'
import { fieldDefinitions, fieldValues } from '../../../database/schema'

const server = await setUpTestServer()
const { database } = server

const COMMON_FIELDS = { entity: 'inspection', sortIndex: '1', active: 'on' }
const SCORE_FIELDS = { ...COMMON_FIELDS, label: 'Score', key: 'score', type: 'formula', formula: '100 − POINTS()' }
const DRUM_FIELDS = { ...COMMON_FIELDS, label: 'Drums', key: 'drum_count', type: 'number' }

async function setUpDrumFields() {
  const backOffice = await setUpBackOffice(server)
  const drumCount = await insertFieldDefinition(database, backOffice.agency, { key: 'drum_count', type: 'number' })
  await insertFieldDefinition(database, backOffice.agency, {
    key: 'gallons',
    label: 'Gallons',
    formula: 'drum_count * 55'
  })
  return { ...backOffice, drumCount, drumCountPath: `/admin/fields/${drumCount.id}/edit` }
}

async function readPreviewResults(response: Response): Promise<string[]> {
  return (await response.text()).match(/(?<=<strong class="numeric">)[^<]+/g) ?? []
}

describe('custom field form', () => {
  it('previews a formula on three example inspections', async () => {
    const { client } = await setUpBackOffice(server)
    expect(
      await readPreviewResults(await client.post('/admin/fields/new', { ...SCORE_FIELDS, intent: 'preview' }))
    ).toEqual(['100', '96', '87'])
  })

  it('previews with the sample value of a field that is read through another formula', async () => {
    const { client } = await setUpDrumFields()
    const response = await client.post('/admin/fields/new', {
      ...SCORE_FIELDS,
      formula: 'gallons + 1',
      'sample-drum_count': '2',
      intent: 'preview'
    })
    expect(await readPreviewResults(response)).toEqual(['111', '111', '111'])
  })

  it('saves nothing on preview', async () => {
    const { agency, client } = await setUpBackOffice(server)
    await client.post('/admin/fields/new', { ...SCORE_FIELDS, intent: 'preview' })
    expect(await database.$count(fieldDefinitions, eq(fieldDefinitions.agencyId, agency.id))).toBe(0)
  })

  it.each(['100 −', 'unknown_key + 1', 'score + 1'])('refuses the formula %j', async formula => {
    const { client } = await setUpBackOffice(server)
    expect(await readFormErrors(await client.post('/admin/fields/new', { ...SCORE_FIELDS, formula }))).toEqual({
      formula: expect.stringContaining('The formula cannot be used.')
    })
  })

  it('saves one choice a line, without blanks or repeats', async () => {
    const { agency, client } = await setUpBackOffice(server)
    await client.post('/admin/fields/new', { ...DRUM_FIELDS, type: 'choice', choices: 'Steel\r\n\r\n Poly \r\nSteel' })
    expect(
      await database.select().from(fieldDefinitions).where(eq(fieldDefinitions.agencyId, agency.id))
    ).toMatchObject([{ choices: ['Steel', 'Poly'] }])
  })

  it('refuses a key that differs from another only in letter case', async () => {
    const { client } = await setUpDrumFields()
    expect(await readFormErrors(await client.post('/admin/fields/new', { ...DRUM_FIELDS, key: 'Drum_Count' }))).toEqual(
      { key: 'Another field already has the key Drum_Count.' }
    )
  })

  it('refuses to deactivate a field that a formula reads', async () => {
    const { client, drumCountPath } = await setUpDrumFields()
    expect(await readFormErrors(await client.post(drumCountPath, { ...DRUM_FIELDS, active: [] }))).toEqual({
      active: 'This change would break the formula of Gallons. Change that formula first.'
    })
  })

  it('refuses to change the type of a field that has answers', async () => {
    const { client, drumCount, drumCountPath, inspection } = await setUpDrumFields()
    await database
      .insert(fieldValues)
      .values({ defId: drumCount.id, recordId: inspection.id, inspectionId: inspection.id, value: 3 })
    expect(await readFormErrors(await client.post(drumCountPath, { ...DRUM_FIELDS, type: 'text' }))).toEqual({
      type: 'This field already has answers, so its type cannot change. Add a new field instead.'
    })
  })
})
