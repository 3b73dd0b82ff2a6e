import { getCalendarDate } from '@placard/core'

import { checkOptionalDate } from '../../entities/editValidation'
import { AppError } from '../../entities/errors'
import { getPastViolationTitle } from '../../entities/pastViolations'
import type { EditDependencies } from '../dependencies'
import { editInspection } from '../outbox/editInspection'

export type SaveCorrectionInput = {
  inspectionId: string
  /** A violation of an earlier inspection at the same site. */
  violationId: string
  /** Defaults to today in the agency's time zone. */
  correctedOn?: string
}

export async function saveCorrection(dependencies: EditDependencies, input: SaveCorrectionInput): Promise<void> {
  const { inspectionId, violationId } = input

  await editInspection(dependencies, inspectionId, async ({ site, settings, now, enqueueEdit }) => {
    const violationTitle = getPastViolationTitle(site, violationId)
    if (violationTitle === null) {
      throw new AppError('invalid_correction', `violationId ${violationId} is not in the history of siteId ${site.id}`)
    }

    const correctedOn =
      checkOptionalDate('correctedOn', input.correctedOn ?? null) ??
      getCalendarDate(new Date(now), settings.agency.timeZone)
    await enqueueEdit({ kind: 'save_correction', payload: { violationId, correctedOn }, violationTitle })
  })
}
