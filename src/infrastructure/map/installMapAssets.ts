import { Asset } from 'expo-asset'
import { Directory, File, Paths } from 'expo-file-system'
import range from 'lodash/range'

import { MAP_ASSET_MODULES } from './style/assets'
import { FONTS } from './style/resources'

const GLYPH_RANGE_NAMES = range(0, 0x10000, 256).map(start => `${start}-${start + 255}.pbf`)

/**
 * MapLibre Native draws no symbol of a tile until every glyph range that the tile uses has loaded. An empty file is
 * a valid range, so one label in another script cannot remove the rest.
 */
function createEmptyGlyphRanges(directory: Directory): void {
  for (const font of Object.values(FONTS)) {
    new Directory(directory, font).create({ intermediates: true })
    for (const rangeName of GLYPH_RANGE_NAMES) {
      new File(directory, font, rangeName).create()
    }
  }
}

/**
 * Copies the glyphs and the sprite to the documents directory, where MapLibre can load them by a URL template, and
 * returns the URL of their directory. The copy is repeated only when the app ships different assets.
 */
export async function installMapAssets(): Promise<string> {
  const directory = new Directory(Paths.document, 'map-assets')
  const manifestFile = new File(directory, 'manifest.txt')
  const assets = Object.entries(MAP_ASSET_MODULES).map(([path, module]) => ({ path, asset: Asset.fromModule(module) }))
  const manifest = assets.map(({ path, asset }) => `${path} ${asset.hash}`).join('\n')

  if (!manifestFile.exists || (await manifestFile.text()) !== manifest) {
    if (directory.exists) {
      directory.delete()
    }
    createEmptyGlyphRanges(directory)
    for (const { path, asset } of assets) {
      const { localUri, uri } = await asset.downloadAsync()
      await new File(localUri ?? uri).copy(new File(directory, path), { overwrite: true })
    }
    // Written last, so that an interrupted copy starts again.
    manifestFile.write(manifest)
  }

  return directory.uri.replace(/\/$/, '')
}
