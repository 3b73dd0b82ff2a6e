import { COLORS, type Colors } from '@placard/core'
import { StyleSheet, useColorScheme } from 'react-native'

export function useColorSchemeName(): 'light' | 'dark' {
  return useColorScheme() === 'dark' ? 'dark' : 'light'
}

export function useColors(): Colors {
  return COLORS[useColorSchemeName()]
}

/** Builds the style sheet once per color scheme, and returns a hook that selects the current one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  getStyles: (colors: Colors) => Styles & StyleSheet.NamedStyles<Styles>
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(getStyles(COLORS.light)),
    dark: StyleSheet.create(getStyles(COLORS.dark))
  }
  return function useStyles() {
    return stylesByScheme[useColorSchemeName()]
  }
}
