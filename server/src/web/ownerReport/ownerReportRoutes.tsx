import { getCalendarDate } from '@placard/core'
import { Hono } from 'hono'
import { except } from 'hono/combine'
import type { Dependencies } from '../../dependencies'
import { listProofs } from '../../modules/proofs/proofs'
import { findReport } from '../../modules/reports/findReport'
import { findLinkedInspectionId, getOwnerLinkPath } from '../../modules/reports/ownerLinks'
import type { RateLimit } from '../../rateLimit'
import { createPageSecurityHeaders } from '../assets'
import { CardPage } from '../components'
import { limitClientRequests } from '../portal/limitClientRequests'
import type { ReportEnv } from './context'
import { createPrintRoutes } from './printRoutes'
import { createProofRoutes } from './proofRoutes'
import { ReportPage } from './ReportPage'

/** Higher than the portal's, because one report can load 50 photos. */
const OWNER_RATE_LIMIT: RateLimit = { name: 'owner-report', requestCount: 300, durationSeconds: 60 }

function InvalidLinkPage() {
  return (
    <CardPage
      title="This link does not work"
      description="It may be incomplete, or it may have been replaced. Ask the agency that inspected you for a new link."
    />
  )
}

/** Mount at `/reports`. */
export function createOwnerReportRoutes(dependencies: Dependencies): Hono<ReportEnv> {
  const { clock, database } = dependencies
  const routes = new Hono<ReportEnv>()
  routes.use(
    except('/reports/:token/print', createPageSecurityHeaders()),
    limitClientRequests(dependencies, OWNER_RATE_LIMIT)
  )

  routes.use('/:token/*', async (context, next) => {
    const token = context.req.param('token')
    const inspectionId = /^[\w-]+$/.test(token) && (await findLinkedInspectionId(database, token))
    const report = inspectionId && (await findReport(database, inspectionId))
    if (!report) return context.html(<InvalidLinkPage />, 404)

    context.set('report', report)
    context.set('reportPath', getOwnerLinkPath(token))
    context.header('Cache-Control', 'private, no-cache')
    context.header('X-Robots-Tag', 'noindex')
    return next()
  })

  routes.get('/:token', async context => {
    const { report, reportPath } = context.var
    const proofs = await listProofs(
      database,
      report.violations.map(violation => violation.id)
    )
    const today = getCalendarDate(clock.now(), report.agency.timeZone)
    return context.html(<ReportPage report={report} reportPath={reportPath} proofs={proofs} today={today} />)
  })

  return routes.route('/:token', createPrintRoutes(dependencies)).route('/:token', createProofRoutes(dependencies))
}
