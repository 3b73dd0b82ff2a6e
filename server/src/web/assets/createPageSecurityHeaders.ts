import type { MiddlewareHandler } from 'hono'
import { secureHeaders } from 'hono/secure-headers'

/**
 * Security headers for HTML pages. The content security policy refuses inline scripts and styles, `style` attributes
 * included. Browsers also apply `form-action` to the redirect after a post, so a form that redirects to another origin
 * lists it in `formActionSources`, such as `placard:` or `http://localhost:8082`.
 */
export function createPageSecurityHeaders(options: { formActionSources?: string[] } = {}): MiddlewareHandler {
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
