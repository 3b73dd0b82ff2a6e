import { expect, test } from 'vitest'
import { startEditScenario } from '../../../test/editScenario'
import { setUpTestServer } from '../../../test/setUpTestServer'

const server = await setUpTestServer()

test("GET /inspectors?active=true lists the agency's reassignment targets with their open counts", async () => {
  const { client, addColleague } = await startEditScenario(server)
  await addColleague({ displayName: 'Priya Shah', role: 'supervisor' })
  await addColleague({ active: false })
  await addColleague({ role: 'administrator' })
  await startEditScenario(server)

  expect(await (await client.get('/inspectors?active=true')).json()).toMatchObject([
    { displayName: 'Dana Okafor', openInspectionCount: 1 },
    { displayName: 'Priya Shah', openInspectionCount: 0 }
  ])
})
