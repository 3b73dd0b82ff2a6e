import pick from 'lodash/pick'

import { createFakeDevice, DEFAULT_DEVICE_SETTINGS, type FakeDevice } from '../../fakes/fakeDevice'

const STORAGE_KEY = 'fakeDevice'

/** A fake device that keeps its settings across reloads and follows the browser's network and visibility. */
export function createBrowserDevice(): FakeDevice {
  const device = createFakeDevice(JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}'))

  device.subscribe(state => {
    localStorage.setItem(STORAGE_KEY, JSON.stringify(pick(state, Object.keys(DEFAULT_DEVICE_SETTINGS))))
  })
  window.addEventListener('online', () => device.setState({ isOnline: true }))
  window.addEventListener('offline', () => device.setState({ isOnline: false }))
  document.addEventListener('visibilitychange', () => device.setState({ isInForeground: !document.hidden }))

  return device
}
