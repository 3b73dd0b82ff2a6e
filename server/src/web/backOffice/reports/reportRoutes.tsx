import { and, eq } from 'drizzle-orm'
import { Hono } from 'hono'
import { contacts, inspections, sites } from '../../../database/schema'
import type { Dependencies } from '../../../dependencies'
import { emailReport } from '../../../modules/notifications/emailReport'
import { createOwnerLink, revokeOwnerLink } from '../../../modules/reports/ownerLinks'
import { isSubmittedInspection } from '../../../modules/reports/submittedInspections'
import { LinkButton, Notice } from '../../components'
import type { BackOfficeContext, BackOfficeEnv } from '../context'
import { loadRecord } from '../editors'
import { redirectWithNotice, renderPage } from '../renderPage'

function loadSubmittedInspection(context: BackOfficeContext) {
  const { database, agency } = context.var
  return loadRecord(context, (_, id) =>
    database
      .select({ id: inspections.id, site: sites, contact: contacts })
      .from(inspections)
      .innerJoin(sites, eq(sites.id, inspections.siteId))
      .leftJoin(contacts, eq(contacts.id, sites.ownerContactId))
      .where(and(eq(inspections.id, id), eq(inspections.agencyId, agency.id), isSubmittedInspection))
  )
}

/** The actions of `OwnerLinkPanel`. `id` is the inspection's. */
export function createReportRoutes(dependencies: Dependencies): Hono<BackOfficeEnv> {
  const { clock, database } = dependencies
  return new Hono<BackOfficeEnv>()
    .post('/:id/link', async context => {
      const { id } = await loadSubmittedInspection(context)
      await createOwnerLink(database, id)
      return redirectWithNotice(context, `/admin/inspections/${id}`, 'The report has a new link.')
    })
    .post('/:id/revoke', async context => {
      const { id } = await loadSubmittedInspection(context)
      await revokeOwnerLink(database, id, clock.now())
      return redirectWithNotice(context, `/admin/inspections/${id}`, 'The link is revoked.')
    })
    .post('/:id/email', async context => {
      const { id, site, contact } = await loadSubmittedInspection(context)
      if (contact?.email) {
        await emailReport(dependencies, { agencyId: site.agencyId, inspectionId: id, recipientContactId: contact.id })
        return redirectWithNotice(context, `/admin/inspections/${id}`, `An email to ${contact.email} is queued.`)
      }
      return renderPage(
        context,
        { title: 'No email was sent', parent: { href: `/admin/inspections/${id}`, label: site.name }, status: 409 },
        <>
          <Notice tone="warning">
            This site has no owner email address. Add one, or hand the link over another way.
          </Notice>
          <div class="row">
            <LinkButton href={`/admin/sites/${site.id}/edit`}>Edit the site</LinkButton>
          </div>
        </>
      )
    })
}
