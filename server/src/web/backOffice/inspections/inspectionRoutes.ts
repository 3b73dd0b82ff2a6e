import { and, eq } from 'drizzle-orm'
import { Hono } from 'hono'
import { inspections, photos } from '../../../database/schema'
import type { Dependencies } from '../../../dependencies'
import { getThumbnailKey, sendPhotoFile } from '../../../modules/photos/photoFiles'
import type { BackOfficeContext, BackOfficeEnv } from '../context'
import { loadRecord } from '../editors'
import { renderReassign, renderReschedule, saveCancellation, saveReassign, saveReschedule } from './inspectionChanges'
import { renderInspections } from './inspectionList'
import { renderInspection } from './inspectionPage'
import { renderNewInspection, saveNewInspection } from './newInspection'

async function sendPhoto({ database, mediaStore }: Dependencies, context: BackOfficeContext): Promise<Response> {
  const { remoteKey } = await loadRecord(context, (_, id) =>
    database
      .select({ remoteKey: photos.remoteKey })
      .from(photos)
      .innerJoin(inspections, eq(inspections.id, photos.inspectionId))
      .where(and(eq(inspections.agencyId, context.var.agency.id), eq(photos.id, id)))
  )
  return sendPhotoFile(
    context,
    mediaStore,
    context.req.query('size') === 'thumbnail' ? getThumbnailKey(remoteKey) : remoteKey
  )
}

export function createInspectionRoutes(dependencies: Dependencies): Hono<BackOfficeEnv> {
  return new Hono<BackOfficeEnv>()
    .get('/', renderInspections)
    .get('/new', context => renderNewInspection(context))
    .post('/new', saveNewInspection)
    .get('/photos/:id', context => sendPhoto(dependencies, context))
    .get('/:id', context => renderInspection(dependencies, context))
    .get('/:id/reschedule', context => renderReschedule(context))
    .post('/:id/reschedule', saveReschedule)
    .get('/:id/reassign', context => renderReassign(context))
    .post('/:id/reassign', saveReassign)
    .post('/:id/cancel', context => saveCancellation(context, dependencies.clock.now()))
}
