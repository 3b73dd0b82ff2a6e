import { REPOSITORY_ROOT } from './paths'
import { getAppAddresses, runWithApp } from './runWithApp'
import { getServerEnvironment } from './serverEnvironment'

async function startMockDevelopment(): Promise<void> {
  const addresses = await getAppAddresses()

  await runWithApp(addresses, [
    {
      name: 'mock',
      command: 'npx tsx --tsconfig dev/tsconfig.json dev/mockServer/main.ts',
      cwd: REPOSITORY_ROOT,
      env: { HOST: '0.0.0.0', ...process.env, ...getServerEnvironment({ ...addresses, smtpUrl: '' }) }
    }
  ])
}

void startMockDevelopment()
