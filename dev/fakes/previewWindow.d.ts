import type { FakeDevice } from './fakeDevice'

declare global {
  interface Window {
    /** Replaces `EXPO_PUBLIC_API_URL`, so that one export of the preview can run against any server. */
    previewApiUrl?: string
    /** Controls the preview's device from Playwright or the browser console. */
    fakeDevice: FakeDevice
  }
}
