import { afterAll, onTestFinished } from 'vitest'

import { startTestServer, type TestServer } from '../../../server/test/testServer'
import { TestPhone } from './TestPhone'

/** One server for a test file. `startPhone` signs a user in on a new phone, which lasts for the current test. */
export async function setUpServer(): Promise<{
  server: TestServer
  startPhone: (user: { id: string }) => Promise<TestPhone>
}> {
  const server = await startTestServer()
  afterAll(server.stop)

  async function startPhone(user: { id: string }): Promise<TestPhone> {
    const phone = await TestPhone.start(server, user.id)
    onTestFinished(() => phone.stop())

    return phone
  }

  return { server, startPhone }
}
