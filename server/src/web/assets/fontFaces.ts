import { readFileSync } from 'node:fs'
import { createRequire } from 'node:module'
import { defineAsset } from './assetRegistry'

const require = createRequire(import.meta.url)

function readFontPackageFile(path: string): Buffer<ArrayBuffer> {
  return readFileSync(require.resolve(`@fontsource-variable/public-sans/${path}`))
}

/** The font package's `@font-face` rules, with each font file served as an asset. */
export const FONT_FACE_CSS = readFontPackageFile('wght.css')
  .toString()
  .replaceAll(
    /\.\/files\/([\w-]+\.woff2)/g,
    (_, fileName: string) => defineAsset(fileName, 'font/woff2', readFontPackageFile(`files/${fileName}`)).url
  )
