import { and, eq, ne, notExists, notInArray, sql } from 'drizzle-orm'

import type { Database } from '../Database'
import { inspections, photoFiles, serverCopies } from '../schema'

export type PhotoFile = typeof photoFiles.$inferSelect

/** A row for each photo of the joined inspection. */
const inspectionPhotos = sql`json_each(${inspections.photos}) as photo`
const inspectionPhotoId = sql<string>`json_extract(photo.value, '$.id')`

export async function getLocalUrisByPhotoId(database: Database, inspectionId: string): Promise<Map<string, string>> {
  const rows = await database.select().from(photoFiles).where(eq(photoFiles.inspectionId, inspectionId))

  return new Map(rows.map(row => [row.photoId, row.localUri]))
}

export async function insertPhotoFile(database: Database, photoFile: PhotoFile): Promise<void> {
  await database.insert(photoFiles).values(photoFile).onConflictDoNothing()
}

export async function deletePhotoFile(database: Database, photoId: string): Promise<void> {
  await database.delete(photoFiles).where(eq(photoFiles.photoId, photoId))
}

/** Lists the photos of the open inspections of `userId` whose files are not on the phone. */
export async function listPhotosWithoutFile(
  database: Database,
  userId: string
): Promise<{ photoId: string; inspectionId: string }[]> {
  return database
    .select({ photoId: inspectionPhotoId, inspectionId: inspections.id })
    .from(inspections)
    .crossJoin(inspectionPhotos)
    .where(
      and(
        eq(inspections.assignedUserId, userId),
        ne(inspections.status, 'submitted'),
        notInArray(inspectionPhotoId, database.select({ photoId: photoFiles.photoId }).from(photoFiles))
      )
    )
}

/** An inspection with outbox items keeps all its files, because a deleted photo may still be waiting to upload. */
export async function listUnusedPhotoFiles(database: Database): Promise<PhotoFile[]> {
  const matchingPhoto = database
    .select({ id: inspections.id })
    .from(inspections)
    .crossJoin(inspectionPhotos)
    .where(and(eq(inspections.id, photoFiles.inspectionId), eq(inspectionPhotoId, photoFiles.photoId)))
  const editedInspectionIds = database.select({ id: serverCopies.inspectionId }).from(serverCopies)

  return database
    .select()
    .from(photoFiles)
    .where(and(notExists(matchingPhoto), notInArray(photoFiles.inspectionId, editedInspectionIds)))
}
