import { useRouter } from 'expo-router'
import Building from 'lucide-react-native/icons/building'
import type { ReactElement } from 'react'
import { ActivityIndicator, Keyboard } from 'react-native'

import { RowGroup } from '@/components/Card'
import { ListRow } from '@/components/ListRow'
import { SectionLabel } from '@/components/SectionLabel'
import { showToast } from '@/components/Toast'
import { getErrorMessage } from '@/domain/entities/errorMessages'
import type { SiteSummary } from '@/domain/entities/records'
import { downloadSite } from '@/domain/useCases/sync/downloadSite'
import { useLocalMutation } from '@/hooks/useLocalMutation'
import { useColors } from '@/hooks/useTheme'

type SiteResultsProps = { label: string; sites: SiteSummary[]; needsDownload?: boolean }

export function SiteResults({ label, sites, needsDownload }: SiteResultsProps): ReactElement | null {
  const colors = useColors()
  const router = useRouter()
  const download = useLocalMutation(downloadSite, { isEdit: false })
  const downloadingSiteId = download.isPending ? download.variables.siteId : null

  function openSite(siteId: string) {
    Keyboard.dismiss()
    const navigateToSite = () => router.navigate(`/sites/${siteId}`)
    if (needsDownload) {
      download.mutate(
        { siteId },
        { onSuccess: navigateToSite, onError: error => showToast(getErrorMessage(error), 'error') }
      )
    } else {
      navigateToSite()
    }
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
            trailing={
              site.id === downloadingSiteId ? (
                <ActivityIndicator aria-label="Opening" color={colors.accent} />
              ) : undefined
            }
            onPress={() => openSite(site.id)}
          />
        ))}
      </RowGroup>
    </>
  )
}

function describeSite({ address, city, cersId }: SiteSummary): string {
  const location = city ? `${address}, ${city}` : address
  return cersId ? `${location}\nCERS ID ${cersId}` : location
}
