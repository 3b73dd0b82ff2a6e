import type { Child } from 'hono/jsx'
import type { JSX } from 'hono/jsx/jsx-runtime'

export function Card({ title, actions, children }: { title?: string; actions?: Child; children: Child }): JSX.Element {
  return (
    <section class="card stack">
      {title && (
        <div class="row row-spread">
          <h2>{title}</h2>
          {actions && <div class="row">{actions}</div>}
        </div>
      )}
      {children}
    </section>
  )
}

/** Entries whose value is null, undefined or an empty string are omitted. */
export function DescriptionList({ entries }: { entries: [label: string, value: Child][] }): JSX.Element | null {
  if (entries.length === 0) return null
  return (
    <dl class="description-list">
      {entries
        .filter(([, value]) => (value ?? '') !== '')
        .map(([label, value]) => (
          <div>
            <dt class="secondary">{label}</dt>
            <dd>{value}</dd>
          </div>
        ))}
    </dl>
  )
}
