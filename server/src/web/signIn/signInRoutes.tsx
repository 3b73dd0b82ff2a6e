import { Hono } from 'hono'
import { z } from 'zod'
import { limitBodySize } from '../../apiRouter'
import type { Dependencies } from '../../dependencies'
import { issueAuthorizationCode } from '../../modules/auth/authorizationCodes'
import { createPageSecurityHeaders } from '../assets'
import { CardPage } from '../components'
import { attemptSignIn, SignInPage } from './credentialsForm'

const DESCRIPTION = 'Use your agency account to open the Placard app.'

/** A custom scheme has no origin, so the content security policy names the scheme. */
function getFormActionSource(redirectUri: string): string {
  const { origin, protocol } = new URL(redirectUri)
  return origin === 'null' ? protocol : origin
}

/** The page that the app opens in the system browser: OAuth's authorization endpoint, with PKCE required. */
export function createSignInRoutes(dependencies: Dependencies): Hono {
  const { redirectUris } = dependencies.config
  const QuerySchema = z.object({
    redirect_uri: z.enum(redirectUris),
    state: z.string().min(1).max(500),
    code_challenge: z.string().regex(/^[\w-]{43}$/),
    code_challenge_method: z.literal('S256')
  })
  const router = new Hono()
  router.use(createPageSecurityHeaders({ formActionSources: redirectUris.map(getFormActionSource) }), limitBodySize())

  router.on(['GET', 'POST'], '/', async context => {
    const { data: query } = QuerySchema.safeParse(context.req.query())
    if (!query) {
      return context.html(
        <CardPage title="This sign-in link isn’t valid" description="Open the Placard app and sign in from there." />,
        400
      )
    }
    if (context.req.method !== 'POST') return context.html(<SignInPage description={DESCRIPTION} />)

    const { user, form, message, status } = await attemptSignIn(dependencies, context)
    if (!user) return context.html(<SignInPage description={DESCRIPTION} form={form} message={message} />, status)
    if (user.role === 'administrator') {
      const refusal = 'Administrators use the back office. The app is for inspectors and supervisors.'
      return context.html(<SignInPage description={DESCRIPTION} form={form} message={refusal} />, 403)
    }

    const code = await issueAuthorizationCode(dependencies, {
      userId: user.id,
      codeChallenge: query.code_challenge,
      redirectUri: query.redirect_uri
    })
    const redirectUrl = new URL(query.redirect_uri)
    redirectUrl.searchParams.set('code', code)
    redirectUrl.searchParams.set('state', query.state)
    return context.redirect(redirectUrl, 303)
  })

  return router
}
