import { type SQL, sql } from 'drizzle-orm'
import type { JSX } from 'hono/jsx/jsx-runtime'
import type { Database } from '../../../database/connection'
import { parcels, type Site } from '../../../database/schema'

const MAX_DRAWN_PARCEL_COUNT = 400
const ASPECT_RATIO = 4 / 3
/** In Web Mercator metres, around the selected parcel. */
const MARGIN = 60

type ParcelMapProps = { database: Database; agencyId: string } & Pick<Site, 'parcelId' | 'lat' | 'lon'>

/** SVG coordinates in Web Mercator metres from the centre of the drawing. */
type Shape = { isSelected: boolean; path: string; halfHeight: number; pointX: number | null; pointY: number | null }

function selectShapes({ agencyId, parcelId, lat, lon }: ParcelMapProps): SQL {
  return sql`
    with subject as (
      select point, ST_Envelope(ST_Transform(coalesce((select geometry from ${parcels} where id = ${parcelId}), point), 3857)) as box
      from ST_SetSRID(ST_MakePoint(${lon}::float8, ${lat}::float8), 4326) as point
    ), frame as (
      select ST_Transform(point, 3857) as point, ST_Centroid(box) as centre,
        greatest(ST_YMax(box) - ST_YMin(box), (ST_XMax(box) - ST_XMin(box)) / ${ASPECT_RATIO}::float8) * 0.6 + ${MARGIN} as half_height
      from subject
    )
    select id is not distinct from ${parcelId}::uuid as "isSelected", half_height as "halfHeight",
      ST_X(point) - ST_X(centre) as "pointX", ST_Y(centre) - ST_Y(point) as "pointY",
      ST_AsSVG(ST_Translate(ST_Transform(geometry, 3857), -ST_X(centre), -ST_Y(centre)), 0, 1) as path
    from frame, lateral (
      select id, geometry from ${parcels}
      where agency_id = ${agencyId}
        and geometry && ST_Transform(ST_Expand(centre, half_height * ${ASPECT_RATIO}::float8, half_height), 4326)
      order by id = ${parcelId} desc, ST_Distance(ST_Envelope(geometry), ST_Transform(centre, 4326))
      limit ${MAX_DRAWN_PARCEL_COUNT}
    ) as nearby
    order by 1`
}

/** Draws the parcel, or else the coordinates, among the neighboring parcels. Draws nothing where there are none. */
export async function ParcelMap(props: ParcelMapProps): Promise<JSX.Element> {
  const { rows: shapes } = await props.database.execute<Shape>(selectShapes(props))
  if (!shapes[0]) return <></>
  const { halfHeight, pointX, pointY } = shapes[0]
  const halfWidth = halfHeight * ASPECT_RATIO
  return (
    <svg
      class="parcel-map"
      viewBox={`${-halfWidth} ${-halfHeight} ${2 * halfWidth} ${2 * halfHeight}`}
      role="img"
      aria-label="The location among neighboring parcels, north up"
    >
      {shapes.map(shape => (
        <path class={shape.isSelected ? 'selected' : undefined} d={shape.path} />
      ))}
      {pointX !== null && pointY !== null && <circle cx={pointX} cy={pointY} r={halfHeight / 20} />}
    </svg>
  )
}
