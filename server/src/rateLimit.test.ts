import { Hono } from 'hono'
import { expect, test } from 'vitest'
import { loadConfig } from './config'
import { getClientAddress } from './rateLimit'

test.each([
  ['0', '127.0.0.1'],
  ['1', '203.0.113.7'],
  ['2', '198.51.100.1']
])('with TRUSTED_PROXY_COUNT %s the client address is %s', async (proxyCount, expectedAddress) => {
  const config = loadConfig({ DATABASE_URL: 'postgres://localhost/unused', TRUSTED_PROXY_COUNT: proxyCount })
  const app = new Hono().get('/', context => context.text(getClientAddress({ config }, context)))
  const bindings = { incoming: { socket: { remoteAddress: '127.0.0.1' } } }

  const response = await app.request('/', { headers: { 'X-Forwarded-For': '198.51.100.1, 203.0.113.7' } }, bindings)

  expect(await response.text()).toBe(expectedAddress)
})
