import { z } from 'zod'
import {
  allowBlank,
  checkboxSchema,
  createEmailSchema,
  createNumberSchema,
  createOptionalTextSchema,
  createTextSchema
} from '../fieldSchemas'

export const siteSchema = z
  .object({
    name: createTextSchema('the site name'),
    businessName: createOptionalTextSchema('the business name'),
    facilityId: createOptionalTextSchema('the facility ID'),
    cersId: createOptionalTextSchema('the CERS ID'),
    cersFacilityType: createOptionalTextSchema('the CERS facility type'),
    address: createTextSchema('the street address'),
    city: createOptionalTextSchema('the city'),
    state: createOptionalTextSchema('the state'),
    postalCode: createOptionalTextSchema('the ZIP code'),
    apn: createOptionalTextSchema('the parcel number'),
    lat: allowBlank(createNumberSchema('the latitude', { min: -90, max: 90 })),
    lon: allowBlank(createNumberSchema('the longitude', { min: -180, max: 180 })),
    contactName: createOptionalTextSchema('the contact’s name'),
    contactEmail: allowBlank(createEmailSchema('the contact’s email')),
    contactPhone: createOptionalTextSchema('the contact’s phone'),
    active: checkboxSchema
  })
  .refine(site => site.lat === null || site.lon !== null, {
    path: ['lon'],
    error: 'Enter the longitude too, or clear the latitude.'
  })
  .refine(site => site.lon === null || site.lat !== null, {
    path: ['lat'],
    error: 'Enter the latitude too, or clear the longitude.'
  })
  .refine(site => site.contactName || !(site.contactEmail || site.contactPhone), {
    path: ['contactName'],
    error: 'Enter the contact’s name.'
  })
