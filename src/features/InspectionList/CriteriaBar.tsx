import { INSPECTION_STATUS_LABELS } from '@placard/core'
import without from 'lodash/without'
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down'
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal'
import X from 'lucide-react-native/icons/x'
import { memo, type ReactElement, useState } from 'react'
import { View } from 'react-native'

import { Chip, ChipBar } from '@/components/Chip'
import { CONTENT_COLUMN } from '@/constants/theme'
import type { Settings } from '@/domain/entities/records'
import { useSettings } from '@/hooks/useSettings'
import { useToday } from '@/hooks/useToday'
import { formatShortDate, joinParts } from '@/utils/format'

import { FilterSheet } from './FilterSheet'
import { DATE_PRESET_LABELS, hasDateFilter, type InspectionFilter, SORT_LABELS, type SortKey } from './listCriteria'
import { useListCriteria } from './ListCriteriaProvider'
import { SortSheet } from './SortSheet'

/** `removal` is the change to the filter that turns this one off. */
type ActiveFilter = { key: string; label: string; removal: Partial<InspectionFilter> }

/** The buttons that open the sort and filter sheets, then one removable chip per active filter. */
export const CriteriaBar = memo(function CriteriaBar({ sortKey }: { sortKey: SortKey }): ReactElement {
  const { filter, updateFilter } = useListCriteria()
  const activeFilters = getActiveFilters(filter, useSettings(), useToday())
  const [openSheet, setOpenSheet] = useState<'sort' | 'filter' | null>(null)

  return (
    <View style={CONTENT_COLUMN}>
      <ChipBar>
        <Chip
          label={SORT_LABELS[sortKey]}
          accessibilityLabel={`Sort by ${SORT_LABELS[sortKey]}`}
          icon={ArrowUpDown}
          onPress={() => setOpenSheet('sort')}
        />
        <Chip
          label={joinParts('Filters', activeFilters.length > 0 && String(activeFilters.length))}
          icon={SlidersHorizontal}
          isSelected={activeFilters.length > 0}
          onPress={() => setOpenSheet('filter')}
        />
        {activeFilters.map(({ key, label, removal }) => (
          <Chip
            key={key}
            label={label}
            accessibilityLabel={`Remove filter ${label}`}
            trailingIcon={X}
            onPress={() => updateFilter(removal)}
          />
        ))}
      </ChipBar>
      {openSheet === 'sort' ? <SortSheet currentSortKey={sortKey} onClose={() => setOpenSheet(null)} /> : null}
      {openSheet === 'filter' ? <FilterSheet onClose={() => setOpenSheet(null)} /> : null}
    </View>
  )
})

function getActiveFilters(filter: InspectionFilter, settings: Settings | undefined, today: string): ActiveFilter[] {
  const dateFilters: ActiveFilter[] = hasDateFilter(filter)
    ? [{ key: 'date', label: getDateLabel(filter, today), removal: { datePreset: 'any' } }]
    : []
  return [
    ...filter.statuses.map(status => ({
      key: status,
      label: INSPECTION_STATUS_LABELS[status],
      removal: { statuses: without(filter.statuses, status) }
    })),
    ...filter.typeIds.map(typeId => ({
      key: typeId,
      label: settings?.inspectionTypes.find(({ id }) => id === typeId)?.name ?? 'Type',
      removal: { typeIds: without(filter.typeIds, typeId) }
    })),
    ...dateFilters,
    ...filter.assigneeIds.map(assigneeId => ({
      key: assigneeId,
      label: settings?.inspectors.find(({ id }) => id === assigneeId)?.displayName ?? 'Inspector',
      removal: { assigneeIds: without(filter.assigneeIds, assigneeId) }
    }))
  ]
}

function getDateLabel({ datePreset, customRange }: InspectionFilter, today: string): string {
  if (datePreset !== 'custom') return DATE_PRESET_LABELS[datePreset]

  const [from, to] = [customRange.from, customRange.to].map(date => date && formatShortDate(date, today))
  if (from && to) return `${from} – ${to}`
  return from ? `From ${from}` : `Until ${to}`
}
