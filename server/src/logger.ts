import { DrizzleQueryError } from 'drizzle-orm'
import { pino, type DestinationStream, type Logger } from 'pino'

/** Drizzle's message and PostgreSQL's `detail` contain query parameters, such as note text, so both are left out. */
function serializeError(error: unknown): Record<string, unknown> {
  if (error instanceof DrizzleQueryError) return { ...serializeError(error.cause), query: error.query.slice(0, 500) }
  if (!(error instanceof Error)) return { type: typeof error }
  return {
    type: error.name,
    message: error.message,
    code: 'code' in error ? error.code : undefined,
    stack: error.stack
  }
}

/** Log an error as `logger.error({ err: error }, 'message')`. Without a message, pino would log the error's own. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination)
}
