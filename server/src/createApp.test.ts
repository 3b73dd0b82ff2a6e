import { sql } from 'drizzle-orm'
import { describe, expect, test } from 'vitest'
import { postJson } from '../test/apiClient'
import { setUpTestServer } from '../test/setUpTestServer'
import { createApp } from './createApp'
import { createLogger } from './logger'

const server = await setUpTestServer()

test('GET /health answers 200 with a request id', async () => {
  const response = await server.app.request('/health')

  expect([response.status, response.headers.get('X-Request-Id')]).toEqual([
    200,
    expect.stringMatching(/^[0-9a-f-]{36}$/)
  ])
})

test('malformed JSON gets the error format', async () => {
  const response = await server.app.request('/auth/token', {
    method: 'POST',
    body: '{',
    headers: { 'Content-Type': 'application/json' }
  })

  expect([response.status, (await response.json()).code]).toEqual([400, 'invalid_request'])
})

test('a JSON body over 1 MB gets 413', async () => {
  const response = await postJson(server, '/auth/token', { refreshToken: 'x'.repeat(1_000_000) })

  expect([response.status, (await response.json()).code]).toEqual([413, 'payload_too_large'])
})

test('a browser gets a page for an unknown address', async () => {
  const response = await server.app.request('/unknown', { headers: { Accept: 'text/html' } })

  expect(await response.text()).toContain('<h1>Page not found</h1>')
})

test('no other origin may read a response by default', async () => {
  const response = await server.app.request('/health', { headers: { Origin: 'https://example.com' } })

  expect(response.headers.get('Access-Control-Allow-Origin')).toBeNull()
})

describe('the log', () => {
  function captureLog() {
    const lines: string[] = []
    return { lines, logger: createLogger('info', { write: line => lines.push(line) }) }
  }

  test("has a request's id and route, and not its token", async () => {
    const { lines, logger } = captureLog()

    const response = await createApp({ ...server, logger }).request('/auth/set-password?token=secret-token')

    expect(JSON.parse(lines[0]!)).toMatchObject({
      requestId: response.headers.get('X-Request-Id'),
      route: '/auth/set-password'
    })
    expect(lines.join()).not.toContain('secret-token')
  })

  test("has a failed query's SQLSTATE, and not its parameters", async () => {
    const { lines, logger } = captureLog()

    await server.database
      .execute(sql`insert into notes (text) values (${'private note'})`)
      .catch((error: unknown) => logger.error({ err: error }, 'Request failed'))

    expect(JSON.parse(lines[0]!).err.code).toBe('23502')
    expect(lines.join()).not.toContain('private note')
  })
})
