import type { UserDependencies } from '../dependencies'

type Dependencies = Pick<UserDependencies, 'userId' | 'keyValueStore'>

/** Returns null unless the cursor was saved under `cursorId`, which ties it to one state of one SQLite file. */
export function readCursor({ userId, keyValueStore }: Dependencies, cursorId: string): string | null {
  const prefix = `${cursorId}:`
  const storedValue = keyValueStore.getItem(getStorageKey(userId))

  return storedValue?.startsWith(prefix) ? storedValue.slice(prefix.length) : null
}

export function saveCursor({ userId, keyValueStore }: Dependencies, cursorId: string, cursor: string): void {
  keyValueStore.setItem(getStorageKey(userId), `${cursorId}:${cursor}`)
}

export function removeCursor({ userId, keyValueStore }: Dependencies): void {
  keyValueStore.removeItem(getStorageKey(userId))
}

function getStorageKey(userId: string): string {
  return `syncCursor.${userId}`
}
