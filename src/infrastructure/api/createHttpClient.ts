import axios, { isAxiosError, isCancel, type AxiosRequestConfig, type AxiosResponse } from 'axios'

import { ApiError, AppError } from '@/domain/entities/errors'

const REQUEST_TIMEOUT_MS = 30_000

/** Resolves to the body of a successful API response. Rejects with an `AppError`. */
export type SendRequest = <Body>(config: AxiosRequestConfig) => Promise<Body>

export function createHttpClient(apiUrl: string): SendRequest {
  const client = axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    validateStatus: null
  })

  return async config => {
    const requestName = `${config.method ?? 'GET'} ${config.url}`
    const response = await client.request(config).catch((error: unknown) => {
      throw toTransportError(requestName, error)
    })

    // A proxy in front of the API can enforce its own size limit, and repeating the request would not help.
    if (response.status === 413)
      throw new ApiError(413, { code: 'payload_too_large', message: `${requestName} got status 413` })
    if (!isApiResponse(response)) {
      throw new AppError(
        'non_api_response',
        `${requestName} got a response with status ${response.status} that is not from the API`
      )
    }
    if (response.status >= 300) throw new ApiError(response.status, response.data)

    return response.data
  }
}

/** A captive portal or a proxy can answer with any status, 200 and 401 included. Truncated JSON stays a string. */
function isApiResponse({ data, headers }: AxiosResponse): boolean {
  return 'x-request-id' in headers && typeof data === 'object' && data !== null
}

function toTransportError(requestName: string, cause: unknown): AppError {
  if (isCancel(cause)) return new AppError('request_cancelled', `${requestName} was cancelled`)
  // The axios error is not kept as `cause`, because its config holds the access token.
  if (isAxiosError(cause) && cause.code === 'ETIMEDOUT') return new AppError('timeout', `${requestName} timed out`)

  return new AppError('network_failure', `${requestName} failed: ${String(cause)}`)
}
