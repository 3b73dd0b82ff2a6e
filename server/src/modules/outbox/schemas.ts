import { z } from '@hono/zod-openapi'
import {
  MAX_OUTBOX_BATCH_ITEM_COUNT,
  MAX_PHOTO_COUNT,
  MAX_SIGNATURE_PATH_LENGTH,
  SEVERITIES,
  SIGNATURE_OUTCOMES,
  VIOLATION_STATUSES
} from '@placard/core'
import {
  ApiErrorSchema,
  CalendarDateSchema,
  FieldValueSchema,
  IdSchema,
  InstantSchema,
  LatitudeSchema,
  LongitudeSchema,
  LongTextSchema,
  ShortTextSchema
} from '../../apiSchemas'

const RecordIdSchema = z.string().regex(/^[0-9a-f:-]{36,73}$/)

export const signatureShape = {
  outcome: z.enum(SIGNATURE_OUTCOMES),
  signerName: ShortTextSchema,
  signerTitle: ShortTextSchema,
  path: z
    .string()
    .max(MAX_SIGNATURE_PATH_LENGTH)
    .regex(/^[MLQCZmlqcz0-9 .,-]*$/)
    .nullable(),
  signedAt: InstantSchema
}

function describeItem<Kind extends string, Shape extends z.ZodRawShape>(kind: Kind, payloadShape: Shape) {
  return z.object({
    id: IdSchema,
    inspectionId: IdSchema,
    baseVersion: z.int32().min(0),
    kind: z.literal(kind),
    payload: z.object(payloadShape)
  })
}

export const OutboxItemSchema = z
  .discriminatedUnion('kind', [
    describeItem('create_inspection', {
      assignmentId: IdSchema,
      siteId: IdSchema,
      typeId: IdSchema,
      purpose: z.enum(['follow_up', 'complaint']),
      scheduledDate: CalendarDateSchema
    }),
    describeItem('start_inspection', { assignmentId: IdSchema, startedAt: InstantSchema }),
    describeItem('complete_inspection', { assignmentId: IdSchema, completedAt: InstantSchema }),
    describeItem('submit_inspection', {
      assignmentId: IdSchema,
      score: z.number().nullable(),
      followUpDate: CalendarDateSchema.nullable()
    }),
    describeItem('reassign_inspection', {
      assignmentId: IdSchema,
      toUserId: IdSchema,
      reason: ShortTextSchema.nullable()
    }),
    describeItem('save_note', { noteId: IdSchema, text: LongTextSchema, createdAt: InstantSchema }),
    describeItem('delete_note', { noteId: IdSchema }),
    describeItem('save_violation', {
      libraryItemId: IdSchema,
      severity: z.enum(SEVERITIES),
      status: z.enum(VIOLATION_STATUSES),
      comment: LongTextSchema,
      correctiveAction: LongTextSchema,
      correctBy: CalendarDateSchema.nullable(),
      photoIds: z.array(IdSchema).max(MAX_PHOTO_COUNT)
    }),
    describeItem('delete_violation', { libraryItemId: IdSchema }),
    describeItem('set_field_value', { defId: IdSchema, recordId: RecordIdSchema, value: FieldValueSchema }),
    describeItem('set_photo_caption', { photoId: IdSchema, caption: ShortTextSchema.nullable() }),
    describeItem('set_photo_location', { photoId: IdSchema, lat: LatitudeSchema, lon: LongitudeSchema }),
    describeItem('delete_photo', { photoId: IdSchema }),
    describeItem('save_signature', signatureShape),
    describeItem('delete_signature', {}),
    describeItem('save_correction', { violationId: RecordIdSchema, correctedOn: CalendarDateSchema }),
    describeItem('delete_correction', { violationId: RecordIdSchema })
  ])
  .openapi('OutboxItem')

export const OutboxResultSchema = z.object({ version: z.int() }).openapi('OutboxResult')

export const OutboxBatchSchema = z
  .object({ items: z.array(OutboxItemSchema).min(1).max(MAX_OUTBOX_BATCH_ITEM_COUNT) })
  .openapi('OutboxBatch')

const OutboxBatchEntrySchema = z
  .discriminatedUnion('outcome', [
    z.object({ id: IdSchema, outcome: z.literal('applied'), version: z.int() }),
    z.object({ id: IdSchema, outcome: z.literal('failed'), status: z.int(), error: ApiErrorSchema }),
    z.object({ id: IdSchema, outcome: z.literal('skipped') })
  ])
  .openapi('OutboxBatchEntry')

export const OutboxBatchResultSchema = z
  .object({ results: z.array(OutboxBatchEntrySchema) })
  .openapi('OutboxBatchResult')

export type OutboxItem = z.infer<typeof OutboxItemSchema>
export type OutboxPayload<Kind extends OutboxItem['kind']> = Extract<OutboxItem, { kind: Kind }>['payload']
export type OutboxBatchEntry = z.infer<typeof OutboxBatchEntrySchema>
