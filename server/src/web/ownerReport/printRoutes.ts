import { renderReport } from '@placard/core'
import { Hono, type Context } from 'hono'
import { secureHeaders } from 'hono/secure-headers'
import type { Dependencies } from '../../dependencies'
import { ApiError } from '../../errors'
import { getThumbnailKey, sendPhotoFile } from '../../modules/photos/photoFiles'
import { formatReport } from '../../modules/reports/formatReport'
import type { ReportEnv } from './context'

/** The printable report carries its stylesheet inline, which the policy of the other pages refuses. */
const printSecurityHeaders = secureHeaders({
  contentSecurityPolicy: { defaultSrc: ["'none'"], styleSrc: ["'unsafe-inline'"], imgSrc: ["'self'"] }
})

export function getReportPhotoPath(reportPath: string, photoId: string): string {
  return `${reportPath}/photos/${photoId}`
}

function getLinkedPhotoKey(context: Context<ReportEnv>): string {
  const { violations, inspection } = context.var.report
  const photoId = context.req.param('photoId')
  const photo = violations.flatMap(violation => violation.photos).find(candidate => candidate.id === photoId)
  if (!photo) throw new ApiError('not_found', `No violation of inspection ${inspection.id} links photo ${photoId}`)
  return photo.remoteKey
}

/** The printable report and its photos, whose metadata was removed at upload. */
export function createPrintRoutes({ mediaStore }: Dependencies): Hono<ReportEnv> {
  return new Hono<ReportEnv>()
    .get('/print', printSecurityHeaders, context => {
      const { report, reportPath } = context.var
      return context.html(renderReport(formatReport(report, photoId => getReportPhotoPath(reportPath, photoId))))
    })
    .get('/photos/:photoId', context => sendPhotoFile(context, mediaStore, getLinkedPhotoKey(context)))
    .get('/photos/:photoId/thumbnail', context =>
      sendPhotoFile(context, mediaStore, getThumbnailKey(getLinkedPhotoKey(context)))
    )
}
