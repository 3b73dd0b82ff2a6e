import type { Site } from '../../database/schema'

export function formatSiteAddress({ address, city }: Pick<Site, 'address' | 'city'>): string {
  return city ? `${address}, ${city}` : address
}
