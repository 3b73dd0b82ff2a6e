import {
  formatSiteAddress,
  getCalendarDate,
  type InspectionReport,
  type ReportDetail,
  type ReportSignature
} from '@placard/core'
import type { Signature } from '../../database/schema'
import { formatDate, formatDateTime, formatTime } from '../../web/components'
import type { Report } from './findReport'

function formatSignature(signature: Signature, timeZone: string): ReportSignature {
  const signer = {
    name: signature.signerName,
    title: signature.signerTitle,
    recordedAt: formatDateTime(signature.signedAt, timeZone)
  }
  return signature.path === null
    ? { outcome: 'declined', ...signer }
    : { outcome: 'signed', path: signature.path, ...signer }
}

/** Includes the date when the visit ended on a later day than it began. */
function formatVisitTime({ agency, inspectedOn }: Report, instant: Date | null): string | null {
  if (instant === null) return null
  const isSameDay = getCalendarDate(instant, agency.timeZone) === inspectedOn
  return isSameDay ? formatTime(instant, agency.timeZone) : formatDateTime(instant, agency.timeZone)
}

/** Returns the report fields, frozen at submission, that belong to any of `recordIds`. */
export function selectReportFields(report: Report, recordIds: string[]): ReportDetail[] {
  return report.inspection.reportFields.filter(field => recordIds.includes(field.recordId))
}

/** Returns the input of core's `renderReport`. */
export function formatReport(report: Report, getPhotoUrl: (photoId: string) => string): InspectionReport {
  const { agency, site, inspection, signature } = report
  return {
    agencyName: agency.name,
    isFinal: true,
    site: { name: site.name, businessName: site.businessName, address: formatSiteAddress(site), cersId: site.cersId },
    typeName: report.typeName,
    purpose: inspection.purpose,
    inspectorName: report.inspectorName,
    date: formatDate(report.inspectedOn),
    timeIn: formatVisitTime(report, inspection.startedAt),
    timeOut: formatVisitTime(report, inspection.completedAt),
    score: inspection.score,
    fields: selectReportFields(report, [site.id, inspection.id]),
    violations: report.violations.map(violation => ({
      ...violation,
      correctBy: violation.correctBy && formatDate(violation.correctBy),
      fields: selectReportFields(report, [violation.id]),
      photos: violation.photos.map(photo => ({ url: getPhotoUrl(photo.id), caption: photo.caption }))
    })),
    corrections: report.corrections.map(correction => ({ ...correction, citedOn: formatDate(correction.citedOn) })),
    signature: signature && formatSignature(signature, agency.timeZone)
  }
}
