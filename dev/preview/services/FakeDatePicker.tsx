import { useId, useState, type ReactElement } from 'react'

import type { DatePickerProps } from '@/domain/ports/DatePicker'

const CONTROL_STYLE = { font: 'inherit', minHeight: 48, minWidth: 88 }

/** The browser's own date input, in a modal dialog. */
export function FakeDatePicker({
  title,
  initialDate,
  minimumDate,
  maximumDate,
  onSelect,
  onDismiss
}: DatePickerProps): ReactElement {
  const [date, setDate] = useState(initialDate)
  const inputId = useId()

  return (
    <dialog
      ref={dialog => dialog?.showModal()}
      aria-label="Calendar"
      onCancel={onDismiss}
      style={{ border: 0, borderRadius: 14, colorScheme: 'light dark', font: '16px system-ui', padding: 24 }}
    >
      <form action={() => onSelect(date)} style={{ display: 'grid', gap: 12, gridTemplateColumns: '1fr 1fr' }}>
        <label htmlFor={inputId} style={{ fontWeight: 600, gridColumn: 'span 2' }}>
          {title}
        </label>
        <input
          id={inputId}
          type="date"
          required
          value={date}
          min={minimumDate}
          max={maximumDate}
          onChange={event => setDate(event.target.value)}
          style={{ ...CONTROL_STYLE, gridColumn: 'span 2' }}
        />
        <button type="button" onClick={onDismiss} style={CONTROL_STYLE}>
          Cancel
        </button>
        <button type="submit" style={CONTROL_STYLE}>
          Done
        </button>
      </form>
    </dialog>
  )
}
