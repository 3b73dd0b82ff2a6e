import { RADII, SPACING } from '@placard/core'
import Check from 'lucide-react-native/icons/check'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { type Tone, TONES } from '@/constants/theme'
import { createStyles, useColors } from '@/hooks/useTheme'

import { Icon } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'

type SegmentedControlProps<Value> = {
  /** The accessible name of the group. Wrap the control in `Field` for a visible label. */
  label: string
  options: readonly { value: Value; label: string; tone?: Tone }[]
  value: Value | null | undefined
  onChange: (value: Value) => void
  hasCheckMark?: boolean
  hasError?: boolean
}

export function SegmentedControl<Value extends string | number | boolean>({
  label,
  options,
  value,
  onChange,
  hasCheckMark,
  hasError
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles()
  const colors = useColors()
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => {
        const isSelected = option.value === value
        const { color, tint } = TONES[option.tone ?? 'accent']
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.label}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              hasError && styles.invalid,
              isSelected && [styles.selected, { backgroundColor: colors[tint], borderColor: colors[color] }]
            ]}
          >
            {isSelected && hasCheckMark ? <Icon icon={Check} color={color} size={16} /> : null}
            <Text variant="secondary" weight={600} color={isSelected ? color : 'text'} isCentered style={styles.label}>
              {option.label}
            </Text>
          </Touchable>
        )
      })}
    </View>
  )
}

const useStyles = createStyles(colors => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  segment: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: RADII.control,
    borderWidth: 1,
    flexDirection: 'row',
    flexGrow: 1,
    gap: SPACING.xs,
    justifyContent: 'center',
    maxWidth: '100%',
    padding: SPACING.sm
  },
  // The padding gives back the extra border width, so that selecting moves nothing.
  selected: { borderWidth: 2, padding: SPACING.sm - 1 },
  invalid: { borderColor: colors.danger },
  label: { flexShrink: 1 }
}))
