import isEqual from 'lodash/isEqual'
import { memo, type ReactElement } from 'react'
import { View } from 'react-native'

import { Chip, ChipBar } from '@/components/Chip'
import { CONTENT_COLUMN } from '@/constants/theme'
import { createStyles } from '@/hooks/useTheme'
import { formatNumber } from '@/utils/format'

import type { LibraryFilter } from './useLibraryItems'

type LibraryChipsProps = {
  totalCount: number
  categories: string[]
  filter: LibraryFilter
  onChange: (filter: LibraryFilter) => void
}

export const LibraryChips = memo(function LibraryChips({
  totalCount,
  categories,
  filter,
  onChange
}: LibraryChipsProps): ReactElement {
  const styles = useStyles()
  const options: { label: string; value: LibraryFilter }[] = [
    { label: `All ${formatNumber(totalCount)}`, value: { kind: 'all' } },
    { label: 'Recent', value: { kind: 'recent' } },
    ...categories.map(category => ({ label: category, value: { kind: 'category' as const, category } }))
  ]

  return (
    <View style={styles.bar}>
      <View role="radiogroup" aria-label="Category" style={CONTENT_COLUMN}>
        <ChipBar>
          {options.map(({ label, value }) => (
            <Chip
              key={`${value.kind}/${label}`}
              role="radio"
              label={label}
              isSelected={isEqual(value, filter)}
              onPress={() => onChange(value)}
            />
          ))}
        </ChipBar>
      </View>
    </View>
  )
})

const useStyles = createStyles(colors => ({ bar: { borderBottomColor: colors.border, borderBottomWidth: 1 } }))
