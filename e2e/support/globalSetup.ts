import { createTestDatabase } from '../../server/test/testDatabase'
import { loadEnvironmentFile } from '../../server/src/config'

/** Migrates one database, which every backend copies. */
export default async function createTemplateDatabase(): Promise<() => Promise<void>> {
  loadEnvironmentFile()
  const template = await createTestDatabase()
  process.env.TEMPLATE_DATABASE_NAME = template.name

  return template.drop
}
