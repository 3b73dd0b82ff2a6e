import type { InspectionPurpose, Severity, ViolationStatus } from '../enums'

/** `url` is a `data:` URI on the phone, where the print view loads no files, and null when the phone lacks the file. */
export type ReportPhoto = { url: string | null; caption: string | null }

export type ReportDetail = { label: string; text: string }

export type ReportViolation = {
  code: string
  title: string
  citation: string | null
  severity: Severity
  status: ViolationStatus
  points: number
  isRepeat: boolean
  comment: string
  correctiveAction: string
  correctBy: string | null
  fields: ReportDetail[]
  photos: ReportPhoto[]
}

/** A violation of an earlier inspection that the inspector found corrected on this one. */
export type ReportCorrection = { code: string; title: string; citedOn: string }

export type ReportSignature =
  /** `path` is SVG path data in `SIGNATURE_VIEW_BOX`. */
  | { outcome: 'signed'; name: string; title: string | null; path: string; recordedAt: string }
  | { outcome: 'declined'; name: string | null; title: string | null; recordedAt: string }

/** Everything that the report prints. The caller formats each date and time in the agency's time zone. */
export type InspectionReport = {
  agencyName: string
  /** False until the inspection is submitted. */
  isFinal: boolean
  site: { name: string; businessName: string | null; address: string; cersId: string | null }
  typeName: string
  purpose: InspectionPurpose
  inspectorName: string
  date: string
  timeIn: string | null
  timeOut: string | null
  score: number | null
  /** The site's and the inspection's fields with `isOnReport`. */
  fields: ReportDetail[]
  violations: ReportViolation[]
  corrections: ReportCorrection[]
  signature: ReportSignature | null
}
