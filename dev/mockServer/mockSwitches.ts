import { setTimeout } from 'node:timers/promises'

import type { HttpBindings } from '@hono/node-server'
import { Hono, type MiddlewareHandler } from 'hono'
import { html } from 'hono/html'

export type MockSwitches = { slow: boolean; offline: boolean; refusing: boolean }

const SLOW_RESPONSE_MILLISECONDS = 3000

const SWITCH_DESCRIPTIONS: [keyof MockSwitches, string][] = [
  ['slow', 'Slow: each response takes 3 seconds'],
  ['offline', 'Offline: connections are dropped'],
  ['refusing', 'Refusing: each edit and photo gets 422']
]

/** A page with a checkbox for each switch. Posting `offline=on`, for example, turns that one on and the others off. */
export function createSwitchRoutes(switches: MockSwitches): Hono {
  return new Hono()
    .get('/', context =>
      context.html(
        html`<!doctype html>
          <title>Mock server switches</title>
          <form method="post">
            ${SWITCH_DESCRIPTIONS.map(
              ([name, description]) =>
                html`<p>
                  <label
                    ><input type="checkbox" name="${name}" ${switches[name] ? 'checked' : ''} /> ${description}</label
                  >
                </p>`
            )}
            <button>Apply</button>
          </form>`
      )
    )
    .post('/', async context => {
      const form = await context.req.parseBody()
      for (const [name] of SWITCH_DESCRIPTIONS) switches[name] = form[name] === 'on'
      return context.redirect(context.req.path, 303)
    })
}

export function simulateNetwork(switches: MockSwitches): MiddlewareHandler<{ Bindings: HttpBindings }> {
  return async (context, next) => {
    if (switches.offline) {
      context.env.incoming.socket.destroy()
      return context.body(null, 503)
    }
    if (switches.slow) await setTimeout(SLOW_RESPONSE_MILLISECONDS)
    return next()
  }
}
