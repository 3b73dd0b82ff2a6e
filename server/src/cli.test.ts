import { execFile } from 'node:child_process'
import { promisify } from 'node:util'
import { expect, test } from 'vitest'
import { insertAgency } from '../test/factories'
import { setUpTestServer } from '../test/setUpTestServer'
import { SERVER_DIRECTORY } from './config'

const server = await setUpTestServer()

function runCli(commandArguments: string[], databaseUrl = server.config.databaseUrl) {
  return promisify(execFile)(process.execPath, ['--import', 'tsx', 'src/cli.ts', ...commandArguments], {
    cwd: SERVER_DIRECTORY,
    env: { DATABASE_URL: databaseUrl }
  })
}

test('create-user prints a link that opens the set-password page', async () => {
  const { slug } = await insertAgency(server.database)

  const { stdout } = await runCli([
    'create-user',
    '--agency',
    slug,
    '--email',
    'glen@example.com',
    '--name',
    'Glen Whitaker',
    '--role',
    'administrator'
  ])

  expect(await (await server.app.request(stdout.trim())).text()).toContain('You will sign in as glen@example.com.')
})

test('create-agency names a time zone that does not exist', async () => {
  await expect(
    runCli(['create-agency', '--slug', 'alder', '--name', 'Alder', '--time-zone', 'Pacific'])
  ).rejects.toMatchObject({
    stderr: 'timeZone "Pacific": Expected an IANA time zone, such as America/Los_Angeles\n'
  })
})

test('migrate says in one line what to do about a database that does not exist', async () => {
  const url = new URL(server.config.databaseUrl)
  url.pathname += '_missing'

  await expect(runCli(['migrate'], url.href)).rejects.toMatchObject({
    stderr: expect.stringMatching(/^Cannot reach the database at .+ check DATABASE_URL\.\n$/)
  })
})
