import { COLORS } from '@placard/core'

const LIGHT_PALETTE = {
  ...COLORS.light,
  land: '#EBEEF2',
  institution: '#E7E8F1',
  park: '#CFE6CF',
  sand: '#EEEADB',
  water: '#B9D5EE',
  waterLabel: '#2F5C8F',
  building: '#D9DEE7',
  road: '#FFFFFF',
  roadCasing: '#D5DAE3',
  highway: '#FCF3DC',
  parcelOutline: '#A9B2C2',
  pinOutline: '#FFFFFF',
  cluster: COLORS.light.header,
  onCluster: COLORS.light.onHeader
}

export type MapPalette = typeof LIGHT_PALETTE

const DARK_PALETTE: MapPalette = {
  ...COLORS.dark,
  land: '#141A26',
  institution: '#191E2E',
  park: '#172C25',
  sand: '#24251F',
  water: '#15304F',
  waterLabel: '#8FB4E0',
  building: '#212A3B',
  road: '#2F3A4F',
  roadCasing: '#10151F',
  highway: '#464B58',
  parcelOutline: '#45526B',
  pinOutline: '#10151F',
  cluster: COLORS.dark.text,
  onCluster: COLORS.dark.background
}

export const MAP_PALETTES = { light: LIGHT_PALETTE, dark: DARK_PALETTE }

export type ColorScheme = keyof typeof MAP_PALETTES
