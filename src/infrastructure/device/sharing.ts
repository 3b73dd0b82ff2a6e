import { shareAsync } from 'expo-sharing'
import { Share } from 'react-native'

import type { Sharing } from '@/domain/ports/Sharing'

export const sharing: Sharing = {
  sharePdf: (uri, dialogTitle) => shareAsync(uri, { dialogTitle, mimeType: 'application/pdf', UTI: 'com.adobe.pdf' }),
  shareImage: (uri, dialogTitle) => shareAsync(uri, { dialogTitle, mimeType: 'image/jpeg', UTI: 'public.jpeg' }),
  shareText: async (text, dialogTitle) => {
    await Share.share({ message: text }, { dialogTitle, subject: dialogTitle })
  }
}
