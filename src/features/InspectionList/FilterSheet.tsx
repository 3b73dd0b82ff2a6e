import { formatCount, INSPECTION_STATUSES, SPACING } from '@placard/core'
import xor from 'lodash/xor'
import type { LucideIcon } from 'lucide-react-native'
import Check from 'lucide-react-native/icons/check'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/Button'
import { Chip } from '@/components/Chip'
import { DateField } from '@/components/DateField'
import { Row } from '@/components/Row'
import { SectionLabel } from '@/components/SectionLabel'
import { Sheet } from '@/components/Sheet'
import { STATUS_APPEARANCES } from '@/constants/statusAppearance'
import { useInspectionSummaries } from '@/hooks/useInspectionSummaries'
import { useSettings } from '@/hooks/useSettings'
import { useToday } from '@/hooks/useToday'

import { countActiveFilters, DATE_PRESET_LABELS, DATE_PRESETS, type DateRange, EMPTY_FILTER } from './listCriteria'
import { useListCriteria } from './ListCriteriaProvider'
import { filterInspections } from './selectInspections'

/** Each choice applies at once, to the list and the map. */
export function FilterSheet({ onClose }: { onClose: () => void }): ReactElement {
  const settings = useSettings()
  const { filter, updateFilter } = useListCriteria()
  const { data: allInspections = [] } = useInspectionSummaries()
  const matchCount = filterInspections(allInspections, filter, useToday()).length

  // A retired type or a deactivated inspector stays on offer while an inspection still refers to it.
  const referencedIds = new Set(allInspections.flatMap(({ typeId, assignedUserId }) => [typeId, assignedUserId]))
  const isOffered = ({ id, active }: { id: string; active: boolean }) => active || referencedIds.has(id)
  const updateRange = (changes: Partial<DateRange>) =>
    updateFilter({ customRange: { ...filter.customRange, ...changes } })

  return (
    <Sheet
      title="Filters"
      subtitle="They apply to the list and the map."
      onClose={onClose}
      footer={
        <Row isWrapping>
          <Button
            label="Clear"
            variant="secondary"
            isExpandedWhenAlone
            isDisabled={countActiveFilters(filter) === 0}
            onPress={() => updateFilter(EMPTY_FILTER)}
          />
          <Button label={`Show ${formatCount(matchCount, 'inspection')}`} isExpanded onPress={onClose} />
        </Row>
      }
    >
      <MultipleChoice
        label="Status"
        options={INSPECTION_STATUSES.map(status => ({ value: status, ...STATUS_APPEARANCES[status] }))}
        values={filter.statuses}
        onChange={statuses => updateFilter({ statuses })}
      />
      <MultipleChoice
        label="Type"
        options={settings?.inspectionTypes.filter(isOffered).map(({ id, name }) => ({ value: id, label: name })) ?? []}
        values={filter.typeIds}
        onChange={typeIds => updateFilter({ typeIds })}
      />
      <ChipGroup label="Scheduled date" role="radiogroup">
        {DATE_PRESETS.map(datePreset => (
          <Chip
            key={datePreset}
            role="radio"
            label={DATE_PRESET_LABELS[datePreset]}
            isSelected={datePreset === filter.datePreset}
            onPress={() => updateFilter({ datePreset })}
          />
        ))}
      </ChipGroup>
      {filter.datePreset === 'custom' ? (
        <>
          <DateField
            label="From"
            value={filter.customRange.from}
            maximumDate={filter.customRange.to ?? undefined}
            onChange={from => updateRange({ from })}
            onClear={() => updateRange({ from: null })}
          />
          <DateField
            label="To"
            value={filter.customRange.to}
            minimumDate={filter.customRange.from ?? undefined}
            onChange={to => updateRange({ to })}
            onClear={() => updateRange({ to: null })}
          />
        </>
      ) : null}
      {settings?.user.role === 'supervisor' ? (
        <MultipleChoice
          label="Inspector"
          options={settings.inspectors
            .filter(isOffered)
            .map(({ id, displayName }) => ({ value: id, label: displayName }))}
          values={filter.assigneeIds}
          onChange={assigneeIds => updateFilter({ assigneeIds })}
        />
      ) : null}
    </Sheet>
  )
}

type MultipleChoiceProps<Value> = {
  label: string
  options: { value: Value; label: string; icon?: LucideIcon }[]
  values: Value[]
  onChange: (values: Value[]) => void
}

function MultipleChoice<Value extends string>({
  label,
  options,
  values,
  onChange
}: MultipleChoiceProps<Value>): ReactElement {
  return (
    <ChipGroup label={label} role="group">
      {options.map(option => (
        <Chip
          key={option.value}
          role="checkbox"
          label={option.label}
          icon={option.icon ?? (values.includes(option.value) ? Check : undefined)}
          isSelected={values.includes(option.value)}
          onPress={() => onChange(xor(values, [option.value]))}
        />
      ))}
    </ChipGroup>
  )
}

type ChipGroupProps = { label: string; role: 'group' | 'radiogroup'; children: ReactNode }

function ChipGroup({ label, role, children }: ChipGroupProps): ReactElement {
  return (
    <View>
      <SectionLabel label={label} />
      <Row role={role} aria-label={label} isWrapping style={styles.chips}>
        {children}
      </Row>
    </View>
  )
}

// A chip's target extends 6 pt above and below it, so the visible gap is 12 pt both ways.
const styles = StyleSheet.create({ chips: { columnGap: SPACING.md, marginTop: 2, rowGap: 0 } })
