import type { OutboxItem } from '@/domain/entities/outbox'

import type { Agency } from '../../../server/src/database/schema'
import * as factories from '../../../server/test/factories'
import type { TestServer } from '../../../server/test/testServer'
import type { Exchange } from '../support/startFaultyProxy'
import { TestPhone } from '../support/TestPhone'

/** One run's agency and phones, and the record of what its users saved and discarded. */
export type World = {
  server: TestServer
  agency: Agency
  typeId: string
  siteIds: string[]
  libraryItemIds: string[]
  fieldIds: { number: string; text: string; violation: string }
  /** Two inspectors and a supervisor. */
  phones: TestPhone[]
  /** Every request that reached the server, in order. */
  exchanges: Exchange[]
  savedItems: OutboxItem[]
  discardedItemIds: Set<string>
}

export async function createWorld(server: TestServer): Promise<World> {
  const { database } = server
  const agency = await factories.insertAgency(database)
  const dana = await factories.insertUser(database, agency)
  const linh = await factories.insertUser(database, agency, { displayName: 'Linh Tran' })
  const supervisor = await factories.insertUser(database, agency, { displayName: 'Priya Shah', role: 'supervisor' })
  const { id: ownerContactId } = await factories.insertContact(database, agency)
  const plating = await factories.insertSite(database, agency, { ownerContactId })
  const fuel = await factories.insertSite(database, agency, { ownerContactId, name: 'Northgate Fuel', cersId: null })
  const { id: typeId } = await factories.insertInspectionType(database, agency)
  const containerItem = await factories.insertLibraryItem(database, agency)
  const labelItem = await factories.insertLibraryItem(database, agency, { code: 'HW-120', points: 2 })
  const insertField = async (field: Parameters<typeof factories.insertFieldDefinition>[2]): Promise<string> =>
    (await factories.insertFieldDefinition(database, agency, field)).id
  await insertField({ key: 'score', formula: '100 - POINTS()' })

  const atPlating = { siteId: plating.id, typeId, assignedUserId: dana.id }
  const pastInspection = await factories.insertInspection(database, agency, {
    ...atPlating,
    ...factories.describeSubmission('2020-06-01')
  })
  await factories.insertViolation(database, pastInspection, containerItem)
  await factories.insertInspection(database, agency, atPlating)
  await factories.insertInspection(database, agency, { siteId: fuel.id, typeId, assignedUserId: linh.id })

  const fieldIds = {
    number: await insertField({ key: 'drum_count', type: 'number' }),
    text: await insertField({ key: 'remarks' }),
    violation: await insertField({ key: 'area', entity: 'violation' })
  }
  const exchanges: Exchange[] = []
  const phones: TestPhone[] = []
  for (const user of [dana, linh, supervisor]) phones.push(await TestPhone.start(server, user.id, exchanges))

  return {
    server,
    agency,
    typeId,
    siteIds: [plating.id, fuel.id],
    libraryItemIds: [containerItem.id, labelItem.id],
    fieldIds,
    phones,
    exchanges,
    savedItems: [],
    discardedItemIds: new Set()
  }
}

/** Maps a generated integer to one of `options`, which depend on the state at that step. */
export function pickOption<Option>(options: readonly Option[], choice: number): Option | undefined {
  return options[choice % options.length]
}
