import { bigint, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core'
import { users } from './agencies'
import { creationTimeColumn, idColumn, instantColumn } from './columns'

const secretColumns = () => ({ tokenHash: text().primaryKey(), expiresAt: instantColumn().notNull() })
const userIdColumn = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' })
const sessionIdColumn = () =>
  uuid()
    .notNull()
    .references(() => appSessions.id, { onDelete: 'cascade' })

export const authorizationCodes = pgTable('authorization_codes', {
  ...secretColumns(),
  userId: userIdColumn(),
  codeChallenge: text().notNull(),
  redirectUri: text().notNull()
})

/** One sign-in on one phone. Deleting it revokes its tokens. */
export const appSessions = pgTable(
  'app_sessions',
  { id: idColumn(), userId: userIdColumn(), createdAt: creationTimeColumn() },
  table => [index().on(table.userId)]
)

export const accessTokens = pgTable('access_tokens', { ...secretColumns(), sessionId: sessionIdColumn() }, table => [
  index().on(table.sessionId)
])

export const refreshTokens = pgTable(
  'refresh_tokens',
  {
    ...secretColumns(),
    sessionId: sessionIdColumn(),
    /** The token that was exchanged for this one. */
    parentTokenHash: text()
  },
  table => [index().on(table.sessionId)]
)

export const passwordLinks = pgTable('password_links', { ...secretColumns(), userId: userIdColumn() })

/** A back-office cookie session. */
export const webSessions = pgTable('web_sessions', { ...secretColumns(), userId: userIdColumn() })

/** The column names and order are those that rate-limiter-flexible expects. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' })
})
