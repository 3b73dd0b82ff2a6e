import { agencies } from '../../database/schema'
import type { Dependencies } from '../../dependencies'
import { QUEUE_NAMES } from '../../jobQueue'
import { runSchedulesIfDue } from './runSchedules'

/** Each agency has its own run time and time zone, so the job checks all of them every minute. */
const EVERY_MINUTE = '* * * * *'

export async function runDailySchedules(dependencies: Dependencies): Promise<void> {
  for (const agency of await dependencies.database.select().from(agencies)) {
    try {
      await runSchedulesIfDue(dependencies, agency)
    } catch (error) {
      // The other agencies still run, and the next job retries this one.
      dependencies.logger.error({ err: error, agencyId: agency.id }, 'Schedule run failed')
    }
  }
}

export async function startScheduleWorker(dependencies: Dependencies): Promise<void> {
  await dependencies.jobQueue.schedule(QUEUE_NAMES.runSchedules, EVERY_MINUTE)
  await dependencies.jobQueue.work(QUEUE_NAMES.runSchedules, () => runDailySchedules(dependencies))
}
