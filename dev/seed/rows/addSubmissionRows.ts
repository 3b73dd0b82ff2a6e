import { randomUUID } from 'node:crypto'
import { addDays, computeScore, getReportFields, type InspectionFields } from '@placard/core'
import partition from 'lodash/partition'
import { generateToken } from '../../../server/src/modules/auth/tokens'
import { drawSignature } from '../visits/drawSignature'
import type { Visit } from '../visits/types'
import { getDemoFieldDefinitions } from './addAgencyRows'
import { reserveMediaKey, type SeedContext } from './context'
import type { InspectionRow, InspectionSeries, ViolationRow } from './inspectionSeries'

type Submission = { visit: Visit; inspection: InspectionRow; violations: ViolationRow[] }

const SUBMISSION_MINUTE_OFFSET = 55
const PROOF_SENT_MINUTE = 11 * 60
const PROOF_REVIEWED_MINUTE = 16 * 60

/** Applies what the server does at submission, dated in the past and without queuing any email. */
export function addSubmissionRows(context: SeedContext, series: InspectionSeries, submission: Submission): void {
  const { visit, inspection, violations } = submission
  const submittedAt = context.getInstant(inspection.scheduledDate, visit.startMinute + SUBMISSION_MINUTE_OFFSET)
  const fields = getInspectionFields(context, submission)
  inspection.submittedAt = submittedAt
  inspection.updatedAt = submittedAt
  inspection.inspectedOn = inspection.scheduledDate
  inspection.score = computeScore(fields)
  inspection.reportFields = getReportFields(fields)
  for (const violation of violations) violation.isRepeat = series.previous?.codes.includes(violation.code) ?? false

  series.previous = { inspectionId: inspection.id, codes: violations.map(violation => violation.code) }
  addCorrections(context, series, submission)
  addProofs(context, series, submission)
  series.openViolations = series.openViolations.filter(violation => !violation.correctedOn)
  if (series.site.ownerName) addOwnerRows(context, series.site.ownerName, submission, submittedAt)
}

function getInspectionFields(context: SeedContext, { inspection, violations }: Submission): InspectionFields {
  return {
    inspectionId: inspection.id,
    siteId: inspection.siteId,
    inspectionTypeId: inspection.typeId,
    definitions: getDemoFieldDefinitions(context),
    values: context.rows.fieldValues
      .filter(row => row.inspectionId === inspection.id || row.siteId === inspection.siteId)
      .map(({ defId, recordId, value = null }) => ({ defId, recordId, value })),
    violations
  }
}

/** The inspector finds every earlier violation corrected, unless this visit leaves the same item Out. */
function addCorrections({ rows }: SeedContext, series: InspectionSeries, { inspection, violations }: Submission): void {
  const outViolations = violations.filter(violation => violation.status === 'out')
  const [uncorrectedViolations, correctedViolations] = partition(series.openViolations, earlier =>
    outViolations.some(violation => violation.code === earlier.code)
  )
  const correctedOn = inspection.scheduledDate
  for (const violation of correctedViolations) {
    violation.correctedOn = correctedOn
    violation.correctionSource = 'observed'
    rows.corrections.push({
      inspectionId: inspection.id,
      violationId: violation.id,
      correctedOn,
      authorId: inspection.assignedUserId
    })
  }
  series.openViolations = [...uncorrectedViolations, ...outViolations]
}

function addProofs(
  context: SeedContext,
  series: InspectionSeries,
  { visit, inspection, violations }: Submission
): void {
  const { agencyId, rows, getId, getInstant } = context
  for (const violation of violations) {
    const proof = visit.findings.find(finding => finding.code === violation.code)?.proof
    // A site without a contact has no owner link, through which proofs are sent.
    if (!proof || !series.site.ownerName) continue

    const proofDate = addDays(inspection.scheduledDate, proof.dayCount)
    const isAccepted = proof.status === 'accepted'
    rows.proofs.push({
      agencyId,
      violationId: violation.id,
      statement: proof.statement,
      photoKeys: proof.scene ? [reserveMediaKey(context, inspection.id, randomUUID(), proof.scene)] : [],
      status: proof.status,
      reviewedByUserId: isAccepted ? getId('user', 'glen') : null,
      reviewedAt: isAccepted ? getInstant(proofDate, PROOF_REVIEWED_MINUTE) : null,
      createdAt: getInstant(proofDate, PROOF_SENT_MINUTE)
    })
    if (!isAccepted) continue

    for (const citation of series.openViolations.filter(open => open.code === violation.code)) {
      citation.correctedOn = proofDate
      citation.correctionSource = 'documented'
    }
  }
}

function addOwnerRows(
  { agencyId, rows, random, getId }: SeedContext,
  ownerName: string,
  { visit, inspection }: Submission,
  submittedAt: Date
): void {
  const inspectionId = inspection.id
  rows.signatures.push({
    inspectionId,
    outcome: 'signed',
    signerName: ownerName,
    signerTitle: 'Operator',
    path: drawSignature(random, ownerName),
    signedAt: submittedAt,
    authorId: inspection.assignedUserId
  })
  rows.ownerLinks.push({ inspectionId, token: generateToken(), createdAt: submittedAt })
  rows.notifications.push({
    agencyId,
    inspectionId,
    recipientContactId: getId('contact', visit.siteName),
    channel: 'email',
    attemptCount: 1,
    lastAttemptAt: submittedAt,
    lastError: visit.emailError,
    sentAt: visit.emailError ? null : submittedAt,
    createdAt: submittedAt
  })
}
