import { z } from 'zod'
import { SyncPageSchema } from './schemas'

const XidSchema = z.string().regex(/^\d{1,19}$/)

/** The transactions that a download could not see: those from `xmax` on, and those that were still running. */
const SnapshotSchema = z.object({ xmax: XidSchema, runningXids: z.array(XidSchema) })

const CursorSchema = z.object({
  /** Changes when the database is restored or restarted, or when another user sends the cursor. */
  epoch: z.string(),
  /** Null during a full download. */
  snapshot: SnapshotSchema.nullable(),
  /** The hash of the inspection ids that the phone holds. */
  scopeHash: z.string().nullable(),
  /** Present between the pages of one download. */
  page: z.object({ afterId: z.uuid(), nextSnapshot: SnapshotSchema, totals: SyncPageSchema.shape.totals }).optional()
})

export type Snapshot = z.infer<typeof SnapshotSchema>
export type Cursor = z.infer<typeof CursorSchema>

export function encodeCursor(cursor: Cursor): string {
  return Buffer.from(JSON.stringify(cursor)).toString('base64url')
}

function parseCursor(text: string): Cursor | undefined {
  try {
    return CursorSchema.parse(JSON.parse(Buffer.from(text, 'base64url').toString()))
  } catch {
    return undefined
  }
}

/** A missing or unreadable cursor, or one from another epoch, starts a full download. */
export function decodeCursor(text: string | undefined, epoch: string): Cursor {
  const cursor = text ? parseCursor(text) : undefined
  return cursor?.epoch === epoch ? cursor : { epoch, snapshot: null, scopeHash: null }
}
