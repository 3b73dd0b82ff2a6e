/** The USPS abbreviations of the common street types, directions and unit types. */
const ABBREVIATIONS = new Map(
  Object.entries({
    alley: 'aly',
    apartment: 'apt',
    av: 'ave',
    avenue: 'ave',
    boulevard: 'blvd',
    building: 'bldg',
    circle: 'cir',
    court: 'ct',
    drive: 'dr',
    east: 'e',
    expressway: 'expy',
    fort: 'ft',
    freeway: 'fwy',
    highway: 'hwy',
    lane: 'ln',
    mount: 'mt',
    north: 'n',
    northeast: 'ne',
    northwest: 'nw',
    parkway: 'pkwy',
    place: 'pl',
    plaza: 'plz',
    road: 'rd',
    route: 'rte',
    saint: 'st',
    south: 's',
    southeast: 'se',
    southwest: 'sw',
    square: 'sq',
    street: 'st',
    suite: 'ste',
    terrace: 'ter',
    trail: 'trl',
    west: 'w',
    wy: 'way',
    first: '1st',
    second: '2nd',
    third: '3rd',
    fourth: '4th',
    fifth: '5th',
    sixth: '6th',
    seventh: '7th',
    eighth: '8th',
    ninth: '9th',
    tenth: '10th'
  })
)

/**
 * The form in which addresses are compared: lower-case letters and digits in words separated by one space, without
 * accents or leading zeros, and abbreviated. "0418 N. O'Farrell Street" becomes "418 n ofarrell st".
 */
export function normalizeAddress(address: string): string {
  const words = address
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase()
    .match(/[\p{L}\p{N}]+/gu)

  return (words ?? []).map(word => ABBREVIATIONS.get(word) ?? word.replace(/^0+(?=\d)/, '')).join(' ')
}
