import { eq, sql } from 'drizzle-orm'
import { inspections } from '../../database/schema'

/** Every query for an audience outside the agency includes this condition. */
export const isSubmittedInspection = eq(inspections.status, 'submitted')

/** `inspections.inspectedOn` without null in its type. Submission always sets it. */
export const submittedInspectionDate = sql<string>`${inspections.inspectedOn}`
