import { z } from '@hono/zod-openapi'
import { IdSchema, InstantSchema, LatitudeSchema, LongitudeSchema, ShortTextSchema } from '../../apiSchemas'

// `z.coerce.number()` would read an empty part as 0, which is a real coordinate.
const DecimalPartSchema = z
  .string()
  .regex(/^-?\d+(\.\d+)?(e-?\d+)?$/)
  .transform(Number)

export const PhotoUploadSchema = z
  .object({
    id: IdSchema,
    inspectionId: IdSchema,
    takenAt: InstantSchema,
    caption: ShortTextSchema.optional(),
    lat: DecimalPartSchema.pipe(LatitudeSchema).optional(),
    lon: DecimalPartSchema.pipe(LongitudeSchema).optional(),
    file: z.file().openapi({ type: 'string', format: 'binary' })
  })
  .openapi('PhotoUpload')

export const PhotoUploadResultSchema = z.object({ remoteKey: z.string() }).openapi('PhotoUploadResult')

export type PhotoUpload = z.infer<typeof PhotoUploadSchema>
