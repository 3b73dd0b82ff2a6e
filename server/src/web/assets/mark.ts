import { COLORS, MARK } from '@placard/core'
import { defineAsset } from './assetRegistry'

export const MARK_IMAGE = defineAsset(
  'mark.svg',
  'image/svg+xml',
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${MARK.viewBox}">
    <path d="${MARK.diamondPath}" fill="${COLORS.light.brand}"/>
    <path d="${MARK.checkPath}" fill="none" stroke="${COLORS.light.header}" stroke-width="${MARK.checkStrokeWidth}"
      stroke-linecap="round" stroke-linejoin="round"/>
  </svg>`
)
