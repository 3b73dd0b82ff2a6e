import { photoPicker } from '../photoPicker'

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn()
}))

const mockPicker = jest.requireMock('expo-image-picker')

function createResult(...uris: string[]): object {
  return { canceled: false, assets: uris.map(uri => ({ uri })) }
}

describe('photoPicker.takePhoto', () => {
  beforeEach(() => mockPicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true, canAskAgain: true }))

  test('returns the URI of the captured photo', async () => {
    mockPicker.launchCameraAsync.mockResolvedValue(createResult('file:///a.jpg'))

    expect(await photoPicker.takePhoto()).toEqual({ kind: 'captured', uri: 'file:///a.jpg' })
  })

  test('reports a closed camera as cancelled', async () => {
    mockPicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null })

    expect(await photoPicker.takePhoto()).toEqual({ kind: 'cancelled' })
  })

  test.each([true, false])('reports a denied permission with canAskAgain %s', async canAskAgain => {
    mockPicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain })

    expect(await photoPicker.takePhoto()).toEqual({ kind: 'denied', canAskAgain })
  })

  test("reports Android 9's refused storage permission as denied", async () => {
    mockPicker.launchCameraAsync.mockRejectedValue(
      Object.assign(new Error(), { code: 'ERR_USER_REJECTED_PERMISSIONS' })
    )

    expect(await photoPicker.takePhoto()).toEqual({ kind: 'denied', canAskAgain: false })
  })
})

describe('photoPicker.pickFromGallery', () => {
  test('returns every selected URI', async () => {
    mockPicker.launchImageLibraryAsync.mockResolvedValue(createResult('file:///a.heic', 'file:///b.png'))

    expect(await photoPicker.pickFromGallery(5)).toEqual(['file:///a.heic', 'file:///b.png'])
  })

  test('limits the selection to maxCount', async () => {
    mockPicker.launchImageLibraryAsync.mockResolvedValue(createResult())

    await photoPicker.pickFromGallery(3)

    expect(mockPicker.launchImageLibraryAsync).toHaveBeenCalledWith(expect.objectContaining({ selectionLimit: 3 }))
  })

  test('does not open the picker when maxCount is 0', async () => {
    await photoPicker.pickFromGallery(0)

    expect(mockPicker.launchImageLibraryAsync).not.toHaveBeenCalled()
  })
})

describe('photoPicker.getPendingUris', () => {
  test.each([
    ['a photo taken while Android destroyed the app', createResult('file:///a.jpg'), ['file:///a.jpg']],
    ['no pending result', null, []],
    ['a pending error', { code: 'ERR_FAILED', message: 'Failed' }, []]
  ])('handles %s', async (_description, result, expectedUris) => {
    mockPicker.getPendingResultAsync.mockResolvedValue(result)

    expect(await photoPicker.getPendingUris()).toEqual(expectedUris)
  })
})
