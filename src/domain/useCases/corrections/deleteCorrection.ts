import { getPastViolationTitle } from '../../entities/pastViolations'
import type { EditDependencies } from '../dependencies'
import { editInspection } from '../outbox/editInspection'

export async function deleteCorrection(
  dependencies: EditDependencies,
  { inspectionId, violationId }: { inspectionId: string; violationId: string }
): Promise<void> {
  await editInspection(dependencies, inspectionId, ({ site, enqueueEdit }) =>
    enqueueEdit({
      kind: 'delete_correction',
      payload: { violationId },
      violationTitle: getPastViolationTitle(site, violationId) ?? ''
    })
  )
}
