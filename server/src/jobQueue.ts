import { PgBoss } from 'pg-boss'
import type { Logger } from 'pino'

/** Retry and expiry options are given where a job is sent. */
export const QUEUE_NAMES = {
  deliverNotification: 'deliver-notification',
  runSchedules: 'run-schedules',
  runImport: 'run-import',
  deleteExpiredData: 'delete-expired-data'
} as const

export async function installJobQueues(databaseUrl: string): Promise<void> {
  const jobQueue = new PgBoss({ connectionString: databaseUrl, supervise: false, schedule: false })
  await jobQueue.start()
  for (const name of Object.values(QUEUE_NAMES)) await jobQueue.createQueue(name)
  await jobQueue.stop()
}

/** Only a process that runs workers needs pg-boss's maintenance and cron timers. */
export function createJobQueue(databaseUrl: string, logger: Logger, runsWorkers: boolean): PgBoss {
  const jobQueue = new PgBoss({
    connectionString: databaseUrl,
    max: 4,
    migrate: false,
    supervise: runsWorkers,
    schedule: runsWorkers
  })
  jobQueue.on('error', error => logger.error({ err: error }, 'Job queue error'))
  return jobQueue
}
