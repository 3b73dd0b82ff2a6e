import { and, count, eq, sql } from 'drizzle-orm'
import type { Executor } from '../../database/connection'
import { inspections, users } from '../../database/schema'
import { isAppUser } from '../auth/appUser'
import { isOpenInspection } from '../inspections/conditions'
import type { Inspector } from './schemas'

/** Includes former inspectors, who are now inactive or administrators, because notes and assignments still name them. */
export function listInspectors(executor: Executor, agencyId: string): Promise<Inspector[]> {
  return executor
    .select({
      id: users.id,
      displayName: users.displayName,
      role: users.role,
      active: sql<boolean>`${isAppUser}`,
      openInspectionCount: count(inspections.id)
    })
    .from(users)
    .leftJoin(
      inspections,
      and(eq(inspections.agencyId, agencyId), eq(inspections.assignedUserId, users.id), isOpenInspection)
    )
    .where(eq(users.agencyId, agencyId))
    .groupBy(users.id)
    .orderBy(users.displayName)
}
