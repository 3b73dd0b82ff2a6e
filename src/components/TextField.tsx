import { SPACING, TEXT_STYLES } from '@placard/core'
import { type ReactElement, type Ref, useState } from 'react'
import { StyleSheet, TextInput, type TextInputProps } from 'react-native'

import { MAX_FONT_SCALE } from '@/constants/theme'
import { useColors } from '@/hooks/useTheme'
import { formatNumber } from '@/utils/format'

import { Field, type FieldProps } from './Field'
import { useInputStyles } from './inputStyles'

/** The share of `maxLength` from which the counter shows. */
const COUNTER_THRESHOLD = 0.8

type TextFieldProps = FieldProps &
  TextInputProps & {
    value: string
    /** Keeps `label` as the accessible name only. */
    isLabelHidden?: boolean
    ref?: Ref<TextInput>
  }

export function TextField({
  label,
  isLabelHidden,
  isRequired,
  tag,
  hint,
  error,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactElement {
  const inputStyles = useInputStyles()
  const colors = useColors()
  const [isFocused, setIsFocused] = useState(false)
  const { value, maxLength } = props
  const counter =
    maxLength && value.length >= maxLength * COUNTER_THRESHOLD
      ? `${formatNumber(value.length)} of ${formatNumber(maxLength)}`
      : undefined

  return (
    <Field label={isLabelHidden ? '' : label} {...{ isRequired, tag, hint, error, counter }}>
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textSecondary}
        onFocus={event => {
          setIsFocused(true)
          onFocus?.(event)
        }}
        onBlur={event => {
          setIsFocused(false)
          onBlur?.(event)
        }}
        style={[
          inputStyles.frame,
          inputStyles.text,
          props.multiline && styles.multiline,
          isFocused && inputStyles.focused,
          Boolean(error) && inputStyles.invalid,
          style
        ]}
        {...props}
      />
    </Field>
  )
}

const styles = StyleSheet.create({
  multiline: {
    lineHeight: TEXT_STYLES.body.lineHeight,
    minHeight: 92,
    paddingBottom: SPACING.md,
    paddingTop: SPACING.md,
    textAlignVertical: 'top'
  }
})
