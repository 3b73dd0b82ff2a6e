import { Hono } from 'hono'
import { compress } from 'hono/compress'
import { cors } from 'hono/cors'
import { createApi } from './createApi'
import type { Dependencies } from './dependencies'
import { ApiError } from './errors'
import { handleError } from './handleError'
import { logRequests } from './logRequests'
import { createAssetRoutes } from './web/assets'
import { createBackOfficeRoutes } from './web/backOffice/createBackOfficeRoutes'
import { createOwnerReportRoutes } from './web/ownerReport/ownerReportRoutes'
import { createPortalRoutes } from './web/portal/portalRoutes'
import { createSetPasswordRoutes } from './web/signIn/setPasswordRoutes'
import { createSignInRoutes } from './web/signIn/signInRoutes'

export function createApp(dependencies: Dependencies): Hono {
  const { config, logger } = dependencies
  const app = new Hono()

  app.use(logRequests(logger))
  if (config.corsOrigins.length > 0)
    app.use(cors({ origin: config.corsOrigins, exposeHeaders: ['X-Request-Id'], maxAge: 600 }))
  // Otherwise iOS writes API responses to its URL cache, where sign-out cannot delete them.
  app.get('*', async (context, next) => {
    await next()
    if (!context.res.headers.has('Cache-Control')) context.res.headers.set('Cache-Control', 'no-store')
  })
  // Uploads are answered in a few bytes, which compression would only delay.
  app.get('*', compress())

  app.route('/', createApi(dependencies))
  app.route('/assets', createAssetRoutes())
  app.route('/auth/sign-in', createSignInRoutes(dependencies))
  app.route('/auth/set-password', createSetPasswordRoutes(dependencies))
  app.route('/admin', createBackOfficeRoutes(dependencies))
  app.route('/portal', createPortalRoutes(dependencies))
  app.route('/reports', createOwnerReportRoutes(dependencies))

  app.onError((error, context) => handleError(logger, error, context))
  app.notFound(context =>
    handleError(logger, new ApiError('not_found', `No route matches this ${context.req.method} request`), context)
  )
  return app
}
