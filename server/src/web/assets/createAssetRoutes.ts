import { Hono } from 'hono'
import { findAsset } from './assetRegistry'

/** Mount at `/assets`. */
export function createAssetRoutes(): Hono {
  return new Hono().get('/:contentHash/:fileName', context => {
    const asset = findAsset(context.req.path)
    if (!asset) return context.notFound()
    return context.body(asset.content, 200, {
      'Content-Type': asset.contentType,
      'Cache-Control': 'public, max-age=31536000, immutable',
      'X-Content-Type-Options': 'nosniff'
    })
  })
}
