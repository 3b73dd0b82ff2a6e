import { Hono } from 'hono'
import { SearchX } from 'lucide-static'
import { IdSchema } from '../../apiSchemas'
import type { Agency } from '../../database/schema'
import type { Dependencies } from '../../dependencies'
import { getAgencyBySlug } from '../../modules/agencies/agencies'
import type { RateLimit } from '../../rateLimit'
import { createPageSecurityHeaders } from '../assets'
import { EmptyState, LinkButton } from '../components'
import { findPublicSite } from './findPublicSite'
import { getPortalPath } from './portalPaths'
import { limitClientRequests } from './limitClientRequests'
import { PublicPage } from './PublicPage'
import { SiteFinderPage } from './SiteFinderPage'
import { MAX_QUERY_LENGTH, searchPublicSites } from './searchPublicSites'
import { SitePage } from './SitePage'

const PORTAL_RATE_LIMIT: RateLimit = { name: 'portal', requestCount: 120, durationSeconds: 60 }

const AGENCY_PATH = '/:agencySlug{[a-z0-9-]+}'

function SiteNotFoundPage({ agency }: { agency: Agency }) {
  return (
    <PublicPage agency={agency} title="No results here">
      <h1>Inspection results</h1>
      <EmptyState
        icon={SearchX}
        title="No results at this address"
        action={<LinkButton href={getPortalPath(agency.slug)}>Search by name or address</LinkButton>}
      >
        The link may be mistyped, or no inspection has been published for this business yet.
      </EmptyState>
    </PublicPage>
  )
}

/** Mount at `/portal`. */
export function createPortalRoutes(dependencies: Dependencies): Hono {
  const { database } = dependencies
  const routes = new Hono()
  routes.use(createPageSecurityHeaders(), limitClientRequests(dependencies, PORTAL_RATE_LIMIT))

  routes.get(AGENCY_PATH, async context => {
    const agency = await getAgencyBySlug(database, context.req.param('agencySlug'))
    const { url } = context.req
    const query = (context.req.query('q') ?? '').trim().slice(0, MAX_QUERY_LENGTH)
    const page = await searchPublicSites(database, { agencyId: agency.id, query, url })
    return context.html(<SiteFinderPage agency={agency} url={url} query={query} page={page} />)
  })

  routes.get(`${AGENCY_PATH}/sites/:siteId`, async context => {
    const agency = await getAgencyBySlug(database, context.req.param('agencySlug'))
    const { data: siteId } = IdSchema.safeParse(context.req.param('siteId'))
    const site = siteId && (await findPublicSite(database, agency.id, siteId))
    if (!site) return context.html(<SiteNotFoundPage agency={agency} />, 404)
    return context.html(<SitePage agency={agency} site={site} />)
  })

  return routes
}
