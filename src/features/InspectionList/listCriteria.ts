import { addDays, type InspectionStatus } from '@placard/core'

export const SORT_KEYS = ['date', 'distance', 'site_name', 'status'] as const
export type SortKey = (typeof SORT_KEYS)[number]

export const DATE_PRESETS = ['any', 'today', 'this_week', 'next_30_days', 'custom'] as const
export type DatePreset = (typeof DATE_PRESETS)[number]

/** Inclusive `YYYY-MM-DD` bounds. Null leaves that end open. */
export type DateRange = { from: string | null; to: string | null }

/** An empty list matches every inspection. */
export type InspectionFilter = {
  statuses: InspectionStatus[]
  typeIds: string[]
  assigneeIds: string[]
  /** Stored instead of its dates, so that "This week" still means this week at the next launch. */
  datePreset: DatePreset
  customRange: DateRange
}

export type ListCriteria = { sortKey: SortKey; filter: InspectionFilter }

const OPEN_RANGE: DateRange = { from: null, to: null }

export const EMPTY_FILTER: InspectionFilter = {
  statuses: [],
  typeIds: [],
  assigneeIds: [],
  datePreset: 'any',
  customRange: OPEN_RANGE
}

export const DEFAULT_CRITERIA: ListCriteria = { sortKey: 'date', filter: EMPTY_FILTER }

export const SORT_LABELS: Record<SortKey, string> = {
  date: 'Date',
  distance: 'Distance',
  site_name: 'Site name',
  status: 'Status'
}

export const DATE_PRESET_LABELS: Record<DatePreset, string> = {
  any: 'Any date',
  today: 'Today',
  this_week: 'This week',
  next_30_days: 'Next 30 days',
  custom: 'Choose dates'
}

export function getDateRange({ datePreset, customRange }: InspectionFilter, today: string): DateRange {
  switch (datePreset) {
    case 'any':
      return OPEN_RANGE
    case 'today':
      return { from: today, to: today }
    case 'this_week': {
      const daysSinceMonday = (new Date(today).getUTCDay() + 6) % 7
      return { from: addDays(today, -daysSinceMonday), to: addDays(today, 6 - daysSinceMonday) }
    }
    case 'next_30_days':
      return { from: today, to: addDays(today, 30) }
    case 'custom':
      return customRange
  }
}

export function hasDateFilter({ datePreset, customRange }: InspectionFilter): boolean {
  return datePreset === 'custom' ? Boolean(customRange.from ?? customRange.to) : datePreset !== 'any'
}

export function countActiveFilters(filter: InspectionFilter): number {
  return filter.statuses.length + filter.typeIds.length + filter.assigneeIds.length + Number(hasDateFilter(filter))
}
