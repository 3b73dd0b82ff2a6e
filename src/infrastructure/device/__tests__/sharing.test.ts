import { shareAsync } from 'expo-sharing'
import { Share } from 'react-native'

import { sharing } from '../sharing'

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))

describe('sharing', () => {
  test('declares the type of a PDF for both platforms', async () => {
    await sharing.sharePdf('file:///a.pdf', 'Report')

    expect(shareAsync).toHaveBeenCalledWith('file:///a.pdf', {
      dialogTitle: 'Report',
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf'
    })
  })

  test('shares text as a message', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' })

    await sharing.shareText('Drum unlabeled', 'Note')

    expect(share).toHaveBeenCalledWith({ message: 'Drum unlabeled' }, { dialogTitle: 'Note', subject: 'Note' })
  })
})
