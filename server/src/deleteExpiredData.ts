import { mkdir, readdir, rm, stat } from 'node:fs/promises'
import { join } from 'node:path'
import { eq, lt, notExists } from 'drizzle-orm'
import {
  accessTokens,
  appSessions,
  authorizationCodes,
  passwordLinks,
  rateLimits,
  refreshTokens,
  webSessions
} from './database/schema'
import type { Dependencies } from './dependencies'
import { TEMPORARY_KEY_PREFIX } from './mediaStore'

const TEMPORARY_FILE_LIFETIME_MILLISECONDS = 24 * 60 * 60 * 1000

async function deleteExpiredRows({ clock, database }: Dependencies): Promise<void> {
  for (const table of [accessTokens, refreshTokens, authorizationCodes, passwordLinks, webSessions]) {
    await database.delete(table).where(lt(table.expiresAt, clock.now()))
  }
  await database
    .delete(appSessions)
    .where(notExists(database.select().from(refreshTokens).where(eq(refreshTokens.sessionId, appSessions.id))))
  await database.delete(rateLimits).where(lt(rateLimits.expire, clock.now().getTime()))
}

async function deleteExpiredFiles({ clock, mediaStore }: Dependencies): Promise<void> {
  const directory = mediaStore.getPath(TEMPORARY_KEY_PREFIX)
  await mkdir(directory, { recursive: true })
  for (const name of await readdir(directory)) {
    const path = join(directory, name)
    // An upload in progress can rename its file between readdir and stat.
    const stats = await stat(path).catch(() => undefined)
    if (stats && clock.now().getTime() - stats.mtimeMs > TEMPORARY_FILE_LIFETIME_MILLISECONDS)
      await rm(path, { recursive: true, force: true })
  }
}

export async function deleteExpiredData(dependencies: Dependencies): Promise<void> {
  await deleteExpiredRows(dependencies)
  await deleteExpiredFiles(dependencies)
}
