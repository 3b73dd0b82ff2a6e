import { once } from 'node:events'
import { promisify } from 'node:util'
import { serve } from '@hono/node-server'
import { reportFailure } from './commandLine'
import { assertSafeConfig, loadConfig, loadEnvironmentFile } from './config'
import { createApp } from './createApp'
import { closeDependencies, openDependencies } from './dependencies'
import { startWorkers } from './startWorkers'
import { StartupError } from './startupError'

async function runServer(): Promise<void> {
  const config = loadConfig(process.env)
  assertSafeConfig(config, process.env)
  const dependencies = await openDependencies(config, { runsWorkers: true })
  try {
    await startWorkers(dependencies)
    const server = serve({ fetch: createApp(dependencies).fetch, hostname: config.host, port: config.port }, address =>
      dependencies.logger.info(address, 'Listening')
    )
    await once(server, 'listening').catch((error: Error) => {
      throw new StartupError(
        `Cannot listen on ${config.host}:${config.port} (${error.message}). Free the port, or change HOST or PORT.`
      )
    })

    await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')])
    dependencies.logger.info('Shutting down')
    await promisify(server.close.bind(server))()
  } finally {
    await closeDependencies(dependencies)
  }
}

loadEnvironmentFile()
await runServer().catch(reportFailure)
