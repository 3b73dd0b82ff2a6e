import concurrently, { type ConcurrentlyCommandInput } from 'concurrently'

import { getLanHost, requirePort } from './addresses'
import { PREVIEW_DIRECTORY, REPOSITORY_ROOT } from './paths'

export type AppAddresses = { serverUrl: string; previewUrl: string; phoneApiUrl: string; metroUrl: string }

export async function getAppAddresses(): Promise<AppAddresses> {
  const serverPort = await requirePort('PORT')

  return {
    serverUrl: `http://localhost:${serverPort}`,
    previewUrl: `http://localhost:${await requirePort('PREVIEW_PORT')}`,
    phoneApiUrl: `http://${getLanHost()}:${serverPort}`,
    metroUrl: `http://${getLanHost()}:${await requirePort('METRO_PORT')}`
  }
}

export function printRows(rows: string[][]): void {
  console.log(`\n${rows.map(([label = '', value]) => `  ${label.padEnd(20)}${value}`).join('\n')}`)
}

/** Runs `backendCommands`, Metro and the preview until one of them exits or the user presses Ctrl+C. */
export async function runWithApp(addresses: AppAddresses, backendCommands: ConcurrentlyCommandInput[]): Promise<void> {
  const metroUrl = new URL(addresses.metroUrl)
  const appCommands = [
    {
      name: 'metro',
      command: `npx expo start --dev-client --port ${metroUrl.port}`,
      cwd: REPOSITORY_ROOT,
      env: {
        EXPO_OFFLINE: '1',
        EXPO_PUBLIC_API_URL: addresses.phoneApiUrl,
        REACT_NATIVE_PACKAGER_HOSTNAME: metroUrl.hostname
      }
    },
    {
      name: 'preview',
      command: `npx expo start --port ${new URL(addresses.previewUrl).port}`,
      cwd: PREVIEW_DIRECTORY,
      env: { EXPO_OFFLINE: '1', EXPO_PUBLIC_API_URL: addresses.serverUrl }
    }
  ]

  printRows([
    ['App in a browser', addresses.previewUrl],
    ['Development build', `${addresses.metroUrl} (API ${addresses.phoneApiUrl})`]
  ])
  console.log()

  const { result } = concurrently([...backendCommands, ...appCommands], {
    killOthersOn: ['failure', 'success'],
    prefixColors: 'auto'
  })
  // Each failed command has already printed its own error.
  await result.catch(() => (process.exitCode = 1))
}
