export function formatSiteAddress({ address, city }: { address: string; city: string | null }): string {
  return city ? `${address}, ${city}` : address
}
