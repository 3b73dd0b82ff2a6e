/** HTML that `html` has already escaped. */
export type Markup = { readonly source: string }

type Interpolation = Markup | Markup[] | string | number | false | null

const HTML_ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' }

function serializeInterpolation(value: Interpolation): string {
  if (value === null || value === false) return ''
  if (Array.isArray(value)) return value.map(serializeInterpolation).join('')
  if (typeof value === 'object') return value.source
  return String(value).replace(/[&<>"']/g, character => HTML_ENTITIES[character] ?? character)
}

/** A template tag that escapes every interpolated string. `null` and `false` produce nothing. */
export function html(literals: TemplateStringsArray, ...values: Interpolation[]): Markup {
  return { source: literals.map((literal, index) => literal + serializeInterpolation(values[index] ?? null)).join('') }
}

/** Returns a CSS string literal that cannot end its rule or the `style` element around it. */
export function quoteCssString(text: string): string {
  return `"${text.replace(/["\\<\n\r\f]/g, character => `\\${character.charCodeAt(0).toString(16)} `)}"`
}
