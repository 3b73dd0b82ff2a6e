import { formatCount } from '@placard/core'
import { Hono } from 'hono'
import type { Dependencies } from '../../../dependencies'
import { runSchedules } from '../../../modules/schedules/runSchedules'
import type { BackOfficeEnv } from '../context'
import { redirectWithNotice } from '../renderPage'
import { renderNewSchedules, saveNewSchedules } from './newSchedules'
import { deleteSchedule, renderScheduleEditor, saveSchedule } from './scheduleEditor'
import { renderSchedules } from './scheduleList'

export function createScheduleRoutes(dependencies: Dependencies): Hono<BackOfficeEnv> {
  return new Hono<BackOfficeEnv>()
    .get('/', renderSchedules)
    .post('/run', async context => {
      const createdCount = await runSchedules(dependencies, context.var.agency)
      const notice =
        createdCount === 0
          ? 'Everything that is due is already assigned.'
          : `Assigned ${formatCount(createdCount, 'inspection')}.`
      return redirectWithNotice(
        context,
        context.req.query('return') === 'overview' ? '/admin' : '/admin/schedules',
        notice
      )
    })
    .get('/new', context => renderNewSchedules(context))
    .post('/new', saveNewSchedules)
    .get('/:id/edit', context => renderScheduleEditor(context))
    .post('/:id/edit', saveSchedule)
    .post('/:id/delete', deleteSchedule)
}
