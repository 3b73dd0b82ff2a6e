import * as fc from 'fast-check'
import { afterAll, test } from 'vitest'

import { startTestServer } from '../../server/test/testServer'
import { expectDeliveryGuarantee } from './simulation/assertions'
import { listRunEvents } from './simulation/listRunEvents'
import { discardRefusedItems, recoverNetwork } from './simulation/recovery'
import { runCheckedStep, turnsArbitrary, type Turn } from './simulation/steps'
import { createWorld } from './simulation/World'

const seed = readIntegerVariable('SIMULATION_SEED', 1)
const runCount = readIntegerVariable('SIMULATION_RUN_COUNT', 40)

const server = await startTestServer()
afterAll(server.stop)

function readIntegerVariable(name: string, defaultValue: number): number {
  const value = Number(process.env[name] || defaultValue)
  if (!Number.isSafeInteger(value) || value < 1)
    throw new Error(`${name} is "${process.env[name]}"; expected a positive integer`)

  return value
}

/** Resolves to the names of the run's events. */
async function runSimulation(turns: Turn[]): Promise<string[]> {
  const world = await createWorld(server)

  try {
    for (const { phoneIndex, steps } of turns) {
      const phone = world.phones[phoneIndex]
      if (!phone) throw new Error(`phoneIndex ${phoneIndex} does not exist`)
      for (const step of steps) await runCheckedStep(world, phone, step)
    }

    await recoverNetwork(world)
    await expectDeliveryGuarantee(world)
    if (await discardRefusedItems(world)) await expectDeliveryGuarantee(world)

    return await listRunEvents(world, turns)
  } finally {
    await Promise.all(world.phones.map(phone => phone.stop()))
  }
}

// The timeout leaves room to shrink a failing run.
test(
  `the delivery guarantee holds in ${runCount} runs from seed ${seed}`,
  { timeout: 600_000 + runCount * 10_000 },
  async () => {
    const countsByEvent = new Map<string, number>()

    await fc.assert(
      fc.asyncProperty(turnsArbitrary, async turns => {
        for (const event of await runSimulation(turns)) countsByEvent.set(event, (countsByEvent.get(event) ?? 0) + 1)
      }),
      { seed, numRuns: runCount }
    )

    console.info(
      [...countsByEvent]
        .map(([event, count]) => `${event}: ${count}`)
        .sort()
        .join('\n')
    )
  }
)
