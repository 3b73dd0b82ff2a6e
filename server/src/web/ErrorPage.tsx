import type { JSX } from 'hono/jsx/jsx-runtime'
import { CardPage, LinkButton } from './components'

type Wording = { title: string; description: string }

const WORDING_BY_STATUS: Record<number, Wording> = {
  403: { title: 'You can’t do that here', description: 'Go back, reload the page and try again.' },
  404: {
    title: 'Page not found',
    description: 'Check the address. If you followed a link, it may no longer be valid.'
  },
  413: { title: 'That is too large to send', description: 'Go back and try again with less text or a smaller file.' },
  429: { title: 'Too many requests', description: 'Wait a few minutes, then try again.' }
}
const REQUEST_FAULT: Wording = { title: 'That didn’t work', description: 'Go back, reload the page and try again.' }
const SERVER_FAULT: Wording = {
  title: 'Something went wrong',
  description: 'The problem is on our side. Try again in a few minutes.'
}

export function ErrorPage({ status, path }: { status: number; path: string }): JSX.Element {
  return (
    <CardPage {...(WORDING_BY_STATUS[status] ?? (status < 500 ? REQUEST_FAULT : SERVER_FAULT))}>
      {path.startsWith('/admin/') && (
        <LinkButton href="/admin" variant="primary">
          Go to Overview
        </LinkButton>
      )}
    </CardPage>
  )
}
