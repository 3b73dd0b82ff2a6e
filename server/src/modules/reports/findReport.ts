import { sortViolations } from '@placard/core'
import { and, eq } from 'drizzle-orm'
import type { Executor } from '../../database/connection'
import {
  agencies,
  corrections,
  inspections,
  inspectionTypes,
  photos,
  signatures,
  sites,
  users,
  violations,
  type Agency,
  type Inspection,
  type Photo,
  type Signature,
  type Site,
  type Violation
} from '../../database/schema'
import { isSubmittedInspection, submittedInspectionDate } from './submittedInspections'

export type LinkedPhoto = Pick<Photo, 'id' | 'caption' | 'remoteKey'>

export type ViolationWithPhotos = Violation & { photos: LinkedPhoto[] }

/** The records of one submitted inspection's report. It has no notes, contact, unlinked photo or photo coordinates. */
export type Report = {
  agency: Agency
  site: Site
  inspection: Inspection
  inspectedOn: string
  typeName: string
  inspectorName: string
  signature: Signature | null
  violations: ViolationWithPhotos[]
  corrections: { code: string; title: string; citedOn: string }[]
}

async function listViolations(executor: Executor, inspectionId: string): Promise<ViolationWithPhotos[]> {
  const rows = await executor.select().from(violations).where(eq(violations.inspectionId, inspectionId))
  const inspectionPhotos = await executor
    .select({ id: photos.id, caption: photos.caption, remoteKey: photos.remoteKey })
    .from(photos)
    .where(eq(photos.inspectionId, inspectionId))
    .orderBy(photos.takenAt)
  return sortViolations(rows).map(violation => ({
    ...violation,
    photos: inspectionPhotos.filter(photo => violation.photoIds.includes(photo.id))
  }))
}

function listCorrections(executor: Executor, inspectionId: string): Promise<Report['corrections']> {
  return executor
    .select({ code: violations.code, title: violations.title, citedOn: submittedInspectionDate })
    .from(corrections)
    .innerJoin(violations, eq(violations.id, corrections.violationId))
    .innerJoin(inspections, eq(inspections.id, violations.inspectionId))
    .where(eq(corrections.inspectionId, inspectionId))
    .orderBy(violations.code)
}

/** Returns undefined unless the inspection is submitted. */
export async function findReport(executor: Executor, inspectionId: string): Promise<Report | undefined> {
  const [summary] = await executor
    .select({
      agency: agencies,
      site: sites,
      inspection: inspections,
      inspectedOn: submittedInspectionDate,
      typeName: inspectionTypes.name,
      inspectorName: users.displayName,
      signature: signatures
    })
    .from(inspections)
    .innerJoin(agencies, eq(agencies.id, inspections.agencyId))
    .innerJoin(sites, eq(sites.id, inspections.siteId))
    .innerJoin(inspectionTypes, eq(inspectionTypes.id, inspections.typeId))
    .innerJoin(users, eq(users.id, inspections.assignedUserId))
    .leftJoin(signatures, eq(signatures.inspectionId, inspections.id))
    .where(and(eq(inspections.id, inspectionId), isSubmittedInspection))
  if (!summary) return undefined

  return {
    ...summary,
    violations: await listViolations(executor, inspectionId),
    corrections: await listCorrections(executor, inspectionId)
  }
}
