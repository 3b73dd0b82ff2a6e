import { MIN_TOUCH_TARGET, SPACING } from '@placard/core'
import Search from 'lucide-react-native/icons/search'
import X from 'lucide-react-native/icons/x'
import { type ReactElement, type Ref, useState } from 'react'
import { type StyleProp, TextInput, type TextInputProps, type ViewStyle } from 'react-native'

import { FLOATING_SHADOW, MAX_FIXED_FONT_SCALE } from '@/constants/theme'
import { createStyles, useColors } from '@/hooks/useTheme'

import { Icon } from './Icon'
import { IconButton } from './IconButton'
import { useInputStyles } from './inputStyles'
import { Row } from './Row'

const MAX_QUERY_LENGTH = 100

type SearchFieldProps = Pick<TextInputProps, 'autoFocus' | 'onSubmitEditing'> & {
  /** Also the accessible name. */
  placeholder: string
  value: string
  onChangeText: (text: string) => void
  onFocus?: () => void
  variant?: 'outlined' | 'header' | 'floating'
  style?: StyleProp<ViewStyle>
  ref?: Ref<TextInput>
}

export function SearchField({ variant = 'outlined', style, onFocus, ...props }: SearchFieldProps): ReactElement {
  const styles = useStyles()
  const inputStyles = useInputStyles()
  const colors = useColors()
  const [isFocused, setIsFocused] = useState(false)
  const secondaryColor = variant === 'header' ? 'onHeaderSecondary' : 'textSecondary'
  const focusedStyle = variant === 'header' ? styles.headerFocused : styles.focused
  return (
    <Row style={[inputStyles.frame, styles.frame, styles[variant], isFocused && focusedStyle, style]}>
      <Icon icon={Search} color={secondaryColor} />
      <TextInput
        role="searchbox"
        aria-label={props.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        maxLength={MAX_QUERY_LENGTH}
        placeholderTextColor={colors[secondaryColor]}
        onFocus={() => {
          setIsFocused(true)
          onFocus?.()
        }}
        onBlur={() => setIsFocused(false)}
        style={[inputStyles.text, styles.input, variant === 'header' && styles.headerInput]}
        {...props}
      />
      {props.value ? (
        <IconButton
          icon={X}
          label="Clear search"
          color={secondaryColor}
          onPress={() => props.onChangeText('')}
          style={styles.clear}
        />
      ) : null}
    </Row>
  )
}

const useStyles = createStyles(colors => ({
  frame: { paddingLeft: SPACING.md, paddingRight: 0 },
  outlined: {},
  header: { backgroundColor: colors.headerControl, borderColor: colors.headerControl },
  floating: { borderColor: colors.border, ...FLOATING_SHADOW },
  focused: { borderColor: colors.accent },
  headerFocused: { borderColor: colors.onHeaderSecondary },
  // The negative margins let the 48 pt targets overlap the frame's border.
  input: { flex: 1, marginVertical: -1, minHeight: MIN_TOUCH_TARGET, minWidth: 0, padding: 0 },
  clear: { marginVertical: -1 },
  headerInput: { color: colors.onHeader }
}))
