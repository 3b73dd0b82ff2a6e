export const ROLES = ['inspector', 'supervisor', 'administrator'] as const
export type Role = (typeof ROLES)[number]

/** The statuses that the server stores. The phone adds `reassigned` while a reassignment is in its outbox. */
export const INSPECTION_STATUSES = ['assigned', 'in_progress', 'completed', 'submitted'] as const
export type InspectionStatus = (typeof INSPECTION_STATUSES)[number]

export const INSPECTION_PURPOSES = ['routine', 'follow_up', 'complaint'] as const
export type InspectionPurpose = (typeof INSPECTION_PURPOSES)[number]

export const INSPECTION_TYPE_ICONS = [
  'general',
  'chemical',
  'tank',
  'food',
  'pool',
  'water',
  'waste',
  'housing'
] as const
export type InspectionTypeIcon = (typeof INSPECTION_TYPE_ICONS)[number]

export const ASSIGNMENT_SOURCES = ['schedule', 'manual'] as const
export type AssignmentSource = (typeof ASSIGNMENT_SOURCES)[number]

export const SEVERITIES = ['minor', 'major', 'critical'] as const
export type Severity = (typeof SEVERITIES)[number]

export const VIOLATION_STATUSES = ['out', 'corrected_on_site', 'not_observed'] as const
export type ViolationStatus = (typeof VIOLATION_STATUSES)[number]

/** `observed` by an inspector on a later visit, or `documented` by an owner's accepted proof. */
export const CORRECTION_SOURCES = ['observed', 'documented'] as const
export type CorrectionSource = (typeof CORRECTION_SOURCES)[number]

export const FIELD_ENTITIES = ['site', 'inspection', 'violation'] as const
export type FieldEntity = (typeof FIELD_ENTITIES)[number]

export const FIELD_TYPES = ['text', 'number', 'date', 'bool', 'choice', 'formula'] as const
export type FieldType = (typeof FIELD_TYPES)[number]

export const SIGNATURE_OUTCOMES = ['signed', 'declined'] as const
export type SignatureOutcome = (typeof SIGNATURE_OUTCOMES)[number]

export const NOTIFICATION_CHANNELS = ['email', 'portal'] as const
export type NotificationChannel = (typeof NOTIFICATION_CHANNELS)[number]

export const CERS_PROGRAM_ELEMENTS = ['a', 'b', 'c', 'd', 'e', 'f', 'g', 'h', 'i', 'j', 'k'] as const
export type CersProgramElement = (typeof CERS_PROGRAM_ELEMENTS)[number]
