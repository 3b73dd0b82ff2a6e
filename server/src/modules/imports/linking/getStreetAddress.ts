import { normalizeAddress } from '@placard/core'

const UNIT_SUFFIX = / (\d+(st|nd|rd|th)? (fl|floor)|apt|bldg|fl|floor|rm|room|space|spc|ste|unit)( .*)?$/

/** The normalized address without its unit: "500 California Street, 2nd Floor" becomes "500 california st". */
export function getStreetAddress(address: string): string {
  const [firstLine = ''] = address.split(',')
  return normalizeAddress(firstLine.replace(/#\s*\S+/, '')).replace(UNIT_SUFFIX, '')
}
