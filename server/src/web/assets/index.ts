export { type Asset, defineStylesheet } from './assetRegistry'
export { createAssetRoutes } from './createAssetRoutes'
export { createPageSecurityHeaders } from './createPageSecurityHeaders'
