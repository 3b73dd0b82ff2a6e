import type { EditDependencies } from '../dependencies'
import { createInspection, type CreateInspectionInput } from './createInspection'
import { startInspection } from './startInspection'

export async function startUnscheduledVisit(
  dependencies: EditDependencies,
  input: CreateInspectionInput
): Promise<void> {
  await createInspection(dependencies, input)
  await startInspection(dependencies, { inspectionId: input.inspectionId })
}
