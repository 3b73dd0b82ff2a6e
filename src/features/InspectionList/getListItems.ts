import groupBy from 'lodash/groupBy'

import { STATUS_APPEARANCES } from '@/constants/statusAppearance'

import type { SortKey } from './listCriteria'
import { STATUS_SORT_ORDER, type VisibleInspection } from './selectInspections'

export type ListItem =
  | { kind: 'header'; title: string; count: number; isUrgent: boolean }
  | { kind: 'inspection'; inspection: VisibleInspection }

type Section = { title: string; inspections?: VisibleInspection[]; isUrgent?: boolean }

export function isOverdue({ scheduledDate, status }: VisibleInspection, today: string): boolean {
  return scheduledDate < today && status !== 'submitted'
}

/** Flattens the sorted inspections into list items, with section headers when they are sorted by date or status. */
export function getListItems(inspections: VisibleInspection[], sortKey: SortKey, today: string): ListItem[] {
  if (sortKey === 'date') return getDateSections(inspections, today).flatMap(getSectionItems)
  if (sortKey === 'status') return getStatusSections(inspections).flatMap(getSectionItems)
  return inspections.map(createInspectionItem)
}

function getDateSections(inspections: VisibleInspection[], today: string): Section[] {
  const groups = groupBy(inspections, inspection => {
    if (inspection.scheduledDate === today) return 'today'
    if (inspection.status === 'submitted') return 'submitted'
    return isOverdue(inspection, today) ? 'overdue' : 'upcoming'
  })
  return [
    { title: 'Overdue', inspections: groups.overdue, isUrgent: true },
    { title: 'Today', inspections: groups.today },
    { title: 'Upcoming', inspections: groups.upcoming },
    { title: 'Recently submitted', inspections: groups.submitted?.reverse() }
  ]
}

function getStatusSections(inspections: VisibleInspection[]): Section[] {
  const groups = groupBy(inspections, 'status')
  return STATUS_SORT_ORDER.map(status => ({ title: STATUS_APPEARANCES[status].label, inspections: groups[status] }))
}

function getSectionItems({ title, inspections, isUrgent = false }: Section): ListItem[] {
  if (!inspections) return []
  return [{ kind: 'header', title, count: inspections.length, isUrgent }, ...inspections.map(createInspectionItem)]
}

function createInspectionItem(inspection: VisibleInspection): ListItem {
  return { kind: 'inspection', inspection }
}
