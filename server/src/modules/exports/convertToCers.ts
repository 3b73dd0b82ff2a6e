import { createHash } from 'node:crypto'
import { isCitedViolation, type CersProgramElement, type Severity } from '@placard/core'
import type { ExportInspection, ExportViolation } from './exportRecords'

const MAX_CERS_COMMENT_LENGTH = 1000

const CLASSES_BY_SEVERITY: Record<Severity, string> = { critical: '1', major: '2', minor: '9' }
const RTC_QUALIFIERS = { documented: '1', observed: '2' }

const CERS_ID_PATTERN = /^[1-9]\d{7,8}$/
export const VIOLATION_TYPE_PATTERN = /^(\d{4}|\d{7})$/

export const CERS_PROBLEM_MESSAGES = {
  missing_cers_id: 'The site has no CERS ID.',
  invalid_cers_id: 'The site’s CERS ID is not 8 or 9 digits.',
  missing_violation_type: 'The library item has no CERS violation type.',
  invalid_violation_type: 'The CERS violation type is not 4 or 7 digits.',
  missing_date: 'The violation has no due date and is not yet corrected.',
  early_date: 'The due date or correction date is before the inspection.',
  long_comment: 'The comment is over the CERS limit of 1,000 characters.'
}

type CersProblemCode = keyof typeof CERS_PROBLEM_MESSAGES

/** `omitted` leaves the record out of the file. `shortened` exports it with the start of its comment. */
export type CersProblem = {
  code: CersProblemCode
  effect: 'omitted' | 'shortened'
  inspection: ExportInspection
  /** Null when the problem omits the inspection with all its violations. */
  violation: ExportViolation | null
}

// The keys are CME element names, in the order that the schema requires. RTC means return to compliance.
type CersInspection = {
  CERSID: string
  InspectionRegulatorKey: string
  ProgramElement: CersProgramElement
  OccurredOn: string
  Type: 'a' | 'b'
  ViolationsRTCOn: string | null
}

type CersViolation = {
  InspectionRegulatorKey: string
  ViolationRegulatorKey: string
  TypeID: string | null
  Class: string
  OccurredOn: string
  ScheduledRTCOn: string | null
  ActualRTCOn: string | null
  ActualRTCQualifier: string | null
  Comment: string | null
}

export type CersRecords = { inspections: CersInspection[]; violations: CersViolation[]; problems: CersProblem[] }

/** A violation's id has 73 characters and a CERS key at most 36. */
function getViolationKey(violationId: string): string {
  return createHash('sha256').update(violationId).digest('hex').slice(0, 32)
}

function shortenComment(comment: string): string {
  if (comment.length <= MAX_CERS_COMMENT_LENGTH) return comment
  // The cut can fall inside a surrogate pair.
  return `${comment.slice(0, MAX_CERS_COMMENT_LENGTH - 1).replace(/\p{Surrogate}$/u, '')}…`
}

function convertViolation(inspection: ExportInspection, violation: ExportViolation): CersViolation {
  const actualRtcDate = violation.status === 'corrected_on_site' ? inspection.inspectedOn : violation.correctedOn
  return {
    InspectionRegulatorKey: inspection.id,
    ViolationRegulatorKey: getViolationKey(violation.id),
    TypeID: violation.cersViolationType,
    Class: CLASSES_BY_SEVERITY[violation.severity],
    OccurredOn: inspection.inspectedOn,
    ScheduledRTCOn: violation.status === 'out' ? violation.correctBy : null,
    ActualRTCOn: actualRtcDate,
    ActualRTCQualifier: actualRtcDate && RTC_QUALIFIERS[violation.correctionSource ?? 'observed'],
    Comment: shortenComment(violation.comment) || null
  }
}

function findRejectionCodes(record: CersViolation): CersProblemCode[] {
  const codes: CersProblemCode[] = []
  if (!record.TypeID) codes.push('missing_violation_type')
  else if (!VIOLATION_TYPE_PATTERN.test(record.TypeID)) codes.push('invalid_violation_type')

  const rtcDates = [record.ScheduledRTCOn, record.ActualRTCOn].filter(date => date !== null)
  if (rtcDates.length === 0) codes.push('missing_date')
  else if (rtcDates.some(date => date < record.OccurredOn)) codes.push('early_date')
  return codes
}

/** An inspection returns to compliance with the last of its violations. */
function getInspectionRtcDate(violations: CersViolation[]): string | null {
  const dates = violations.map(violation => violation.ActualRTCOn)
  return dates.includes(null) ? null : (dates.toSorted().at(-1) ?? null)
}

/** Returns the records that CERS accepts for one inspection, and a problem for everything omitted or shortened. */
export function convertToCers(inspection: ExportInspection): CersRecords {
  const records: CersRecords = { inspections: [], violations: [], problems: [] }
  const { cersId } = inspection.site
  if (inspection.cersProgramElement === null) return records
  if (!cersId || !CERS_ID_PATTERN.test(cersId)) {
    const code = cersId ? 'invalid_cers_id' : 'missing_cers_id'
    return { ...records, problems: [{ code, effect: 'omitted', inspection, violation: null }] }
  }

  const citations = inspection.violations
    .filter(isCitedViolation)
    .map(violation => ({ violation, record: convertViolation(inspection, violation) }))

  for (const { violation, record } of citations) {
    const rejectionCodes = findRejectionCodes(record)
    for (const code of rejectionCodes) records.problems.push({ code, effect: 'omitted', inspection, violation })
    if (rejectionCodes.length > 0) continue

    records.violations.push(record)
    if (violation.comment.length > MAX_CERS_COMMENT_LENGTH) {
      records.problems.push({ code: 'long_comment', effect: 'shortened', inspection, violation })
    }
  }

  records.inspections.push({
    CERSID: cersId,
    InspectionRegulatorKey: inspection.id,
    ProgramElement: inspection.cersProgramElement,
    OccurredOn: inspection.inspectedOn,
    Type: inspection.purpose === 'routine' ? 'a' : 'b',
    ViolationsRTCOn: getInspectionRtcDate(citations.map(citation => citation.record))
  })
  return records
}
