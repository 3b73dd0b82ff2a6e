import type { components } from '@/types/api'

type ApiErrorBody = components['schemas']['ApiError']

export class MockError extends Error {
  readonly status: 400 | 401 | 403 | 404 | 409 | 422
  readonly body: ApiErrorBody

  constructor(status: MockError['status'], code: ApiErrorBody['code'], inspection?: ApiErrorBody['inspection']) {
    super(`The mock server answered with code ${code}`)
    this.status = status
    this.body = { code, message: this.message, inspection }
  }
}
