import { createFakeServices } from '@dev/fakes/createFakeServices'
import { createSignedInPhone } from '@dev/fakes/createSignedInPhone'
import { renderApp } from '@dev/jest/render'
import { fireEvent, screen } from '@testing-library/react-native'

describe('the root layout', () => {
  it.each(['/', '/sync', '/sites/search', '/inspections/inspection-1'])(
    'redirects %s to sign-in while signed out',
    async url => {
      renderApp(createFakeServices(), url)

      expect(await screen.findByRole('button', { name: 'Sign in with your agency' })).toBeOnTheScreen()
    }
  )

  it('offers the list on an unknown route', async () => {
    renderApp((await createSignedInPhone()).services, '/unknown')

    fireEvent.press(await screen.findByRole('button', { name: 'Go to inspections' }))

    expect(await screen.findByText('Alder Plating Works')).toBeOnTheScreen()
  })
})
