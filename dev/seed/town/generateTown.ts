import type { Polygon } from 'geojson'
import range from 'lodash/range'
import { createRandom, type Random } from '../random'
import { DISTRICTS, type District, type OpenSpace, type Street } from './districts'
import {
  divideRange,
  getAdjacentPairs,
  interpolateNumber,
  toPolygon,
  toPosition,
  type Point,
  type Position
} from './projection'

export type Lot = { apn: string; address: string; outline: Polygon; building: Polygon; addressPosition: Position }
type OpenSpaceArea = OpenSpace & { outline: Polygon; center: Position }
export type Town = { lots: Lot[]; openSpaces: OpenSpaceArea[] }

type Interval = [from: number, to: number]
type Block = {
  district: District
  assessorPage: number
  firstHouseNumber: number
  streets: [Street, Street]
  u: Interval
  v: Interval
  lengthMeters: number
  openSpace: OpenSpace | undefined
}

const RANDOM_SEED = 418
const HOUSE_NUMBERS_PER_BLOCK = 100

/** A lot whose range of house numbers contains one of `requiredAddresses` takes that address. */
export function generateTown(requiredAddresses: string[]): Town {
  const random = createRandom(RANDOM_SEED)
  const requiredAddressSet = new Set(requiredAddresses)
  const blocks = DISTRICTS.flatMap(getBlocks)
  return {
    lots: blocks.filter(block => !block.openSpace).flatMap(block => divideBlock(random, block, requiredAddressSet)),
    openSpaces: blocks.flatMap(({ district, u, v, openSpace }) =>
      openSpace ? [{ ...openSpace, outline: getOutline(district, u, v, 8), center: getCenter(district, u, v) }] : []
    )
  }
}

function getBlocks(district: District): Block[] {
  return getAdjacentPairs(district.streets).flatMap(([lowStreet, highStreet], rowIndex) =>
    getAdjacentPairs(district.crossStreets).map(([lowCrossStreet, highCrossStreet], columnIndex): Block => {
      const middleV = (lowStreet.offset + highStreet.offset) / 2
      const [fromX, fromY] = district.toPoint(lowCrossStreet.offset, middleV)
      const [toX, toY] = district.toPoint(highCrossStreet.offset, middleV)
      const lengthMeters = Math.hypot(toX - fromX, toY - fromY)
      const unitsPerMeter = (highCrossStreet.offset - lowCrossStreet.offset) / lengthMeters
      return {
        district,
        assessorPage: rowIndex * district.crossStreets.length + columnIndex + 1,
        firstHouseNumber: district.firstHouseNumber + columnIndex * HOUSE_NUMBERS_PER_BLOCK,
        streets: [lowStreet, highStreet],
        u: [
          lowCrossStreet.offset + getSetbackMeters(lowCrossStreet) * unitsPerMeter,
          highCrossStreet.offset - getSetbackMeters(highCrossStreet) * unitsPerMeter
        ],
        v: [lowStreet.offset + getSetbackMeters(lowStreet), highStreet.offset - getSetbackMeters(highStreet)],
        lengthMeters,
        openSpace: district.openSpaces.find(
          ({ street, crossStreet }) => street === lowStreet.name && crossStreet === lowCrossStreet.name
        )
      }
    })
  )
}

function getSetbackMeters(street: Street): number {
  return street.isMajor ? 10 : 7
}

/** Both rows of lots use the same side boundaries, so that neighbors share vertices exactly in a curved block. */
function divideBlock(random: Random, block: Block, requiredAddresses: Set<string>): Lot[] {
  const { district } = block
  const lotCount = Math.round(block.lengthMeters / district.lotWidthMeters)
  const innerFractions = range(1, lotCount).map(index => (index + random.getFloat(-0.22, 0.22)) / lotCount)
  const frontages = getAdjacentPairs([0, ...innerFractions, 1])
  const rearV = interpolateNumber(...block.v, random.getFloat(0.44, 0.56))
  const rows = [
    { street: block.streets[0], parity: 0, frontV: block.v[0] },
    { street: block.streets[1], parity: 1, frontV: block.v[1] }
  ]

  return rows.flatMap(({ street, parity, frontV }) =>
    frontages.map((frontage, lotIndex): Lot => {
      const u = getSubinterval(block.u, frontage)
      const v: Interval = [frontV, rearV]
      const [fromNumber, toNumber] = frontage.map(fraction => Math.round(fraction * HOUSE_NUMBERS_PER_BLOCK))
      const addresses = range(fromNumber ?? 0, toNumber)
        .map(number => block.firstHouseNumber + number)
        .filter(houseNumber => houseNumber > 0 && houseNumber % 2 === parity)
        .map(houseNumber => `${houseNumber} ${street.name}`)
      const defaultAddress = random.pickItem(addresses)

      const width = district.buildingScale * random.getFloat(0.85, 1.2)
      const depth = district.buildingScale * random.getFloat(0.65, 1.1)
      const sideYard = (1 - width) * random.getFloat(0.3, 0.7)
      const frontYard = (1 - depth) * 0.3
      const buildingU = getSubinterval(u, [sideYard, sideYard + width])
      const buildingV = getSubinterval(v, [frontYard, frontYard + depth])

      return {
        apn: [district.assessorBook, padNumber(block.assessorPage), padNumber(parity * lotCount + lotIndex + 1)].join(
          '-'
        ),
        address: addresses.find(address => requiredAddresses.has(address)) ?? defaultAddress,
        outline: getOutline(district, u, v, 1),
        building: getOutline(district, buildingU, buildingV, 1),
        addressPosition: getCenter(district, buildingU, buildingV)
      }
    })
  )
}

function getSubinterval(interval: Interval, [fromFraction, toFraction]: Interval): Interval {
  return [interpolateNumber(...interval, fromFraction), interpolateNumber(...interval, toFraction)]
}

function getOutline(district: District, u: Interval, v: Interval, segmentCount: number): Polygon {
  const getEdge = (edgeV: number): Point[] =>
    divideRange(...u, segmentCount).map(edgeU => district.toPoint(edgeU, edgeV))
  return toPolygon([...getEdge(v[0]), ...getEdge(v[1]).reverse()])
}

function getCenter(district: District, u: Interval, v: Interval): Position {
  return toPosition(district.toPoint(interpolateNumber(...u, 0.5), interpolateNumber(...v, 0.5)))
}

function padNumber(number: number): string {
  return String(number).padStart(3, '0')
}
