import { createFakeServices } from '@dev/fakes/createFakeServices'
import { renderWithServices } from '@dev/jest/render'
import { fireEvent, render, screen } from '@testing-library/react-native'

import type { DatePickerProps } from '@/domain/ports/DatePicker'

import { Button } from '../Button'
import { DateField } from '../DateField'
import { TextField } from '../TextField'

function FakeDatePicker({ initialDate, onSelect }: DatePickerProps) {
  return <Button label={`Select ${initialDate}`} onPress={() => onSelect(initialDate)} />
}

describe('TextField', () => {
  it('hides the counter below 80% of maxLength', () => {
    render(<TextField label="Note" value={'a'.repeat(3199)} maxLength={4000} />)

    expect(screen.queryByText(/of 4,000/)).toBeNull()
  })

  it('shows the counter from 80% of maxLength', () => {
    render(<TextField label="Note" value={'a'.repeat(3200)} maxLength={4000} />)

    expect(screen.getByText('3,200 of 4,000')).toBeOnTheScreen()
  })

  it('replaces the hint with the error', () => {
    render(<TextField label="Name" value="" hint="As on the permit." error="Enter a name." />)

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a name.')
    expect(screen.queryByText('As on the permit.')).toBeNull()
  })
})

describe('DateField', () => {
  it('opens the picker on its value and reports the selection', () => {
    const onChange = jest.fn()
    renderWithServices(
      <DateField label="Correct by" value="2027-02-10" onChange={onChange} />,
      createFakeServices({ DatePicker: FakeDatePicker })
    )

    fireEvent.press(screen.getByRole('button', { name: 'Correct by, Feb 10, 2027' }))
    fireEvent.press(screen.getByRole('button', { name: 'Select 2027-02-10' }))

    expect(onChange).toHaveBeenCalledWith('2027-02-10')
  })

  it('opens an empty field on today when today is within its bounds', () => {
    const services = createFakeServices({ DatePicker: FakeDatePicker, clock: { now: () => new Date(2027, 0, 11, 12) } })
    renderWithServices(<DateField label="To" value={null} minimumDate="2026-12-01" onChange={jest.fn()} />, services)

    fireEvent.press(screen.getByRole('button', { name: 'To, Choose a date' }))

    expect(screen.getByRole('button', { name: 'Select 2027-01-11' })).toBeOnTheScreen()
  })
})
