import type { FieldValue } from '@placard/core'
import { and, eq, ne } from 'drizzle-orm'
import type { Database, Transaction } from '../../../database/connection'
import { type Contact, contacts, fieldValues, parcelLinkHints, type Site, sites } from '../../../database/schema'
import { getFirstRow } from '../../../database/sqlHelpers'
import { linkSitesToParcels } from '../../../modules/imports/linking/linkSitesToParcels'
import type { SiteRecord } from './siteRecord'

type ContactDetails = Pick<Contact, 'name' | 'email' | 'phone'>

export type SiteInput = {
  site: Omit<Site, 'id' | 'ownerContactId' | 'changeXid' | 'updatedAt'>
  contact: ContactDetails | null
  changedValues: { defId: string; value: FieldValue }[]
}

/** Returns the site's contact id. A contact that other sites share is copied, so that their reports still go to it. */
async function saveContact(
  transaction: Transaction,
  { site, contact }: SiteInput,
  record: SiteRecord | undefined
): Promise<string | null> {
  if (!contact) return null
  if (record?.contact) {
    const { id, name, email, phone } = record.contact
    if (contact.name === name && contact.email === email && contact.phone === phone) return id
    const otherSiteCount = await transaction.$count(
      sites,
      and(eq(sites.ownerContactId, id), ne(sites.id, record.site.id))
    )
    if (otherSiteCount === 0) {
      await transaction.update(contacts).set(contact).where(eq(contacts.id, id))
      return id
    }
  }
  return getFirstRow(
    await transaction
      .insert(contacts)
      .values({ ...contact, agencyId: site.agencyId })
      .returning()
  ).id
}

/** Creates a site, or updates the one in `record`, and returns its id. */
export function saveSite(database: Database, input: SiteInput, record: SiteRecord | undefined): Promise<string> {
  return database.transaction(async transaction => {
    const columns = { ...input.site, ownerContactId: await saveContact(transaction, input, record) }
    const { id: siteId } = getFirstRow(
      record
        ? await transaction.update(sites).set(columns).where(eq(sites.id, record.site.id)).returning()
        : await transaction.insert(sites).values(columns).returning()
    )
    for (const { defId, value } of input.changedValues) {
      await transaction
        .insert(fieldValues)
        .values({ defId, recordId: siteId, siteId, value })
        .onConflictDoUpdate({ target: [fieldValues.defId, fieldValues.recordId], set: { value } })
    }
    // The parcel number from an earlier import would otherwise restore the parcel that was just cleared.
    if (record?.site.parcelId && !input.site.parcelId) {
      await transaction.delete(parcelLinkHints).where(eq(parcelLinkHints.siteId, siteId))
    }
    await linkSitesToParcels(transaction, input.site.agencyId, [siteId])
    return siteId
  })
}
