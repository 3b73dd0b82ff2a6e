/** Synchronous persistent storage. It has the shape of zustand's `StateStorage`. */
export type KeyValueStore = {
  getItem: (key: string) => string | null
  setItem: (key: string, value: string) => void
  removeItem: (key: string) => void
}
