import { buildSite } from '@dev/fakes/recordFactories'
import { fireEvent, screen } from '@testing-library/react-native'

import { renderInspection } from './renderInspection'

describe('Overview', () => {
  test('shows the type, status, scheduled date and inspector', async () => {
    await renderInspection('')

    expect(await screen.findByText('Mon, Jan 11, 2027')).toBeOnTheScreen()
    expect(screen.getByText('Hazardous waste · Routine')).toBeOnTheScreen()
    expect(screen.getByText('Assigned')).toBeOnTheScreen()
    expect(screen.getByText('Dana Okafor')).toBeOnTheScreen()
  })

  test('shows the CERS program, inspection type and facility type', async () => {
    await renderInspection('', { sites: [buildSite({ cersFacilityType: 'Metal finishing' })] })

    expect(await screen.findByText('Hazardous waste generator')).toBeOnTheScreen()
    expect(screen.getByText('Routine')).toBeOnTheScreen()
    expect(screen.getByText('Metal finishing')).toBeOnTheScreen()
  })

  test('opens Site Detail from the site', async () => {
    await renderInspection('')

    fireEvent.press(await screen.findByTestId('site-link'))

    expect(await screen.findByText('Site details')).toBeOnTheScreen()
  })
})
