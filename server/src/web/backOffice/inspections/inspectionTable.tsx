import { INSPECTION_PURPOSE_LABELS } from '@placard/core'
import { and, eq, type SQL, sql } from 'drizzle-orm'
import type { JSX } from 'hono/jsx/jsx-runtime'
import { Ban } from 'lucide-static'
import { type Inspection, inspections, inspectionTypes, sites, users } from '../../../database/schema'
import { isAppUser } from '../../../modules/auth/appUser'
import { Badge, type Column, formatDate, InspectionStatusBadge, RecordLink } from '../../components'
import type { BackOfficeContext } from '../context'

// oxlint-disable-next-line typescript/explicit-module-boundary-types -- Drizzle infers the row type from the builder.
export function selectInspections({ var: { database, agency } }: BackOfficeContext, condition: SQL | undefined) {
  return database
    .select({
      inspection: inspections,
      siteName: sites.name,
      siteAddress: sites.address,
      typeName: inspectionTypes.name,
      inspectorName: users.displayName,
      isInspectorActive: sql<boolean>`${isAppUser}`
    })
    .from(inspections)
    .innerJoin(sites, and(eq(sites.id, inspections.siteId), eq(sites.agencyId, agency.id)))
    .innerJoin(inspectionTypes, eq(inspectionTypes.id, inspections.typeId))
    .innerJoin(users, eq(users.id, inspections.assignedUserId))
    .where(and(eq(inspections.agencyId, agency.id), condition))
}

export type InspectionRow = Awaited<ReturnType<typeof selectInspections>>[number]

export function isOpen(inspection: Inspection): boolean {
  return !inspection.submittedAt && !inspection.cancelledAt
}

export function StatusBadge({ inspection }: { inspection: Inspection }): JSX.Element {
  return inspection.cancelledAt ? (
    <Badge icon={Ban}>Cancelled</Badge>
  ) : (
    <InspectionStatusBadge status={inspection.status} />
  )
}

export function ScheduledDate({ inspection, today }: { inspection: Inspection; today: string }): JSX.Element {
  const isOverdue = isOpen(inspection) && inspection.scheduledDate < today
  return (
    <>
      <div class={isOverdue ? 'nowrap text-danger' : 'nowrap'}>{formatDate(inspection.scheduledDate, today)}</div>
      {isOverdue && <div class="secondary text-danger">Overdue</div>}
    </>
  )
}

export function InspectorName({ row }: { row: InspectionRow }): JSX.Element {
  return (
    <>
      {row.inspectorName}
      {isOpen(row.inspection) && !row.isInspectorActive && <div class="secondary text-danger">Inactive</div>}
    </>
  )
}

/** The columns that follow the one that identifies the inspection. */
export function createProgressColumns(today: string): Column<InspectionRow>[] {
  return [
    { header: 'Inspector', renderCell: row => <InspectorName row={row} /> },
    { header: 'Date', renderCell: row => <ScheduledDate inspection={row.inspection} today={today} /> },
    { header: 'Status', renderCell: row => <StatusBadge inspection={row.inspection} /> }
  ]
}

export function createInspectionColumns(today: string): Column<InspectionRow>[] {
  return [
    {
      header: 'Site',
      renderCell: row => (
        <RecordLink href={`/admin/inspections/${row.inspection.id}`} title={row.siteName} detail={row.siteAddress} />
      )
    },
    {
      header: 'Type',
      renderCell: ({ typeName, inspection: { purpose } }) => (
        <>
          {typeName}
          {purpose !== 'routine' && <div class="secondary">{INSPECTION_PURPOSE_LABELS[purpose]}</div>}
        </>
      )
    },
    ...createProgressColumns(today)
  ]
}
