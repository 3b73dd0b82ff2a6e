import type { Href } from 'expo-router'

export const INSPECTION_TABS = ['overview', 'violations', 'notes', 'fields'] as const
export type InspectionTab = (typeof INSPECTION_TABS)[number]

/**
 * Why the violation editor opens: `add` from a library row, after which Save returns to the inspection; `cite_again`
 * to carry over an open violation's text; `fix` to highlight what blocks completion. Otherwise Save only goes back.
 */
export type EditorMode = 'add' | 'cite_again' | 'fix'

export function getInspectionHref(id: string, tab: InspectionTab): Href {
  return { pathname: '/inspections/[id]', params: { id, tab } }
}

export function getViolationHref(id: string, libraryItemId: string, mode?: EditorMode): Href {
  return { pathname: '/inspections/[id]/violations/[libraryItemId]', params: { id, libraryItemId, mode } }
}

export function getPhotoHref(id: string, photoId: string): Href {
  return { pathname: '/inspections/[id]/photos/[photoId]', params: { id, photoId } }
}
