import { formatSiteAddress } from '@placard/core'
import Navigation from 'lucide-react-native/icons/navigation'
import type { ReactElement } from 'react'

import { Button } from '@/components/Button'
import { IconButton } from '@/components/IconButton'
import { showToast } from '@/components/Toast'
import { useServices } from '@/services'

type Props = {
  destination: { address: string; city: string | null; lat: number | null; lon: number | null }
  isIconOnly?: boolean
}

export function DirectionsButton({ destination: { address, city, lat, lon }, isIconOnly }: Props): ReactElement {
  const { externalLinks } = useServices()

  function openDirections() {
    externalLinks
      .openDirections({
        address: formatSiteAddress({ address, city }),
        coordinates: lat === null || lon === null ? null : { lat, lon }
      })
      .catch(() => showToast('This phone has no maps app.', 'error'))
  }

  if (isIconOnly)
    return <IconButton label="Directions" icon={Navigation} variant="secondary" onPress={openDirections} />

  return (
    <Button label="Directions" icon={Navigation} variant="secondary" isCompact isExpanded onPress={openDirections} />
  )
}
