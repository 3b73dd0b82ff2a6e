import { serve } from '@hono/node-server'

import { createMockApp } from './createMockApp'
import { createMockRecords } from './mockRecords'

const port = Number(process.env.PORT ?? 3000)

serve({ fetch: createMockApp(createMockRecords()).fetch, hostname: process.env.HOST ?? '127.0.0.1', port }, () => {
  console.log(`Mock server switches: http://localhost:${port}/switches`)
})
