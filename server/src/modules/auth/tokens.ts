import { hash, randomBytes } from 'node:crypto'
import type { Clock } from '../../dependencies'

export function generateToken(): string {
  return randomBytes(32).toString('base64url')
}

/** SHA-256 in base64url, which is also PKCE's S256 transform. */
export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url')
}

/** Returns a new token, and the columns to store in its place. */
export function createExpiringToken(
  clock: Clock,
  lifetimeSeconds: number
): { token: string; columns: { tokenHash: string; expiresAt: Date } } {
  const token = generateToken()
  return {
    token,
    columns: { tokenHash: hashToken(token), expiresAt: new Date(clock.now().getTime() + lifetimeSeconds * 1000) }
  }
}
