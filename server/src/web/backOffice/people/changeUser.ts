import { and, eq, isNotNull } from 'drizzle-orm'
import type { Database } from '../../../database/connection'
import { passwordLinks, type User, users } from '../../../database/schema'
import { revokeUserSessions } from '../../../modules/auth/appSessions'

export type UserChanges = Partial<Pick<User, 'displayName' | 'email' | 'role' | 'active'>>

/** Changes nothing and returns `last_administrator` when the agency would have no administrator who can sign in. */
export function changeUser(
  database: Database,
  user: User,
  changes: UserChanges
): Promise<'changed' | 'last_administrator'> {
  return database.transaction(async transaction => {
    // The row locks keep two administrators from removing each other at the same time.
    const administrators = await transaction
      .select({ id: users.id })
      .from(users)
      .where(
        and(
          eq(users.agencyId, user.agencyId),
          eq(users.role, 'administrator'),
          eq(users.active, true),
          isNotNull(users.passwordHash)
        )
      )
      .orderBy(users.id)
      .for('no key update')
    const { active, role, email } = { ...user, ...changes }
    const isLastAdministrator = administrators.length === 1 && administrators[0]?.id === user.id
    if (isLastAdministrator && !(active && role === 'administrator')) return 'last_administrator'

    await transaction.update(users).set(changes).where(eq(users.id, user.id))
    // A set-password link that went to a mistyped address must stop working when the address is corrected.
    if (email !== user.email) await transaction.delete(passwordLinks).where(eq(passwordLinks.userId, user.id))
    if (!active) await revokeUserSessions(transaction, user.id)
    return 'changed'
  })
}
