import { formatSiteAddress } from '@placard/core'
import { useRouter } from 'expo-router'
import Building from 'lucide-react-native/icons/building'
import type { ReactElement } from 'react'
import { Keyboard } from 'react-native'

import { RowGroup } from '@/components/Card'
import { ListRow } from '@/components/ListRow'
import { SectionLabel } from '@/components/SectionLabel'
import type { SiteSummary } from '@/domain/entities/records'

export function SiteResults({ label, sites }: { label: string; sites: SiteSummary[] }): ReactElement | null {
  const router = useRouter()

  function openSite(siteId: string) {
    Keyboard.dismiss()
    router.navigate(`/sites/${siteId}`)
  }

  if (sites.length === 0) return null
  return (
    <>
      <SectionLabel label={label} />
      <RowGroup>
        {sites.map(site => (
          <ListRow
            key={site.id}
            icon={Building}
            title={site.name}
            subtitle={describeSite(site)}
            onPress={() => openSite(site.id)}
          />
        ))}
      </RowGroup>
    </>
  )
}

function describeSite(site: SiteSummary): string {
  const address = formatSiteAddress(site)
  return site.cersId ? `${address}\nCERS ID ${site.cersId}` : address
}
