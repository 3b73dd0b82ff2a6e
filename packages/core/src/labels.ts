import type { CersProgramElement, InspectionPurpose, InspectionStatus, Role, Severity, ViolationStatus } from './enums'

export const ROLE_LABELS: Record<Role, string> = {
  inspector: 'Inspector',
  supervisor: 'Supervisor',
  administrator: 'Administrator'
}

export const INSPECTION_STATUS_LABELS: Record<InspectionStatus, string> = {
  assigned: 'Assigned',
  in_progress: 'In progress',
  completed: 'Completed',
  submitted: 'Submitted'
}

export const INSPECTION_PURPOSE_LABELS: Record<InspectionPurpose, string> = {
  routine: 'Routine',
  follow_up: 'Follow-up',
  complaint: 'Complaint'
}

export const SEVERITY_LABELS: Record<Severity, string> = { minor: 'Minor', major: 'Major', critical: 'Critical' }

export const VIOLATION_STATUS_LABELS: Record<ViolationStatus, string> = {
  out: 'Out',
  corrected_on_site: 'Corrected on site',
  not_observed: 'Not observed'
}

export const CERS_PROGRAM_ELEMENT_LABELS: Record<CersProgramElement, string> = {
  a: 'Business plan (HMRRP)',
  b: 'Accidental release prevention (CalARP)',
  c: 'Underground tanks (UST)',
  d: 'Aboveground petroleum (APSA)',
  e: 'Hazardous waste generator',
  f: 'RCRA large quantity generator',
  g: 'Hazardous waste recycler',
  h: 'Permit by rule',
  i: 'Conditionally authorized',
  j: 'Conditionally exempt',
  k: 'Household hazardous waste'
}
