import dayjs from 'dayjs'
import Calendar from 'lucide-react-native/icons/calendar'
import X from 'lucide-react-native/icons/x'
import { type ReactElement, type ReactNode, useState } from 'react'
import { Keyboard, StyleSheet } from 'react-native'

import { useServices } from '@/services'
import { formatDate } from '@/utils/format'

import { Field, type FieldProps } from './Field'
import { Icon } from './Icon'
import { IconButton } from './IconButton'
import { useInputStyles } from './inputStyles'
import { Row } from './Row'
import { Text } from './Text'
import { Touchable } from './Touchable'

/** Every date is a `YYYY-MM-DD` string. */
type DateFieldProps = FieldProps & {
  value: string | null
  onChange: (date: string) => void
  /** Adds a button that empties the field. */
  onClear?: () => void
  minimumDate?: string
  maximumDate?: string
  /** Shown beside the date, such as chips with quick choices. */
  children?: ReactNode
}

export function DateField({
  value,
  onChange,
  onClear,
  minimumDate,
  maximumDate,
  children,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const { clock, DatePicker } = useServices()
  const inputStyles = useInputStyles()
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const { label, error } = fieldProps
  const text = value ? formatDate(value) : 'Choose a date'

  return (
    <Field {...fieldProps}>
      <Row isWrapping>
        <Row style={[inputStyles.frame, styles.frame, Boolean(error) && inputStyles.invalid]}>
          <Touchable
            aria-label={`${label}, ${text}`}
            onPress={() => {
              Keyboard.dismiss()
              setIsPickerOpen(true)
            }}
            style={styles.button}
          >
            <Icon icon={Calendar} color="textSecondary" size={18} />
            <Text color={value ? 'text' : 'textSecondary'}>{text}</Text>
          </Touchable>
          {value && onClear ? (
            <IconButton icon={X} label={`Clear ${label}`} onPress={onClear} style={styles.clear} />
          ) : null}
        </Row>
        {children}
      </Row>
      {isPickerOpen ? (
        <DatePicker
          title={label}
          initialDate={clampDate(value ?? dayjs(clock.now()).format('YYYY-MM-DD'), minimumDate, maximumDate)}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onSelect={date => {
            setIsPickerOpen(false)
            onChange(date)
          }}
          onDismiss={() => setIsPickerOpen(false)}
        />
      ) : null}
    </Field>
  )
}

function clampDate(date: string, minimumDate = date, maximumDate = date): string {
  if (date < minimumDate) return minimumDate
  return date > maximumDate ? maximumDate : date
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1 },
  button: { alignItems: 'center', flexDirection: 'row', flexGrow: 1, gap: 8, marginVertical: -1 },
  clear: { marginHorizontal: -12, marginVertical: -1 }
})
