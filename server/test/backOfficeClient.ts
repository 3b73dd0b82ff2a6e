import { type Agency, type User, webSessions } from '../src/database/schema'
import { createExpiringToken } from '../src/modules/auth/tokens'
import { insertScenario, insertUser } from './factories'
import type { TestServer } from './testServer'

/** Long enough to outlast a test that moves the server's clock. */
const SESSION_LIFETIME_SECONDS = 100 * 365 * 24 * 60 * 60

export type FormFields = Record<string, string | string[]>

export type BackOfficeClient = {
  administrator: User
  get(path: string): Promise<Response>
  /** Posts as a browser does from a back-office page. An array repeats its field, and FormData is sent as multipart. */
  post(path: string, fields?: FormFields | FormData): Promise<Response>
}

export function encodeForm(fields: FormFields): URLSearchParams {
  return new URLSearchParams(
    Object.entries(fields).flatMap(([name, value]) => [value].flat().map((text): [string, string] => [name, text]))
  )
}

/** Creates an administrator of `agency`, and a client with their session cookie. */
export async function signInAdministrator(server: TestServer, agency: Agency): Promise<BackOfficeClient> {
  const administrator = await insertUser(server.database, agency, {
    role: 'administrator',
    displayName: 'Glen Harper',
    password: 'administrator-password'
  })
  const { token, columns } = createExpiringToken(server.clock, SESSION_LIFETIME_SECONDS)
  await server.database.insert(webSessions).values({ ...columns, userId: administrator.id })
  const headers = { Cookie: `placard_session=${token}`, Origin: server.config.publicUrl, Accept: 'text/html' }
  return {
    administrator,
    get: async path => server.app.request(path, { headers }),
    post: async (path, fields = {}) =>
      server.app.request(path, {
        method: 'POST',
        headers,
        body: fields instanceof FormData ? fields : encodeForm(fields)
      })
  }
}

/** The messages in the error summary of a form that was shown again, by field name. */
export async function readFormErrors(response: Response): Promise<Record<string, string>> {
  const matches = (await response.text()).matchAll(/<a href="#field-([^"]+)">([^<]*)<\/a>/g)
  return Object.fromEntries([...matches].map(([, name, message]) => [name, message]))
}

/** `insertScenario`, with a signed-in administrator of its agency as `client`. */
export async function setUpBackOffice(server: TestServer, overrides?: Parameters<typeof insertScenario>[1]) {
  const scenario = await insertScenario(server.database, overrides)
  const client = await signInAdministrator(server, scenario.agency)
  return { ...scenario, client, readPage: async (path: string) => (await client.get(path)).text() }
}
