import type { components } from '@/types/api'

type Schemas = components['schemas']

export type AddressMatch = Schemas['AddressMatch']
export type AddressPointCollection = Schemas['AddressPointCollection']
export type ParcelCollection = Schemas['ParcelCollection']
export type ParcelFeature = Schemas['ParcelFeature']
