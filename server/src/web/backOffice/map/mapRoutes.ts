import { eq } from 'drizzle-orm'
import { Hono } from 'hono'
import { agencies } from '../../../database/schema'
import type { Dependencies } from '../../../dependencies'
import { ApiError } from '../../../errors'
import { importBasemap } from '../../../modules/geo/importBasemap'
import { parseForm } from '../../components'
import type { BackOfficeContext, BackOfficeEnv } from '../context'
import { receiveUpload } from '../receiveUpload'
import { redirectWithNotice } from '../renderPage'
import { findSiteBounds, mapAreaSchema } from './mapArea'
import { MAP_PATH, renderMapPage } from './mapPage'
import { renderParcel } from './parcelPage'

async function saveBasemap(dependencies: Dependencies, context: BackOfficeContext): Promise<Response> {
  const { mediaStore } = dependencies
  const renderError = (message: string) =>
    renderMapPage(context, { basemapForm: { values: {}, errors: { file: message } } })
  const { file } = await receiveUpload(context, mediaStore)
  if (!file) return renderError('Choose a basemap file.')
  try {
    await importBasemap(dependencies, { agencyId: context.var.agency.id, filePath: mediaStore.getPath(file.key) })
    return redirectWithNotice(context, MAP_PATH, 'Basemap saved. Phones can download it after their next sync.')
  } catch (error) {
    if (!(error instanceof ApiError && error.code === 'invalid_file')) throw error
    return await renderError(`${error.message}.`)
  } finally {
    await mediaStore.remove(file.key)
  }
}

async function saveMapArea(context: BackOfficeContext): Promise<Response> {
  const { database, agency } = context.var
  const { data, form } = await parseForm(context, mapAreaSchema)
  const fitsSites = form.values.intent === 'fit'
  const defaultBounds = fitsSites ? await findSiteBounds(context) : data
  if (!defaultBounds) {
    const errors = fitsSites ? { west: 'No site is on the map yet. Enter the edges yourself.' } : form.errors
    return renderMapPage(context, { areaForm: { ...form, errors } })
  }
  await database.update(agencies).set({ defaultBounds }).where(eq(agencies.id, agency.id))
  return redirectWithNotice(context, MAP_PATH, 'Saved the default map area.')
}

export function createMapRoutes(dependencies: Dependencies): Hono<BackOfficeEnv> {
  return new Hono<BackOfficeEnv>()
    .get('/', context => renderMapPage(context))
    .get('/parcels/:id', renderParcel)
    .post('/basemap', context => saveBasemap(dependencies, context))
    .post('/area', saveMapArea)
}
