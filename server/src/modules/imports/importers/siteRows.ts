import { z } from 'zod'
import type { ImportField } from '../columnMapping'
import { RowError } from '../importErrors'
import type { ImportRow } from '../ImportRow'
import { type Coordinates, readCoordinates } from '../readGeometry'
import {
  ACTIVE_FIELD,
  ADDRESS_FIELD,
  APN_FIELD,
  CERS_ID_FIELD,
  CITY_FIELD,
  COORDINATE_FIELDS,
  FACILITY_ID_FIELD,
  SITE_NAME_ALIASES
} from './commonFields'

export const SITE_FIELDS: ImportField[] = [
  { key: 'name', label: 'Site name', aliases: SITE_NAME_ALIASES },
  { ...FACILITY_ID_FIELD, aliases: [...FACILITY_ID_FIELD.aliases, 'id'] },
  ADDRESS_FIELD,
  CITY_FIELD,
  { key: 'state', label: 'State', aliases: ['facility state', 'business state'] },
  { key: 'postalCode', label: 'ZIP code', aliases: ['zip', 'postcode', 'facility zip', 'business postal code'] },
  ...COORDINATE_FIELDS,
  APN_FIELD,
  { key: 'businessName', label: 'Business name', aliases: ['legal name', 'company name', 'company'] },
  CERS_ID_FIELD,
  { key: 'cersFacilityType', label: 'CERS facility type', aliases: [] },
  { key: 'ownerName', label: 'Owner’s name', aliases: ['owner', 'contact name', 'contact', 'operator name'] },
  { key: 'ownerEmail', label: 'Owner’s email', aliases: ['contact email', 'email', 'email address'] },
  { key: 'ownerPhone', label: 'Owner’s phone', aliases: ['contact phone', 'phone', 'phone number', 'telephone'] },
  ACTIVE_FIELD
]

type TextField =
  | 'name'
  | 'facilityId'
  | 'address'
  | 'city'
  | 'state'
  | 'postalCode'
  | 'apn'
  | 'businessName'
  | 'cersId'
  | 'cersFacilityType'
  | 'ownerName'
  | 'ownerEmail'
  | 'ownerPhone'

export type SiteValues = Partial<Record<TextField, string>> & { coordinates?: Coordinates; active?: boolean }

const emailSchema = z.email()

function readOwnerEmail(row: ImportRow): string | undefined {
  const email = row.getText('ownerEmail', 254)
  if (email && !emailSchema.safeParse(email).success) throw row.createError('ownerEmail', 'is not one email address.')
  return email
}

export function parseSiteRow(row: ImportRow): SiteValues {
  const facilityId = row.getIdentifier('facilityId')
  const values = {
    name: row.getText('name'),
    // Permit systems give 0 to every site that has no number yet.
    facilityId: facilityId === '0' ? undefined : facilityId,
    address: row.getText('address'),
    city: row.getText('city'),
    state: row.getText('state'),
    postalCode: row.getIdentifier('postalCode'),
    coordinates: readCoordinates(row),
    apn: row.getIdentifier('apn'),
    businessName: row.getText('businessName'),
    cersId: row.getIdentifier('cersId'),
    cersFacilityType: row.getText('cersFacilityType'),
    ownerName: row.getText('ownerName'),
    ownerEmail: readOwnerEmail(row),
    ownerPhone: row.getText('ownerPhone'),
    active: row.getBoolean('active')
  }
  if (!values.name && !values.facilityId && !values.cersId) throw new RowError('Site name is missing.')
  return values
}
