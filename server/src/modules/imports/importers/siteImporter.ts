import { randomUUID } from 'node:crypto'
import { eq, sql } from 'drizzle-orm'
import { type Contact, contacts, parcelLinkHints, type Site, sites } from '../../../database/schema'
import { isAnyOf } from '../../../database/sqlHelpers'
import { RowError } from '../importErrors'
import type { RecordCounts } from '../importTypes'
import { getStreetAddress } from '../linking/getStreetAddress'
import { linkSitesToParcels } from '../linking/linkSitesToParcels'
import type { ImportContext, Importer } from './importer'
import { createCounts, findChanges, groupRows, rejectGroup, type RowGroup, saveRows } from './records'
import { describeAmbiguousSite, type IndexedSite, SiteIndex } from './SiteIndex'
import { parseSiteRow, SITE_FIELDS, type SiteValues } from './siteRows'

type StoredSite = { site: Site; contact: Contact | null; apn: string | null; isContactShared: boolean }

type SiteWrite = {
  site: typeof sites.$inferInsert & { id: string }
  contact?: Contact
  apn?: string
  hasMoved: boolean
}

/** Groups the file's rows by the id of the site that they describe, which may be a new one. */
async function readSiteGroups(context: ImportContext): Promise<Map<string, RowGroup<SiteValues>>> {
  const { id, facilityId, cersId, name, address, city } = sites
  const index = new SiteIndex<IndexedSite>(
    await context.transaction
      .select({ id, facilityId, cersId, name, address, city })
      .from(sites)
      .where(eq(sites.agencyId, context.agencyId))
  )
  const rows = context.readRows(row => {
    const values = parseSiteRow(row)
    const matches = index.findMatches(values)
    if (matches.length > 1) throw new RowError(describeAmbiguousSite(matches.length))
    const site = matches[0] ?? { ...values, id: randomUUID() }
    site.facilityId ??= values.facilityId
    site.cersId ??= values.cersId
    index.add(site)
    return { ...values, id: site.id }
  })
  return groupRows(context, rows, values => values.id)
}

async function lockStoredSites({ transaction, agencyId }: ImportContext): Promise<Map<string, StoredSite>> {
  const rows = await transaction
    .select({ site: sites, contact: contacts, apn: parcelLinkHints.apn })
    .from(sites)
    .leftJoin(contacts, eq(contacts.id, sites.ownerContactId))
    .leftJoin(parcelLinkHints, eq(parcelLinkHints.siteId, sites.id))
    .where(eq(sites.agencyId, agencyId))
    .for('no key update', { of: sites })
  const rowsByContactId = Map.groupBy(rows, row => row.contact?.id)
  return new Map(
    rows.map(row => [row.site.id, { ...row, isContactShared: rowsByContactId.get(row.contact?.id)?.length !== 1 }])
  )
}

/** Undefined when the file changes nothing about the owner. */
function planContact(site: SiteWrite['site'], values: SiteValues, stored?: StoredSite): Contact | undefined {
  const contact = stored?.contact ?? { id: randomUUID(), agencyId: site.agencyId, name: '', email: null, phone: null }
  const changes = findChanges(contact, { name: values.ownerName, email: values.ownerEmail, phone: values.ownerPhone })
  if (!changes) return undefined
  // The other sites of a shared contact keep the original, so that their reports do not go to this site's new owner.
  const id = stored?.isContactShared ? randomUUID() : contact.id
  return { ...contact, ...changes, id, name: changes.name ?? (contact.name || site.name) }
}

/** An address that only adds or omits its last words, as "12 Mill" and "12 Mill St" do, is the same address. */
function isDifferentStreetAddress(storedAddress: string, address: string): boolean {
  const [storedWords = '', words = ''] = [storedAddress, address].map(text => `${getStreetAddress(text)} `.trimStart())
  return !storedWords.startsWith(words) && !words.startsWith(storedWords)
}

/** Undefined when the file changes nothing. A site that moved loses the parcel and coordinates of its previous address. */
function planSite(baseSite: SiteWrite['site'], values: SiteValues, stored?: StoredSite): SiteWrite | undefined {
  const { coordinates, apn, ownerName: _name, ownerEmail: _email, ownerPhone: _phone, ...columns } = values
  const changes = findChanges(baseSite, { ...columns, ...coordinates })
  const contact = planContact(baseSite, values, stored)
  const changedApn = apn === stored?.apn ? undefined : apn
  if (stored && !changes && !contact && !changedApn) return undefined

  const site = { ...baseSite, ...changes, ownerContactId: contact?.id ?? baseSite.ownerContactId }
  const hasMoved = isDifferentStreetAddress(baseSite.address, site.address)
  if (hasMoved && !coordinates)
    return { site: { ...site, parcelId: null, lat: null, lon: null }, contact, apn, hasMoved }
  return { site: hasMoved || changedApn ? { ...site, parcelId: null } : site, contact, apn, hasMoved }
}

async function saveSites({ transaction, agencyId }: ImportContext, writes: SiteWrite[]): Promise<void> {
  await saveRows(
    transaction,
    contacts,
    writes.flatMap(write => write.contact ?? [])
  )
  await saveRows(
    transaction,
    sites,
    writes.map(write => write.site)
  )
  const movedSiteIds = writes.filter(write => write.hasMoved).map(write => write.site.id)
  await transaction.delete(parcelLinkHints).where(isAnyOf(parcelLinkHints.siteId, movedSiteIds))
  const siteIds = writes.map(write => write.site.id)
  const apns = writes.map(write => write.apn ?? null)
  await transaction.execute(sql`
    insert into parcel_link_hints (site_id, apn)
    select * from unnest(${sql.param(siteIds)}::uuid[], ${sql.param(apns)}::text[]) as input(site_id, apn)
    where apn is not null
    on conflict (site_id) do update set apn = excluded.apn`)
  await linkSitesToParcels(transaction, agencyId, siteIds)
}

async function importSites(context: ImportContext): Promise<RecordCounts> {
  const groups = await readSiteGroups(context)
  const storedSites = await lockStoredSites(context)
  const counts = createCounts()
  const writes: SiteWrite[] = []
  for (const [id, group] of groups) {
    const stored = storedSites.get(id)
    const name = stored?.site.name ?? group.values.name
    if (!name) {
      rejectGroup(context, group, 'No site has this ID, and a new site needs a name.')
      continue
    }
    const write = planSite(stored?.site ?? { id, agencyId: context.agencyId, name, address: '' }, group.values, stored)
    if (write) writes.push(write)
    if (write?.hasMoved && !group.values.coordinates) {
      context.addNote(
        'Sites with a new address and no new coordinates are placed again, from your parcels and addresses.'
      )
    }
    if (!stored) counts.createdCount += 1
    else if (write) counts.updatedCount += 1
    else counts.unchangedCount += 1
  }
  if (!context.isDryRun) await saveSites(context, writes)
  return counts
}

export const siteImporter: Importer = {
  label: 'Sites',
  description: 'A facility list: name, address and ID, with coordinates and the owner’s contact if you have them.',
  formats: ['csv', 'xlsx'],
  fields: SITE_FIELDS,
  requiredFields: [['name', 'facilityId', 'cersId']],
  importRows: importSites
}
