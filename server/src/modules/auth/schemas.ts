import { z } from '@hono/zod-openapi'
import { UserSchema } from '../inspectors/schemas'

export const TokenRequestSchema = z
  .discriminatedUnion('grantType', [
    z.object({
      grantType: z.literal('authorization_code'),
      code: z.string(),
      codeVerifier: z.string().min(43).max(128),
      redirectUri: z.string()
    }),
    z.object({ grantType: z.literal('refresh_token'), refreshToken: z.string() })
  ])
  .openapi('TokenRequest')

export const TokenResponseSchema = z
  .object({ accessToken: z.string(), refreshToken: z.string(), user: UserSchema })
  .openapi('TokenResponse')

export type TokenResponse = z.infer<typeof TokenResponseSchema>
