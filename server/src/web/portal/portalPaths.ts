export function getPortalPath(agencySlug: string): string {
  return `/portal/${agencySlug}`
}

export function getPortalSitePath(agencySlug: string, siteId: string): string {
  return `${getPortalPath(agencySlug)}/sites/${siteId}`
}
