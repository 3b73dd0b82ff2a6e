import { sortViolations } from '@placard/core'
import { and, desc, eq } from 'drizzle-orm'
import type { Executor } from '../../database/connection'
import {
  inspections,
  inspectionTypes,
  sites,
  violations,
  type Inspection,
  type Site,
  type Violation
} from '../../database/schema'
import { isAnyOf } from '../../database/sqlHelpers'
import { isSubmittedInspection, submittedInspectionDate } from '../../modules/reports/submittedInspections'

export type PublicInspection = Pick<Inspection, 'purpose' | 'score'> & {
  date: string
  typeName: string
  violations: Pick<Violation, 'title' | 'severity' | 'status' | 'correctedOn'>[]
}

/** `inspections` is newest first. */
export type PublicSite = Pick<Site, 'name' | 'businessName' | 'address' | 'city'> & {
  inspections: [PublicInspection, ...PublicInspection[]]
}

/** Selects only the columns that the public may see. Returns undefined for a site with no submitted inspection. */
export async function findPublicSite(
  executor: Executor,
  agencyId: string,
  siteId: string
): Promise<PublicSite | undefined> {
  const rows = await executor
    .select({
      site: { name: sites.name, businessName: sites.businessName, address: sites.address, city: sites.city },
      id: inspections.id,
      purpose: inspections.purpose,
      score: inspections.score,
      date: submittedInspectionDate,
      typeName: inspectionTypes.name
    })
    .from(inspections)
    .innerJoin(sites, eq(sites.id, inspections.siteId))
    .innerJoin(inspectionTypes, eq(inspectionTypes.id, inspections.typeId))
    .where(and(eq(inspections.agencyId, agencyId), eq(inspections.siteId, siteId), isSubmittedInspection))
    .orderBy(desc(inspections.inspectedOn), desc(inspections.submittedAt), desc(inspections.id))

  const { inspectionId, code, title, severity, status, correctedOn } = violations
  const violationRows = await executor
    .select({ inspectionId, code, title, severity, status, correctedOn })
    .from(violations)
    .where(
      isAnyOf(
        inspectionId,
        rows.map(row => row.id)
      )
    )
  const violationsByInspectionId = Map.groupBy(sortViolations(violationRows), violation => violation.inspectionId)

  const [latest, ...earlier] = rows.map(row => ({ ...row, violations: violationsByInspectionId.get(row.id) ?? [] }))
  return latest && { ...latest.site, inspections: [latest, ...earlier] }
}
