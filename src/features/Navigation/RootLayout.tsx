import { useFonts } from 'expo-font'
import { DarkTheme, DefaultTheme, Redirect, Stack, ThemeProvider } from 'expo-router'
import * as SplashScreen from 'expo-splash-screen'
import { StatusBar } from 'expo-status-bar'
import { type ReactElement, useEffect } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'

import { ColorSchemeProvider } from '@/components/ColorSchemeProvider'
import { ToastHost } from '@/components/Toast'
import { FONT_ASSETS } from '@/constants/theme'
import { SessionProvider } from '@/features/Session/SessionProvider'
import { useSession } from '@/hooks/useSession'
import { useColors, useColorSchemeName } from '@/hooks/useTheme'

void SplashScreen.preventAutoHideAsync()

export function RootLayout(): ReactElement {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ColorSchemeProvider>
          <StatusBar style="light" />
          <SessionProvider>
            <RootStack />
          </SessionProvider>
          <ToastHost />
        </ColorSchemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  )
}

/** The splash screen stays until the fonts and the stored session have loaded. */
function RootStack(): ReactElement | null {
  const { status } = useSession()
  const { background } = useColors()
  const baseTheme = useColorSchemeName() === 'dark' ? DarkTheme : DefaultTheme
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS)
  // After a font error the system font is still readable.
  const isLoaded = status !== 'restoring' && (areFontsLoaded || fontError !== null)

  useEffect(() => {
    if (isLoaded) void SplashScreen.hideAsync()
  }, [isLoaded])

  if (!isLoaded) return null
  return (
    <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}>
      <Stack
        // From iOS 26 a swipe anywhere goes back by default, which would interrupt a signature or a photo's pan.
        screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
        screenLayout={({ route, children }) =>
          route.name === 'sign-in' ? children : <SessionGuard>{children}</SessionGuard>
        }
      >
        <Stack.Protected guard={status === 'ready'}>
          <Stack.Screen name="(tabs)" />
        </Stack.Protected>
        <Stack.Protected guard={status !== 'ready'}>
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  )
}

/** Wraps every route but sign-in, so that a new route is guarded without being listed here. */
function SessionGuard({ children }: { children: ReactElement }): ReactElement {
  return useSession().status === 'ready' ? children : <Redirect href="/sign-in" />
}
