import { ROLE_LABELS, SPACING } from '@placard/core'
import { type ReactElement, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { Avatar } from '@/components/Avatar'
import { OptionRow } from '@/components/OptionRow'
import { SearchField } from '@/components/SearchField'
import { Text } from '@/components/Text'
import type { Inspector } from '@/domain/entities/records'
import { createSearchPredicate } from '@/utils/createSearchPredicate'
import { formatNumber, joinParts } from '@/utils/format'

type InspectorPickerProps = {
  inspectors: Inspector[]
  selectedId: string | null
  onSelect: (id: string) => void
  onSearchFocus: () => void
}

export function InspectorPicker({
  inspectors,
  selectedId,
  onSelect,
  onSearchFocus
}: InspectorPickerProps): ReactElement {
  const [query, setQuery] = useState('')
  const matchesQuery = createSearchPredicate(query)
  const matches = inspectors.filter(({ displayName }) => matchesQuery(displayName))

  return (
    <>
      <SearchField placeholder="Search inspectors" value={query} onChangeText={setQuery} onFocus={onSearchFocus} />
      {matches.length > 0 ? (
        <View role="radiogroup" aria-label="Inspectors">
          {matches.map(({ id, displayName, role, openInspectionCount }) => (
            <OptionRow
              key={id}
              title={displayName}
              subtitle={joinParts(ROLE_LABELS[role], `${formatNumber(openInspectionCount)} open`)}
              leading={<Avatar name={displayName} variant={id === selectedId ? 'selected' : 'neutral'} />}
              isSelected={id === selectedId}
              onPress={() => onSelect(id)}
            />
          ))}
        </View>
      ) : (
        <Text color="textSecondary" isCentered style={styles.empty}>
          {inspectors.length > 0
            ? `No inspector matches “${query.trim()}”.`
            : 'Your agency has no other active inspector.'}
        </Text>
      )}
    </>
  )
}

const styles = StyleSheet.create({ empty: { paddingVertical: SPACING.xl } })
