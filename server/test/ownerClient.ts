import { randomUUID } from 'node:crypto'
import { eq } from 'drizzle-orm'
import sharp from 'sharp'
import { notifications, type Inspection } from '../src/database/schema'
import { deliverNotification } from '../src/modules/notifications/deliverNotification'
import { createJpeg } from './factories'
import type { TestServer } from './testServer'

/** Requests a page as a browser that is not signed in. */
export async function requestPage(server: TestServer, path: string, headers: Record<string, string> = {}) {
  const response = await server.app.request(path, { headers: { Accept: 'text/html', ...headers } })
  return { status: response.status, html: await response.text() }
}

export async function postProof(server: TestServer, proofPath: string, statement: string, photos: Uint8Array[] = []) {
  const body = new FormData()
  body.set('statement', statement)
  for (const photo of photos)
    body.append('photos', new File([new Uint8Array(photo)], 'photo.jpg', { type: 'image/jpeg' }))
  return server.app.request(proofPath, { method: 'POST', body })
}

export async function createGeotaggedJpeg(): Promise<Buffer> {
  return sharp(await createJpeg())
    .withExif({
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '38/1 30/1 0/1', GPSLongitudeRef: 'W', GPSLongitude: '121/1 30/1 0/1' }
    })
    .toBuffer()
}

export function listNotifications({ database }: TestServer, inspection: Pick<Inspection, 'id'>) {
  return database.select().from(notifications).where(eq(notifications.inspectionId, inspection.id))
}

/** Makes one delivery attempt for each notification of `inspection`, as the worker does. */
export async function attemptDeliveries(server: TestServer, inspection: Pick<Inspection, 'id'>) {
  const rows = await listNotifications(server, inspection)
  return Promise.all(
    rows.map(({ id }) => deliverNotification(server, { notificationId: id, deliveryId: randomUUID() }))
  )
}
