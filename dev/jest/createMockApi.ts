import axios, { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios'

import type { ApiOutboxItem } from '@/domain/entities/edits'
import type { ServerErrorCode } from '@/domain/entities/errors'
import type { InspectionState } from '@/domain/entities/records'

import { buildSyncPage, USER_ID } from '../fakes/recordFactories'

type MockResponse = { status: number; body: unknown; isFromApi?: boolean } | 'network_failure' | 'timeout'
type Responder = MockResponse | ((request: MockRequest) => MockResponse | Promise<MockResponse>)

export type MockRequest = { route: string; body: unknown; config: InternalAxiosRequestConfig }

export type MockApi = {
  /** Every request so far. `route` reads like `POST /outbox`. */
  requests: MockRequest[]
  /** Answers the next requests to `route` in order. After those, the route succeeds again. */
  enqueueResponses: (route: string, ...responders: Responder[]) => void
  listRequests: (route: string) => MockRequest[]
  /** The items of both outbox routes, in the order sent. */
  listSentItems: () => ApiOutboxItem[]
}

export const CAPTIVE_PORTAL_RESPONSE = {
  status: 200,
  body: '<html>Accept the terms to go online</html>',
  isFromApi: false
}

export function buildErrorResponse(
  status: number,
  code: ServerErrorCode,
  inspection?: Partial<InspectionState>
): { status: number; body: object } {
  return { status, body: { code, message: code, inspection } }
}

/** Replaces the transport of every API client that is created afterwards, so that the real client code still runs. */
export function createMockApi(): MockApi {
  const requests: MockRequest[] = []
  const respondersByRoute = new Map<string, Responder[]>()

  axios.defaults.adapter = async (config): Promise<AxiosResponse> => {
    const body: unknown = typeof config.data === 'string' ? JSON.parse(config.data) : config.data
    const request = { route: `${config.method?.toUpperCase()} ${config.url}`, body, config }
    requests.push(request)

    const responder = respondersByRoute.get(request.route)?.shift() ?? buildSuccessResponse
    const response = typeof responder === 'function' ? await responder(request) : responder
    if (response === 'network_failure') throw new AxiosError('Network Error', AxiosError.ERR_NETWORK)
    if (response === 'timeout') throw new AxiosError('timeout exceeded', AxiosError.ETIMEDOUT)

    const headers = response.isFromApi === false ? {} : { 'x-request-id': String(requests.length) }
    return { status: response.status, statusText: '', data: response.body, headers, config }
  }

  return {
    requests,
    enqueueResponses: (route, ...responders) => {
      respondersByRoute.set(route, [...(respondersByRoute.get(route) ?? []), ...responders])
    },
    listRequests: route => requests.filter(request => request.route === route),
    listSentItems: () => requests.flatMap(getOutboxItems)
  }
}

export function getOutboxItems({ route, body }: MockRequest): ApiOutboxItem[] {
  if (route === 'POST /outbox') return [body as ApiOutboxItem]

  return route === 'POST /outbox/batch' ? (body as { items: ApiOutboxItem[] }).items : []
}

export function buildSuccessResponse(request: MockRequest): MockResponse {
  const results = getOutboxItems(request).map(({ id, baseVersion }) => ({
    id,
    outcome: 'applied',
    version: baseVersion + 1
  }))
  const bodiesByRoute: Record<string, unknown> = {
    'GET /inspectors': [],
    'GET /sites': [],
    'GET /sync': buildSyncPage(),
    'POST /auth/sign-out': {},
    'POST /auth/token': { accessToken: 'access-2', refreshToken: 'refresh-2', user: { id: USER_ID } },
    'POST /outbox': results[0],
    'POST /outbox/batch': { results },
    'POST /photos': { remoteKey: 'remote-key' }
  }
  const body = bodiesByRoute[request.route]

  return body ? { status: 200, body } : buildErrorResponse(404, 'not_found')
}
