import type { Dependencies } from '../../dependencies'
import { ApiError } from '../../errors'
import type { AppUser } from '../auth/appUser'
import { applyOutboxItem } from './applyOutboxItem'
import type { OutboxBatchEntry, OutboxItem } from './schemas'

/**
 * Applies each item in its own transaction, in order. The version is checked on an inspection's first item only, and
 * its items after a failure are skipped.
 */
export async function applyOutboxBatch(
  dependencies: Dependencies,
  user: AppUser,
  items: OutboxItem[]
): Promise<OutboxBatchEntry[]> {
  const checkedInspectionIds = new Set<string>()
  const failedInspectionIds = new Set<string>()
  const entries: OutboxBatchEntry[] = []

  for (const item of items) {
    if (failedInspectionIds.has(item.inspectionId)) {
      entries.push({ id: item.id, outcome: 'skipped' })
      continue
    }
    try {
      const baseVersion = checkedInspectionIds.has(item.inspectionId) ? undefined : item.baseVersion
      entries.push({
        id: item.id,
        outcome: 'applied',
        version: await applyOutboxItem(dependencies, user, item, baseVersion)
      })
      checkedInspectionIds.add(item.inspectionId)
    } catch (error) {
      if (!(error instanceof ApiError)) throw error
      entries.push({ id: item.id, outcome: 'failed', status: error.status, error: error.toJSON() })
      failedInspectionIds.add(item.inspectionId)
    }
  }
  return entries
}
