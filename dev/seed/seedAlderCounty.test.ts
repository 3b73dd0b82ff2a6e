import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest'
import { checkCersExport } from '../../server/src/modules/exports/checkCersExport'
import { readBasemapArchive } from '../../server/src/modules/geo/readBasemapArchive'
import { createApiClient } from '../../server/test/apiClient'
import { insertAgency } from '../../server/test/factories'
import { getFirstRow } from '../../server/src/database/sqlHelpers'
import { startTestServer, type TestServer } from '../../server/test/testServer'
import { seedAlderCounty } from './seedAlderCounty'
import { TEST_LOGINS } from './testLogins'

/** 12:30 AM on Monday, January 11 in California, before the time of day of every scripted event. */
const NOW = new Date('2027-01-11T08:30:00Z')

describe('seedAlderCounty on an empty database', () => {
  let server: TestServer

  async function selectRows(statement: string, parameters: unknown[] = []): Promise<unknown[][]> {
    return (await server.database.$client.query({ text: statement, values: parameters, rowMode: 'array' })).rows
  }

  beforeAll(async () => {
    server = await startTestServer()
    server.setTime(NOW)
    await seedAlderCounty(server)
  })
  afterAll(() => server.stop())

  it("syncs today's four inspections to Dana", async () => {
    const users = await server.database.query.users.findMany({
      where: (user, { eq }) => eq(user.email, TEST_LOGINS.dana.email)
    })
    const client = await createApiClient(server, getFirstRow(users))

    const { inspections } = await client.downloadPage()

    const statuses = inspections
      .filter(inspection => inspection.scheduledDate === '2027-01-11')
      .map(inspection => inspection.status)
    expect(statuses.toSorted()).toEqual(['assigned', 'completed', 'in_progress', 'submitted'])
  })

  it('puts each of the 60 sites inside its parcel', async () => {
    const rows = await selectRows(`
      select count(*)::int from sites join parcels on parcels.id = parcel_id
      where ST_Contains(geometry, ST_Point(lon, lat, 4326)) and parcels.address = sites.address`)

    expect(rows).toEqual([[60]])
  })

  it('creates no invalid or overlapping parcel', async () => {
    const rows = await selectRows(`
      select a.apn, b.apn from parcels a join parcels b on a.id < b.id and a.geometry && b.geometry
      where not ST_IsValid(a.geometry) or ST_Relate(a.geometry, b.geometry, 'T********')`)

    expect(rows).toEqual([])
  })

  it("freezes each score at 100 minus the inspection's points", async () => {
    const rows = await selectRows(`
      select distinct score + (select coalesce(sum(points), 0) from violations where inspection_id = inspections.id)
      from inspections where status = 'submitted'`)

    expect(rows).toEqual([[100]])
  })

  it('dates no event in the future', async () => {
    const rows = await selectRows(
      `select * from (
        select greatest(started_at, completed_at, submitted_at) as instant from inspections
        union select created_at from notes union select taken_at from photos
        union select created_at from assignments union select reviewed_at from proofs
      ) events where instant > $1`,
      [NOW]
    )

    expect(rows).toEqual([])
  })

  it('marks every notification sent except one that was rejected', async () => {
    expect(await selectRows('select last_error from notifications where sent_at is null')).toEqual([
      ['Address rejected']
    ])
  })

  it('creates a history that exports to CERS with no problem', async () => {
    const agency = getFirstRow(await server.database.query.agencies.findMany())

    const check = await checkCersExport(server.database, { agencyId: agency.id, from: '2026-01-11', to: '2027-01-11' })

    expect(check.inspectionCount).toBeGreaterThan(40)
    expect(check.problems).toEqual([])
  })

  it('imports a basemap whose header has the bounds of the county', async () => {
    const { basemapKey } = getFirstRow(await server.database.query.agencies.findMany())

    const { bounds } = await readBasemapArchive(server.mediaStore.getPath(basemapKey ?? ''))

    expect(bounds.map(degrees => degrees.toFixed(2))).toEqual(['-121.75', '39.01', '-121.65', '39.09'])
  })

  it('changes nothing on a second run', async () => {
    const statement = 'select *, (select count(*) from inspections) from agencies'
    const rowsBefore = await selectRows(statement)

    await seedAlderCounty(server)

    expect(await selectRows(statement)).toEqual(rowsBefore)
  })
})

describe('seedAlderCounty on a database with another agency', () => {
  it('rejects and creates no test login', async () => {
    const server = await startTestServer()
    onTestFinished(() => server.stop())
    await insertAgency(server.database, { slug: 'birch-county' })

    await expect(seedAlderCounty(server)).rejects.toThrow('The database holds the agency "birch-county"')
    expect(await server.database.query.users.findMany()).toEqual([])
  })
})
