import isEqual from 'lodash/isEqual'
import { useMemo, useState } from 'react'

import type { MapSite } from '@/database/queries/mapSites'
import type { AddressMatch, ParcelFeature } from '@/domain/entities/geo'
import type { MapSelection } from '@/domain/ports/MapView'

import type { InspectionPin } from './createPins'

type DetachedSelection = { kind: 'parcel'; parcel: ParcelFeature } | { kind: 'address'; match: AddressMatch }

/** A pin is held by a site's id, so that its card follows edits and closes when the pin leaves the map. */
type SelectionTarget = { kind: 'site'; siteId: string } | DetachedSelection

export type Selection = ({ kind: 'pin' } & InspectionPin) | DetachedSelection

export function findSitePin(pins: InspectionPin[], siteId: string): InspectionPin | undefined {
  return pins.find(({ inspections }) => inspections.some(({ site }) => site.id === siteId))
}

/** Condominium lots share one outline, and a press hits only the top one. The lot that has a site is preferred. */
export function findPressedParcel(parcels: ParcelFeature[], id: string): ParcelFeature | undefined {
  const pressed = parcels.find(({ properties }) => properties.id === id)
  if (!pressed || pressed.properties.sites.length > 0) return pressed

  return (
    parcels.find(other => other.properties.sites.length > 0 && isEqual(other.geometry, pressed.geometry)) ?? pressed
  )
}

function resolveTarget(target: SelectionTarget | undefined, pins: InspectionPin[]): Selection | undefined {
  if (target?.kind !== 'site') return target
  const inspectionPin = findSitePin(pins, target.siteId)

  return inspectionPin && { kind: 'pin', ...inspectionPin }
}

function getHighlight(selection: Selection, sites: MapSite[]): MapSelection {
  switch (selection.kind) {
    case 'pin':
      return { pin: selection.pin, parcelGeometry: sites.find(({ id }) => id === selection.pin.id)?.parcel?.geometry }
    case 'parcel':
      return { parcelGeometry: selection.parcel.geometry }
    case 'address':
      return { addressCoordinates: [selection.match.lon, selection.match.lat] }
  }
}

type MapSelectionState = {
  selection: Selection | undefined
  /** What the map emphasizes for `selection`. */
  highlight: MapSelection | undefined
  select: (target: SelectionTarget | undefined) => void
}

export function useMapSelection(pins: InspectionPin[], sites: MapSite[]): MapSelectionState {
  const [target, select] = useState<SelectionTarget>()

  return useMemo(() => {
    const selection = resolveTarget(target, pins)

    return { selection, highlight: selection && getHighlight(selection, sites), select }
  }, [target, pins, sites])
}
