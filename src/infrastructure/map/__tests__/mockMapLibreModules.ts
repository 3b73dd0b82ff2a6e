import { TurboModuleRegistry } from 'react-native'

/** The native side of MapLibre. Its JavaScript side runs unchanged, so it converts and checks every layer. */
export const mockMapLibre = {
  getClusterExpansionZoom: jest.fn(async () => 14),
  getViewState: jest.fn(async () => ({ bounds: [-122, 38, -121, 39], zoom: 9 })),
  getConstants: jest.fn(),
  setStop: jest.fn(),
  onLog: jest.fn(() => ({ remove: jest.fn() }))
}

const getModule = TurboModuleRegistry.getEnforcing

jest
  .spyOn(TurboModuleRegistry, 'getEnforcing')
  .mockImplementation(name => (name.startsWith('MLRN') ? mockMapLibre : getModule(name)))
jest.spyOn(require('react-native'), 'findNodeHandle', 'get').mockReturnValue(() => 1)
