export type Crypto = {
  /** Returns a version 4 UUID from a cryptographically secure generator. */
  createUuid: () => string
  /** Returns the SHA-256 digest of `text` as unpadded base64url, which is a PKCE S256 challenge. */
  hashSha256: (text: string) => Promise<string>
}
