import type { Child } from 'hono/jsx'
import type { JSX } from 'hono/jsx/jsx-runtime'
import { Search } from 'lucide-static'
import type { Agency } from '../../database/schema'
import type { Asset } from '../assets'
import { Document, Icon, Mark } from '../components'
import { getPortalPath } from './portalPaths'
import { PUBLIC_STYLESHEET } from './publicStylesheet'

type PublicPageProps = { agency: Agency; title: string; isIndexable?: boolean; stylesheets?: Asset[]; children: Child }

/** The layout of the pages that need no sign-in: the portal and the owner's report. */
export function PublicPage({ agency, title, isIndexable, stylesheets = [], children }: PublicPageProps): JSX.Element {
  return (
    <Document
      title={`${title} · ${agency.name}`}
      isIndexable={isIndexable}
      stylesheets={[PUBLIC_STYLESHEET, ...stylesheets]}
    >
      <header class="masthead">
        <div class="public-width">
          <a href={getPortalPath(agency.slug)}>
            <Mark />
            {agency.name}
          </a>
          <a class="search-link" href={getPortalPath(agency.slug)} aria-label="Search inspection results">
            <Icon svg={Search} />
          </a>
        </div>
      </header>
      <main class="public-width stack">{children}</main>
      <footer class="public-footer">
        <div class="public-width stack-tight">
          <p class="secondary">An inspection describes conditions on the day of the visit.</p>
          {agency.contactEmail && (
            <p class="secondary">
              Questions? Write to <a href={`mailto:${agency.contactEmail}`}>{agency.contactEmail}</a>.
            </p>
          )}
        </div>
      </footer>
    </Document>
  )
}
