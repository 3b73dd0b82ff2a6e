import { fireEvent, render, screen } from '@testing-library/react-native'

import type { DatePickerProps } from '@/domain/ports/DatePicker'

import { AndroidDatePicker } from '../datePicker/AndroidDatePicker'
import { IosDatePicker } from '../datePicker/IosDatePicker'

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() }
}))

const { default: MockCalendar, DateTimePickerAndroid } = jest.requireMock('@react-native-community/datetimepicker')

function createProps(overrides: Partial<DatePickerProps> = {}): DatePickerProps {
  return { title: 'Due date', initialDate: '2027-03-14', onSelect: jest.fn(), onDismiss: jest.fn(), ...overrides }
}

describe('AndroidDatePicker', () => {
  const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0]

  test('opens at local noon of the initial date', () => {
    render(<AndroidDatePicker {...createProps()} />)

    expect(getDialogOptions().value).toEqual(new Date(2027, 2, 14, 12))
  })

  test('allows the whole of the minimum and maximum dates', () => {
    render(<AndroidDatePicker {...createProps({ minimumDate: '2027-03-01', maximumDate: '2027-03-31' })} />)

    expect(getDialogOptions()).toMatchObject({
      minimumDate: new Date(2027, 2, 1),
      maximumDate: new Date(2027, 2, 31, 23, 59, 59, 999)
    })
  })

  test.each([0, 23])('selects the local calendar date of an instant at hour %s', hour => {
    const props = createProps()
    render(<AndroidDatePicker {...props} />)

    getDialogOptions().onValueChange({}, new Date(2027, 10, 7, hour, 30))

    expect(props.onSelect).toHaveBeenCalledWith('2027-11-07')
  })

  test('does not reopen the dialog when its parent renders again', () => {
    render(<AndroidDatePicker {...createProps()} />)

    screen.rerender(<AndroidDatePicker {...createProps()} />)

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1)
  })
})

describe('IosDatePicker', () => {
  function renderAndChooseDate(props: DatePickerProps): void {
    render(<IosDatePicker {...props} />)
    fireEvent(screen.UNSAFE_getByType(MockCalendar), 'valueChange', {}, new Date(2027, 2, 20, 12))
  }

  test('selects the chosen date on Done', () => {
    const props = createProps()
    renderAndChooseDate(props)

    fireEvent.press(screen.getByRole('button', { name: 'Done' }))

    expect(props.onSelect).toHaveBeenCalledWith('2027-03-20')
  })

  test('discards the chosen date on Cancel', () => {
    const props = createProps()
    renderAndChooseDate(props)

    fireEvent.press(screen.getByRole('button', { name: 'Cancel' }))

    expect(props.onDismiss).toHaveBeenCalledTimes(1)
    expect(props.onSelect).not.toHaveBeenCalled()
  })
})
