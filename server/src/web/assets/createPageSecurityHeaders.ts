import type { MiddlewareHandler } from 'hono'
import { secureHeaders } from 'hono/secure-headers'

type PageSecurityOptions = {
  /** Origins that a form redirects to, such as `placard:`. Browsers apply `form-action` to that redirect too. */
  formActionSources?: string[]
}

/** Security headers for HTML pages. The policy refuses inline scripts, styles and `style` attributes. */
export function createPageSecurityHeaders(options: PageSecurityOptions = {}): MiddlewareHandler {
  const { formActionSources = [] } = options
  return secureHeaders({
    contentSecurityPolicy: {
      defaultSrc: ["'self'"],
      imgSrc: ["'self'", 'data:'],
      objectSrc: ["'none'"],
      baseUri: ["'none'"],
      frameAncestors: ["'none'"],
      formAction: ["'self'", ...formActionSources]
    },
    // A sign-in popup reports its result through `window.opener`, which this header would clear.
    crossOriginOpenerPolicy: formActionSources.length === 0,
    // With `no-referrer`, browsers post `Origin: null`, which fails the CSRF check.
    referrerPolicy: 'same-origin',
    xFrameOptions: 'DENY'
  })
}
