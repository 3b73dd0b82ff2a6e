import type { SiteEntry } from '../sites'
import type { Position } from '../town/projection'
import type { Row } from './rowSet'

export type ViolationRow = Row<'violations'> & { correctiveAction: string }

/** One site's inspections of one type. Each submission updates `previous` and `openViolations`. */
export type InspectionSeries = {
  site: SiteEntry
  position: Position
  scheduleId: string
  previous: { inspectionId: string; codes: string[] } | null
  openViolations: ViolationRow[]
}

export type InspectionRow = Row<'inspections'> & { id: string }
