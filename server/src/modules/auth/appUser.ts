import { and, eq, ne } from 'drizzle-orm'
import { users, type User } from '../../database/schema'

/** The user behind an API request. */
export type AppUser = Pick<User, 'id' | 'agencyId' | 'displayName' | 'email' | 'role' | 'active'>

export const appUserColumns = {
  id: users.id,
  agencyId: users.agencyId,
  displayName: users.displayName,
  email: users.email,
  role: users.role,
  active: users.active
}

/** Matches the users who may use the app and be assigned inspections. */
export const isAppUser = and(eq(users.active, true), ne(users.role, 'administrator'))
