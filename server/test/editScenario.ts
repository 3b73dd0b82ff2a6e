import { randomUUID } from 'node:crypto'
import { eq } from 'drizzle-orm'
import { inspections } from '../src/database/schema'
import type { NewInspection } from '../src/modules/inspections/createInspections'
import { createApiClient } from './apiClient'
import { insertScenario, insertUser } from './factories'
import type { TestServer } from './testServer'

export function buildNote(text = 'Ask about the new clarifier.') {
  return { noteId: randomUUID(), text, createdAt: '2027-01-11T16:20:00.000Z' }
}

export function buildViolation(libraryItemId: string) {
  return {
    libraryItemId,
    severity: 'major' as const,
    status: 'out' as const,
    comment: 'Two drums open.',
    correctiveAction: 'Close the drums.',
    correctBy: '2027-02-10',
    photoIds: []
  }
}

/** `insertScenario` with a client for its inspector. */
export async function startEditScenario(server: TestServer, inspectionOverrides: Partial<NewInspection> = {}) {
  const scenario = await insertScenario(server.database, { inspection: inspectionOverrides })
  const isScenarioInspection = eq(inspections.id, scenario.inspection.id)

  return {
    ...scenario,
    assignmentId: scenario.inspection.assignmentId,
    client: await createApiClient(server, scenario.inspector),
    addColleague: async (overrides?: Parameters<typeof insertUser>[2]) => {
      const user = await insertUser(server.database, scenario.agency, overrides)
      return { user, client: await createApiClient(server, user) }
    },
    reloadInspection: async () => (await server.database.query.inspections.findFirst({ where: isScenarioInspection }))!,
    /** Edits the row directly, as someone with access to the database could. */
    updateInspection: (changes: Partial<NewInspection>) =>
      server.database.update(inspections).set(changes).where(isScenarioInspection)
  }
}
