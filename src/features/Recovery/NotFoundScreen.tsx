import { useRouter } from 'expo-router'
import Unlink from 'lucide-react-native/icons/unlink'
import type { ReactElement } from 'react'

import { EmptyState } from '@/components/EmptyState'
import { Screen, ScreenScrollView } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'

export function NotFoundScreen(): ReactElement {
  const router = useRouter()
  return (
    <Screen>
      <ScreenHeader title="Placard" />
      <ScreenScrollView>
        <EmptyState
          icon={Unlink}
          title="This link does not open anything"
          message="It may be incomplete or out of date."
          action={{ label: 'Go to inspections', onPress: () => router.replace('/') }}
        />
      </ScreenScrollView>
    </Screen>
  )
}
