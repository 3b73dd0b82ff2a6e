import { open } from 'node:fs/promises'
import type { Bounds } from '@placard/core'
import type { Feature } from 'geojson'
import GeoJSONVT from 'geojson-vt'
import mapValues from 'lodash/mapValues'
import range from 'lodash/range'
import { S2PMTilesWriter, TileType } from 's2-pmtiles'
import { FileWriter } from 's2-pmtiles/file'
import vtPbf from 'vt-pbf'
import type { Town } from './generateTown'
import { COUNTY_RADIUS_METERS, getBasemapLayers } from './getBasemapLayers'
import { getBounds, toPosition } from './projection'

const MAX_ZOOM = 15
const CENTER_ZOOM = 14
const HEADER_BOUNDS_OFFSET = 102

/** Writes the town as a PMTiles version 3 archive of vector tiles. */
export async function writeBasemap(town: Town, outputPath: string): Promise<void> {
  const layers = getBasemapLayers(town)
  const extent = COUNTY_RADIUS_METERS * 0.8
  const bounds = getBounds([
    toPosition([-extent, -extent]),
    toPosition([extent, extent]),
    toPosition([-extent, extent]),
    toPosition([extent, -extent])
  ])
  const [west, south, east, north] = bounds
  const writer = new S2PMTilesWriter(new FileWriter(outputPath), TileType.Pbf)

  for (const zoom of range(MAX_ZOOM + 1)) {
    const tileIndexes = mapValues(layers, features => createTileIndex(features, zoom))
    for (const x of range(getTileX(west, zoom), getTileX(east, zoom) + 1)) {
      for (const y of range(getTileY(north, zoom), getTileY(south, zoom) + 1)) {
        const tileLayers = mapValues(tileIndexes, tileIndex => tileIndex.getTile(zoom, x, y) ?? { features: [] })
        await writer.writeTileXYZ(zoom, x, y, vtPbf.fromGeojsonVt(tileLayers, { version: 2 }))
      }
    }
  }
  await writer.commit({
    name: 'Alder County',
    attribution: 'Alder County GIS',
    vector_layers: Object.keys(layers).map(id => ({ id, fields: {} }))
  })
  await writeHeaderBounds(outputPath, bounds)
}

function createTileIndex(features: Feature[], zoom: number): GeoJSONVT {
  const visibleFeatures = features.filter(
    ({ properties }) => zoom >= properties?.min_zoom && zoom <= (properties?.max_zoom ?? MAX_ZOOM)
  )
  return new GeoJSONVT({ type: 'FeatureCollection', features: visibleFeatures }, { maxZoom: MAX_ZOOM, indexMaxZoom: 0 })
}

function getTileX(lon: number, zoom: number): number {
  return Math.floor(((lon + 180) / 360) * 2 ** zoom)
}

function getTileY(lat: number, zoom: number): number {
  return Math.floor(((1 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / Math.PI) / 2) * 2 ** zoom)
}

/** s2-pmtiles leaves the header's bounds and center at zero, and MapLibre requests no tile outside the bounds. */
async function writeHeaderBounds(archivePath: string, bounds: Bounds): Promise<void> {
  const [west, south, east, north] = bounds
  const encodeDegrees = (values: number[]): Buffer =>
    Buffer.from(Int32Array.from(values, degrees => Math.round(degrees * 1e7)).buffer)
  const fields = Buffer.concat([
    encodeDegrees(bounds),
    Buffer.of(CENTER_ZOOM),
    encodeDegrees([(west + east) / 2, (south + north) / 2])
  ])
  const file = await open(archivePath, 'r+')
  try {
    await file.write(fields, 0, fields.length, HEADER_BOUNDS_OFFSET)
  } finally {
    await file.close()
  }
}
