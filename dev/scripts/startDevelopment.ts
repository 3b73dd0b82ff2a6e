import { loadEnvironmentFile } from '../../server/src/config'
import { reportFailure } from '../../server/src/commandLine'
import { DEMO_AGENCY_SLUG, TEST_LOGINS } from '../seed/testLogins'
import { requirePort } from './addresses'
import { SERVER_DIRECTORY } from './paths'
import { prepareDatabase } from './prepareDatabase'
import { getAppAddresses, printRows, runWithApp } from './runWithApp'
import { getServerEnvironment } from './serverEnvironment'

async function startDevelopment(): Promise<void> {
  loadEnvironmentFile()
  const addresses = await getAppAddresses()
  const smtpPort = await requirePort('SMTP_PORT')
  const inboxPort = await requirePort('INBOX_PORT')
  const environment = {
    // A phone on the same network must reach the server.
    HOST: '0.0.0.0',
    LOG_LEVEL: 'warn',
    ...process.env,
    ...getServerEnvironment({ ...addresses, smtpUrl: `smtp://127.0.0.1:${smtpPort}` })
  }

  const { isSeeded } = await prepareDatabase(environment)
  if (isSeeded)
    printRows(Object.values(TEST_LOGINS).map(({ role, email, password }) => [role, `${email}  ${password}`]))
  printRows([
    ['Back office', `${addresses.serverUrl}/admin`],
    ['Public portal', `${addresses.serverUrl}/portal/${DEMO_AGENCY_SLUG}`],
    ['Mail inbox', `http://127.0.0.1:${inboxPort}`]
  ])

  await runWithApp(addresses, [
    { name: 'server', command: 'npm run --silent dev', cwd: SERVER_DIRECTORY, env: environment },
    {
      name: 'inbox',
      command: `npx maildev --ip 127.0.0.1 --smtp ${smtpPort} --web-ip 127.0.0.1 --web ${inboxPort} --silent`
    }
  ])
}

startDevelopment().catch(reportFailure)
