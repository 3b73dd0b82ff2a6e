import { formatCount, getCalendarDate } from '@placard/core'
import { desc, eq } from 'drizzle-orm'
import type { JSX } from 'hono/jsx/jsx-runtime'
import { scheduleRuns } from '../../../database/schema'
import { Button, formatDate, formatTime } from '../../components'
import type { BackOfficeContext } from '../context'

export async function describeLastRun({ var: { database, agency, today } }: BackOfficeContext): Promise<string> {
  const [run] = await database
    .select()
    .from(scheduleRuns)
    .where(eq(scheduleRuns.agencyId, agency.id))
    .orderBy(desc(scheduleRuns.ranAt), scheduleRuns.createdCount)
    .limit(1)
  if (!run) return 'The schedule has not run yet.'
  const runDate = getCalendarDate(run.ranAt, agency.timeZone)
  const day = runDate === today ? 'today' : `on ${formatDate(runDate, today)}`
  const outcome =
    run.createdCount === 0 ? 'found nothing new to assign' : `created ${formatCount(run.createdCount, 'inspection')}`
  return `The schedule ran ${day} at ${formatTime(run.ranAt, agency.timeZone)} and ${outcome}.`
}

export function RunScheduleButton({ returnPage }: { returnPage: 'overview' | 'schedules' }): JSX.Element {
  return (
    <form method="post" action={`/admin/schedules/run?return=${returnPage}`}>
      <Button>Run schedule now</Button>
    </form>
  )
}
