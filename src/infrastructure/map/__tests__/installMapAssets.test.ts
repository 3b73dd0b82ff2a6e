import { installMapAssets } from '../installMapAssets'

const mockFiles = new Map<string, string>()
const mockAsset = { hash: '', downloadAsync: jest.fn() }

jest.mock('expo-asset', () => ({ Asset: { fromModule: () => mockAsset } }))
jest.mock('expo-file-system', () => {
  function createEntry(...segments: (string | { uri: string })[]) {
    const uri = segments.map(segment => (typeof segment === 'string' ? segment : segment.uri)).join('/')

    return {
      uri,
      exists: [...mockFiles.keys()].some(fileUri => fileUri.startsWith(uri)),
      create: (options?: object) => options ?? mockFiles.set(uri, ''),
      delete: () => mockFiles.clear(),
      copy: async (target: { uri: string }) => mockFiles.set(target.uri, `copy of ${uri}`),
      text: async () => mockFiles.get(uri),
      write: (text: string) => mockFiles.set(uri, text)
    }
  }

  return { Directory: createEntry, File: createEntry, Paths: { document: 'file:///documents' } }
})

function shipAssets(hash: string) {
  mockAsset.hash = hash
  mockAsset.downloadAsync.mockReset().mockResolvedValue({ localUri: `file:///bundle/${hash}` })
}

beforeEach(() => {
  mockFiles.clear()
  shipAssets('v1')
})

describe('installMapAssets', () => {
  test('copies a shipped glyph range to the path that the style names', async () => {
    const directoryUrl = await installMapAssets()

    expect(mockFiles.get(`${directoryUrl}/PublicSans-Regular/0-255.pbf`)).toBe('copy of file:///bundle/v1')
  })

  test('writes an empty file for a glyph range that is not shipped', async () => {
    const directoryUrl = await installMapAssets()

    expect(mockFiles.get(`${directoryUrl}/PublicSans-SemiBold/19968-20223.pbf`)).toBe('')
  })

  test('copies nothing when the assets are unchanged', async () => {
    await installMapAssets()
    shipAssets('v1')

    await installMapAssets()

    expect(mockAsset.downloadAsync).not.toHaveBeenCalled()
  })

  test('replaces the files when the app ships other assets', async () => {
    await installMapAssets()
    shipAssets('v2')

    const directoryUrl = await installMapAssets()

    expect(mockFiles.get(`${directoryUrl}/sprite@2x.png`)).toBe('copy of file:///bundle/v2')
  })

  test('starts again after an interrupted copy', async () => {
    mockAsset.downloadAsync.mockRejectedValueOnce(new Error('ENOSPC'))
    await expect(installMapAssets()).rejects.toThrow('ENOSPC')

    const directoryUrl = await installMapAssets()

    expect(mockFiles.get(`${directoryUrl}/sprite.json`)).toBe('copy of file:///bundle/v1')
  })
})
