import { computeSiteFormulaResults, formatScore, formatSiteAddress, INSPECTION_PURPOSE_LABELS } from '@placard/core'
import { desc, eq } from 'drizzle-orm'
import type { JSX } from 'hono/jsx/jsx-runtime'
import { Pencil, Plus } from 'lucide-static'
import { type Contact, inspections, schedules, type Site } from '../../../database/schema'
import {
  Card,
  DescriptionList,
  formatDate,
  LinkButton,
  loadPage,
  Notice,
  type Page,
  Pagination,
  RecordLink,
  Table
} from '../../components'
import type { BackOfficeContext } from '../context'
import { loadRecord } from '../editors'
import { describeFieldValues } from '../fields/describeFieldValues'
import { listFieldDefinitions } from '../fields/fieldDefinitions'
import { createProgressColumns, type InspectionRow, selectInspections } from '../inspections/inspectionTable'
import { ActiveBadge } from '../lists'
import { ParcelMap } from '../map/ParcelMap'
import { renderPage } from '../renderPage'
import { describeInterval, ScheduleBadge, type ScheduleRow, selectSchedules } from '../schedules/scheduleList'
import { listSiteValues, querySiteRecord } from './siteRecord'

function ContactCard({ contact }: { contact: Contact | null }): JSX.Element {
  return (
    <Card title="Owner contact">
      {contact && (
        <DescriptionList
          entries={[
            ['Name', contact.name],
            ['Email', contact.email],
            ['Phone', contact.phone]
          ]}
        />
      )}
      {!contact?.email && (
        <p class="secondary">There is no email address, so reports cannot be emailed to the owner.</p>
      )}
    </Card>
  )
}

function SchedulesCard({ site, rows }: { site: Site; rows: ScheduleRow[] }): JSX.Element {
  return (
    <Card
      title="Schedules"
      actions={site.active && <LinkButton href={`/admin/schedules/new?siteId=${site.id}`}>Add schedule</LinkButton>}
    >
      {rows.length === 0 ? (
        <p class="secondary">This site gets no recurring inspections.</p>
      ) : (
        <ul class="card-list">
          {rows.map(row => (
            <li class="row row-spread">
              <div>
                <RecordLink
                  href={`/admin/schedules/${row.schedule.id}/edit`}
                  title={row.typeName}
                  detail={`${describeInterval(row.schedule)} · Next due ${formatDate(row.schedule.nextDueDate)} · ${row.inspectorName}`}
                />
              </div>
              <ScheduleBadge row={row} />
            </li>
          ))}
        </ul>
      )}
    </Card>
  )
}

function InspectionHistory({
  page,
  url,
  today
}: {
  page: Page<InspectionRow>
  url: string
  today: string
}): JSX.Element {
  if (page.rows.length === 0)
    return (
      <Card title="Inspections">
        <p class="secondary">This site has had no inspections.</p>
      </Card>
    )
  return (
    <div id="inspections" class="stack">
      <Table
        label="Inspections of this site"
        rows={page.rows}
        columns={[
          {
            header: 'Inspection',
            renderCell: ({ inspection, typeName }) => (
              <RecordLink
                href={`/admin/inspections/${inspection.id}`}
                title={typeName}
                detail={INSPECTION_PURPOSE_LABELS[inspection.purpose]}
              />
            )
          },
          ...createProgressColumns(today),
          {
            header: 'Score',
            renderCell: ({ inspection: { score } }) => score !== null && formatScore(score)
          }
        ]}
      />
      <Pagination url={url} page={page} fragment="#inspections" />
    </div>
  )
}

export async function renderSite(context: BackOfficeContext): Promise<Response> {
  const { database, agency, today } = context.var
  const { site, contact, apn } = await loadRecord(context, querySiteRecord)
  const [definitions, values, scheduleRows, inspectionPage] = await Promise.all([
    listFieldDefinitions(context),
    listSiteValues(context, site.id),
    selectSchedules(context, eq(schedules.siteId, site.id)),
    loadPage(
      context.req.url,
      selectInspections(context, eq(inspections.siteId, site.id)).orderBy(
        desc(inspections.scheduledDate),
        inspections.id
      )
    )
  ])
  const fields = { siteId: site.id, definitions, values }
  const fieldEntries = describeFieldValues(fields, site.id, computeSiteFormulaResults(fields))
  const coordinates =
    site.lat === null || site.lon === null ? 'Not on the map' : `${site.lat.toFixed(5)}, ${site.lon.toFixed(5)}`

  return renderPage(
    context,
    {
      title: site.name,
      description: [formatSiteAddress(site), site.state, site.postalCode].filter(Boolean).join(' '),
      parent: { href: '/admin/sites', label: 'Sites' },
      actions: (
        <>
          <LinkButton href={`/admin/sites/${site.id}/edit`} icon={Pencil}>
            Edit site
          </LinkButton>
          {site.active && (
            <LinkButton href={`/admin/inspections/new?siteId=${site.id}`} variant="primary" icon={Plus}>
              New inspection
            </LinkButton>
          )}
        </>
      )
    },
    <>
      {!site.active && (
        <Notice>This site is inactive. It gets no new inspections, and its schedules are paused.</Notice>
      )}
      <div class="detail-layout">
        <div class="stack">
          <Card title="Details" actions={<ActiveBadge isActive={site.active} />}>
            <DescriptionList
              entries={[
                ['Business name', site.businessName ?? site.name],
                ['Facility ID', site.facilityId],
                ['CERS ID', site.cersId],
                ['CERS facility type', site.cersFacilityType],
                ...fieldEntries
              ]}
            />
          </Card>
          <SchedulesCard site={site} rows={scheduleRows} />
          <InspectionHistory page={inspectionPage} url={context.req.url} today={today} />
        </div>
        <div class="stack">
          <Card title="Location">
            <ParcelMap
              database={database}
              agencyId={agency.id}
              parcelId={site.parcelId}
              lat={site.lat}
              lon={site.lon}
            />
            <DescriptionList
              entries={[
                ['Parcel number', apn ?? 'No parcel linked'],
                ['Coordinates', coordinates]
              ]}
            />
          </Card>
          <ContactCard contact={contact} />
        </div>
      </div>
    </>
  )
}
