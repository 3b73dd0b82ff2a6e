import { z } from '@hono/zod-openapi'
import { IdSchema, LatitudeSchema, LongitudeSchema } from '../../apiSchemas'

const DECIMAL = String.raw`-?\d+(\.\d+)?(e-?\d+)?`

export const BboxQuerySchema = z.object({
  bbox: z
    .string()
    .regex(new RegExp(`^${DECIMAL}(,${DECIMAL}){3}$`), 'Expected four numbers as west,south,east,north')
    .transform(text => text.split(',').map(Number))
    .pipe(z.tuple([LongitudeSchema, LatitudeSchema, LongitudeSchema, LatitudeSchema]))
    .refine(([west, south, east, north]) => west <= east && south <= north, 'Expected west <= east and south <= north')
    .openapi({
      type: 'string',
      description: 'West, south, east and north in WGS 84 degrees',
      example: '-121.7,39.04,-121.69,39.05'
    })
})

const ParcelFeatureSchema = z
  .object({
    type: z.literal('Feature'),
    geometry: z.object({
      type: z.literal('MultiPolygon'),
      coordinates: z.array(z.array(z.array(z.array(z.number()))))
    }),
    properties: z.object({
      id: IdSchema,
      apn: z.string(),
      address: z.string().openapi({ description: 'Empty when the parcel has none' }),
      sites: z
        .array(z.object({ id: IdSchema, name: z.string() }))
        .openapi({ description: 'The active sites on the parcel' })
    })
  })
  .openapi('ParcelFeature')

export const ParcelCollectionSchema = z
  .object({ type: z.literal('FeatureCollection'), features: z.array(ParcelFeatureSchema) })
  .openapi('ParcelCollection')

const AddressPointFeatureSchema = z.object({
  type: z.literal('Feature'),
  geometry: z.object({ type: z.literal('Point'), coordinates: z.array(z.number()) }),
  properties: z.object({ number: z.string().openapi({ description: 'The house number, or empty' }) })
})

export const AddressPointCollectionSchema = z
  .object({ type: z.literal('FeatureCollection'), features: z.array(AddressPointFeatureSchema) })
  .openapi('AddressPointCollection')

export const AddressMatchSchema = z
  .object({ address: z.string(), city: z.string().nullable(), lat: z.number(), lon: z.number() })
  .openapi('AddressMatch')

export type AddressMatch = z.infer<typeof AddressMatchSchema>
