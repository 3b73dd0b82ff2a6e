import { createHash } from 'node:crypto'

export type Asset = { url: string; contentType: string; content: string | Uint8Array<ArrayBuffer> }

const assetsByUrl = new Map<string, Asset>()

/** Call at module level. The URL contains a hash of `content`, so browsers can cache the asset indefinitely. */
export function defineAsset(fileName: string, contentType: string, content: Asset['content']): Asset {
  const contentHash = createHash('sha256').update(content).digest('hex').slice(0, 12)
  const asset = { url: `/assets/${contentHash}/${fileName}`, contentType, content }
  assetsByUrl.set(asset.url, asset)
  return asset
}

/** Stylesheets are TypeScript modules, so that they can use the design tokens and are part of the server bundle. */
export function defineStylesheet(name: string, css: string): Asset {
  return defineAsset(`${name}.css`, 'text/css; charset=utf-8', css)
}

export function findAsset(url: string): Asset | undefined {
  return assetsByUrl.get(url)
}
