import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { MAX_PHOTO_EDGE_PIXELS } from '@placard/core'
import chunk from 'lodash/chunk'
import type { Transaction } from '../../server/src/database/connection'
import type { Dependencies } from '../../server/src/dependencies'
import { hashPassword } from '../../server/src/modules/auth/passwords'
import { importBasemap } from '../../server/src/modules/geo/importBasemap'
import { createPhotoFiles, writePhotoFiles } from '../../server/src/modules/photos/photoFiles'
import { StartupError } from '../../server/src/startupError'
import { renderScene } from './photos/scenes'
import { addAgencyRows } from './rows/addAgencyRows'
import { addSiteRows } from './rows/addSiteRows'
import { createSeedContext } from './rows/context'
import { TABLES, type RowSet, type TableName } from './rows/rowSet'
import { SITES } from './sites'
import { DEMO_AGENCY_SLUG, TEST_PASSWORD } from './testLogins'
import { generateTown, type Town } from './town/generateTown'
import { writeBasemap } from './town/writeBasemap'

export type SeedResult = { agencyId: string; isCreated: boolean }

const INSERT_BATCH_ROW_COUNT = 1000

/**
 * Fills an empty, migrated database with Alder County, dated relative to `dependencies.clock`. Leaves a seeded database
 * as it is, and throws when the database holds another agency, because the test logins must never reach real data.
 */
export async function seedAlderCounty(dependencies: Dependencies): Promise<SeedResult> {
  const agencies = await dependencies.database.query.agencies.findMany()
  const otherAgency = agencies.find(agency => agency.slug !== DEMO_AGENCY_SLUG)
  if (otherAgency) {
    throw new StartupError(
      `The database holds the agency "${otherAgency.slug}", so the demo was not seeded. Set DATABASE_URL to an empty database.`
    )
  }

  const [existingAgency] = agencies
  const town = generateTown(SITES.map(site => site.address))
  const agencyId = existingAgency?.id ?? (await createAgency(dependencies, town))
  // The import has its own transaction, so an interrupted run can leave the agency without a basemap.
  if (!existingAgency?.basemapKey) await importTownBasemap(dependencies, agencyId, town)
  return { agencyId, isCreated: !existingAgency }
}

async function createAgency({ clock, database, mediaStore }: Dependencies, town: Town): Promise<string> {
  const context = createSeedContext(clock.now())
  addAgencyRows(context, town, await hashPassword(TEST_PASSWORD))
  addSiteRows(context, town)

  for (const [mediaKey, scene] of context.scenesByMediaKey) {
    await writePhotoFiles(mediaStore, mediaKey, await createPhotoFiles(await renderScene(scene), MAX_PHOTO_EDGE_PIXELS))
  }
  await database.transaction(transaction => insertRows(transaction, context.rows))
  await database.execute('analyze')
  return context.agencyId
}

async function insertRows(transaction: Transaction, rows: RowSet): Promise<void> {
  for (const tableName of Object.keys(TABLES) as TableName[]) {
    for (const batch of chunk<RowSet[TableName][number]>(rows[tableName], INSERT_BATCH_ROW_COUNT)) {
      await transaction.insert(TABLES[tableName]).values(batch)
    }
  }
}

async function importTownBasemap(dependencies: Dependencies, agencyId: string, town: Town): Promise<void> {
  const temporaryDirectory = await mkdtemp(join(tmpdir(), 'placard-seed-'))
  try {
    const filePath = join(temporaryDirectory, 'basemap.pmtiles')
    await writeBasemap(town, filePath)
    await importBasemap(dependencies, { agencyId, filePath })
  } finally {
    await rm(temporaryDirectory, { recursive: true })
  }
}
