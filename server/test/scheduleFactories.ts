import type { Database } from '../src/database/connection'
import { schedules } from '../src/database/schema'
import { getFirstRow } from '../src/database/sqlHelpers'
import type { Scenario } from './factories'

/** A monthly schedule with no lead time, for the scenario's site, type and inspector. */
export async function insertSchedule(
  database: Database,
  { agency, references }: Scenario,
  nextDueDate: string,
  overrides: Partial<typeof schedules.$inferInsert> = {}
) {
  const values = {
    ...references,
    agencyId: agency.id,
    anchorDate: nextDueDate,
    nextDueDate,
    intervalCount: 1,
    leadDayCount: 0
  }
  return getFirstRow(
    await database
      .insert(schedules)
      .values({ ...values, intervalUnit: 'months', ...overrides })
      .returning()
  )
}
