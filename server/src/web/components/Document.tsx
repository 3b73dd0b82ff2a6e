import { COLORS } from '@placard/core'
import { raw } from 'hono/html'
import type { Child } from 'hono/jsx'
import type { JSX } from 'hono/jsx/jsx-runtime'
import type { Asset } from '../assets'
import { BASE_STYLESHEET } from '../assets/baseStylesheet'
import { MARK_IMAGE } from '../assets/mark'

type DocumentProps = {
  title: string
  stylesheets?: Asset[]
  /** Search engines are kept out unless this is set. */
  isIndexable?: boolean
  head?: Child
  children: Child
}

export function Document({ title, stylesheets = [], isIndexable, head, children }: DocumentProps): JSX.Element {
  return (
    <>
      {raw('<!doctype html>')}
      <html lang="en">
        <head>
          <meta charset="utf-8" />
          <meta name="viewport" content="width=device-width, initial-scale=1" />
          <meta name="theme-color" content={COLORS.light.header} />
          {!isIndexable && <meta name="robots" content="noindex" />}
          <title>{title}</title>
          <link rel="icon" type="image/svg+xml" href={MARK_IMAGE.url} />
          {[BASE_STYLESHEET, ...stylesheets].map(stylesheet => (
            <link rel="stylesheet" href={stylesheet.url} />
          ))}
          {head}
        </head>
        <body>{children}</body>
      </html>
    </>
  )
}
