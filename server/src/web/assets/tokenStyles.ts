import { COLORS, MIN_TOUCH_TARGET, RADII, SPACING, TEXT_STYLES } from '@placard/core'

const ROOT_FONT_SIZE = 16

function declareProperties<Value>(
  prefix: string,
  tokens: Record<string, Value>,
  formatValue: (value: Value) => string
): string {
  return Object.entries(tokens)
    .map(([name, value]) => `--${prefix}-${name.replaceAll(/[A-Z]/g, '-$&').toLowerCase()}: ${formatValue(value)};`)
    .join('\n')
}

function formatFont(style: { fontSize: number; lineHeight: number; fontWeight: number }): string {
  return `${style.fontWeight} ${style.fontSize / ROOT_FONT_SIZE}rem/${style.lineHeight / ROOT_FONT_SIZE}rem var(--font-family)`
}

/** Core's tokens as custom properties: `--color-text-secondary`, `--space-lg`, `--radius-control`, `--font-heading`. */
export const TOKEN_CSS = /* css */ `
:root {
  color-scheme: light dark;
  --font-family: 'Public Sans Variable', system-ui, sans-serif;
  --touch-target: ${MIN_TOUCH_TARGET}px;
  ${declareProperties('color', COLORS.light, String)}
  ${declareProperties('space', SPACING, size => `${size}px`)}
  ${declareProperties('radius', RADII, size => `${size}px`)}
  ${declareProperties('font', TEXT_STYLES, formatFont)}
}
@media screen and (prefers-color-scheme: dark) {
  :root { ${declareProperties('color', COLORS.dark, String)} }
}
`
