import { z } from '@hono/zod-openapi'
import { INSPECTION_STATUSES, isCalendarDate, MAX_LONG_TEXT_LENGTH, MAX_SHORT_TEXT_LENGTH } from '@placard/core'
import { ERROR_CODES } from './errors'

/** Lower case only, so that an id equals its text form in PostgreSQL, from which violation and record ids are built. */
export const IdSchema = z.uuid().lowercase()
export const InstantSchema = z.iso.datetime().regex(/^[1-9]/)
export const CalendarDateSchema = z
  .string()
  .refine(isCalendarDate, 'Expected an existing date as YYYY-MM-DD')
  .openapi({ format: 'date' })
export const LatitudeSchema = z.number().min(-90).max(90)
export const LongitudeSchema = z.number().min(-180).max(180)

/** PostgreSQL stores neither NUL nor a lone surrogate. Refusing a note for one invisible character would help nobody. */
function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .max(maxLength)
    .overwrite(text => text.replaceAll('\0', '').toWellFormed())
}

export const LongTextSchema = createTextSchema(MAX_LONG_TEXT_LENGTH)
export const ShortTextSchema = createTextSchema(MAX_SHORT_TEXT_LENGTH)
export const FieldValueSchema = z.union([LongTextSchema, z.number(), z.boolean(), z.null()]).openapi('FieldValue')

export const InspectionStateSchema = z
  .object({
    status: z.enum(INSPECTION_STATUSES),
    assignedUserId: IdSchema,
    assignmentId: IdSchema,
    startedAt: InstantSchema.nullable(),
    completedAt: InstantSchema.nullable(),
    version: z.int()
  })
  .openapi('InspectionState')

export const ApiErrorSchema = z
  .object({
    code: z.enum(ERROR_CODES).openapi('ErrorCode'),
    message: z.string(),
    inspection: InspectionStateSchema.optional().openapi({
      description: "The server's state, on a conflict or refusal, for a sender who may see the inspection"
    })
  })
  .openapi('ApiError')

export function describeJson<Schema extends z.ZodType>(
  schema: Schema,
  description: string
): { description: string; content: { 'application/json': { schema: Schema } } } {
  return { description, content: { 'application/json': { schema } } }
}

export const ERROR_RESPONSES = { default: describeJson(ApiErrorSchema, 'The request failed; see `code`') }

export const BEARER_SECURITY = [{ bearer: [] }]
