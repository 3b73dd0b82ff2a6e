import { MAX_LONG_TEXT_LENGTH, type FieldDefinition, type FieldValue } from '@placard/core'
import { useState, type ReactElement } from 'react'
import { Platform } from 'react-native'

import { DateField } from '@/components/DateField'
import { Field } from '@/components/Field'
import { SegmentedControl } from '@/components/SegmentedControl'
import { TextField } from '@/components/TextField'

import { ChoiceSelect } from './ChoiceSelect'

const MAX_SEGMENT_COUNT = 4
const MAX_SINGLE_LINE_LENGTH = 40
const YES_NO_OPTIONS = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' }
]
/** The numeric keypad of iOS has no minus sign. */
const NUMBER_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric'

type FieldControlProps = {
  definition: FieldDefinition
  value: FieldValue
  hint: string | undefined
  error: string | null
  onChange: (input: FieldValue) => void
  onBlur: () => void
}

export function FieldControl({ definition, value, hint, error, onChange, onBlur }: FieldControlProps): ReactElement {
  const { label, type } = definition
  const choices = definition.choices ?? []
  const text = value === null ? '' : String(value)
  const fieldProps = {
    label,
    isRequired: definition.required,
    tag: definition.isCers ? 'CERS' : undefined,
    hint,
    error
  }
  // Decided once, because iOS replaces the input, and drops its focus, when `multiline` changes.
  const [isMultiline] = useState(type === 'text' && text.length > MAX_SINGLE_LINE_LENGTH)

  if (type === 'date')
    return <DateField {...fieldProps} value={text || null} onChange={onChange} onClear={() => onChange(null)} />
  if (type === 'choice' && choices.length > MAX_SEGMENT_COUNT) {
    return <ChoiceSelect {...fieldProps} choices={choices} value={text || null} onChange={onChange} />
  }
  if (type === 'choice' || type === 'bool') {
    return (
      <Field {...fieldProps}>
        <SegmentedControl<NonNullable<FieldValue>>
          label={label}
          options={type === 'bool' ? YES_NO_OPTIONS : choices.map(choice => ({ value: choice, label: choice }))}
          value={value}
          hasCheckMark
          hasError={Boolean(error)}
          onChange={option => onChange(option === value && !definition.required ? null : option)}
        />
      </Field>
    )
  }

  return (
    <TextField
      {...fieldProps}
      value={text}
      autoCorrect={type === 'text'}
      keyboardType={type === 'number' ? NUMBER_KEYBOARD : 'default'}
      maxLength={MAX_LONG_TEXT_LENGTH}
      multiline={isMultiline}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  )
}
