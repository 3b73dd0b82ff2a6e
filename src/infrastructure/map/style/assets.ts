import { FONTS } from './resources'

// Android turns a bundled `.png` into a drawable resource that has no file to copy, so the sprite's PNG is a `.bin`.
const SPRITE_IMAGE = require('../../../../assets/map/sprite-image.bin')
const SPRITE_INDEX = require('../../../../assets/map/sprite-index.bin')

/** Metro asset modules, by the path that MapLibre requests. `npm run generate:map-assets` writes the files. */
export const MAP_ASSET_MODULES: Record<string, number> = {
  'sprite.json': SPRITE_INDEX,
  'sprite.png': SPRITE_IMAGE,
  'sprite@2x.json': SPRITE_INDEX,
  'sprite@2x.png': SPRITE_IMAGE,
  [`${FONTS.regular}/0-255.pbf`]: require('../../../../assets/map/regular-0.bin'),
  [`${FONTS.regular}/256-511.pbf`]: require('../../../../assets/map/regular-256.bin'),
  [`${FONTS.regular}/8192-8447.pbf`]: require('../../../../assets/map/regular-8192.bin'),
  [`${FONTS.bold}/0-255.pbf`]: require('../../../../assets/map/bold-0.bin'),
  [`${FONTS.bold}/256-511.pbf`]: require('../../../../assets/map/bold-256.bin'),
  [`${FONTS.bold}/8192-8447.pbf`]: require('../../../../assets/map/bold-8192.bin')
}
