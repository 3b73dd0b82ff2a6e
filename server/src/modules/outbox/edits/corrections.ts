import { getCalendarDate } from '@placard/core'
import { and, eq } from 'drizzle-orm'
import { corrections, inspections, violations } from '../../../database/schema'
import { ApiError } from '../../../errors'
import { getAgency } from '../../agencies/agencies'
import type { EditContext } from '../editContext'
import type { OutboxPayload } from '../schemas'
import { removeOutdatedSignature } from './signatures'

/** A violation that an owner's proof closed meanwhile is accepted, and keeps the earlier date. */
export async function saveCorrection(
  context: EditContext,
  { violationId, correctedOn }: OutboxPayload<'save_correction'>
): Promise<void> {
  const { dependencies, transaction, user, inspection } = context
  const [violation] = await transaction
    .select({ id: violations.id })
    .from(violations)
    .innerJoin(inspections, eq(inspections.id, violations.inspectionId))
    .where(
      and(
        eq(violations.id, violationId),
        eq(violations.status, 'out'),
        eq(inspections.siteId, inspection.siteId),
        eq(inspections.status, 'submitted')
      )
    )
  if (!violation)
    throw new ApiError(
      'invalid_correction',
      `violationId ${violationId} is not Out on a submitted inspection of this site`
    )

  // A phone's clock can run ahead, and a return to compliance must not be dated in the future.
  const today = getCalendarDate(dependencies.clock.now(), (await getAgency(transaction, inspection.agencyId)).timeZone)
  const values = { correctedOn: correctedOn < today ? correctedOn : today, authorId: user.id }
  await transaction
    .insert(corrections)
    .values({ ...values, inspectionId: inspection.id, violationId })
    .onConflictDoUpdate({ target: [corrections.inspectionId, corrections.violationId], set: values })
  await removeOutdatedSignature(context, { kind: 'save_correction' })
}

export async function deleteCorrection(
  context: EditContext,
  { violationId }: OutboxPayload<'delete_correction'>
): Promise<void> {
  await context.transaction
    .delete(corrections)
    .where(and(eq(corrections.inspectionId, context.inspection.id), eq(corrections.violationId, violationId)))
  await removeOutdatedSignature(context, { kind: 'delete_correction' })
}
