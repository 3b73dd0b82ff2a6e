import type { Database } from '../src/database/connection'
import type { violations } from '../src/database/schema'
import { createOwnerLink, findOwnerToken, getOwnerLinkPath } from '../src/modules/reports/ownerLinks'
import { describeSubmission, insertScenario, insertViolation } from './factories'

/** A new agency with an inspection submitted on January 11, 2027, its one open violation, and its owner link. */
export async function insertSubmittedScenario(
  database: Database,
  overrides: Partial<typeof violations.$inferInsert> = {}
) {
  const scenario = await insertScenario(database, { inspection: { ...describeSubmission('2027-01-11'), score: 96 } })
  const { agency, inspection, libraryItem, site } = scenario
  const violation = await insertViolation(database, inspection, libraryItem, {
    comment: 'Two drums were open.',
    correctBy: '2027-02-10',
    ...overrides
  })
  await createOwnerLink(database, inspection.id)
  const reportPath = getOwnerLinkPath((await findOwnerToken(database, inspection.id))!)

  return {
    ...scenario,
    violation,
    reportPath,
    proofPath: `${reportPath}/violations/${libraryItem.id}/proof`,
    portalPath: `/portal/${agency.slug}`,
    portalSitePath: `/portal/${agency.slug}/sites/${site.id}`
  }
}

export type SubmittedScenario = Awaited<ReturnType<typeof insertSubmittedScenario>>
