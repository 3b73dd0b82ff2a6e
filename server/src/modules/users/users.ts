import { ROLES } from '@placard/core'
import { z } from 'zod'
import type { Executor } from '../../database/connection'
import { users, type User } from '../../database/schema'
import { ApiError } from '../../errors'

export const NewUserSchema = z.object({
  email: z.string().trim().pipe(z.email().max(254)),
  displayName: z.string().trim().min(1).max(200),
  role: z.enum(ROLES)
})

/** An email identifies one user across all agencies, because the sign-in page asks for no agency. */
export async function createUser(
  executor: Executor,
  agencyId: string,
  values: z.infer<typeof NewUserSchema>
): Promise<User> {
  const [user] = await executor
    .insert(users)
    .values({ ...values, agencyId })
    .onConflictDoNothing()
    .returning()
  if (!user) throw new ApiError('already_exists', `A user with email ${values.email} already exists`)
  return user
}
