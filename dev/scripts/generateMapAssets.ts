// Writes the map's glyphs and sprite to assets/map. Run it after changing the map's fonts, icons or colors.
import { readFile, writeFile } from 'node:fs/promises'
import { createRequire } from 'node:module'
import path from 'node:path'
import { promisify } from 'node:util'
import sharp from 'sharp'

import type { PinStatus } from '../../src/domain/ports/MapView'
import { MAP_PALETTES } from '../../src/infrastructure/map/style/palette'

type GlyphRange = { font: Buffer; start: number; end: number }
type IconNode = [tagName: string, attributes: Record<string, string>][]
type SpriteImage = { name: string; markup: string }

const OUTPUT_DIRECTORY = 'assets/map'
const FONT_PATHS = {
  regular: 'node_modules/@expo-google-fonts/public-sans/400Regular/PublicSans_400Regular.ttf',
  bold: 'node_modules/@expo-google-fonts/public-sans/600SemiBold/PublicSans_600SemiBold.ttf'
}
/** Basic Latin with Latin-1, Latin Extended, and General Punctuation. */
const GLYPH_RANGE_STARTS = [0, 256, 8192]

const PIN_ICON_NAMES: Record<PinStatus, string> = {
  assigned: 'circle-dashed',
  in_progress: 'circle-dot',
  completed: 'check',
  submitted: 'send',
  reassigned: 'arrow-left-right'
}
const IMAGE_SIZE = 24
const IMAGE_GAP = 2
const PIXEL_RATIO = 2

const requireFromRoot = createRequire(path.resolve('package.json'))

async function writeGlyphs(): Promise<void> {
  const renderRange = promisify<GlyphRange, Buffer>(requireFromRoot('fontnik').range)
  for (const [weight, fontPath] of Object.entries(FONT_PATHS)) {
    const font = await readFile(fontPath)
    for (const start of GLYPH_RANGE_STARTS) {
      await writeFile(
        `${OUTPUT_DIRECTORY}/${weight}-${start}.bin`,
        await renderRange({ font, start, end: start + 255 })
      )
    }
  }
}

/** The icon's React component needs React Native, so its node array is read from the module's text. */
async function renderLucideIcon(iconName: string, color: string): Promise<string> {
  const source = await readFile(`node_modules/lucide-react-native/dist/esm/icons/${iconName}.mjs`, 'utf8')
  const nodeLiteral = /node: (\[.*?\])(?:,\s+aliases|\s+};)/s.exec(source)?.[1] ?? ''
  const nodes: IconNode = JSON.parse(nodeLiteral.replace(/(\w+): /g, '"$1": '))
  const elements = nodes.map(([tagName, attributes]) => {
    const attributeMarkup = Object.entries(attributes).map(([name, value]) => `${name}="${value}"`)

    return `<${tagName} ${attributeMarkup.join(' ')}/>`
  })

  return `<g fill="none" stroke="${color}" stroke-width="2.4" stroke-linecap="round" stroke-linejoin="round">${elements.join('')}</g>`
}

async function listSpriteImages(): Promise<SpriteImage[]> {
  const arrowPath = 'M12 17V7M9 10l3-3 3 3'
  const images = [{ name: 'arrow', markup: `<path d="${arrowPath}" fill="none" stroke="#8792A6" stroke-width="1.2"/>` }]
  for (const [colorScheme, palette] of Object.entries(MAP_PALETTES)) {
    images.push({
      name: `shield-${colorScheme}`,
      markup: `<rect x=".5" y="4.5" width="23" height="15" rx="3" fill="${palette.surface}" stroke="${palette.inputBorder}"/>`
    })
    for (const [status, iconName] of Object.entries(PIN_ICON_NAMES)) {
      images.push({ name: `${status}-${colorScheme}`, markup: await renderLucideIcon(iconName, palette.onAccent) })
    }
  }

  return images
}

async function writeSprite(): Promise<void> {
  const images = await listSpriteImages()
  const step = IMAGE_SIZE + IMAGE_GAP
  const groups = images.map(({ markup }, index) => `<g transform="translate(${index * step} 0)">${markup}</g>`)
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${images.length * step}" height="${IMAGE_SIZE}">${groups.join('')}</svg>`
  const size = IMAGE_SIZE * PIXEL_RATIO
  const entries = images.map(({ name }, index) => [
    name,
    { x: index * step * PIXEL_RATIO, y: 0, width: size, height: size, pixelRatio: PIXEL_RATIO }
  ])

  const png = await sharp(Buffer.from(svg), { density: 72 * PIXEL_RATIO })
    .png()
    .toBuffer()
  await writeFile(`${OUTPUT_DIRECTORY}/sprite-image.bin`, png)
  await writeFile(`${OUTPUT_DIRECTORY}/sprite-index.bin`, JSON.stringify(Object.fromEntries(entries)))
}

void Promise.all([writeGlyphs(), writeSprite()])
