import { eq } from 'drizzle-orm'
import { beforeEach, describe, expect, it } from 'vitest'
import { insertAgency, insertContact, insertSite } from '../../../../test/factories'
import { importContent } from '../../../../test/importFixtures'
import { setUpTestServer } from '../../../../test/setUpTestServer'
import { type Agency, contacts, sites } from '../../../database/schema'

const server = await setUpTestServer()
const { database } = server
let agency: Agency

beforeEach(async () => {
  agency = await insertAgency(database)
})

const FULL_CSV = `facility id,name,address,city,lat,lon,owner,owner email,phone
7,Mill Bakery,12 Mill St,Alder Falls,38.5,-121.5,Ruth Calloway,ruth@example.com,555-0100`

function importSites(csv: string) {
  return importContent(server, agency, 'sites', csv)
}

function listSites() {
  return database
    .select({ site: sites, owner: contacts })
    .from(sites)
    .leftJoin(contacts, eq(contacts.id, sites.ownerContactId))
    .where(eq(sites.agencyId, agency.id))
    .orderBy(sites.name)
}

describe('the sites import', () => {
  it('creates the owner contact', async () => {
    await importSites(FULL_CSV)
    expect(await listSites()).toMatchObject([
      { owner: { name: 'Ruth Calloway', email: 'ruth@example.com', phone: '555-0100' } }
    ])
  })

  it('leaves a site untouched when the same file is imported again', async () => {
    await importSites(FULL_CSV)
    const rowsBefore = await listSites()
    expect(await importSites(FULL_CSV)).toMatchObject({ createdCount: 0, updatedCount: 0, unchangedCount: 1 })
    expect(await listSites()).toEqual(rowsBefore)
  })

  it('keeps the values that a later file omits or leaves blank', async () => {
    await importSites(FULL_CSV)
    await importSites('facility id,name,city,lat,lon,phone\n7,Mill Street Bakery,,0,0,555-0199')
    expect(await listSites()).toMatchObject([
      {
        site: { name: 'Mill Street Bakery', address: '12 Mill St', city: 'Alder Falls', lat: 38.5, lon: -121.5 },
        owner: { name: 'Ruth Calloway', email: 'ruth@example.com', phone: '555-0199' }
      }
    ])
  })

  it.each([
    ['900 Levee Rd', null],
    ['12 Mill Street, Suite 4', 38.5],
    ['12 Mill', 38.5]
  ])('with the new address %s and no coordinates leaves the latitude %s', async (address, expectedLatitude) => {
    await importSites(FULL_CSV)
    await importSites(`facility id,address\n7,"${address}"`)
    expect(await listSites()).toMatchObject([{ site: { lat: expectedLatitude } }])
  })

  it('collapses the rows of one site, and takes each value from the rows that have it', async () => {
    await importSites('id,name,city\n7,Mill Bakery,\n7,Mill Bakery,Alder Falls')
    expect(await listSites()).toMatchObject([{ site: { city: 'Alder Falls' } }])
  })

  it.each([
    ['CERS ID', 'cers id,name\n10482213,Alder Plating'],
    ['name and address', 'id,name,address\n7,ALDER PLATING WORKS,418 Foundry Street']
  ])('finds an existing site by %s', async (_, csv) => {
    await insertSite(database, agency)
    expect(await importSites(csv)).toMatchObject({ createdCount: 0, updatedCount: 1 })
  })

  it.each([
    ['two IDs at one address', 'id,name,address\n7,Stadium Grill,1 Park Way\n8,Stadium Grill,1 Park Way'],
    ['one name at two addresses', 'name,address\nSub Shop,1 Park Way\nSub Shop,12 Mill St'],
    ['two rows with the placeholder ID 0', 'id,name,address\n0,Sub Shop,1 Park Way\n0,Mill Bakery,12 Mill St']
  ])('creates two sites for %s', async (_, csv) => {
    expect(await importSites(csv)).toMatchObject({ createdCount: 2 })
  })

  it('does not match the site of another agency', async () => {
    await insertSite(database, await insertAgency(database), { facilityId: '7' })
    expect(await importSites(FULL_CSV)).toMatchObject({ createdCount: 1 })
  })

  it('keeps a shared contact for the other site when one site changes owner', async () => {
    const contact = await insertContact(database, agency, { email: 'ruth@example.com' })
    await insertSite(database, agency, { name: 'A', facilityId: '7', ownerContactId: contact.id })
    await insertSite(database, agency, { name: 'B', facilityId: '8', ownerContactId: contact.id })
    await importSites('id,owner email\n7,sam@example.com')
    expect((await listSites()).map(row => row.owner?.email)).toEqual(['sam@example.com', 'ruth@example.com'])
  })

  it.each([
    ['id,name\n7,', 'No site has this ID, and a new site needs a name.'],
    ['name,email\nMill Bakery,ruth at example', 'Owner’s email “ruth at example” is not one email address.'],
    ['name,lat,lon\nMill Bakery,38.5,', 'Longitude is missing.'],
    [
      'id,name\n1.23E+11,Mill Bakery',
      'Facility ID “1.23E+11” was rounded by a spreadsheet. Format the column as text, and export it again.'
    ]
  ])('rejects the row of %j', async (csv, reason) => {
    expect((await importSites(csv)).rejectedRows).toEqual([{ rowNumber: 2, reason }])
  })

  it('rejects a row that matches several sites', async () => {
    await importSites('id,name,address\n7,Stadium Grill,1 Park Way\n8,Stadium Grill,1 Park Way')
    expect((await importSites('name,address\nStadium Grill,1 Park Way')).rejectedRows).toEqual([
      { rowNumber: 2, reason: 'This row matches 2 sites. Add the facility ID to tell them apart.' }
    ])
  })
})
