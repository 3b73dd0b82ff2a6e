import { z } from '@hono/zod-openapi'
import { INSPECTION_PURPOSES, SEVERITIES, VIOLATION_STATUSES } from '@placard/core'
import { CalendarDateSchema, FieldValueSchema, IdSchema, InstantSchema } from '../../apiSchemas'

export const FieldValueRecordSchema = z
  .object({ defId: IdSchema, recordId: z.string(), value: FieldValueSchema })
  .openapi('FieldValueRecord')

export const violationShape = {
  id: z.string(),
  inspectionId: IdSchema,
  libraryItemId: IdSchema,
  code: z.string(),
  title: z.string(),
  category: z.string(),
  points: z.int(),
  citation: z.string().nullable(),
  severity: z.enum(SEVERITIES),
  status: z.enum(VIOLATION_STATUSES),
  comment: z.string(),
  correctiveAction: z.string(),
  correctBy: CalendarDateSchema.nullable(),
  isRepeat: z.boolean()
}

const PastViolationSchema = z
  .object({ ...violationShape, correctedOn: CalendarDateSchema.nullable() })
  .openapi('PastViolation')

const PastInspectionSchema = z
  .object({
    id: IdSchema,
    typeId: IdSchema,
    purpose: z.enum(INSPECTION_PURPOSES),
    inspectedOn: CalendarDateSchema,
    inspectorName: z.string(),
    score: z.number().nullable(),
    violations: z.array(PastViolationSchema)
  })
  .openapi('PastInspection')

const ParcelSchema = z
  .object({
    id: IdSchema,
    apn: z.string(),
    address: z.string(),
    geometry: z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(z.array(z.array(z.array(z.number())))) })
  })
  .openapi('Parcel')

const ContactSchema = z
  .object({ id: IdSchema, name: z.string(), email: z.string().nullable(), phone: z.string().nullable() })
  .openapi('Contact')

const siteSummaryShape = {
  id: IdSchema,
  name: z.string(),
  businessName: z.string().nullable(),
  address: z.string(),
  city: z.string().nullable(),
  cersId: z.string().nullable()
}

export const SiteSummarySchema = z.object(siteSummaryShape).openapi('SiteSummary')

export const SiteSchema = z
  .object({
    ...siteSummaryShape,
    facilityId: z.string().nullable(),
    state: z.string().nullable(),
    postalCode: z.string().nullable(),
    lat: z.number().nullable(),
    lon: z.number().nullable(),
    cersFacilityType: z.string().nullable(),
    updatedAt: InstantSchema,
    parcel: z.union([ParcelSchema, z.null()]),
    ownerContact: z.union([ContactSchema, z.null()]),
    fieldValues: z.array(FieldValueRecordSchema),
    history: z.array(PastInspectionSchema).openapi({
      description: 'Submitted inspections, newest first: the last 10 of each type, and any with an open violation'
    })
  })
  .openapi('Site')

export type ParcelBody = z.infer<typeof ParcelSchema>
export type PastInspectionBody = z.infer<typeof PastInspectionSchema>
export type SiteBody = z.infer<typeof SiteSchema>
export type SiteSummary = z.infer<typeof SiteSummarySchema>
