import { eq } from 'drizzle-orm'
import { beforeEach, describe, expect, it } from 'vitest'
import { insertAgency, insertLibraryItem } from '../../../../test/factories'
import { importContent } from '../../../../test/importFixtures'
import { setUpTestServer } from '../../../../test/setUpTestServer'
import { type Agency, libraryItems } from '../../../database/schema'

const server = await setUpTestServer()
let agency: Agency

beforeEach(async () => {
  agency = await insertAgency(server.database)
})

async function importLibrary(csv: string) {
  const result = await importContent(server, agency, 'library', csv)
  const items = await server.database
    .select()
    .from(libraryItems)
    .where(eq(libraryItems.agencyId, agency.id))
    .orderBy(libraryItems.code)
  return { ...result, items }
}

describe('the library import', () => {
  it('converts risk levels to severities', async () => {
    const { items } = await importLibrary(
      'code,description,risk_category\n1,Floors,Low Risk\n2,Sinks,Moderate Risk\n3,Cooling,High Risk'
    )
    expect(items.map(item => item.defaultSeverity)).toEqual(['minor', 'major', 'critical'])
  })

  it('takes the most common value when the rows of a code disagree, and says so', async () => {
    expect(await importLibrary('code,title,points\nF7,Cooling,2\nF7,Cooling,4\nF7,Cooling,4')).toMatchObject({
      items: [{ code: 'F7', points: 4 }],
      notes: expect.arrayContaining(['Where repeated rows disagree, the most common value is used. See row 2.'])
    })
  })

  it('keeps the values that the file omits', async () => {
    const item = await insertLibraryItem(server.database, agency, { active: false })
    expect((await importLibrary('code,points\nHW-112,0')).items).toEqual([{ ...item, points: 0 }])
  })

  it.each([
    ['code,title\n,Total', 'Code is missing.'],
    ['code,title\nF7,', 'No item has this code, and a new item needs a title.'],
    ['code,title,points\nF7,Cooling,2.5', 'Points “2.5” is not a whole number from 0 to 1000.'],
    ['code,title,points\nF7,Cooling,1.000', 'Points “1.000” is not a whole number from 0 to 1000.'],
    [
      'code,title,severity\nF7,Cooling,Bad',
      'Severity “Bad” is not minor, major or critical, or low, moderate or high risk.'
    ]
  ])('rejects the row of %j', async (csv, reason) => {
    expect((await importLibrary(csv)).rejectedRows).toEqual([{ rowNumber: 2, reason }])
  })
})
