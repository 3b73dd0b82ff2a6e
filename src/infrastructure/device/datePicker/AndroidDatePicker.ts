import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { useEffect, useEffectEvent } from 'react'

import type { DatePickerProps } from '@/domain/ports/DatePicker'

import { getPickerRange, toCalendarDate, toPickerDate } from './pickerDates'

/** Opens the system dialog once. The library's component reopens it, losing the selection, whenever a callback changes. */
export function AndroidDatePicker(props: DatePickerProps): null {
  const selectDate = useEffectEvent((date: Date) => props.onSelect(toCalendarDate(date)))
  const dismiss = useEffectEvent(() => props.onDismiss())
  const getDates = useEffectEvent(() => ({ value: toPickerDate(props.initialDate), ...getPickerRange(props) }))

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getDates(),
      mode: 'date',
      onValueChange: (_event, date) => selectDate(date),
      onDismiss: () => dismiss(),
      onError: () => dismiss()
    })

    return () => void DateTimePickerAndroid.dismiss('date')
  }, [])

  return null
}
