import { AppState } from 'react-native'

import { appLifecycle } from '../appLifecycle'

test.each([
  ['active', true],
  ['inactive', false],
  ['background', false]
] as const)('appLifecycle reports the state %s as isInForeground %s', (state, expectedIsInForeground) => {
  const listener = jest.fn()
  appLifecycle.subscribe(listener)

  jest.mocked(AppState.addEventListener).mock.lastCall?.[1](state)

  expect(listener).toHaveBeenCalledWith(expectedIsInForeground)
})
