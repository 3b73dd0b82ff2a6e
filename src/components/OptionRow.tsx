import { RADII, SPACING } from '@placard/core'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import { createStyles } from '@/hooks/useTheme'

import { Icon } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'

type OptionRowProps = {
  title: string
  subtitle?: string
  leading?: ReactNode
  role?: 'radio' | 'checkbox'
  isSelected: boolean
  isDisabled?: boolean
  onPress: () => void
}

/** One choice in a sheet's list. */
export function OptionRow({
  title,
  subtitle,
  leading,
  role = 'radio',
  isSelected,
  isDisabled,
  onPress
}: OptionRowProps): ReactElement {
  const styles = useStyles()
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.row, isSelected && styles.selected]}
    >
      {leading}
      <View style={styles.texts}>
        <Text weight={600}>{title}</Text>
        {subtitle ? (
          <Text variant="secondary" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {isSelected ? <Icon icon={CircleCheck} color="accent" size={24} /> : null}
    </Touchable>
  )
}

const useStyles = createStyles(colors => ({
  row: {
    alignItems: 'center',
    borderRadius: RADII.control,
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: 10,
    paddingVertical: SPACING.sm
  },
  selected: { backgroundColor: colors.accentTint },
  texts: { flex: 1 }
}))
