import { type ErrorBoundaryProps, router } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import LifeBuoy from 'lucide-react-native/icons/life-buoy'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import type { ReactElement } from 'react'
import { ScrollView, StyleSheet } from 'react-native'

import { ColorSchemeProvider } from '@/components/ColorSchemeProvider'
import { EmptyState } from '@/components/EmptyState'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'

/** Replaces the app after a render error. It reads and writes no storage, so it cannot lose work or fail the same way. */
export function RecoveryScreen({ retry }: ErrorBoundaryProps): ReactElement {
  // A launch by link would otherwise return to the screen that failed.
  function reopenApp() {
    router.replace('/')
    void retry()
  }

  return (
    <ColorSchemeProvider>
      <StatusBar style="light" />
      <Screen>
        <ScreenHeader title="Placard" />
        <ScrollView contentContainerStyle={styles.content}>
          <EmptyState
            icon={LifeBuoy}
            tone="warning"
            title="Something went wrong"
            message="Everything you saved is still on this phone. If this keeps happening, leave the app installed and tell your administrator."
            action={{ label: 'Reopen Placard', variant: 'primary', icon: RefreshCw, onPress: reopenApp }}
          />
        </ScrollView>
      </Screen>
    </ColorSchemeProvider>
  )
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } })
