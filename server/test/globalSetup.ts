import type { TestProject } from 'vitest/node'
import { loadEnvironmentFile } from '../src/config'
import { createTestDatabase } from './testDatabase'

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseName: string
  }
}

export default async function createTemplateDatabase(project: TestProject): Promise<() => Promise<void>> {
  loadEnvironmentFile()
  const template = await createTestDatabase()
  project.provide('templateDatabaseName', template.name)
  return template.drop
}
