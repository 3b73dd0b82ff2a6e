import type { Bounds } from '@placard/core'
import { and, eq, max, min } from 'drizzle-orm'
import { z } from 'zod'
import { sites } from '../../../database/schema'
import { getFirstRow } from '../../../database/sqlHelpers'
import type { BackOfficeContext } from '../context'
import { createNumberSchema } from '../fieldSchemas'

/** Keeps the outermost sites off the edge of the screen, and gives a single site an area. */
const MARGIN_DEGREES = 0.005

const LONGITUDE_RANGE = { min: -180, max: 180 }
const LATITUDE_RANGE = { min: -90, max: 90 }

export const mapAreaSchema: z.ZodType<Bounds> = z
  .object({
    west: createNumberSchema('the west edge', LONGITUDE_RANGE),
    south: createNumberSchema('the south edge', LATITUDE_RANGE),
    east: createNumberSchema('the east edge', LONGITUDE_RANGE),
    north: createNumberSchema('the north edge', LATITUDE_RANGE)
  })
  .refine(area => area.west < area.east, { path: ['east'], error: 'The east edge must be greater than the west edge.' })
  .refine(area => area.south < area.north, {
    path: ['north'],
    error: 'The north edge must be greater than the south edge.'
  })
  .transform(({ west, south, east, north }): Bounds => [west, south, east, north])

function addMargin(degrees: number, direction: 1 | -1, limit: number): number {
  return Math.max(-limit, Math.min(limit, Number((degrees + direction * MARGIN_DEGREES).toFixed(4))))
}

/** Undefined when no active site has coordinates. */
export async function findSiteBounds({ var: { database, agency } }: BackOfficeContext): Promise<Bounds | undefined> {
  const { west, south, east, north } = getFirstRow(
    await database
      .select({ west: min(sites.lon), south: min(sites.lat), east: max(sites.lon), north: max(sites.lat) })
      .from(sites)
      .where(and(eq(sites.agencyId, agency.id), eq(sites.active, true)))
  )
  if (west === null || south === null || east === null || north === null) return undefined
  return [addMargin(west, -1, 180), addMargin(south, -1, 90), addMargin(east, 1, 180), addMargin(north, 1, 90)]
}
