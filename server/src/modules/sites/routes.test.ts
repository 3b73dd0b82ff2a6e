import { expect, test } from 'vitest'
import { startEditScenario } from '../../../test/editScenario'
import { setUpTestServer } from '../../../test/setUpTestServer'

const server = await setUpTestServer()

test.each(['plating foundry', 'metal finishing', '10482213'])(
  "GET /sites finds only the agency's own site for %j",
  async query => {
    const { client, site } = await startEditScenario(server)
    await startEditScenario(server)

    expect(await (await client.get(`/sites?q=${query}`)).json()).toMatchObject([{ id: site.id }])
  }
)

test('GET /sites reads % as text', async () => {
  const { client } = await startEditScenario(server)

  expect(await (await client.get('/sites?q=%25%25')).json()).toEqual([])
})

test("GET /sites/{id} answers 404 for another agency's site", async () => {
  const { client } = await startEditScenario(server)
  const { site } = await startEditScenario(server)

  expect((await client.get(`/sites/${site.id}`)).status).toBe(404)
})
