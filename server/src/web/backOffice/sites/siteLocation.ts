import { getStreetAddress } from '../../../modules/imports/linking/getStreetAddress'
import type { SiteRecord } from './siteRecord'

type LocationInput = { address: string; apn: string | null; lat: number | null; lon: number | null }

/** The changes that clear the parcel number and coordinates which `input` still has from the site's previous street address. */
export function findOutdatedLocation(
  input: LocationInput,
  { site, apn }: SiteRecord
): { apn?: null; lat?: null; lon?: null } | undefined {
  if (getStreetAddress(input.address) === getStreetAddress(site.address)) return undefined
  const hasSameParcel = apn !== null && input.apn === apn
  const hasSameCoordinates = site.lat !== null && input.lat === site.lat && input.lon === site.lon
  if (!hasSameParcel && !hasSameCoordinates) return undefined
  return { ...(hasSameParcel && { apn: null }), ...(hasSameCoordinates && { lat: null, lon: null }) }
}
