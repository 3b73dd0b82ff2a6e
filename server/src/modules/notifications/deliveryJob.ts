import { sql } from 'drizzle-orm'
import { fromDrizzle, type Job, type JobResult } from 'pg-boss'
import type { Transaction } from '../../database/connection'
import type { Dependencies } from '../../dependencies'
import { QUEUE_NAMES } from '../../jobQueue'
import { deliverNotification } from './deliverNotification'

/** The delay doubles from 5 seconds to 15 minutes, for about three days. A killed process holds a job for 2 minutes. */
const RETRY_OPTIONS = { retryDelay: 5, retryBackoff: true, retryDelayMax: 900, retryLimit: 300, expireInSeconds: 120 }

const WORK_OPTIONS = { batchSize: 5, burstWhenBatchFull: true, perJobResults: true } as const

type DeliveryJobData = { notificationId: string }

export async function queueDelivery(
  { jobQueue }: Dependencies,
  transaction: Transaction,
  notificationId: string
): Promise<void> {
  const data: DeliveryJobData = { notificationId }
  await jobQueue.send(QUEUE_NAMES.deliverNotification, data, { ...RETRY_OPTIONS, db: fromDrizzle(transaction, sql) })
}

async function runDeliveryJob(dependencies: Dependencies, job: Job<DeliveryJobData>): Promise<JobResult> {
  const { shouldRetry } = await deliverNotification(dependencies, { ...job.data, deliveryId: job.id })
  return { id: job.id, status: shouldRetry ? 'failed' : 'completed' }
}

export async function startNotificationWorker(dependencies: Dependencies): Promise<void> {
  await dependencies.jobQueue.work(QUEUE_NAMES.deliverNotification, WORK_OPTIONS, (jobs: Job<DeliveryJobData>[]) =>
    Promise.all(jobs.map(job => runDeliveryJob(dependencies, job)))
  )
}
