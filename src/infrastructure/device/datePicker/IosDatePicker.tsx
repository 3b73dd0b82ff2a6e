import { RADII, SPACING } from '@placard/core'
import DateTimePicker from '@react-native-community/datetimepicker'
import { useState, type ReactElement } from 'react'
import { Modal, ScrollView, View } from 'react-native'

import { Button } from '@/components/Button'
import { Text } from '@/components/Text'
import { SCRIM_COLOR } from '@/constants/theme'
import type { DatePickerProps } from '@/domain/ports/DatePicker'
import { createStyles, useColors, useColorSchemeName } from '@/hooks/useTheme'

import { getPickerRange, toCalendarDate, toPickerDate } from './pickerDates'

/** iOS has no date dialog, only a calendar view that reports every change, so this adds the dialog and its buttons. */
export function IosDatePicker(props: DatePickerProps): ReactElement {
  const { title, initialDate, onSelect, onDismiss } = props
  const [date, setDate] = useState(initialDate)
  const colors = useColors()
  const colorScheme = useColorSchemeName()
  const styles = useStyles()

  return (
    <Modal transparent animationType="fade" onRequestClose={onDismiss}>
      <ScrollView style={styles.backdrop} contentContainerStyle={styles.centered} alwaysBounceVertical={false}>
        <View aria-modal onAccessibilityEscape={onDismiss} style={styles.dialog}>
          <Text role="heading" variant="heading" style={styles.title}>
            {title}
          </Text>
          <DateTimePicker
            {...getPickerRange(props)}
            value={toPickerDate(date)}
            mode="date"
            display="inline"
            accentColor={colors.accent}
            themeVariant={colorScheme}
            onValueChange={(_event, pickerDate) => setDate(toCalendarDate(pickerDate))}
            style={styles.calendar}
          />
          <View style={styles.actions}>
            <Button label="Cancel" variant="secondary" isExpanded onPress={onDismiss} />
            <Button label="Done" isExpanded onPress={() => onSelect(date)} />
          </View>
        </View>
      </ScrollView>
    </Modal>
  )
}

const useStyles = createStyles(colors => ({
  backdrop: { backgroundColor: SCRIM_COLOR },
  centered: { alignItems: 'center', flexGrow: 1, justifyContent: 'center' },
  // The calendar is about 320 pt wide and cannot shrink, so only the title and the buttons are padded.
  dialog: {
    backgroundColor: colors.surface,
    borderRadius: RADII.sheet,
    maxWidth: 360,
    paddingVertical: SPACING.lg,
    width: '100%'
  },
  title: { paddingHorizontal: SPACING.lg },
  calendar: { alignSelf: 'center' },
  actions: { flexDirection: 'row', gap: SPACING.md, paddingHorizontal: SPACING.lg }
}))
