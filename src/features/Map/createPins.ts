import minBy from 'lodash/minBy'

import type { LonLat, MapPin } from '@/domain/ports/MapView'
import { STATUS_SORT_ORDER, type VisibleInspection } from '@/features/InspectionList/selectInspections'

/** Five decimal places are about a meter. No zoom could separate pins that are closer. */
const GROUPING_PRECISION = 5

/** `pin.id` is the id of the first inspection's site. */
export type InspectionPin = { pin: MapPin; inspections: VisibleInspection[] }

export function toLonLat({ lat, lon }: { lat: number | null; lon: number | null }): LonLat | undefined {
  return lat === null || lon === null ? undefined : [lon, lat]
}

/** One pin per position, colored by the status that sorts first. Keeps the order of `inspections`. */
export function createPins(inspections: VisibleInspection[]): InspectionPin[] {
  const groups = new Map<string, { id: string; coordinates: LonLat; inspections: VisibleInspection[] }>()
  for (const inspection of inspections) {
    const coordinates = toLonLat(inspection.site)
    if (!coordinates) continue
    const key = coordinates.map(degrees => degrees.toFixed(GROUPING_PRECISION)).join()
    const group = groups.get(key) ?? { id: inspection.site.id, coordinates, inspections: [] }
    group.inspections.push(inspection)
    groups.set(key, group)
  }

  return [...groups.values()].map(({ id, coordinates, inspections: pinInspections }) => ({
    pin: {
      id,
      coordinates,
      status: minBy(pinInspections, ({ status }) => STATUS_SORT_ORDER.indexOf(status))?.status ?? 'assigned',
      inspectionCount: pinInspections.length
    },
    inspections: pinInspections
  }))
}
