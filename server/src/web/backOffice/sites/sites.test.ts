import { eq } from 'drizzle-orm'
import { describe, expect, it } from 'vitest'
import { readFormErrors, setUpBackOffice } from '../../../../test/backOfficeClient'
import { importContent } from '../../../../test/importFixtures'
import { setUpTestServer } from '../../../../test/setUpTestServer'
import { insertFieldDefinition, insertSite } from '../../../../test/factories'
import { insertParcels } from '../../../../test/geoFactories'
import { contacts, fieldValues, sites } from '../../../database/schema'

const server = await setUpTestServer()
const { database } = server

const SITE_FIELDS = { name: 'Courthouse Café', address: '12 Mill St', active: 'on' }

async function findContactEmail(siteId: string) {
  const [row] = await database
    .select()
    .from(sites)
    .innerJoin(contacts, eq(contacts.id, sites.ownerContactId))
    .where(eq(sites.id, siteId))
  return row?.contacts.email
}

describe('site form', () => {
  it('saves the owner contact', async () => {
    const { client, site } = await setUpBackOffice(server)
    await client.post(`/admin/sites/${site.id}/edit`, {
      ...SITE_FIELDS,
      contactName: 'Ana Silva',
      contactEmail: 'ana@example.com'
    })
    expect(await findContactEmail(site.id)).toBe('ana@example.com')
  })

  it('leaves the contact of another site unchanged when the two shared one', async () => {
    const { agency, client, contact, site } = await setUpBackOffice(server)
    const otherSite = await insertSite(database, agency, { ownerContactId: contact.id })
    await client.post(`/admin/sites/${site.id}/edit`, {
      ...SITE_FIELDS,
      contactName: 'Ana Silva',
      contactEmail: 'ana@example.com'
    })
    expect(await findContactEmail(otherSite.id)).toBe(contact.email)
  })

  it.each([
    ['number', '1,500', 1500],
    ['number', '0', 0],
    ['bool', 'false', false],
    ['text', '12', '12'],
    ['date', '2027-02-28', '2027-02-28']
  ] as const)('stores the %s input %j as %j', async (type, text, value) => {
    const { agency, client, site } = await setUpBackOffice(server)
    const definition = await insertFieldDefinition(database, agency, { key: 'answer', entity: 'site', type })
    await client.post(`/admin/sites/${site.id}/edit`, { ...SITE_FIELDS, [`value-${definition.id}`]: text })
    expect(await database.select().from(fieldValues).where(eq(fieldValues.siteId, site.id))).toMatchObject([{ value }])
  })

  it.each([
    [{ lat: '38.5' }, { lon: 'Enter the longitude too, or clear the latitude.' }],
    [{ lat: '-121.5', lon: '38.5' }, { lat: 'Enter the latitude as a number from -90 to 90.' }],
    [{ apn: '999' }, { apn: 'No parcel has the number 999.' }],
    [{ contactEmail: 'ana@example.com' }, { contactName: 'Enter the contact’s name.' }]
  ])('refuses %o', async (fields, expectedErrors) => {
    const { client } = await setUpBackOffice(server)
    expect(await readFormErrors(await client.post('/admin/sites/new', { ...SITE_FIELDS, ...fields }))).toEqual(
      expectedErrors
    )
  })

  it('takes a blank parcel and location from the address', async () => {
    const { agency, client, site } = await setUpBackOffice(server)
    const [parcel] = await insertParcels(database, agency, [{ apn: '1', address: '12 Mill Street', lon: -121.6 }])
    await client.post(`/admin/sites/${site.id}/edit`, SITE_FIELDS)
    expect(await database.select().from(sites).where(eq(sites.id, site.id))).toMatchObject([
      { parcelId: parcel!.id, lon: expect.closeTo(-121.6) }
    ])
  })

  it('refuses a facility ID that another site has', async () => {
    const { agency, client } = await setUpBackOffice(server)
    await insertSite(database, agency, { facilityId: 'FA-1' })
    expect(await readFormErrors(await client.post('/admin/sites/new', { ...SITE_FIELDS, facilityId: 'FA-1' }))).toEqual(
      { facilityId: 'Another site already has the facility ID FA-1.' }
    )
  })
})

describe('a changed street address', () => {
  /** An imported site on parcel 1, whose form is posted with the address of parcel 2 and nothing else changed. */
  async function postNewAddress(fields: Record<string, string>) {
    const { agency, client } = await setUpBackOffice(server)
    const [oldParcel, newParcel] = await insertParcels(database, agency, [
      { apn: '1', address: '9 Levee Rd' },
      { apn: '2', address: '12 Mill St', lon: -121.6 }
    ])
    await importContent(server, agency, 'sites', 'name,address,apn,lat,lon\nCourthouse Café,9 Levee Rd,1,38.5,-121.5')
    const site = await database.query.sites.findFirst({ where: eq(sites.parcelId, oldParcel!.id) })
    const location = { apn: '1', lat: '38.5', lon: '-121.5' }
    const response = await client.post(`/admin/sites/${site!.id}/edit`, { ...SITE_FIELDS, ...location, ...fields })
    const savedSite = await database.query.sites.findFirst({ where: eq(sites.id, site!.id) })
    return { response, savedSite, oldParcelId: oldParcel!.id, newParcelId: newParcel!.id }
  }

  it('asks whether the site moved', async () => {
    const { response } = await postNewAddress({})
    expect(await readFormErrors(response)).toEqual({ hasMoved: 'The address changed. Say whether the site moved.' })
  })

  it('takes the parcel and coordinates of the new address when the site moved', async () => {
    const { savedSite, newParcelId } = await postNewAddress({ hasMoved: 'yes' })
    expect(savedSite).toMatchObject({ parcelId: newParcelId, lon: expect.closeTo(-121.6) })
  })

  it('keeps the parcel and coordinates when the address was corrected', async () => {
    const { savedSite, oldParcelId } = await postNewAddress({ hasMoved: 'no' })
    expect(savedSite).toMatchObject({ address: '12 Mill St', parcelId: oldParcelId, lon: -121.5 })
  })
})

describe('site page', () => {
  it('draws the site’s parcel above its neighbor, and no distant parcel', async () => {
    const { agency, client, readPage, site } = await setUpBackOffice(server)
    await insertParcels(database, agency, [
      { apn: '1', address: '12 Mill St' },
      { apn: '2', address: '14 Mill St', lon: -121.5004 },
      { apn: '3', address: '900 Levee Rd', lon: -121.6 }
    ])
    await client.post(`/admin/sites/${site.id}/edit`, { ...SITE_FIELDS, apn: '1' })
    const [drawing] = /<svg class="parcel-map".*?<\/svg>/.exec(await readPage(`/admin/sites/${site.id}`))!
    expect(drawing.match(/<path( class="selected")?/g)).toEqual(['<path', '<path class="selected"'])
  })

  it('says that a site without coordinates is not on the map', async () => {
    const { agency, readPage } = await setUpBackOffice(server)
    const site = await insertSite(database, agency, { lat: null, lon: null })
    expect(await readPage(`/admin/sites/${site.id}`)).toContain('Not on the map')
  })
})
