import type { LucideIcon } from 'lucide-react-native'
import ArrowDownAZ from 'lucide-react-native/icons/arrow-down-a-z'
import Calendar from 'lucide-react-native/icons/calendar'
import CircleDot from 'lucide-react-native/icons/circle-dot'
import MapPinOff from 'lucide-react-native/icons/map-pin-off'
import Navigation from 'lucide-react-native/icons/navigation'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Banner } from '@/components/Banner'
import { Icon } from '@/components/Icon'
import { OptionRow } from '@/components/OptionRow'
import { Sheet } from '@/components/Sheet'
import { useUserLocation } from '@/hooks/useUserLocation'
import { useServices } from '@/services'

import { SORT_KEYS, SORT_LABELS, type SortKey } from './listCriteria'
import { useListCriteria } from './ListCriteriaProvider'

const SORT_OPTIONS: Record<SortKey, { icon: LucideIcon; description: string }> = {
  date: { icon: Calendar, description: 'Overdue first, then today and upcoming' },
  distance: { icon: Navigation, description: 'Nearest first' },
  site_name: { icon: ArrowDownAZ, description: 'A to Z' },
  status: { icon: CircleDot, description: 'Work under way first' }
}

export function SortSheet({ currentSortKey, onClose }: { currentSortKey: SortKey; onClose: () => void }): ReactElement {
  const { externalLinks, haptics } = useServices()
  const { setSortKey } = useListCriteria()
  const { permission, requestPosition } = useUserLocation()
  const hasPermission = permission === 'granted'

  function selectSortKey(sortKey: SortKey) {
    haptics.play('selection')
    setSortKey(sortKey)
    onClose()
  }

  return (
    <Sheet title="Sort by" onClose={onClose}>
      <View role="radiogroup" aria-label="Sort by">
        {SORT_KEYS.map(sortKey => (
          <OptionRow
            key={sortKey}
            title={SORT_LABELS[sortKey]}
            subtitle={SORT_OPTIONS[sortKey].description}
            leading={<Icon icon={SORT_OPTIONS[sortKey].icon} color="textSecondary" />}
            isSelected={sortKey === currentSortKey}
            isDisabled={sortKey === 'distance' && !hasPermission}
            onPress={() => selectSortKey(sortKey)}
          />
        ))}
      </View>
      {hasPermission ? null : (
        <Banner
          variant="card"
          tone="neutral"
          icon={MapPinOff}
          title="Location access is off"
          message="Sorting by distance needs it."
          action={
            permission === 'blocked'
              ? { label: 'Settings', onPress: () => void externalLinks.openSettings() }
              : { label: 'Allow', onPress: () => void requestPosition() }
          }
        />
      )}
    </Sheet>
  )
}
