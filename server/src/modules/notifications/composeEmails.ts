import {
  formatScore,
  formatSiteAddress,
  INSPECTION_PURPOSE_LABELS,
  isCitedViolation,
  SEVERITY_LABELS,
  summarizeViolations,
  VIOLATION_STATUS_LABELS,
  type ReportDetail
} from '@placard/core'
import type { Violation } from '../../database/schema'
import { formatDate } from '../../web/components'
import type { Proof } from '../proofs/proofs'
import type { Report } from '../reports/findReport'

/** One description of an email, from which both its HTML and its text part are rendered. */
export type EmailContent = {
  subject: string
  heading: string
  paragraphs: string[]
  details: ReportDetail[]
  violations: { title: string; lines: string[] }[]
  linkLabel: string
}

function describeInspection({ site, inspection, inspectedOn, typeName }: Report): ReportDetail[] {
  return [
    { label: 'Site', text: `${site.name}, ${formatSiteAddress(site)}` },
    { label: 'Inspection', text: `${typeName} · ${INSPECTION_PURPOSE_LABELS[inspection.purpose]}` },
    { label: 'Date', text: formatDate(inspectedOn) }
  ]
}

function describeViolation({ title, severity, status, correctBy, correctiveAction }: Violation) {
  const isOut = status === 'out'
  const tags = [SEVERITY_LABELS[severity], VIOLATION_STATUS_LABELS[status]]
  if (isOut && correctBy) tags.push(`Correct by ${formatDate(correctBy)}`)
  return { title, lines: isOut ? [tags.join(' · '), correctiveAction] : [tags.join(' · ')] }
}

export function composeReportEmail(report: Report): EmailContent {
  const { site, inspection, inspectedOn, inspectorName, violations } = report
  const paragraphs = [`Your inspection report is ready. ${summarizeViolations(violations)}`]
  if (violations.some(violation => violation.status === 'out')) {
    paragraphs.push('When you have corrected a violation, you can send proof from the report.')
  }
  const details = [...describeInspection(report), { label: 'Inspector', text: inspectorName }]
  if (inspection.score !== null) details.push({ label: 'Score', text: formatScore(inspection.score) })

  return {
    subject: `Inspection report for ${site.name}, ${formatDate(inspectedOn)}`,
    heading: 'Your inspection report',
    paragraphs,
    details,
    violations: violations.filter(isCitedViolation).map(describeViolation),
    linkLabel: 'View the full report'
  }
}

export function composeProofEmail(report: Report, proof: Proof): EmailContent {
  const heading = `Proof of correction ${proof.status === 'accepted' ? 'accepted' : 'returned'}`
  const paragraphs =
    proof.status === 'accepted'
      ? ['We accepted your proof. This violation is now recorded as corrected.']
      : ['We could not accept your proof yet, so this violation is still open.', `Reason: ${proof.returnReason}`]

  return {
    subject: `${heading}: ${report.site.name}`,
    heading,
    paragraphs,
    details: describeInspection(report),
    violations: report.violations
      .filter(violation => violation.id === proof.violationId)
      .map(violation =>
        proof.status === 'accepted' ? { title: violation.title, lines: ['Corrected'] } : describeViolation(violation)
      ),
    linkLabel: proof.status === 'accepted' ? 'View the report' : 'Send new proof'
  }
}
