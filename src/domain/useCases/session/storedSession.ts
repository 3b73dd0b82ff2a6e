import type { Tokens } from '../../ports/AuthApi'
import type { KeyValueStore } from '../../ports/KeyValueStore'
import type { SecureStore } from '../../ports/SecureStore'

/** Kept outside the keychain, which outlives the app on iOS: a reinstall must start signed out. */
const CURRENT_USER_ID_KEY = 'currentUserId'

export type SessionStorage = { keyValueStore: KeyValueStore; secureStore: SecureStore }

/** `tokens` is null when the session has expired. */
export type StoredSession = { userId: string; tokens: Tokens | null }

/** Resolves to null when nobody is signed in. An unreadable secure store counts as that, and deletes nothing. */
export async function readSession({ keyValueStore, secureStore }: SessionStorage): Promise<StoredSession | null> {
  const userId = keyValueStore.getItem(CURRENT_USER_ID_KEY)
  if (userId === null) return null

  try {
    const storedTokens = await secureStore.getItem(getTokensKey(userId))
    return { userId, tokens: storedTokens === null ? null : (JSON.parse(storedTokens) as Tokens) }
  } catch {
    return null
  }
}

export async function saveSession(storage: SessionStorage, session: StoredSession): Promise<void> {
  await saveTokens(storage, session)
  storage.keyValueStore.setItem(CURRENT_USER_ID_KEY, session.userId)
}

export async function saveTokens({ secureStore }: SessionStorage, { userId, tokens }: StoredSession): Promise<void> {
  if (tokens) await secureStore.setItem(getTokensKey(userId), JSON.stringify(tokens))
  else await secureStore.removeItem(getTokensKey(userId))
}

export async function removeSession(storage: SessionStorage, userId: string): Promise<void> {
  storage.keyValueStore.removeItem(CURRENT_USER_ID_KEY)
  await saveTokens(storage, { userId, tokens: null })
}

function getTokensKey(userId: string): string {
  return `tokens.${userId}`
}
