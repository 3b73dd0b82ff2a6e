import { render, screen } from '@testing-library/react-native'

import { ListCell } from '../ListCell'

test('a late layout event of a recycled cell reaches only its current handler', () => {
  const [previousHandler, currentHandler] = [jest.fn(), jest.fn()]
  render(<ListCell onLayout={previousHandler} />)
  const sendLateEvent = screen.root.props.onLayout
  screen.rerender(<ListCell onLayout={currentHandler} />)

  sendLateEvent({})

  expect([previousHandler.mock.calls.length, currentHandler.mock.calls.length]).toEqual([0, 1])
})

test('a late layout event of a removed cell is dropped', () => {
  const handler = jest.fn()
  render(<ListCell onLayout={handler} />)
  const sendLateEvent = screen.root.props.onLayout
  screen.unmount()

  sendLateEvent({})

  expect(handler).not.toHaveBeenCalled()
})
