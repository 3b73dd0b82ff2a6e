import type { Child } from 'hono/jsx'
import type { JSX } from 'hono/jsx/jsx-runtime'
import { Document } from './Document'
import { Mark } from './Icon'

type CardPageProps = { title: string; description?: Child; children?: Child }

/** A complete document with one centred card, for sign-in and error pages. */
export function CardPage({ title, description, children }: CardPageProps): JSX.Element {
  return (
    <Document title={`${title} · Placard`}>
      <div class="card-page">
        <header class="card-page-brand">
          <Mark />
          Placard
        </header>
        <main class="card stack">
          <div class="stack-tight">
            <h1>{title}</h1>
            {description && <p class="secondary">{description}</p>}
          </div>
          {children}
        </main>
      </div>
    </Document>
  )
}
