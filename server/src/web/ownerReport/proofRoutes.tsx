import { Hono, type Context } from 'hono'
import { bodyLimit } from 'hono/body-limit'
import type { ContentfulStatusCode } from 'hono/utils/http-status'
import type { Dependencies } from '../../dependencies'
import { ApiError } from '../../errors'
import { MAX_PROOF_PHOTO_BYTES, MAX_PROOF_PHOTO_COUNT, PROOF_RATE_LIMIT } from '../../modules/proofs/proofLimits'
import { submitProof } from '../../modules/proofs/submitProof'
import type { ViolationWithPhotos } from '../../modules/reports/findReport'
import { consumeRateLimit } from '../../rateLimit'
import { readFormValues } from '../components'
import { isOpenViolation } from '../portal/compliance'
import type { ReportEnv } from './context'
import { parseProofForm, PHOTO_LIMIT_ERROR } from './parseProofForm'
import { ProofPage, type ProofPageProps } from './ProofPage'
import { getViolationAnchor } from './ViolationCard'

const PROOF_PATH = '/violations/:libraryItemId/proof'
/** The margin covers the statement and the multipart framing. */
const MAX_BODY_BYTES = MAX_PROOF_PHOTO_COUNT * MAX_PROOF_PHOTO_BYTES + 1_000_000

function getViolation(context: Context<ReportEnv>): ViolationWithPhotos {
  const { violations, inspection } = context.var.report
  const libraryItemId = context.req.param('libraryItemId')
  const violation = violations.find(candidate => candidate.libraryItemId === libraryItemId)
  if (!violation)
    throw new ApiError('not_found', `Inspection ${inspection.id} does not cite library item ${libraryItemId}`)
  return violation
}

function renderProofPage(
  context: Context<ReportEnv>,
  status: ContentfulStatusCode,
  state?: Pick<ProofPageProps, 'form' | 'refusal'>
) {
  const { report, reportPath } = context.var
  return context.html(
    <ProofPage report={report} reportPath={reportPath} violation={getViolation(context)} {...state} />,
    status
  )
}

function redirectToViolation(context: Context<ReportEnv>): Response {
  return context.redirect(`${context.var.reportPath}#${getViolationAnchor(getViolation(context))}`, 303)
}

export function createProofRoutes(dependencies: Dependencies): Hono<ReportEnv> {
  const routes = new Hono<ReportEnv>()

  routes.use(PROOF_PATH, async (context, next) =>
    isOpenViolation(getViolation(context)) ? next() : redirectToViolation(context)
  )

  routes.get(PROOF_PATH, context => renderProofPage(context, 200))

  routes.post(
    PROOF_PATH,
    bodyLimit({
      maxSize: MAX_BODY_BYTES,
      onError: context =>
        renderProofPage(context, 413, {
          refusal: `Those files are too large. Go back to keep your statement. ${PHOTO_LIMIT_ERROR}`
        })
    }),
    async context => {
      const { agency, inspection } = context.var.report
      try {
        await consumeRateLimit(dependencies, PROOF_RATE_LIMIT, inspection.id)
      } catch (error) {
        if (!(error instanceof ApiError)) throw error
        const form = { values: await readFormValues(context) }
        return renderProofPage(context, 429, {
          form,
          refusal: 'You have reached the hourly limit. Try again in an hour.'
        })
      }

      const { data, form } = await parseProofForm(context)
      if (!data) return renderProofPage(context, 422, { form })

      const isStored = await submitProof(dependencies, {
        ...data,
        agencyId: agency.id,
        violationId: getViolation(context).id
      })
      if (isStored) return redirectToViolation(context)
      return renderProofPage(context, 409, {
        form,
        refusal: 'We already have your proof for this violation, and it is waiting for review.'
      })
    }
  )

  return routes
}
