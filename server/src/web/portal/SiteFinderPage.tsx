import { formatScore, formatSiteAddress } from '@placard/core'
import type { JSX } from 'hono/jsx/jsx-runtime'
import { ChevronRight, ClipboardList, Search, SearchX } from 'lucide-static'
import type { Agency } from '../../database/schema'
import { Button, EmptyState, Form, formatDate, Icon, LinkButton, Pagination, TextField, type Page } from '../components'
import { getPortalPath, getPortalSitePath } from './portalPaths'
import { PublicPage } from './PublicPage'
import { MAX_QUERY_LENGTH, type SiteResult } from './searchPublicSites'

type SiteFinderPageProps = { agency: Agency; url: string; query: string; page: Page<SiteResult> }

function SiteEntry({ agency, site }: { agency: Agency; site: SiteResult }) {
  return (
    <li>
      <a class="entry" href={getPortalSitePath(agency.slug, site.id)}>
        <span class="entry-text">
          <span class="entry-title">{site.name}</span>
          <span class="secondary">{formatSiteAddress(site)}</span>
          <span class="secondary">
            {site.typeName} · {formatDate(site.date)}
          </span>
        </span>
        {site.score !== null && (
          <span class="entry-score">
            <span class="visually-hidden">Score </span>
            {formatScore(site.score)}
          </span>
        )}
        <Icon svg={ChevronRight} />
      </a>
    </li>
  )
}

function NoResults({ agency, query }: { agency: Agency; query: string }) {
  if (query === '') {
    return (
      <EmptyState icon={ClipboardList} title="No results published yet">
        Each inspection appears here as soon as the inspector submits it.
      </EmptyState>
    )
  }
  return (
    <EmptyState
      icon={SearchX}
      title={`Nothing matches “${query}”`}
      action={<LinkButton href={getPortalPath(agency.slug)}>See recent inspections</LinkButton>}
    >
      Check the spelling or try fewer words. A business is listed after its first inspection.
    </EmptyState>
  )
}

export function SiteFinderPage({ agency, url, query, page }: SiteFinderPageProps): JSX.Element {
  return (
    <PublicPage agency={agency} title="Inspection results" isIndexable={query === ''}>
      <div class="stack-tight">
        <h1>Inspection results</h1>
        <p class="secondary">Look up a business or facility that {agency.name} inspects.</p>
      </div>
      <Form class="card search-form" method="get" role="search" state={{ values: { q: query } }}>
        <TextField name="q" type="search" label="Name or address" maxlength={MAX_QUERY_LENGTH} />
        <Button variant="primary" icon={Search}>
          Search
        </Button>
      </Form>
      {page.rows.length === 0 && page.pageNumber === 1 && <NoResults agency={agency} query={query} />}
      {page.rows.length > 0 && (
        <>
          <h2 class="section-label">{query === '' ? 'Recently inspected' : 'Matches'}</h2>
          <ul class="card entry-list">
            {page.rows.map(site => (
              <SiteEntry agency={agency} site={site} />
            ))}
          </ul>
        </>
      )}
      <Pagination url={url} page={page} />
    </PublicPage>
  )
}
