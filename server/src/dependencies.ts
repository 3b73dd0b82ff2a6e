import { createTransport, type Transporter } from 'nodemailer'
import type { PgBoss } from 'pg-boss'
import type { Logger } from 'pino'
import type { Config } from './config'
import { connectDatabase, type Database } from './database/connection'
import { createJobQueue } from './jobQueue'
import { createLogger } from './logger'
import { createMediaStore, type MediaStore } from './mediaStore'
import { assertDatabaseMigrated } from './migrate'

export type Clock = { now(): Date }

export type Dependencies = {
  clock: Clock
  config: Config
  database: Database
  jobQueue: PgBoss
  logger: Logger
  mailer: Transporter
  mediaStore: MediaStore
}

type Options = { runsWorkers?: boolean }

/** Connects to nothing yet. */
export function createDependencies(config: Config, { runsWorkers = false }: Options = {}): Dependencies {
  const logger = createLogger(config.logLevel)
  return {
    clock: { now: () => new Date() },
    config,
    database: connectDatabase(config.databaseUrl),
    jobQueue: createJobQueue(config.databaseUrl, logger, runsWorkers),
    logger,
    mailer: createTransport(
      { url: config.smtpUrl, connectionTimeout: 10_000, socketTimeout: 60_000 },
      { from: config.mailFrom }
    ),
    mediaStore: createMediaStore(config.mediaDirectory)
  }
}

export async function openDependencies(config: Config, options?: Options): Promise<Dependencies> {
  await assertDatabaseMigrated(config.databaseUrl)
  const dependencies = createDependencies(config, options)
  await dependencies.jobQueue.start()
  return dependencies
}

export async function closeDependencies({ database, jobQueue, mailer }: Dependencies): Promise<void> {
  await jobQueue.stop()
  mailer.close()
  await database.$client.end()
}

/** Runs one CLI command or script, and closes its connections afterwards. */
export async function runWithDependencies(
  config: Config,
  run: (dependencies: Dependencies) => Promise<void>
): Promise<void> {
  const dependencies = await openDependencies(config)
  try {
    await run(dependencies)
  } finally {
    await closeDependencies(dependencies)
  }
}
