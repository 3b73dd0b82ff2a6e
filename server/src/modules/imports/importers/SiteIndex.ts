import { normalizeAddress } from '@placard/core'

/** What identifies a site, in the database or in a file. */
export type SiteIdentity = {
  facilityId?: string | null
  cersId?: string | null
  name?: string | null
  address?: string | null
  city?: string | null
}

export type IndexedSite = SiteIdentity & { id: string }

/** False only when both values are known and differ. */
function canBeEqual(first: string | null | undefined, second: string | null | undefined): boolean {
  return !first || !second || first.toLowerCase() === second.toLowerCase()
}

function getLookupKeys({ facilityId, cersId, name, address }: SiteIdentity) {
  const nameKey = name && `name:${normalizeAddress(name) || name}`
  return {
    facilityId: facilityId && `facility:${facilityId.toLowerCase()}`,
    cersId: cersId && `cers:${cersId}`,
    nameAndAddress: nameKey && address && `${nameKey}:${normalizeAddress(address)}`,
    name: nameKey
  }
}

/** Finds sites by facility ID, then CERS ID, then name and address. */
export class SiteIndex<Site extends IndexedSite> {
  private readonly sitesByKey = new Map<string, Set<Site>>()

  constructor(sites: Site[]) {
    for (const site of sites) this.add(site)
  }

  /** Call it again after a site has gained an identifier. */
  add(site: Site): void {
    for (const key of Object.values(getLookupKeys(site))) {
      if (key) this.sitesByKey.set(key, (this.sitesByKey.get(key) ?? new Set<Site>()).add(site))
    }
  }

  /** Sites with different IDs never match, because one business can hold several permits at one address. */
  findMatches(identity: SiteIdentity): Site[] {
    const keys = getLookupKeys(identity)
    const lookUpSites = (key: string | null | undefined) =>
      [...(this.sitesByKey.get(key ?? '') ?? [])].filter(site => canBeEqual(site.facilityId, identity.facilityId))

    const idMatches = [keys.facilityId, keys.cersId].map(lookUpSites).find(matches => matches.length > 0)
    return (
      idMatches ??
      lookUpSites(keys.nameAndAddress || keys.name).filter(
        site => canBeEqual(site.cersId, identity.cersId) && canBeEqual(site.city, identity.city)
      )
    )
  }
}

export function describeAmbiguousSite(matchCount: number): string {
  return `This row matches ${matchCount} sites. Add the facility ID to tell them apart.`
}
