export { type Asset, defineAsset, defineStylesheet } from './assetRegistry'
export { createAssetRoutes } from './createAssetRoutes'
export { createPageSecurityHeaders } from './createPageSecurityHeaders'
