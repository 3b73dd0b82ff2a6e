import { getCalendarDate } from '@placard/core'
import type { MiddlewareHandler } from 'hono'
import type { Dependencies } from '../../../dependencies'
import type { BackOfficeEnv } from '../context'
import { requestSignIn } from './sessionRoutes'
import { findWebSession } from './webSessions'

export function requireAdministrator(dependencies: Dependencies): MiddlewareHandler<BackOfficeEnv> {
  return async (context, next) => {
    const session = await findWebSession(dependencies, context)
    if (!session) return requestSignIn(context)
    context.set('database', dependencies.database)
    context.set('user', session.user)
    context.set('agency', session.agency)
    context.set('today', getCalendarDate(dependencies.clock.now(), session.agency.timeZone))
    context.header('Cache-Control', 'no-store')
    return next()
  }
}
