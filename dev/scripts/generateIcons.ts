import { mkdir } from 'node:fs/promises'
import path from 'node:path'

import { COLORS, MARK } from '@placard/core'
import sharp from 'sharp'

import { REPOSITORY_ROOT } from './paths'

const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, 'assets/icons')
const { brand, header } = COLORS.light

function drawMark(diamondColor: string, checkColor: string): string {
  return `<path d="${MARK.diamondPath}" fill="${diamondColor}"/>
    <path d="${MARK.checkPath}" fill="none" stroke="${checkColor}" stroke-width="${MARK.checkStrokeWidth}"
      stroke-linecap="round" stroke-linejoin="round"/>`
}

const COLOR_MARK = drawMark(brand, header)
// Android reads only the alpha channel of a monochrome icon, so the check is cut out.
const MONOCHROME_MARK = `<mask id="mark">${drawMark('white', 'black')}</mask><rect width="100%" height="100%" mask="url(#mark)"/>`

type Icon = { fileName: string; mark: string; size: number; markScale: number; background?: string }

// Android masks an adaptive icon to a circle of 61% of its width, and a splash icon to a circle too.
const ICONS: Icon[] = [
  { fileName: 'icon.png', mark: COLOR_MARK, size: 1024, markScale: 0.76, background: header },
  { fileName: 'adaptive-foreground.png', mark: COLOR_MARK, size: 1024, markScale: 0.52 },
  { fileName: 'adaptive-monochrome.png', mark: MONOCHROME_MARK, size: 1024, markScale: 0.52 },
  { fileName: 'splash.png', mark: COLOR_MARK, size: 1024, markScale: 0.8 },
  { fileName: 'favicon.png', mark: COLOR_MARK, size: 96, markScale: 1 }
]

async function writeIcon({ fileName, mark, size, markScale, background }: Icon): Promise<void> {
  const markSize = size * markScale
  const inset = (size - markSize) / 2
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}">
    <svg x="${inset}" y="${inset}" width="${markSize}" height="${markSize}" viewBox="${MARK.viewBox}">${mark}</svg>
  </svg>`

  await sharp(Buffer.from(svg))
    .flatten(background ? { background } : false)
    .png({ compressionLevel: 9 })
    .toFile(path.join(OUTPUT_DIRECTORY, fileName))
}

async function generateIcons(): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true })
  await Promise.all(ICONS.map(writeIcon))
}

void generateIcons()
