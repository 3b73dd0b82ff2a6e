import { desc } from 'drizzle-orm'
import type { Executor } from '../../database/connection'
import { proofs } from '../../database/schema'
import { isAnyOf } from '../../database/sqlHelpers'

export type Proof = typeof proofs.$inferSelect

/** Returns the proofs sent for `violationIds`, newest first. */
export function listProofs(executor: Executor, violationIds: string[]): Promise<Proof[]> {
  return executor.select().from(proofs).where(isAnyOf(proofs.violationId, violationIds)).orderBy(desc(proofs.createdAt))
}
