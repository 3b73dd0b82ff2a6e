import { createRoute, z, type OpenAPIHono } from '@hono/zod-openapi'
import { MAX_PHOTO_BYTES } from '@placard/core'
import { and, eq } from 'drizzle-orm'
import { createApiRouter, limitBodySize } from '../../apiRouter'
import { BEARER_SECURITY, describeJson, ERROR_RESPONSES, IdSchema } from '../../apiSchemas'
import { inspections, photos } from '../../database/schema'
import type { Dependencies } from '../../dependencies'
import { ApiError } from '../../errors'
import type { AppUser } from '../auth/appUser'
import { requireAppUser } from '../auth/requireAppUser'
import { matchVisibleInspections } from '../inspections/conditions'
import { getThumbnailKey, sendPhotoFile } from './photoFiles'
import { PhotoUploadResultSchema, PhotoUploadSchema } from './schemas'
import { uploadPhoto } from './uploadPhoto'

const MULTIPART_OVERHEAD_BYTES = 16_000

const FILE_VARIANTS = [
  { path: '/photos/{id}', summary: 'Download a photo', getKey: (photoKey: string) => photoKey },
  { path: '/photos/{id}/thumbnail', summary: "Download a photo's thumbnail", getKey: getThumbnailKey }
]

async function getVisiblePhotoKey({ database }: Dependencies, user: AppUser, photoId: string): Promise<string> {
  const [photo] = await database
    .select({ remoteKey: photos.remoteKey })
    .from(photos)
    .innerJoin(inspections, eq(inspections.id, photos.inspectionId))
    .where(and(eq(photos.id, photoId), matchVisibleInspections(user)))
  if (!photo) throw new ApiError('not_found', `This user has no photo with id ${photoId}`)
  return photo.remoteKey
}

export function createPhotoRoutes(dependencies: Dependencies): OpenAPIHono {
  const router = createApiRouter()

  router.openapi(
    createRoute({
      method: 'post',
      path: '/photos',
      summary: 'Upload a photo, exactly once for its id',
      security: BEARER_SECURITY,
      middleware: [requireAppUser(dependencies), limitBodySize(MAX_PHOTO_BYTES + MULTIPART_OVERHEAD_BYTES)] as const,
      request: { body: { required: true, content: { 'multipart/form-data': { schema: PhotoUploadSchema } } } },
      responses: {
        200: describeJson(PhotoUploadResultSchema, 'Stored, now or by an earlier request'),
        ...ERROR_RESPONSES
      }
    }),
    async context =>
      context.json({ remoteKey: await uploadPhoto(dependencies, context.var.user, context.req.valid('form')) }, 200)
  )

  for (const { path, summary, getKey } of FILE_VARIANTS) {
    router.openapi(
      createRoute({
        method: 'get',
        path,
        summary,
        security: BEARER_SECURITY,
        middleware: [requireAppUser(dependencies)] as const,
        request: { params: z.object({ id: IdSchema }) },
        responses: {
          200: { description: 'The file', content: { 'image/jpeg': { schema: { type: 'string', format: 'binary' } } } },
          ...ERROR_RESPONSES
        }
      }),
      async context => {
        const photoKey = await getVisiblePhotoKey(dependencies, context.var.user, context.req.valid('param').id)
        return sendPhotoFile(context, dependencies.mediaStore, getKey(photoKey))
      }
    )
  }

  return router
}
