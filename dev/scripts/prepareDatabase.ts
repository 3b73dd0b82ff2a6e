import { loadConfig } from '../../server/src/config'
import { runWithDependencies } from '../../server/src/dependencies'
import { applyMigrations } from '../../server/src/migrate'
import { StartupError } from '../../server/src/startupError'
import { seedAlderCounty } from '../seed/seedAlderCounty'

/** Migrates the database and seeds it if it is empty. A database that holds another agency is left unseeded. */
export async function prepareDatabase(environment: NodeJS.ProcessEnv): Promise<{ isSeeded: boolean }> {
  const config = loadConfig(environment)
  await applyMigrations(config.databaseUrl)

  try {
    await runWithDependencies(config, async dependencies => void (await seedAlderCounty(dependencies)))

    return { isSeeded: true }
  } catch (error) {
    if (!(error instanceof StartupError)) throw error
    console.log(error.message)

    return { isSeeded: false }
  }
}
