import { reportFailure } from '../../server/src/commandLine'
import { loadEnvironmentFile } from '../../server/src/config'
import { createTestDatabase } from '../../server/test/testDatabase'
import { findChromium } from './prerequisites'

/** Fails within seconds on a problem that the test suites would otherwise meet minutes later. */
async function checkTestSetup(): Promise<void> {
  findChromium()
  loadEnvironmentFile()
  const database = await createTestDatabase()
  await database.drop()
}

checkTestSetup().catch(reportFailure)
