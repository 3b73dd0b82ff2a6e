import { getCalendarDate } from '@placard/core'
import { and, eq } from 'drizzle-orm'
import { proofs, violations, type Agency } from '../../database/schema'
import type { Dependencies } from '../../dependencies'
import { closeViolation } from '../inspections/closeViolation'
import { queueOwnerNotification } from '../notifications/queueOwnerNotification'

export type ProofDecision = { status: 'accepted' } | { status: 'returned'; returnReason: string }

type ProofReview = { agency: Agency; proofId: string; reviewedByUserId: string; decision: ProofDecision }

/**
 * Records the decision and notifies the owner. An accepted proof corrects its violation as of the day it was sent, so
 * that a slow review does not make the owner late. Returns false when the agency has no such proof waiting for review.
 */
export function reviewProof(
  dependencies: Dependencies,
  { agency, proofId, reviewedByUserId, decision }: ProofReview
): Promise<boolean> {
  return dependencies.database.transaction(async transaction => {
    const [proof] = await transaction
      .update(proofs)
      .set({ ...decision, reviewedByUserId, reviewedAt: dependencies.clock.now() })
      .from(violations)
      .where(
        and(
          eq(proofs.id, proofId),
          eq(proofs.agencyId, agency.id),
          eq(proofs.status, 'pending'),
          eq(violations.id, proofs.violationId)
        )
      )
      .returning({
        violationId: proofs.violationId,
        createdAt: proofs.createdAt,
        inspectionId: violations.inspectionId
      })
    if (!proof) return false

    if (decision.status === 'accepted') {
      const correctedOn = getCalendarDate(proof.createdAt, agency.timeZone)
      await closeViolation(transaction, { violationId: proof.violationId, correctedOn, source: 'documented' })
    }
    await queueOwnerNotification(dependencies, transaction, { id: proof.inspectionId }, proofId)
    return true
  })
}
