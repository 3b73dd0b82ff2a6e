import { crypto } from '../crypto'

jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  digestStringAsync: async (algorithm: string, text: string, { encoding }: { encoding: string }) =>
    require('node:crypto').createHash(algorithm).update(text).digest(encoding)
}))

test('crypto.hashSha256 returns the challenge of the example in RFC 7636', async () => {
  expect(await crypto.hashSha256('dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk')).toBe(
    'E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM'
  )
})
