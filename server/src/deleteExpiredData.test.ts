import { existsSync } from 'node:fs'
import { eq } from 'drizzle-orm'
import { expect, test } from 'vitest'
import { insertAgency, insertUser } from '../test/factories'
import { setUpTestServer } from '../test/setUpTestServer'
import { appSessions } from './database/schema'
import { deleteExpiredData } from './deleteExpiredData'
import { startAppSession } from './modules/auth/appSessions'

const server = await setUpTestServer()

async function deleteDataAfterHours(hourCount: number) {
  server.setTime(new Date(Date.now() + hourCount * 3_600_000))
  await deleteExpiredData(server)
}

test.each([
  [29, 1],
  [31, 0]
])('after %i days %i app session is left', async (dayCount, expectedCount) => {
  const { user } = await startAppSession(server, await insertUser(server.database, await insertAgency(server.database)))

  await deleteDataAfterHours(dayCount * 24)

  expect(await server.database.$count(appSessions, eq(appSessions.userId, user.id))).toBe(expectedCount)
})

test.each([
  ['temporary/recent', 23, true],
  ['temporary/old', 25, false],
  ['photos/old.jpg', 25, true]
])('whether %s is kept after %i hours is %s', async (key, hourCount, isKept) => {
  await server.mediaStore.write(key, Buffer.from('content'))

  await deleteDataAfterHours(hourCount)

  expect(existsSync(server.mediaStore.getPath(key))).toBe(isKept)
})
