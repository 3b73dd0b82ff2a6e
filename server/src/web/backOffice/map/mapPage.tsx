import { normalizeAddress } from '@placard/core'
import { and, eq, like, or, type SQL } from 'drizzle-orm'
import type { JSX } from 'hono/jsx/jsx-runtime'
import { Check, LandPlot, Upload } from 'lucide-static'
import { addressPoints, type Agency, parcels } from '../../../database/schema'
import {
  Badge,
  Button,
  Card,
  EmptyState,
  Form,
  formatNumber,
  type FormState,
  LinkButton,
  loadPage,
  RecordLink,
  TextField
} from '../../components'
import type { BackOfficeContext } from '../context'
import { getFormStatus } from '../editors'
import { FilterBar, PagedTable } from '../lists'
import { renderPage } from '../renderPage'

export const MAP_PATH = '/admin/map'

const BYTES_PER_MEGABYTE = 1_000_000

function BasemapCard({ agency, form }: { agency: Agency; form?: FormState }): JSX.Element {
  const badge = agency.basemapByteCount ? (
    <Badge tone="success" icon={Check}>
      Uploaded, {formatNumber(Math.ceil(agency.basemapByteCount / BYTES_PER_MEGABYTE))} MB
    </Badge>
  ) : (
    <Badge>None yet</Badge>
  )
  return (
    <Card title="Basemap" actions={badge}>
      <Form state={form} action={`${MAP_PATH}/basemap`} enctype="multipart/form-data">
        <TextField
          name="file"
          label="Basemap file"
          type="file"
          accept=".pmtiles"
          hint="A Protomaps PMTiles file of your area, up to 1 GB. Phones download it to show streets offline."
        />
        <div class="row">
          <Button icon={Upload}>{agency.basemapKey ? 'Replace basemap' : 'Upload basemap'}</Button>
        </div>
      </Form>
    </Card>
  )
}

async function AddressesCard({ context }: { context: BackOfficeContext }): Promise<JSX.Element> {
  const { database, agency } = context.var
  const [addressPoint] = await database
    .select({ id: addressPoints.id })
    .from(addressPoints)
    .where(eq(addressPoints.agencyId, agency.id))
    .limit(1)
  return (
    <Card
      title="Address points"
      actions={
        addressPoint ? (
          <Badge tone="success" icon={Check}>
            Imported
          </Badge>
        ) : (
          <Badge>None yet</Badge>
        )
      }
    >
      <p class="secondary">
        They give the app’s map its house numbers and address search, and place sites that have no coordinates.
      </p>
    </Card>
  )
}

function MapAreaCard({ agency, form }: { agency: Agency; form?: FormState }): JSX.Element {
  const [west, south, east, north] = agency.defaultBounds ?? []
  return (
    <Card title="Default map area">
      <Form state={form ?? { values: { west, south, east, north } }} action={`${MAP_PATH}/area`}>
        <div class="bounds-fields">
          <TextField name="west" label="West" />
          <TextField name="east" label="East" />
          <TextField name="south" label="South" />
          <TextField name="north" label="North" />
        </div>
        <p class="secondary">In degrees. The app’s map opens here when a phone’s location is off.</p>
        <div class="row">
          <Button>Save area</Button>
          <Button name="intent" value="fit">
            Fit to sites
          </Button>
        </div>
      </Form>
    </Card>
  )
}

function matchParcelText(searchText: string): SQL | undefined {
  if (!searchText) return undefined
  // Normalized text holds no LIKE wildcard.
  const address = normalizeAddress(searchText)
  return or(eq(parcels.apn, searchText), address.length < 3 ? undefined : like(parcels.searchText, `%${address}%`))
}

export async function renderMapPage(
  context: BackOfficeContext,
  { basemapForm, areaForm }: { basemapForm?: FormState; areaForm?: FormState } = {}
): Promise<Response> {
  const { database, agency } = context.var
  // A failed post renders this page at the form's URL, so the list's links are built from the page's own.
  const url = new URL(MAP_PATH + new URL(context.req.url).search, context.req.url).href
  const searchText = context.req.query('q')?.replaceAll('\0', '').trim() ?? ''
  const query = database
    .select({ id: parcels.id, apn: parcels.apn, address: parcels.address })
    .from(parcels)
    .where(and(eq(parcels.agencyId, agency.id), matchParcelText(searchText)))
    .orderBy(parcels.apn)

  return renderPage(
    context,
    {
      title: 'Parcels and map',
      description: 'What inspectors see on the app’s map.',
      status: getFormStatus(basemapForm ?? areaForm),
      actions: (
        <>
          <LinkButton href="/admin/import?kind=addresses" icon={Upload}>
            Import addresses
          </LinkButton>
          <LinkButton href="/admin/import?kind=parcels" icon={Upload} variant="primary">
            Import parcels
          </LinkButton>
        </>
      )
    },
    <div class="detail-layout">
      <div class="stack">
        <FilterBar url={url} placeholder="Parcel number or address" />
        <PagedTable
          url={url}
          label="Parcels"
          page={await loadPage(url, query)}
          columns={[
            {
              header: 'Parcel number',
              renderCell: parcel => <RecordLink href={`${MAP_PATH}/parcels/${parcel.id}`} title={parcel.apn} />
            },
            { header: 'Address', renderCell: parcel => parcel.address || <span class="secondary">None</span> }
          ]}
          emptyState={
            <EmptyState
              icon={LandPlot}
              title="No parcels yet"
              action={<LinkButton href="/admin/import?kind=parcels">Import a parcel layer</LinkButton>}
            >
              Import your assessor’s parcels as GeoJSON or a zipped shapefile. Sites are linked to them automatically.
            </EmptyState>
          }
        />
      </div>
      <div class="stack">
        <BasemapCard agency={agency} form={basemapForm} />
        <AddressesCard context={context} />
        <MapAreaCard agency={agency} form={areaForm} />
      </div>
    </div>
  )
}
