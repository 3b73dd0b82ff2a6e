import { eq } from 'drizzle-orm'
import { describe, expect, it } from 'vitest'
import { readFormErrors, setUpBackOffice } from '../../../../test/backOfficeClient'
import { setUpTestServer } from '../../../../test/setUpTestServer'
import { insertLibraryItem } from '../../../../test/factories'
import { libraryItems } from '../../../database/schema'

const server = await setUpTestServer()
const { database } = server

const ITEM_FIELDS = {
  code: 'FD-201',
  title: 'Cold food held at 41°F',
  category: 'Temperature',
  defaultSeverity: 'major',
  points: '4',
  active: 'on'
}

describe('library item form', () => {
  it('saves an item limited to an inspection type', async () => {
    const { client, inspectionType } = await setUpBackOffice(server)
    await client.post('/admin/library/new', { ...ITEM_FIELDS, 'inspectionTypeIds[]': inspectionType.id })
    expect(await database.select().from(libraryItems).where(eq(libraryItems.code, 'FD-201'))).toMatchObject([
      {
        title: 'Cold food held at 41°F',
        points: 4,
        citation: null,
        inspectionTypeIds: [inspectionType.id],
        active: true
      }
    ])
  })

  it('names each invalid field', async () => {
    const { client } = await setUpBackOffice(server)
    expect(
      await readFormErrors(await client.post('/admin/library/new', { ...ITEM_FIELDS, title: ' ', points: '1.5' }))
    ).toEqual({
      title: 'Enter the title.',
      points: 'Enter the points as a whole number from 0 to 1,000.'
    })
  })

  it('keeps typed text, escaped, when the form is invalid', async () => {
    const { client } = await setUpBackOffice(server)
    const response = await client.post('/admin/library/new', { ...ITEM_FIELDS, title: '"Cold" <41°F', points: '' })
    expect(await response.text()).toContain('value="&quot;Cold&quot; &lt;41°F"')
  })

  it('refuses a code that another item has', async () => {
    const { client } = await setUpBackOffice(server)
    expect(await readFormErrors(await client.post('/admin/library/new', { ...ITEM_FIELDS, code: 'HW-112' }))).toEqual({
      code: 'Another item already has the code HW-112.'
    })
  })

  it('deactivates an item when Active is unchecked', async () => {
    const { client, libraryItem } = await setUpBackOffice(server)
    await client.post(`/admin/library/${libraryItem.id}/edit`, { ...ITEM_FIELDS, code: 'HW-112', active: [] })
    expect(await database.select().from(libraryItems).where(eq(libraryItems.id, libraryItem.id))).toMatchObject([
      { active: false }
    ])
  })
})

describe('library list', () => {
  it('treats a percent sign in the search as text', async () => {
    const { agency, readPage } = await setUpBackOffice(server)
    await insertLibraryItem(database, agency, { code: 'UST-9', title: 'Overfill alarm at 90%' })
    expect((await readPage('/admin/library?q=%25')).match(/Overfill alarm|Waste containers/g)).toEqual([
      'Overfill alarm'
    ])
  })

  it('shows the 26th match on the second page', async () => {
    const { agency, readPage } = await setUpBackOffice(server)
    for (let code = 1; code <= 26; code++)
      await insertLibraryItem(database, agency, { code: String(code), title: `Rule ${code}` })
    expect((await readPage('/admin/library?q=rule&page=2')).match(/Rule \d+/g)).toEqual(['Rule 26'])
  })
})
