const LIGHT_COLORS = {
  background: '#F3F5F8',
  surface: '#FFFFFF',
  surfaceMuted: '#E9ECF2',
  header: '#222B3D',
  headerControl: '#3C4454',
  onHeader: '#FFFFFF',
  onHeaderSecondary: '#C3CAD8',
  text: '#1C2433',
  textSecondary: '#556074',
  border: '#D5DAE3',
  inputBorder: '#8792A6',
  accent: '#1D5BB0',
  accentTint: '#E2ECFA',
  onAccent: '#FFFFFF',
  warning: '#8A5200',
  warningTint: '#FDEFD2',
  completed: '#5B3FB0',
  completedTint: '#ECE6FB',
  success: '#17693A',
  successTint: '#DCF2E3',
  danger: '#B3261E',
  dangerTint: '#FCE4E2',
  brand: '#F5B83D'
}

export type ColorTokens = typeof LIGHT_COLORS

const DARK_COLORS: ColorTokens = {
  background: '#10151F',
  surface: '#1A2130',
  surfaceMuted: '#252E40',
  header: '#1A2130',
  headerControl: '#353C49',
  onHeader: '#FFFFFF',
  onHeaderSecondary: '#C3CAD8',
  text: '#EEF1F6',
  textSecondary: '#A5AFC2',
  border: '#323D52',
  inputBorder: '#8792A6',
  accent: '#8DB9F7',
  accentTint: '#1C3050',
  onAccent: '#10151F',
  warning: '#F5C162',
  warningTint: '#3A2C10',
  completed: '#C0AEF9',
  completedTint: '#2C2350',
  success: '#7BD69B',
  successTint: '#15341F',
  danger: '#FF9D94',
  dangerTint: '#431B18',
  brand: '#F5B83D'
}

export const COLORS = { light: LIGHT_COLORS, dark: DARK_COLORS }

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const

export const RADII = { badge: 4, control: 6, sheet: 14 } as const

export const MIN_TOUCH_TARGET = 48

export const TEXT_STYLES = {
  screenTitle: { fontSize: 28, lineHeight: 34, fontWeight: 700 },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: 700 },
  cardTitle: { fontSize: 17, lineHeight: 22, fontWeight: 600 },
  body: { fontSize: 16, lineHeight: 22, fontWeight: 400 },
  secondary: { fontSize: 14, lineHeight: 20, fontWeight: 400 },
  badge: { fontSize: 13, lineHeight: 16, fontWeight: 600 },
  sectionLabel: { fontSize: 12, lineHeight: 16, fontWeight: 700 }
} as const

/** The Placard mark, an amber diamond with a navy check, as SVG paths. The check is stroked with round caps and joins. */
export const MARK = {
  viewBox: '0 0 64 64',
  diamondPath:
    'M27.8 3.2a6 6 0 0 1 8.4 0l24.6 24.6a6 6 0 0 1 0 8.4L36.2 60.8a6 6 0 0 1-8.4 0L3.2 36.2a6 6 0 0 1 0-8.4z',
  checkPath: 'M20.5 32.5l8 8L44 24',
  checkStrokeWidth: 5.5
} as const
