import { eq } from 'drizzle-orm'
import { randomUUID } from 'node:crypto'
import { createReadStream } from 'node:fs'
import { agencies } from '../../database/schema'
import { getFirstRow } from '../../database/sqlHelpers'
import type { Dependencies } from '../../dependencies'
import { readBasemapArchive, type BasemapArchive } from './readBasemapArchive'

type BasemapImport = { agencyId: string; filePath: string; isDryRun?: boolean }

/**
 * Replaces the agency's basemap, and sets its default map area to the archive's bounds if it has none.
 * An invalid archive rejects with `invalid_file` and leaves the current basemap in place.
 */
export async function importBasemap(
  { database, mediaStore }: Pick<Dependencies, 'database' | 'mediaStore'>,
  { agencyId, filePath, isDryRun = false }: BasemapImport
): Promise<BasemapArchive> {
  const archive = await readBasemapArchive(filePath)
  if (isDryRun) return archive

  const basemapKey = `basemaps/${agencyId}/${randomUUID()}.pmtiles`
  await mediaStore.write(basemapKey, createReadStream(filePath))
  const previousKey = await database.transaction(async transaction => {
    const agency = getFirstRow(
      await transaction.select().from(agencies).where(eq(agencies.id, agencyId)).for('no key update')
    )
    await transaction
      .update(agencies)
      .set({
        basemapKey,
        basemapByteCount: archive.byteCount,
        basemapAttribution: archive.attribution,
        defaultBounds: agency.defaultBounds ?? archive.bounds
      })
      .where(eq(agencies.id, agencyId))
    return agency.basemapKey
  })
  if (previousKey) await mediaStore.remove(previousKey)

  return archive
}
