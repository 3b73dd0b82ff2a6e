import type { Context } from 'hono'
import { HTTPException } from 'hono/http-exception'
import type { Logger } from 'pino'
import { ApiError } from './errors'
import { ErrorPage } from './web/ErrorPage'

/** Hono throws HTTPException for malformed JSON, a wrong content type and a failed CSRF check. */
function convertToApiError(error: Error): ApiError {
  if (error instanceof ApiError) return error
  if (error instanceof HTTPException && error.status === 403)
    return new ApiError('forbidden', 'The request came from another origin')
  if (error instanceof HTTPException && error.status === 404) return new ApiError('not_found', 'No such record')
  if (error instanceof HTTPException && error.status === 413)
    return new ApiError('payload_too_large', 'The request body is too large')
  if (error instanceof HTTPException && error.status < 500) return new ApiError('invalid_request', error.message)
  return new ApiError(
    'internal_error',
    'Unexpected error; the server log has it under the X-Request-Id of this response'
  )
}

/** Answers a browser with a page, and any other client with the API's error format. */
export function handleError(logger: Logger, error: Error, context: Context): Response | Promise<Response> {
  const apiError = convertToApiError(error)
  if (apiError.code === 'internal_error')
    logger.error({ err: error, requestId: context.get('requestId') }, 'Request failed')
  return context.req.header('Accept')?.includes('text/html')
    ? context.html(<ErrorPage status={apiError.status} path={context.req.path} />, apiError.status)
    : context.json(apiError.toJSON(), apiError.status)
}
