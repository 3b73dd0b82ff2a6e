import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync, randomUUID } from 'expo-crypto'

import type { Crypto } from '@/domain/ports/Crypto'

import { convertBase64ToBase64Url } from './base64Url'

export const crypto: Crypto = {
  createUuid: () => randomUUID(),
  hashSha256: async text =>
    convertBase64ToBase64Url(
      await digestStringAsync(CryptoDigestAlgorithm.SHA256, text, { encoding: CryptoEncoding.BASE64 })
    )
}
