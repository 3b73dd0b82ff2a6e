import { z } from '@hono/zod-openapi'
import { ROLES } from '@placard/core'
import { IdSchema } from '../../apiSchemas'

export const UserSchema = z
  .object({
    id: IdSchema,
    agencyId: IdSchema,
    displayName: z.string(),
    email: z.string(),
    role: z.enum(ROLES),
    active: z.boolean()
  })
  .openapi('User')

export const InspectorSchema = z
  .object({
    id: IdSchema,
    displayName: z.string(),
    role: z.enum(ROLES),
    active: z.boolean(),
    openInspectionCount: z.int()
  })
  .openapi('Inspector')

export type Inspector = z.infer<typeof InspectorSchema>
