import { and, desc, eq, type SQL } from 'drizzle-orm'
import { Hono } from 'hono'
import { FileCheck } from 'lucide-static'
import { z } from 'zod'
import { inspections, proofs, sites, users, violations } from '../../../database/schema'
import type { Dependencies } from '../../../dependencies'
import { sendPhotoFile } from '../../../modules/photos/photoFiles'
import { getViolationSummary } from '../../../modules/proofs/openViolations'
import { reviewProof, type ProofDecision } from '../../../modules/proofs/reviewProof'
import { submittedInspectionDate } from '../../../modules/reports/submittedInspections'
import { EmptyState, formatDateTime, loadPage, Notice, parseForm, RecordLink, type FormState } from '../../components'
import type { BackOfficeContext, BackOfficeEnv } from '../context'
import { getFormStatus, loadRecord } from '../editors'
import { createTextSchema } from '../fieldSchemas'
import { PagedTable } from '../lists'
import { redirectWithNotice, renderPage } from '../renderPage'
import { ProofReview, ProofStatusBadge, type ProofRow } from './ProofReview'
import { PROOFS_PATH, VIOLATION_TABS_STYLESHEET, ViolationTabs } from './ViolationTabs'

const ReturnFormSchema = z.object({ returnReason: createTextSchema('the reason') })

const DECISION_NOTICES = {
  accepted: 'Proof accepted. The violation is recorded as corrected.',
  returned: 'Proof returned. The violation stays open.'
}

/** Proofs that wait for review come first, oldest first, because PostgreSQL sorts nulls first when descending. */
function selectProofs({ var: { database, agency } }: BackOfficeContext, condition?: SQL) {
  return database
    .select({
      proof: proofs,
      violation: violations,
      siteName: sites.name,
      citedOn: submittedInspectionDate,
      reviewerName: users.displayName
    })
    .from(proofs)
    .innerJoin(violations, eq(violations.id, proofs.violationId))
    .innerJoin(inspections, eq(inspections.id, violations.inspectionId))
    .innerJoin(sites, eq(sites.id, inspections.siteId))
    .leftJoin(users, eq(users.id, proofs.reviewedByUserId))
    .where(and(eq(proofs.agencyId, agency.id), condition))
    .orderBy(desc(proofs.reviewedAt), proofs.createdAt)
}

function loadProof(context: BackOfficeContext): Promise<ProofRow> {
  return loadRecord(context, (_, id) => selectProofs(context, eq(proofs.id, id)))
}

async function renderProofs(context: BackOfficeContext): Promise<Response> {
  const { database, agency, today } = context.var
  const { url } = context.req
  const [page, summary] = await Promise.all([
    loadPage(url, selectProofs(context)),
    getViolationSummary(database, agency.id, today)
  ])
  return renderPage(
    context,
    {
      title: 'Proofs of correction',
      description: 'What owners have sent from their report link.',
      stylesheets: [VIOLATION_TABS_STYLESHEET]
    },
    <>
      <ViolationTabs summary={summary} currentTab="proofs" />
      <PagedTable
        url={url}
        label="Proofs"
        page={page}
        columns={[
          {
            header: 'Violation',
            renderCell: ({ proof, violation }) => (
              <RecordLink href={`${PROOFS_PATH}/${proof.id}`} title={violation.title} detail={violation.code} />
            )
          },
          { header: 'Site', renderCell: row => row.siteName },
          { header: 'Sent', renderCell: ({ proof }) => formatDateTime(proof.createdAt, agency.timeZone) },
          { header: 'Status', renderCell: ({ proof }) => <ProofStatusBadge status={proof.status} /> }
        ]}
        emptyState={
          <EmptyState icon={FileCheck} title="No proofs yet">
            An owner can send a statement and photos for each open violation.
          </EmptyState>
        }
      />
    </>
  )
}

async function renderProof(
  context: BackOfficeContext,
  { form, isConflict }: { form?: FormState; isConflict?: boolean } = {}
): Promise<Response> {
  const row = await loadProof(context)
  return renderPage(
    context,
    {
      title: 'Proof of correction',
      description: row.siteName,
      parent: { href: PROOFS_PATH, label: 'Proofs' },
      status: isConflict ? 409 : getFormStatus(form)
    },
    <>
      {isConflict && <Notice tone="warning">This proof had already been reviewed, so nothing was changed.</Notice>}
      <ProofReview row={row} timeZone={context.var.agency.timeZone} form={form} />
    </>
  )
}

export function createProofReviewRoutes(dependencies: Dependencies): Hono<BackOfficeEnv> {
  async function saveDecision(context: BackOfficeContext, decision: ProofDecision): Promise<Response> {
    const { agency, user } = context.var
    const { proof } = await loadProof(context)
    const isSaved = await reviewProof(dependencies, { agency, proofId: proof.id, reviewedByUserId: user.id, decision })
    return isSaved
      ? redirectWithNotice(context, PROOFS_PATH, DECISION_NOTICES[decision.status])
      : renderProof(context, { isConflict: true })
  }

  return new Hono<BackOfficeEnv>()
    .get('/', renderProofs)
    .get('/:id', context => renderProof(context))
    .get('/:id/photos/:index{[0-9]+}', async context => {
      const { proof } = await loadProof(context)
      const photoKey = proof.photoKeys[Number(context.req.param('index'))]
      return photoKey ? sendPhotoFile(context, dependencies.mediaStore, photoKey) : context.notFound()
    })
    .post('/:id/accept', context => saveDecision(context, { status: 'accepted' }))
    .post('/:id/return', async context => {
      const { data, form } = await parseForm(context, ReturnFormSchema)
      return data ? saveDecision(context, { status: 'returned', ...data }) : renderProof(context, { form })
    })
}
