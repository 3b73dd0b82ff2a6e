import { randomUUID } from 'node:crypto'
import { proofs } from '../../database/schema'
import type { Dependencies } from '../../dependencies'
import { writePhotoFiles, type PhotoFiles } from '../photos/photoFiles'

type ProofSubmission = { agencyId: string; violationId: string; statement: string; photos: PhotoFiles[] }

/** Returns false, and stores nothing, when the violation already has a proof waiting for review. */
export async function submitProof(
  { clock, database, mediaStore }: Dependencies,
  { photos, ...submission }: ProofSubmission
): Promise<boolean> {
  const id = randomUUID()
  const files = photos.map((content, index) => ({ key: `proofs/${id}/${index}.jpg`, content }))

  return database.transaction(async transaction => {
    const [proof] = await transaction
      .insert(proofs)
      .values({ ...submission, id, photoKeys: files.map(file => file.key), createdAt: clock.now() })
      .onConflictDoNothing()
      .returning({ id: proofs.id })
    if (!proof) return false

    await Promise.all(files.map(file => writePhotoFiles(mediaStore, file.key, file.content)))
    return true
  })
}
