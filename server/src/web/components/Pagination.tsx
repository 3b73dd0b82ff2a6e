import type { JSX } from 'hono/jsx/jsx-runtime'
import { LinkButton } from './Button'
import { formatNumber } from './formatting'
import { type Page, PAGE_SIZE } from './paging'

function getPageHref(url: string, pageNumber: number, fragment: string): string {
  const { pathname, searchParams } = new URL(url)
  searchParams.set('page', String(pageNumber))
  return `${pathname}?${searchParams.toString()}${fragment}`
}

type PaginationProps = {
  /** The request's URL. Its other query parameters are kept in the links. */
  url: string
  page: Page<unknown>
  /** Appended to the links, such as `#audit-trail`, when the list is not at the top of its page. */
  fragment?: string
}

export function Pagination({ url, page, fragment = '' }: PaginationProps): JSX.Element | null {
  const { pageNumber, hasNextPage, rows } = page
  if (pageNumber === 1 && !hasNextPage) return null
  const offset = (pageNumber - 1) * PAGE_SIZE
  return (
    <nav class="row row-spread" aria-label="Pages">
      <span class="secondary numeric">
        {rows.length > 0 && `Showing ${formatNumber(offset + 1)} to ${formatNumber(offset + rows.length)}`}
      </span>
      <div class="row">
        {pageNumber > 1 && (
          <LinkButton href={getPageHref(url, pageNumber - 1, fragment)} rel="prev">
            Previous
          </LinkButton>
        )}
        {hasNextPage && (
          <LinkButton href={getPageHref(url, pageNumber + 1, fragment)} rel="next">
            Next
          </LinkButton>
        )}
      </div>
    </nav>
  )
}
