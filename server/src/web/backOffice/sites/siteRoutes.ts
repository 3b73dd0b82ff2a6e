import { Hono } from 'hono'
import type { BackOfficeEnv } from '../context'
import { siteEditorRoutes } from './siteEditor'
import { renderSites } from './siteList'
import { renderSite } from './sitePage'

export const siteRoutes = new Hono<BackOfficeEnv>()
  .get('/', renderSites)
  .route('/', siteEditorRoutes)
  .get('/:id', renderSite)
