/** The keychain or keystore. Keys match `[A-Za-z0-9._-]+`. Every method can reject, `getItem` included. */
export type SecureStore = {
  getItem: (key: string) => Promise<string | null>
  setItem: (key: string, value: string) => Promise<void>
  removeItem: (key: string) => Promise<void>
}
