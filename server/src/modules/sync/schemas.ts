import { z } from '@hono/zod-openapi'
import {
  ASSIGNMENT_SOURCES,
  CERS_PROGRAM_ELEMENTS,
  FIELD_ENTITIES,
  FIELD_TYPES,
  INSPECTION_PURPOSES,
  INSPECTION_TYPE_ICONS,
  NOTIFICATION_CHANNELS,
  SEVERITIES
} from '@placard/core'
import { CalendarDateSchema, IdSchema, InspectionStateSchema, InstantSchema } from '../../apiSchemas'
import { InspectorSchema, UserSchema } from '../inspectors/schemas'
import { signatureShape } from '../outbox/schemas'
import { FieldValueRecordSchema, SiteSchema, violationShape } from '../sites/schemas'

const AgencySchema = z
  .object({
    id: IdSchema,
    slug: z.string(),
    name: z.string(),
    timeZone: z.string(),
    notificationChannel: z.enum(NOTIFICATION_CHANNELS),
    defaultBounds: z.object({ west: z.number(), south: z.number(), east: z.number(), north: z.number() }).nullable(),
    basemap: z.object({ key: z.string(), byteCount: z.int(), attribution: z.string().optional() }).nullable()
  })
  .openapi('Agency')

const InspectionTypeSchema = z
  .object({
    id: IdSchema,
    name: z.string(),
    icon: z.enum(INSPECTION_TYPE_ICONS),
    cersProgramElement: z.union([z.enum(CERS_PROGRAM_ELEMENTS), z.null()]),
    active: z.boolean()
  })
  .openapi('InspectionType')

const FieldDefinitionSchema = z
  .object({
    id: IdSchema,
    entity: z.enum(FIELD_ENTITIES),
    key: z.string(),
    label: z.string(),
    type: z.enum(FIELD_TYPES),
    choices: z.array(z.string()).nullable(),
    formula: z.string().nullable(),
    required: z.boolean(),
    isCers: z.boolean(),
    isOnReport: z.boolean(),
    inspectionTypeIds: z.array(IdSchema),
    sortIndex: z.int(),
    active: z.boolean()
  })
  .openapi('FieldDefinition')

const SettingsSchema = z
  .object({
    agency: AgencySchema,
    user: UserSchema,
    inspectors: z.array(InspectorSchema),
    inspectionTypes: z.array(InspectionTypeSchema),
    fieldDefinitions: z.array(FieldDefinitionSchema)
  })
  .openapi('Settings')

const LibraryItemSchema = z
  .object({
    id: IdSchema,
    code: z.string(),
    title: z.string(),
    category: z.string(),
    defaultSeverity: z.enum(SEVERITIES),
    points: z.int(),
    cersViolationType: z.string().nullable(),
    citation: z.string().nullable(),
    defaultCorrectiveAction: z.string(),
    inspectionTypeIds: z.array(IdSchema),
    active: z.boolean()
  })
  .openapi('LibraryItem')

const ViolationSchema = z
  .object({
    ...violationShape,
    cersViolationType: z.string().nullable(),
    photoIds: z.array(IdSchema),
    authorId: IdSchema,
    createdAt: InstantSchema
  })
  .openapi('Violation')

const NoteSchema = z
  .object({ id: IdSchema, inspectionId: IdSchema, authorId: IdSchema, text: z.string(), createdAt: InstantSchema })
  .openapi('Note')

const PhotoSchema = z
  .object({
    id: IdSchema,
    inspectionId: IdSchema,
    authorId: IdSchema,
    remoteKey: z.string(),
    caption: z.string().nullable(),
    takenAt: InstantSchema,
    lat: z.number().nullable(),
    lon: z.number().nullable()
  })
  .openapi('Photo')

const AssignmentSchema = z
  .object({
    id: IdSchema,
    inspectionId: IdSchema,
    fromUserId: IdSchema.nullable(),
    toUserId: IdSchema,
    reason: z.string().nullable(),
    source: z.enum(ASSIGNMENT_SOURCES),
    createdAt: InstantSchema
  })
  .openapi('Assignment')

const CorrectionSchema = z
  .object({ inspectionId: IdSchema, violationId: z.string(), correctedOn: CalendarDateSchema })
  .openapi('Correction')

const SignatureSchema = z.object(signatureShape).openapi('Signature')

const InspectionSchema = z
  .object({
    ...InspectionStateSchema.shape,
    id: IdSchema,
    siteId: IdSchema,
    typeId: IdSchema,
    purpose: z.enum(INSPECTION_PURPOSES),
    scheduledDate: CalendarDateSchema,
    submittedAt: InstantSchema.nullable(),
    score: z.number().nullable().openapi({ description: 'Null until the inspection is submitted' }),
    updatedAt: InstantSchema,
    assignments: z.array(AssignmentSchema),
    violations: z.array(ViolationSchema),
    notes: z.array(NoteSchema),
    photos: z.array(PhotoSchema),
    fieldValues: z.array(FieldValueRecordSchema),
    reportFields: z
      .array(z.object({ recordId: z.string(), label: z.string(), text: z.string() }))
      .nullable()
      .openapi({ description: "The fields of the owner's report, frozen at submission. Null until then." }),
    corrections: z.array(CorrectionSchema),
    signature: z.union([SignatureSchema, z.null()])
  })
  .openapi('Inspection')

export const SyncPageSchema = z
  .object({
    cursor: z
      .string()
      .openapi({ description: 'The `since` of the next request. Store it only once `hasMore` is false.' }),
    hasMore: z.boolean(),
    totals: z
      .object({ siteCount: z.int(), inspectionCount: z.int(), libraryItemCount: z.int() })
      .openapi({ description: 'The counts over all pages of this download' }),
    settings: z.union([SettingsSchema, z.null()]).openapi({ description: 'Null when unchanged' }),
    libraryItems: z
      .array(LibraryItemSchema)
      .nullable()
      .openapi({ description: 'The whole library, or null when unchanged' }),
    sites: z.array(SiteSchema).openapi({ description: "The sites of this page's inspections" }),
    inspections: z.array(InspectionSchema),
    inspectionIds: z
      .array(IdSchema)
      .nullable()
      .openapi({ description: 'Every inspection in scope, on the last page, when that set has changed' })
  })
  .openapi('SyncPage')

export type InspectionBody = z.infer<typeof InspectionSchema>
export type LibraryItemBody = z.infer<typeof LibraryItemSchema>
export type Settings = z.infer<typeof SettingsSchema>
export type SyncPage = z.infer<typeof SyncPageSchema>
