import { Hono } from 'hono'
import { except } from 'hono/combine'
import { csrf } from 'hono/csrf'
import { trimTrailingSlash } from 'hono/trailing-slash'
import { limitBodySize } from '../../apiRouter'
import type { Dependencies } from '../../dependencies'
import { createPageSecurityHeaders } from '../assets'
import type { BackOfficeEnv } from './context'
import { fieldRoutes } from './fields/fieldRoutes'
import { libraryRoutes } from './library/libraryRoutes'
import { createPersonRoutes } from './people/personRoutes'
import { createScheduleRoutes } from './schedules/scheduleRoutes'
import { requireAdministrator } from './session/requireAdministrator'
import { createSessionRoutes } from './session/sessionRoutes'
import { settingsRoutes } from './settings/settingsRoutes'
import { typeRoutes } from './types/typeRoutes'

/** These stream their body through `receiveUpload`, which has its own size limit. */
const UPLOAD_PATHS = ['/admin/map/basemap', '/admin/import']

/** Mount at `/admin`. */
export function createBackOfficeRoutes(dependencies: Dependencies): Hono<BackOfficeEnv> {
  return new Hono<BackOfficeEnv>()
    .use(trimTrailingSlash(), createPageSecurityHeaders(), csrf({ origin: dependencies.config.publicUrl }))
    .use(except(UPLOAD_PATHS, limitBodySize()))
    .route('/', createSessionRoutes(dependencies))
    .use(requireAdministrator(dependencies))
    .route('/schedules', createScheduleRoutes(dependencies))
    .route('/library', libraryRoutes)
    .route('/types', typeRoutes)
    .route('/fields', fieldRoutes)
    .route('/people', createPersonRoutes(dependencies))
    .route('/settings', settingsRoutes)
}
