import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal'
import { type ReactElement, useState } from 'react'
import { View } from 'react-native'

import { IconButton } from '@/components/IconButton'
import { Text } from '@/components/Text'
import { FilterSheet } from '@/features/InspectionList/FilterSheet'
import { createStyles } from '@/hooks/useTheme'

export function FilterButton({ activeFilterCount }: { activeFilterCount: number }): ReactElement {
  const styles = useStyles()
  const [isOpen, setIsOpen] = useState(false)

  return (
    <View>
      <IconButton
        variant="floating"
        icon={SlidersHorizontal}
        color="accent"
        label={activeFilterCount > 0 ? `Filters, ${activeFilterCount} active` : 'Filters'}
        onPress={() => setIsOpen(true)}
      />
      {activeFilterCount > 0 ? (
        <View aria-hidden style={styles.badge}>
          <Text variant="badge" color="onAccent" allowFontScaling={false} isCentered>
            {activeFilterCount}
          </Text>
        </View>
      ) : null}
      {isOpen ? <FilterSheet onClose={() => setIsOpen(false)} /> : null}
    </View>
  )
}

const useStyles = createStyles(colors => ({
  badge: {
    backgroundColor: colors.accent,
    borderRadius: 10,
    minWidth: 20,
    padding: 2,
    pointerEvents: 'none',
    position: 'absolute',
    right: -6,
    top: -6
  }
}))
