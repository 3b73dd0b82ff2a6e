import { loadConfig, loadEnvironmentFile } from '../../server/src/config'
import { runWithDependencies } from '../../server/src/dependencies'
import { StartupError } from '../../server/src/startupError'
import { seedAlderCounty } from './seedAlderCounty'

async function runSeed(): Promise<void> {
  loadEnvironmentFile()
  await runWithDependencies(loadConfig(process.env), async dependencies => {
    const { isCreated } = await seedAlderCounty(dependencies)
    console.log(isCreated ? 'Seeded Alder County.' : 'Alder County is already seeded.')
  })
}

runSeed().catch((error: unknown) => {
  console.error(error instanceof StartupError ? error.message : error)
  process.exitCode = 1
})
