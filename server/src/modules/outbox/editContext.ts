import type { Transaction } from '../../database/connection'
import type { Inspection } from '../../database/schema'
import type { Dependencies } from '../../dependencies'
import type { AppUser } from '../auth/appUser'

/** What applying one edit works with. `inspection` is locked until `transaction` ends. */
export type EditContext = {
  dependencies: Dependencies
  transaction: Transaction
  user: AppUser
  inspection: Inspection
}

/** An OutboxItem or a photo upload, as it is authorized and recorded. */
export type Edit = {
  id: string
  inspectionId: string
  kind: string
  payload: Record<string, unknown>
  /** Undefined skips the version check. */
  baseVersion: number | undefined
  /** A field edit names the record that it writes. A status transition or reassignment names the Assignment that the phone saw. */
  target: { recordKey: string } | { assignmentId: string }
  /** True for a field edit, which always adds 1 to the version and so saves a statement. */
  incrementsVersionOnLock?: boolean
}
