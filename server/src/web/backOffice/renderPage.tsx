import { deleteCookie, getCookie, setCookie } from 'hono/cookie'
import type { Child } from 'hono/jsx'
import type { ContentfulStatusCode } from 'hono/utils/http-status'
import { Menu } from 'lucide-static'
import type { Asset } from '../assets'
import { Document, Icon, Mark, Notice, PageHeader, type PageHeaderProps } from '../components'
import { BACK_OFFICE_STYLESHEET } from './backOfficeStylesheet'
import type { BackOfficeContext } from './context'
import { Navigation } from './Navigation'

const NOTICE_COOKIE = 'placard_notice'
const NOTICE_COOKIE_OPTIONS = { path: '/admin', httpOnly: true, sameSite: 'Lax' } as const
/** A percent-encoded character takes up to 9 bytes, and a cookie holds 4,096. */
const MAX_NOTICE_LENGTH = 400

export type PageOptions = PageHeaderProps & { stylesheets?: Asset[]; head?: Child; status?: ContentfulStatusCode }

export async function renderPage(context: BackOfficeContext, options: PageOptions, body: Child): Promise<Response> {
  const { stylesheets = [], head, status = 200, ...header } = options
  const { agency, user } = context.var
  const notice = getCookie(context, NOTICE_COOKIE)
  if (notice) deleteCookie(context, NOTICE_COOKIE, NOTICE_COOKIE_OPTIONS)
  return context.html(
    <Document title={`${header.title} · Placard`} stylesheets={[BACK_OFFICE_STYLESHEET, ...stylesheets]} head={head}>
      <div class="back-office">
        <header class="sidebar">
          <a class="button skip-link" href="#content">
            Skip to content
          </a>
          <a class="brand" href="/admin">
            <Mark />
            <span>
              <strong>Placard</strong>
              {agency.name}
            </span>
          </a>
          <button class="navigation-link menu-button" type="button" popovertarget="navigation">
            <Icon svg={Menu} />
            Menu
          </button>
          <Navigation requestPath={context.req.path} userName={user.displayName} />
        </header>
        <main id="content" class="content stack">
          <PageHeader {...header} />
          {notice && <Notice tone="success">{notice}</Notice>}
          {body}
        </main>
      </div>
    </Document>,
    status
  )
}

/** Ends a successful post. The next page shows `notice` once. */
export function redirectWithNotice(context: BackOfficeContext, url: string, notice: string): Response {
  setCookie(context, NOTICE_COOKIE, notice.slice(0, MAX_NOTICE_LENGTH).toWellFormed(), NOTICE_COOKIE_OPTIONS)
  return context.redirect(url, 303)
}
