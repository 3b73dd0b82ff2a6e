import { and, eq } from 'drizzle-orm'
import { parcels, sites } from '../../../database/schema'
import { Card, RecordLink } from '../../components'
import type { BackOfficeContext } from '../context'
import { loadRecord } from '../editors'
import { renderPage } from '../renderPage'
import { MAP_PATH } from './mapPage'
import { ParcelMap } from './ParcelMap'

export async function renderParcel(context: BackOfficeContext): Promise<Response> {
  const { database, agency } = context.var
  const parcel = await loadRecord(context, (_, id) =>
    database
      .select({ id: parcels.id, apn: parcels.apn, address: parcels.address })
      .from(parcels)
      .where(and(eq(parcels.agencyId, agency.id), eq(parcels.id, id)))
  )
  const linkedSites = await database
    .select()
    .from(sites)
    .where(and(eq(sites.agencyId, agency.id), eq(sites.parcelId, parcel.id)))
    .orderBy(sites.name)
  return renderPage(
    context,
    {
      title: `Parcel ${parcel.apn}`,
      description: parcel.address,
      parent: { href: MAP_PATH, label: 'Parcels and map' }
    },
    <div class="detail-layout">
      <ParcelMap database={database} agencyId={agency.id} parcelId={parcel.id} lat={null} lon={null} />
      <Card title="Sites on this parcel">
        {linkedSites.length === 0 ? (
          <p class="secondary">None. To link a site, enter this parcel number on the site’s form.</p>
        ) : (
          <ul class="card-list">
            {linkedSites.map(site => (
              <li>
                <RecordLink href={`/admin/sites/${site.id}`} title={site.name} detail={site.address} />
              </li>
            ))}
          </ul>
        )}
      </Card>
    </div>
  )
}
