/** A modal calendar that is open while it is mounted. Every date is a `YYYY-MM-DD` string. */
export type DatePickerProps = {
  /** Names the date being chosen, such as "Due date". */
  title: string
  /** Lies between `minimumDate` and `maximumDate`. */
  initialDate: string
  minimumDate?: string
  maximumDate?: string
  onSelect: (date: string) => void
  onDismiss: () => void
}
