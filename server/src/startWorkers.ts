import { deleteExpiredData } from './deleteExpiredData'
import type { Dependencies } from './dependencies'
import { QUEUE_NAMES } from './jobQueue'
import { startImportWorker } from './modules/imports/importJobs'
import { startNotificationWorker } from './modules/notifications/deliveryJob'
import { startScheduleWorker } from './modules/schedules/scheduleJob'

export async function startWorkers(dependencies: Dependencies): Promise<void> {
  await startImportWorker(dependencies)
  await startNotificationWorker(dependencies)
  await startScheduleWorker(dependencies)
  await dependencies.jobQueue.schedule(QUEUE_NAMES.deleteExpiredData, '17 * * * *')
  await dependencies.jobQueue.work(QUEUE_NAMES.deleteExpiredData, () => deleteExpiredData(dependencies))
}
