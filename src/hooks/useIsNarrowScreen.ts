import { useWindowDimensions } from 'react-native'

const MIN_REGULAR_WIDTH = 375

/** True on a small phone, where headers use shorter or smaller text. */
export function useIsNarrowScreen(): boolean {
  return useWindowDimensions().width < MIN_REGULAR_WIDTH
}
