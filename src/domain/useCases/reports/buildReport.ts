import {
  computeScore,
  formatSiteAddress,
  getCalendarDate,
  getReportFields,
  type InspectionReport,
  type ReportField,
  type ReportSignature
} from '@placard/core'

import type { InspectionDetail } from '@/database/queries/inspectionDetail'
import { getTypeName, getUserName } from '@/domain/entities/describeInspection'
import { getInspectionFields } from '@/domain/entities/inspectionRules'
import type { Signature } from '@/domain/entities/records'
import { isRepeatViolation } from '@/domain/entities/violationHistory'
import { formatDate } from '@/utils/format'

/** The server freezes them at submission, so that a later change of a definition cannot change a past report. */
export function listReportFields(detail: InspectionDetail): ReportField[] {
  return detail.inspection.reportFields ?? getReportFields(getInspectionFields(detail))
}

/** Builds what the owner gets. A linked photo that `urlsByPhotoId` lacks is listed without its image. */
export function buildReport(detail: InspectionDetail, urlsByPhotoId: Map<string, string>): InspectionReport {
  const { inspection, site, settings } = detail
  const { signature } = inspection
  const { name: agencyName, timeZone } = settings.agency
  const isFinal = inspection.status === 'submitted'
  const reportFields = listReportFields(detail)
  const timeFormat = new Intl.DateTimeFormat('en-US', { timeZone, hour: 'numeric', minute: '2-digit' })
  const formatAgencyTime = (instant: string) => timeFormat.format(new Date(instant))
  const formatAgencyDate = (instant: string) => formatDate(getCalendarDate(new Date(instant), timeZone))

  return {
    agencyName,
    isFinal,
    site: { name: site.name, businessName: site.businessName, address: formatSiteAddress(site), cersId: site.cersId },
    typeName: getTypeName(settings, inspection.typeId),
    purpose: inspection.purpose,
    inspectorName: getUserName(settings, inspection.assignedUserId),
    date: inspection.startedAt ? formatAgencyDate(inspection.startedAt) : formatDate(inspection.scheduledDate),
    timeIn: inspection.startedAt && formatAgencyTime(inspection.startedAt),
    timeOut: inspection.completedAt && formatAgencyTime(inspection.completedAt),
    score: isFinal ? inspection.score : computeScore(getInspectionFields(detail)),
    fields: reportFields.filter(({ recordId }) => recordId === site.id || recordId === inspection.id),
    violations: inspection.violations.map(violation => ({
      ...violation,
      isRepeat: isRepeatViolation(violation, inspection, site.history),
      correctBy: violation.correctBy && formatDate(violation.correctBy),
      fields: reportFields.filter(({ recordId }) => recordId === violation.id),
      photos: inspection.photos
        .filter(({ id }) => violation.photoIds.includes(id))
        .map(({ id, caption }) => ({ url: urlsByPhotoId.get(id) ?? null, caption }))
    })),
    corrections: site.history.flatMap(({ inspectedOn, violations }) =>
      violations
        .filter(({ id }) => inspection.corrections.some(correction => correction.violationId === id))
        .map(({ code, title }) => ({ code, title, citedOn: formatDate(inspectedOn) }))
    ),
    signature:
      signature &&
      buildSignature(signature, `${formatAgencyDate(signature.signedAt)}, ${formatAgencyTime(signature.signedAt)}`)
  }
}

function buildSignature({ signerName, signerTitle, path }: Signature, recordedAt: string): ReportSignature {
  const title = signerTitle || null

  return path
    ? { outcome: 'signed', name: signerName, title, path, recordedAt }
    : { outcome: 'declined', name: signerName || null, title, recordedAt }
}
