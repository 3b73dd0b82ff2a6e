import type { FieldValueRecord } from '@placard/core'
import { and, eq } from 'drizzle-orm'
import { type Contact, contacts, fieldValues, parcels, type Site, sites } from '../../../database/schema'
import type { BackOfficeContext } from '../context'
import type { RecordQuery } from '../editors'

export type SiteRecord = { site: Site; contact: Contact | null; apn: string | null }

export const querySiteRecord: RecordQuery<SiteRecord> = ({ var: { database, agency } }, id) =>
  database
    .select({ site: sites, contact: contacts, apn: parcels.apn })
    .from(sites)
    .leftJoin(contacts, eq(contacts.id, sites.ownerContactId))
    .leftJoin(parcels, eq(parcels.id, sites.parcelId))
    .where(and(eq(sites.agencyId, agency.id), eq(sites.id, id)))

export function listSiteValues(context: BackOfficeContext, siteId: string): Promise<FieldValueRecord[]> {
  return context.var.database.select().from(fieldValues).where(eq(fieldValues.siteId, siteId))
}
