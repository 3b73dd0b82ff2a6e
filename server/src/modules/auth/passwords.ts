import { hash, verify } from 'argon2'
import { and, eq, gt, sql, type SQL } from 'drizzle-orm'
import { passwordLinks, users, type User } from '../../database/schema'
import type { Dependencies } from '../../dependencies'
import { consumeRateLimit, refundRateLimit, type RateLimit } from '../../rateLimit'
import { revokeUserSessions } from './appSessions'
import { createExpiringToken, generateToken, hashToken } from './tokens'

export const MIN_PASSWORD_LENGTH = 12
export const MAX_PASSWORD_LENGTH = 200

const PASSWORD_LINK_LIFETIME_SECONDS = 7 * 24 * 60 * 60

// Only failures count, so that a whole office behind one address can sign in.
const FAILURES_PER_EMAIL: RateLimit = { name: 'sign-in-email', requestCount: 10, durationSeconds: 15 * 60 }
const FAILURES_PER_ADDRESS: RateLimit = { name: 'sign-in-address', requestCount: 50, durationSeconds: 15 * 60 }

/** Argon2id with OWASP's recommended parameters. */
export function hashPassword(password: string): Promise<string> {
  return hash(password, { memoryCost: 19_456, timeCost: 2, parallelism: 1 })
}

/** Returns the active user with these credentials, of any role. Throws `rate_limited` after too many failures. */
export async function verifyCredentials(
  dependencies: Dependencies,
  credentials: { email: string; password: string; clientAddress: string }
): Promise<User | undefined> {
  const email = credentials.email.replaceAll('\0', '').trim().toLowerCase()
  await consumeRateLimit(dependencies, FAILURES_PER_ADDRESS, credentials.clientAddress)
  await consumeRateLimit(dependencies, FAILURES_PER_EMAIL, email)

  const [user] = await dependencies.database
    .select()
    .from(users)
    .where(and(eq(sql`lower(${users.email})`, email), eq(users.active, true)))
  if (!user?.passwordHash) {
    // Takes as long as a verification, so that the response time does not reveal which emails have accounts.
    await hashPassword(generateToken())
    return undefined
  }
  if (!(await verify(user.passwordHash, credentials.password))) return undefined

  await refundRateLimit(dependencies, FAILURES_PER_ADDRESS, credentials.clientAddress)
  await refundRateLimit(dependencies, FAILURES_PER_EMAIL, email)
  return user
}

/** Returns the URL of a single-use set-password page, and voids the user's earlier links. */
export async function createPasswordLink({ clock, config, database }: Dependencies, userId: string): Promise<string> {
  const { token, columns } = createExpiringToken(clock, PASSWORD_LINK_LIFETIME_SECONDS)
  await database.delete(passwordLinks).where(eq(passwordLinks.userId, userId))
  await database.insert(passwordLinks).values({ ...columns, userId })
  return `${config.publicUrl}/auth/set-password?token=${token}`
}

function isValidLink(token: string, now: Date): SQL | undefined {
  return and(eq(passwordLinks.tokenHash, hashToken(token)), gt(passwordLinks.expiresAt, now))
}

export async function findPasswordLinkUser(
  { clock, database }: Dependencies,
  token: string
): Promise<User | undefined> {
  const [row] = await database
    .select()
    .from(passwordLinks)
    .innerJoin(users, eq(users.id, passwordLinks.userId))
    .where(and(isValidLink(token, clock.now()), eq(users.active, true)))
  return row?.users
}

/** Consumes the link and ends the user's sessions. Returns false when the link is no longer valid. */
export async function setPassword(
  { clock, database }: Dependencies,
  token: string,
  password: string
): Promise<boolean> {
  const passwordHash = await hashPassword(password)
  return database.transaction(async transaction => {
    const [link] = await transaction.delete(passwordLinks).where(isValidLink(token, clock.now())).returning()
    if (!link) return false
    await transaction.update(users).set({ passwordHash }).where(eq(users.id, link.userId))
    await revokeUserSessions(transaction, link.userId)
    return true
  })
}
