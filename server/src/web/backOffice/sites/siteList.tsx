import { formatSiteAddress } from '@placard/core'
import { and, eq, isNull, type SQL, sql } from 'drizzle-orm'
import { Building } from 'lucide-static'
import { contacts, schedules, sites } from '../../../database/schema'
import { matchSiteText } from '../../../modules/sites/searchSites'
import { createOptions, EmptyState, LinkButton, loadPage, RecordLink, SelectField } from '../../components'
import type { BackOfficeContext } from '../context'
import { ActiveBadge, ActiveFilter, FilterBar, ListActions, matchActiveFilter, PagedTable } from '../lists'
import { renderPage } from '../renderPage'

const MISSING_DATA_CONDITIONS = new Map<string | undefined, SQL>([
  ['schedule', sql`not exists (select from ${schedules} where ${schedules.siteId} = ${sites.id})`],
  ['location', isNull(sites.lat)],
  ['parcel', isNull(sites.parcelId)],
  ['email', isNull(contacts.email)]
])
const MISSING_DATA_OPTIONS = createOptions({
  schedule: 'No schedule',
  location: 'Not on the map',
  parcel: 'No parcel',
  email: 'No owner email'
})

export async function renderSites(context: BackOfficeContext): Promise<Response> {
  const { database, agency } = context.var
  const { url } = context.req
  const { q = '', status, missing } = context.req.query()
  const query = database
    .select({ site: sites, contact: contacts })
    .from(sites)
    .leftJoin(contacts, eq(contacts.id, sites.ownerContactId))
    .where(
      and(
        eq(sites.agencyId, agency.id),
        matchSiteText(q),
        matchActiveFilter(status, sites.active),
        MISSING_DATA_CONDITIONS.get(missing)
      )
    )
    .orderBy(sites.name, sites.id)

  return renderPage(
    context,
    { title: 'Sites', actions: <ListActions newHref="/admin/sites/new" newLabel="New site" importKind="sites" /> },
    <>
      <FilterBar url={url} placeholder="Name, address or ID">
        <SelectField name="missing" label="Show" emptyLabel="All sites" options={MISSING_DATA_OPTIONS} />
        <ActiveFilter />
      </FilterBar>
      <PagedTable
        url={url}
        label="Sites by name"
        page={await loadPage(url, query)}
        columns={[
          {
            header: 'Site',
            renderCell: ({ site }) => (
              <RecordLink
                href={`/admin/sites/${site.id}`}
                title={site.name}
                detail={`${formatSiteAddress(site)}${site.lat === null ? ' · Not on the map' : ''}`}
              />
            )
          },
          { header: 'Facility ID', renderCell: ({ site }) => site.facilityId },
          { header: 'CERS ID', renderCell: ({ site }) => site.cersId },
          {
            header: 'Owner contact',
            renderCell: ({ contact }) =>
              contact && (
                <>
                  {contact.name}
                  <div class="secondary">{contact.email ?? contact.phone}</div>
                </>
              )
          },
          { header: 'Status', renderCell: ({ site }) => <ActiveBadge isActive={site.active} /> }
        ]}
        emptyState={
          <EmptyState
            icon={Building}
            title="No sites yet"
            action={<LinkButton href="/admin/import?kind=sites">Import a facility list</LinkButton>}
          >
            Import the places you inspect from a spreadsheet, or add them one at a time.
          </EmptyState>
        }
      />
    </>
  )
}
