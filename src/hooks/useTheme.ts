import { COLORS, type ColorTokens } from '@placard/core'
import { createContext, useContext } from 'react'
import { StyleSheet } from 'react-native'

export const ColorSchemeContext = createContext<keyof typeof COLORS>('light')

export function useColorSchemeName(): keyof typeof COLORS {
  return useContext(ColorSchemeContext)
}

export function useColors(): ColorTokens {
  return COLORS[useColorSchemeName()]
}

/** Builds the style sheet once per color scheme, and returns a hook that selects the current one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  getStyles: (colors: ColorTokens) => Styles & StyleSheet.NamedStyles<Styles>
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(getStyles(COLORS.light)),
    dark: StyleSheet.create(getStyles(COLORS.dark))
  }
  return function useStyles() {
    return stylesByScheme[useColorSchemeName()]
  }
}
