/** The directory of every file that sign-out deletes, relative to the documents directory. */
export function getUserDirectory(userId: string): string {
  return `users/${userId}`
}

export function getPhotoDirectory(userId: string): string {
  return `${getUserDirectory(userId)}/photos`
}

export function getPhotoPath(userId: string, photoId: string): string {
  return `${getPhotoDirectory(userId)}/${photoId}.jpg`
}

export function getDatabaseName(userId: string): string {
  return `placard-${userId}.db`
}

/** Below this much free space, the phone takes no new photo files. */
export const MIN_FREE_BYTES = 200_000_000
