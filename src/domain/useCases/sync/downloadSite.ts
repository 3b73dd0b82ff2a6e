import { saveSites } from '@/database/queries/sites'

import type { UserDependencies } from '../dependencies'

const RETENTION_MS = 86_400_000

/** Stores a site that a search found, so that it can be opened and visited. Without a visit it stays for a day. */
export async function downloadSite(
  { api, clock, database }: Pick<UserDependencies, 'api' | 'clock' | 'database'>,
  { siteId }: { siteId: string }
): Promise<void> {
  const site = await api.getSite(siteId)
  const keepUntil = new Date(clock.now().getTime() + RETENTION_MS).toISOString()

  await database.transaction(transaction => saveSites(transaction, [{ ...site, keepUntil }]))
}
