import { existsSync } from 'node:fs'
import { and, eq, inArray, sql } from 'drizzle-orm'
import { fromDrizzle, type Job } from 'pg-boss'
import { type ImportJob, importJobs } from '../../database/schema'
import type { Dependencies } from '../../dependencies'
import { ApiError } from '../../errors'
import { QUEUE_NAMES } from '../../jobQueue'
import { createFileError } from './importErrors'
import { importFile } from './importFile'
import type { ColumnMapping } from './importTypes'

const MAX_STORED_REJECTION_COUNT = 10_000

/** A run whose server stopped is repeated once. The last attempt only records the failure. */
const JOB_OPTIONS = { heartbeatSeconds: 60, expireInSeconds: 2 * 60 * 60, retryLimit: 2 }

type RunStatus = 'previewing' | 'importing'

type JobData = { importJobId: string }

/** The statuses from which each kind of run can start. */
const PREVIOUS_STATUSES: Record<RunStatus, ImportJob['status'][]> = {
  previewing: ['mapping', 'previewed', 'failed'],
  importing: ['previewed']
}

export function isRunning({ status }: ImportJob): boolean {
  return status === 'previewing' || status === 'importing'
}

/** Does nothing when the job's status does not allow the run, as after a second click. */
export async function queueImportRun(
  { database, jobQueue }: Dependencies,
  importJobId: string,
  run: { status: RunStatus; mapping: ColumnMapping }
): Promise<void> {
  await database.transaction(async transaction => {
    const { rowCount } = await transaction
      .update(importJobs)
      .set({ ...run, progress: null, result: null, failureMessage: null })
      .where(and(eq(importJobs.id, importJobId), inArray(importJobs.status, PREVIOUS_STATUSES[run.status])))
    if (rowCount === 0) return
    const data: JobData = { importJobId }
    await jobQueue.send(QUEUE_NAMES.runImport, data, { ...JOB_OPTIONS, db: fromDrizzle(transaction, sql) })
  })
}

async function updateJob({ database }: Dependencies, job: ImportJob, changes: Partial<ImportJob>): Promise<void> {
  await database.update(importJobs).set(changes).where(eq(importJobs.id, job.id))
}

async function importJobFile(dependencies: Dependencies, job: ImportJob): Promise<void> {
  const { database, mediaStore } = dependencies
  const { agencyId, kind, fileName, fileKey } = job
  const filePath = mediaStore.getPath(fileKey)
  if (!existsSync(filePath)) throw createFileError('An uploaded file is kept for a day. Upload this one again.')

  const isDryRun = job.status === 'previewing'
  const { columns, mapping, ...result } = await importFile(database, {
    agencyId,
    kind,
    fileName,
    filePath,
    isDryRun,
    mapping: job.mapping,
    onProgress: progress => updateJob(dependencies, job, { progress })
  })
  await updateJob(dependencies, job, {
    status: isDryRun ? 'previewed' : 'imported',
    columns,
    mapping,
    result: { ...result, rejectedRows: result.rejectedRows.slice(0, MAX_STORED_REJECTION_COUNT) }
  })
  if (!isDryRun) await mediaStore.remove(fileKey)
}

/** Runs the preview or the import that the job's status asks for. */
export async function runImportJob(dependencies: Dependencies, importJobId: string, retryCount = 0): Promise<void> {
  const [job] = await dependencies.database.select().from(importJobs).where(eq(importJobs.id, importJobId))
  if (!job || !isRunning(job)) return
  try {
    if (retryCount >= JOB_OPTIONS.retryLimit) throw createFileError('The server stopped during this import. Try again.')
    await importJobFile(dependencies, job)
  } catch (error) {
    const isExpected = error instanceof ApiError
    if (!isExpected) dependencies.logger.error({ err: error, importJobId }, 'Import failed')
    const failureMessage = isExpected ? error.message : 'Something went wrong on the server. Try again.'
    await updateJob(dependencies, job, { status: 'failed', failureMessage })
  }
}

export async function startImportWorker(dependencies: Dependencies): Promise<void> {
  // With two workers, a county's parcel layer does not hold up another agency's spreadsheet.
  const options = { pollingIntervalSeconds: 1, localConcurrency: 2 }
  await dependencies.jobQueue.work(QUEUE_NAMES.runImport, options, async (jobs: Job<JobData>[]) => {
    for (const job of jobs) await runImportJob(dependencies, job.data.importJobId, job.retryCount)
  })
}
