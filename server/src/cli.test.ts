import { execFile } from 'node:child_process'
import { readFile } from 'node:fs/promises'
import { join } from 'node:path'
import { promisify } from 'node:util'
import { eq } from 'drizzle-orm'
import { expect, test } from 'vitest'
import { insertAgency, insertScenario } from '../test/factories'
import { insertSchedule } from '../test/scheduleFactories'
import { setUpTestServer } from '../test/setUpTestServer'
import { insertSubmittedScenario } from '../test/submittedScenario'
import { SERVER_DIRECTORY } from './config'
import { agencies } from './database/schema'

const server = await setUpTestServer()
/** Stands for the directory in which the user ran npm. It is deleted with the server. */
const userDirectory = server.config.mediaDirectory

function runCli(commandArguments: string[], databaseUrl = server.config.databaseUrl) {
  return promisify(execFile)(process.execPath, ['--import', 'tsx', 'src/cli.ts', ...commandArguments], {
    cwd: SERVER_DIRECTORY,
    env: { DATABASE_URL: databaseUrl, INIT_CWD: userDirectory }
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

test('run-schedule prints how many inspections it created', async () => {
  const scenario = await insertScenario(server.database)
  await insertSchedule(server.database, scenario, '2020-03-10', { intervalCount: 1200 })

  const { stdout } = await runCli(['run-schedule', '--agency', scenario.agency.slug])

  expect(stdout).toBe('Created 1 inspection.\n')
})

test("export writes a relative --output in the user's directory", async () => {
  const { agency } = await insertSubmittedScenario(server.database)
  const range = ['--from', '2027-01-01', '--to', '2027-01-31']

  await runCli(['export', 'csv', '--agency', agency.slug, ...range, '--output', 'january.csv'])

  expect(await readFile(join(userDirectory, 'january.csv'), 'utf8')).toContain('Two drums were open.')
})

test('export cers prints each record that it omits', async () => {
  const { agency } = await insertSubmittedScenario(server.database, { correctBy: null })
  await server.database.update(agencies).set({ cersRegulatorCode: '1042' }).where(eq(agencies.id, agency.id))
  const range = ['--from', '2027-01-01', '--to', '2027-01-31']

  const { stderr } = await runCli(['export', 'cers', '--agency', agency.slug, ...range, '--output', 'january.xml'])

  expect(stderr).toBe(
    'omitted: 2027-01-11, Alder Plating Works, HW-112: The violation has no due date and is not yet corrected.\n'
  )
})
