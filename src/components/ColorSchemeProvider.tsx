import type { ReactElement, ReactNode } from 'react'
import { useColorScheme } from 'react-native'

import { ColorSchemeContext } from '@/hooks/useTheme'

/** Follows the system with one subscription, so that every component changes scheme in the same render. */
export function ColorSchemeProvider({ children }: { children: ReactNode }): ReactElement {
  return <ColorSchemeContext value={useColorScheme() === 'dark' ? 'dark' : 'light'}>{children}</ColorSchemeContext>
}
