import { formatSiteAddress } from '@placard/core'
import type { JSX } from 'hono/jsx/jsx-runtime'
import type { Site } from '../../database/schema'

export function SiteHeading({ site }: { site: Pick<Site, 'name' | 'businessName' | 'address' | 'city'> }): JSX.Element {
  return (
    <div>
      <h1>
        <bdi>{site.name}</bdi>
      </h1>
      {site.businessName && site.businessName !== site.name && <p class="secondary">{site.businessName}</p>}
      <p class="secondary">{formatSiteAddress(site)}</p>
    </div>
  )
}
