import { Hono } from 'hono'
import { except } from 'hono/combine'
import { csrf } from 'hono/csrf'
import { limitBodySize } from '../../apiRouter'
import type { Dependencies } from '../../dependencies'
import { createPageSecurityHeaders } from '../assets'
import type { BackOfficeEnv } from './context'
import { createExportRoutes } from './export/exportRoutes'
import { fieldRoutes } from './fields/fieldRoutes'
import { createImportRoutes } from './import/importRoutes'
import { createInspectionRoutes } from './inspections/inspectionRoutes'
import { libraryRoutes } from './library/libraryRoutes'
import { createMapRoutes } from './map/mapRoutes'
import { createNotificationRoutes } from './notifications/notificationRoutes'
import { renderOverview } from './overview/overviewPage'
import { createPersonRoutes } from './people/personRoutes'
import { UPLOAD_PATHS } from './receiveUpload'
import { createReportRoutes } from './reports/reportRoutes'
import { createScheduleRoutes } from './schedules/scheduleRoutes'
import { requireAdministrator } from './session/requireAdministrator'
import { createSessionRoutes } from './session/sessionRoutes'
import { settingsRoutes } from './settings/settingsRoutes'
import { siteRoutes } from './sites/siteRoutes'
import { typeRoutes } from './types/typeRoutes'
import { createViolationRoutes } from './violations/violationRoutes'

/** Mount at `/admin`. */
export function createBackOfficeRoutes(dependencies: Dependencies): Hono<BackOfficeEnv> {
  return new Hono<BackOfficeEnv>()
    .use(createPageSecurityHeaders(), csrf({ origin: dependencies.config.publicUrl }))
    .use(async (context, next) => (context.req.path === '/admin/' ? context.redirect('/admin') : next()))
    .use(except(UPLOAD_PATHS, limitBodySize()))
    .route('/', createSessionRoutes(dependencies))
    .use(requireAdministrator(dependencies))
    .get('/', renderOverview)
    .route('/inspections', createInspectionRoutes(dependencies))
    .route('/violations', createViolationRoutes(dependencies))
    .route('/sites', siteRoutes)
    .route('/notifications', createNotificationRoutes(dependencies))
    .route('/reports', createReportRoutes(dependencies))
    .route('/import', createImportRoutes(dependencies))
    .route('/export', createExportRoutes(dependencies))
    .route('/map', createMapRoutes(dependencies))
    .route('/schedules', createScheduleRoutes(dependencies))
    .route('/library', libraryRoutes)
    .route('/types', typeRoutes)
    .route('/fields', fieldRoutes)
    .route('/people', createPersonRoutes(dependencies))
    .route('/settings', settingsRoutes)
}
