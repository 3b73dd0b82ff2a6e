import { formatCount } from '@placard/core'
import { Tabs } from 'expo-router/js-tabs'
import ClipboardList from 'lucide-react-native/icons/clipboard-list'
import MapIcon from 'lucide-react-native/icons/map'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import type { ReactElement } from 'react'

import { countOutboxItems } from '@/database/queries/outbox'
import { usePhotoRecovery } from '@/features/InspectionDetail/evidence/usePhotoRecovery'
import { ListCriteriaProvider } from '@/features/InspectionList/ListCriteriaProvider'
import { useBasemapDownload } from '@/features/Map/useBasemap'
import { useLocalQuery } from '@/hooks/useLocalQuery'

import { TabBar } from './TabBar'

const MAX_BADGE_COUNT = 99

export function TabsLayout(): ReactElement {
  const { data: unsyncedCount = 0 } = useLocalQuery(['outboxItemCount'], countOutboxItems)
  // Here, so that the street map is on the phone before the Map tab is first opened without a signal.
  useBasemapDownload()
  usePhotoRecovery()

  return (
    <ListCriteriaProvider>
      <Tabs screenOptions={{ headerShown: false }} tabBar={props => <TabBar {...props} />}>
        <Tabs.Screen
          name="index"
          options={{
            title: 'Inspections',
            tabBarIcon: ({ color, size }) => <ClipboardList color={color} size={size} />
          }}
        />
        <Tabs.Screen
          name="map"
          options={{ title: 'Map', tabBarIcon: ({ color, size }) => <MapIcon color={color} size={size} /> }}
        />
        <Tabs.Screen
          name="sync"
          options={{
            title: 'Sync',
            tabBarIcon: ({ color, size }) => <RefreshCw color={color} size={size} />,
            tabBarBadge: unsyncedCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unsyncedCount,
            tabBarAccessibilityLabel:
              unsyncedCount > 0 ? `Sync, ${formatCount(unsyncedCount, 'change')} waiting` : 'Sync'
          }}
        />
      </Tabs>
    </ListCriteriaProvider>
  )
}
