import { AppState } from 'react-native'

import type { AppLifecycle } from '@/domain/ports/AppLifecycle'

// iOS's `inactive` counts as leaving: it is the only event before the user kills the app from the app switcher.
export const appLifecycle: AppLifecycle = {
  isInForeground: () => AppState.currentState !== 'background' && AppState.currentState !== 'inactive',
  subscribe: listener => {
    const subscription = AppState.addEventListener('change', state => listener(state === 'active'))

    return () => subscription.remove()
  }
}
