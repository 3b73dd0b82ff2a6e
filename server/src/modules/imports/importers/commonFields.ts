import type { ImportField } from '../columnMapping'

export const FACILITY_ID_FIELD: ImportField = {
  key: 'facilityId',
  label: 'Facility ID',
  hint: 'Your permit or business number.',
  aliases: [
    'business id',
    'site id',
    'establishment id',
    'facility number',
    'permit number',
    'permit no',
    'permit',
    'license number',
    'license no',
    'license',
    'camis'
  ]
}

export const CERS_ID_FIELD: ImportField = { key: 'cersId', label: 'CERS ID', aliases: ['cers', 'cers number', 'ei id'] }

export const SITE_NAME_ALIASES = [
  'site name',
  'facility name',
  'dba name',
  'dba',
  'establishment name',
  'site',
  'facility',
  'establishment',
  'business name',
  'business'
]

export const ADDRESS_FIELD: ImportField = {
  key: 'address',
  label: 'Address',
  hint: 'One column, or its parts in order, such as number, street and street type.',
  aliases: [
    'street address',
    'site address',
    'facility address',
    'business address',
    'situs address',
    'situs addr',
    'situs',
    'site addr',
    'full address',
    'full addr',
    'address 1',
    'address line 1',
    'addr',
    'street'
  ],
  parts: [
    {
      aliases: [
        'number',
        'house number',
        'house no',
        'street number',
        'street no',
        'st num',
        'addr num',
        'add number',
        'address number',
        'addr housenumber',
        'from st'
      ],
      isRequired: true
    },
    { aliases: ['addr n sfx', 'add num suf', 'number suffix'] },
    { aliases: ['pre dir', 'dir pre', 'st pre dir', 'street direction', 'direction'] },
    { aliases: ['street name', 'st name', 'fea nme', 'addr street', 'street'], isRequired: true },
    { aliases: ['street type', 'st type', 'st pos typ', 'fea typ', 'street suffix', 'suffix'] },
    { aliases: ['post dir', 'dir suf', 'st pos dir'] }
  ]
}

export const CITY_FIELD: ImportField = {
  key: 'city',
  label: 'City',
  aliases: ['site city', 'facility city', 'business city', 'situs city', 'addr city', 'town', 'municipality']
}

export const APN_FIELD: ImportField = {
  key: 'apn',
  label: 'Parcel number',
  aliases: ['parcel no', 'parcel num', 'parcel id', 'assessor parcel number', 'blklot', 'ain', 'pin', 'parno', 'parcel']
}

export const COORDINATE_FIELDS: ImportField[] = [
  { key: 'latitude', label: 'Latitude', aliases: ['lat', 'facility latitude', 'business latitude'] },
  { key: 'longitude', label: 'Longitude', aliases: ['lon', 'lng', 'long', 'facility longitude', 'business longitude'] }
]

export const ACTIVE_FIELD: ImportField = { key: 'active', label: 'Active', hint: 'Yes or no.', aliases: ['is active'] }
