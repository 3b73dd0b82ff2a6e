import { afterAll, afterEach, inject } from 'vitest'
import { startTestServer, type TestServer } from './testServer'

/** One server for a test file: `const server = await setUpTestServer()`. Tests stay apart by creating their own agency. */
export async function setUpTestServer(environment?: Record<string, string>): Promise<TestServer> {
  const server = await startTestServer(inject('templateDatabaseName'), environment)
  afterEach(() => {
    server.setTime(undefined)
    server.inbox.isAvailable = true
  })
  afterAll(server.stop)
  return server
}
