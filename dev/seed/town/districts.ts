import type { Point } from './projection'

export type Street = { name: string; offset: number; isMajor?: boolean }

/** A block without parcels, identified by the street and the cross street at its lowest offsets. */
export type OpenSpace = { name: string; kind: 'park' | 'school' | 'cemetery'; street: string; crossStreet: string }

/** A grid in its own coordinates: cross streets lie at offsets of `u`, and streets at offsets of `v`, in meters. */
export type District = {
  name: string
  assessorBook: string
  firstHouseNumber: number
  lotWidthMeters: number
  /** The share of a lot's width and depth that its building spans. */
  buildingScale: number
  streets: Street[]
  crossStreets: Street[]
  openSpaces: OpenSpace[]
  toPoint: (u: number, v: number) => Point
}

const OLD_TOWN: District = {
  name: 'Old Town',
  assessorBook: '012',
  firstHouseNumber: 0,
  lotWidthMeters: 24,
  buildingScale: 0.7,
  streets: [
    { name: 'Railroad Ave', offset: -850, isMajor: true },
    { name: 'Depot St', offset: -755 },
    { name: 'Walnut St', offset: -665 },
    { name: 'Orchard St', offset: -580 },
    { name: 'Cedar Ave', offset: -490 },
    { name: 'Foundry St', offset: -390 },
    { name: 'Market St', offset: -285, isMajor: true },
    { name: 'Mill St', offset: -190 },
    { name: 'Canal St', offset: -100 }
  ],
  crossStreets: [
    { name: '1st St', offset: -800 },
    { name: '2nd St', offset: -650 },
    { name: 'Ferry St', offset: -480, isMajor: true },
    { name: '4th St', offset: -340 },
    { name: '5th St', offset: -170 },
    { name: 'Bridge St', offset: 0, isMajor: true },
    { name: '7th St', offset: 140 },
    { name: '8th St', offset: 320 },
    { name: 'Quarry Rd', offset: 470, isMajor: true },
    { name: '10th St', offset: 640 },
    { name: '11th St', offset: 800 }
  ],
  openSpaces: [
    { name: 'Courthouse Square', kind: 'park', street: 'Market St', crossStreet: '4th St' },
    { name: 'Millrace Park', kind: 'park', street: 'Mill St', crossStreet: '7th St' },
    { name: 'Pioneer Park', kind: 'park', street: 'Orchard St', crossStreet: 'Quarry Rd' },
    { name: 'Walnut Elementary', kind: 'school', street: 'Walnut St', crossStreet: '2nd St' }
  ],
  toPoint: (u, v) => [u, v]
}

const NORTHGATE: District = {
  name: 'Northgate',
  assessorBook: '027',
  firstHouseNumber: 1200,
  lotWidthMeters: 22,
  buildingScale: 0.58,
  streets: [
    { name: 'Levee Rd', offset: 100, isMajor: true },
    { name: 'Cannery Way', offset: 205 },
    { name: 'Heron Dr', offset: 300 },
    { name: 'Northgate Blvd', offset: 390, isMajor: true },
    { name: 'Tule Ln', offset: 480 },
    { name: 'Almond Dr', offset: 565 },
    { name: 'Vineyard Way', offset: 650 },
    { name: 'Foothill Rd', offset: 740 }
  ],
  crossStreets: [
    { name: 'Slough Rd', offset: -960 },
    { name: 'Egret St', offset: -810 },
    { name: 'Plover St', offset: -640 },
    { name: 'Ferry St', offset: -480, isMajor: true },
    { name: 'Teal St', offset: -330 },
    { name: 'Kestrel St', offset: -150 },
    { name: 'Bridge St', offset: 0, isMajor: true },
    { name: 'Quail St', offset: 170 },
    { name: 'Avocet St', offset: 310 },
    { name: 'Quarry Rd', offset: 470, isMajor: true },
    { name: 'Osprey St', offset: 640 },
    { name: 'Sandhill St', offset: 790 },
    { name: 'Granary Rd', offset: 960 }
  ],
  openSpaces: [
    { name: 'Heron Commons', kind: 'park', street: 'Heron Dr', crossStreet: 'Kestrel St' },
    { name: 'Almond Grove Park', kind: 'park', street: 'Almond Dr', crossStreet: 'Osprey St' },
    { name: 'Northgate Middle School', kind: 'school', street: 'Tule Ln', crossStreet: 'Quail St' },
    { name: 'Foothill Cemetery', kind: 'cemetery', street: 'Vineyard Way', crossStreet: 'Egret St' }
  ],
  toPoint: (u, v) => {
    const distanceFromLevee = v - 100
    return [u + distanceFromLevee ** 2 / 1900, v + (distanceFromLevee / 640) * 70 * Math.sin(u / 260)]
  }
}

export const HEIGHTS_CENTER: Point = [0, -940]

/** Concentric half circles: `u` is an angle in degrees, and `v` is a radius. */
const FALLS_HEIGHTS: District = {
  name: 'Falls Heights',
  assessorBook: '041',
  firstHouseNumber: 3000,
  lotWidthMeters: 23,
  buildingScale: 0.52,
  streets: [
    { name: 'Lakeview Cir', offset: 190 },
    { name: 'Madrone Dr', offset: 280 },
    { name: 'Manzanita Dr', offset: 370 },
    { name: 'Heights Pkwy', offset: 460, isMajor: true },
    { name: 'Toyon Dr', offset: 555 },
    { name: 'Skyline Dr', offset: 650 }
  ],
  crossStreets: [
    { name: 'Sunrise Way', offset: 0 },
    { name: 'Lupine Way', offset: 28 },
    { name: 'Poppy Way', offset: 60 },
    { name: 'Summit Rd', offset: 90, isMajor: true },
    { name: 'Sage Way', offset: 118 },
    { name: 'Yarrow Way', offset: 150 },
    { name: 'Sunset Way', offset: 180 }
  ],
  openSpaces: [{ name: 'Overlook Park', kind: 'park', street: 'Toyon Dr', crossStreet: 'Poppy Way' }],
  toPoint: (u, v) => {
    const angleRadians = (u * Math.PI) / 180
    return [HEIGHTS_CENTER[0] + v * Math.cos(angleRadians), HEIGHTS_CENTER[1] - v * Math.sin(angleRadians)]
  }
}

export const DISTRICTS = [OLD_TOWN, NORTHGATE, FALLS_HEIGHTS]
