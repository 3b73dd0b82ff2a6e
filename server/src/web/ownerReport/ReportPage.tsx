import {
  INSPECTION_PURPOSE_LABELS,
  SIGNATURE_VIEW_BOX,
  type InspectionReport,
  type ReportSignature
} from '@placard/core'
import type { JSX } from 'hono/jsx/jsx-runtime'
import { CircleCheck, Printer, Upload } from 'lucide-static'
import type { Proof } from '../../modules/proofs/proofs'
import type { Report } from '../../modules/reports/findReport'
import { formatReport, selectReportFields } from '../../modules/reports/formatReport'
import { Card, DescriptionList, EmptyState, formatDateTime, LinkButton, Notice } from '../components'
import { describeCompliance, isOpenViolation } from '../portal/compliance'
import { getPortalSitePath } from '../portal/portalPaths'
import { PublicPage } from '../portal/PublicPage'
import { ResultCard } from '../portal/ResultCard'
import { SiteHeading } from '../portal/SiteHeading'
import { getReportPhotoPath } from './printRoutes'
import { REPORT_STYLESHEET } from './reportStylesheet'
import { ViolationCard } from './ViolationCard'

/** `proofs` is newest first. */
type ReportPageProps = { report: Report; reportPath: string; proofs: Proof[]; today: string }

function ProofStatus({ proof, formPath, timeZone }: { proof: Proof | undefined; formPath: string; timeZone: string }) {
  if (proof?.status === 'pending') {
    return (
      <Notice>We received your proof on {formatDateTime(proof.createdAt, timeZone)}. It is waiting for review.</Notice>
    )
  }
  return (
    <>
      {proof?.status === 'returned' && <Notice tone="warning">Your proof was returned: {proof.returnReason}</Notice>}
      <div class="row actions">
        <LinkButton href={formPath} variant="primary" icon={Upload}>
          {proof ? 'Send new proof' : 'Send proof of correction'}
        </LinkButton>
      </div>
    </>
  )
}

function Acknowledgment({ signature }: { signature: ReportSignature }) {
  const { width, height } = SIGNATURE_VIEW_BOX
  return (
    <Card title="Acknowledgment">
      <div>
        {signature.outcome === 'signed' ? (
          <svg
            class="signature-image"
            viewBox={`0 0 ${width} ${height}`}
            role="img"
            aria-label={`Signature of ${signature.name}`}
          >
            <path d={signature.path} />
          </svg>
        ) : (
          <strong>Declined to sign</strong>
        )}
        <p>{[signature.name, signature.title].filter(Boolean).join(', ')}</p>
        <p class="secondary">{signature.recordedAt}</p>
      </div>
    </Card>
  )
}

function VisitDetails({ formattedReport }: { formattedReport: InspectionReport }) {
  const { inspectorName, timeIn, timeOut, site, fields, corrections, signature } = formattedReport
  return (
    <>
      {corrections.length > 0 && (
        <Card title="Earlier violations found corrected">
          <ul class="card-list">
            {corrections.map(correction => (
              <li>
                <p>{correction.title}</p>
                <p class="secondary">
                  {correction.code} · Cited {correction.citedOn}
                </p>
              </li>
            ))}
          </ul>
        </Card>
      )}
      <Card title="Inspection details">
        <DescriptionList
          entries={[
            ['Inspector', inspectorName],
            ['Time in', timeIn],
            ['Time out', timeOut],
            ['CERS ID', site.cersId],
            ...fields.map(({ label, text }): [string, string] => [label, text])
          ]}
        />
      </Card>
      {signature && <Acknowledgment signature={signature} />}
    </>
  )
}

/** Unlike the printable report, this page shows each violation as it stands today. */
export function ReportPage({ report, reportPath, proofs, today }: ReportPageProps): JSX.Element {
  const { agency, site, inspection, violations } = report
  const formattedReport = formatReport(report, photoId => getReportPhotoPath(reportPath, photoId))
  return (
    <PublicPage agency={agency} title={`Inspection report: ${site.name}`} stylesheets={[REPORT_STYLESHEET]}>
      <SiteHeading site={site} />
      <ResultCard
        title="Your inspection report"
        score={inspection.score}
        lines={[
          `${report.typeName} · ${INSPECTION_PURPOSE_LABELS[inspection.purpose]}`,
          formattedReport.date,
          describeCompliance(violations)
        ]}
      />
      <div class="row actions">
        <LinkButton href={`${reportPath}/print`} icon={Printer}>
          Printable report
        </LinkButton>
        <LinkButton href={getPortalSitePath(agency.slug, site.id)}>See what the public sees</LinkButton>
      </div>
      {violations.length === 0 ? (
        <EmptyState icon={CircleCheck} title="No violations">
          This inspection found nothing to correct.
        </EmptyState>
      ) : (
        <h2 class="section-label">Violations</h2>
      )}
      {violations.map(violation => (
        <ViolationCard
          violation={violation}
          reportPath={reportPath}
          today={today}
          fields={selectReportFields(report, [violation.id])}
        >
          {isOpenViolation(violation) && (
            <ProofStatus
              proof={proofs.find(proof => proof.violationId === violation.id)}
              formPath={`${reportPath}/violations/${violation.libraryItemId}/proof`}
              timeZone={agency.timeZone}
            />
          )}
        </ViolationCard>
      ))}
      <VisitDetails formattedReport={formattedReport} />
      <p class="secondary">This page is private. Anyone who has its link can read it and send proof.</p>
    </PublicPage>
  )
}
