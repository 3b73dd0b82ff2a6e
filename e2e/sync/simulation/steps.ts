import * as fc from 'fast-check'
import { expect } from 'vitest'

import { countOutboxItems } from '@/database/queries/outbox'
import { getErrorMessage } from '@/domain/entities/errorMessages'
import { AppError } from '@/domain/entities/errors'

import { revokeUserSessions } from '../../../server/src/modules/auth/appSessions'
import { expectPhoneToMatchServer } from '../support/expectPhoneToMatchServer'
import { expireAccessTokens } from '../support/serverActions'
import { NETWORK_FAULTS, type Fault } from '../support/startFaultyProxy'
import type { TestPhone } from '../support/TestPhone'
import { OFFICE_ACTION_NAMES, runOfficeAction, type OfficeStep } from './officeActions'
import { runUserAction, type UserAction, type UserStep } from './userActions'
import type { World } from './World'

const HOUR_MS = 3_600_000

/** What happens to one request. The steps and the crash take place while its response is on the way. */
type RequestEvent =
  | (typeof NETWORK_FAULTS)[number]
  | null
  | ({ type: 'user' } & UserStep)
  | ({ type: 'office' } & OfficeStep)
  | { type: 'crash'; statementCount: number }

type SyncStep = { type: 'sync'; trigger: 'sync' | 'syncNow' | 'retryAll'; events: RequestEvent[] }

type PhoneStep =
  | ({ type: 'user' } & UserStep)
  | ({ type: 'office' } & OfficeStep)
  | SyncStep
  | { type: 'jump_clock'; offsetMs: number }
  | { type: 'restart' | 'expire_access_token' | 'revoke_session' | 'sign_in' | 'toggle_connection' }

/** Consecutive steps of one phone. Working in bursts takes inspections as far as submission. */
export type Turn = { phoneIndex: number; steps: PhoneStep[] }

function pickWeighted<Value>(...entries: [weight: number, arbitrary: fc.Arbitrary<Value>][]): fc.Arbitrary<Value> {
  return fc.oneof(...entries.map(([weight, arbitrary]) => ({ weight, arbitrary })))
}

const USER_ACTION_WEIGHTS: Record<UserAction, number> = {
  advance_status: 9,
  add_note: 3,
  change_note: 3,
  save_violation: 4,
  delete_violation: 2,
  set_value: 4,
  add_photo: 2,
  change_photo: 3,
  toggle_signature: 5,
  toggle_correction: 3,
  create_visit: 1,
  reassign: 2,
  discard: 3
}

const targetArbitraries = { targetIndex: fc.constantFrom(0, 0, 0, 1, 2), choice: fc.nat(999) }
const userStepArbitrary = fc.record({
  type: fc.constant('user'),
  action: fc.oneof(
    ...Object.entries(USER_ACTION_WEIGHTS).map(([action, weight]) => ({
      weight,
      arbitrary: fc.constant(action as UserAction)
    }))
  ),
  ...targetArbitraries
})
const officeStepArbitrary = fc.record({
  type: fc.constant('office'),
  action: fc.constantFrom('reassign', ...OFFICE_ACTION_NAMES),
  ...targetArbitraries
})

const requestEventArbitrary = pickWeighted<RequestEvent>(
  [4, fc.constant(null)],
  [2, fc.constant('drop_response')],
  [4, fc.constantFrom(...NETWORK_FAULTS)],
  [2, userStepArbitrary],
  [1, officeStepArbitrary],
  [1, fc.record({ type: fc.constant('crash'), statementCount: fc.nat(14) })]
)

const phoneStepArbitrary = pickWeighted<PhoneStep>(
  [24, userStepArbitrary],
  [
    8,
    fc.record({
      type: fc.constant('sync'),
      trigger: fc.constantFrom('syncNow', 'syncNow', 'sync', 'retryAll'),
      events: pickWeighted<RequestEvent[]>([1, fc.constant([])], [3, fc.array(requestEventArbitrary, { maxLength: 3 })])
    })
  ],
  [3, officeStepArbitrary],
  [
    1,
    fc.record({
      type: fc.constant('jump_clock'),
      offsetMs: fc.constantFrom(HOUR_MS, -HOUR_MS, 9000 * HOUR_MS, -9000 * HOUR_MS)
    })
  ],
  [
    5,
    fc.record({
      type: fc.constantFrom(
        'restart',
        'restart',
        'expire_access_token',
        'expire_access_token',
        'revoke_session',
        'sign_in',
        'sign_in',
        'toggle_connection'
      )
    })
  ]
)

// Bias would favor short runs, which find little here.
export const turnsArbitrary: fc.Arbitrary<Turn[]> = fc.noBias(
  fc.array(
    fc.record({
      phoneIndex: fc.constantFrom(0, 0, 1, 1, 2),
      steps: fc.array(phoneStepArbitrary, { minLength: 1, maxLength: 14, size: 'max' })
    }),
    { minLength: 1, maxLength: 10, size: 'max' }
  )
)

export async function runStep(world: World, phone: TestPhone, step: PhoneStep): Promise<void> {
  const { device } = phone.services

  switch (step.type) {
    case 'user':
      return runUserAction(world, phone, step)
    case 'office':
      return runOfficeAction(world, pickOfficeTarget(world, step), step)
    case 'sync':
      return runSync(world, phone, step)
    case 'jump_clock':
      return device.setState({ clockOffsetMs: device.getState().clockOffsetMs + step.offsetMs })
    case 'restart':
      return phone.restart()
    case 'expire_access_token':
      return expireAccessTokens(world.server, phone.userId)
    case 'revoke_session':
      return revokeUserSessions(world.server.database, phone.userId)
    case 'sign_in':
      return signInIfPossible(phone)
    case 'toggle_connection':
      return device.setState({ isOnline: !device.getState().isOnline })
  }
}

async function runSync(world: World, phone: TestPhone, { events, trigger }: SyncStep): Promise<void> {
  await phone.sync(
    events.map(event => createFault(world, phone, event)),
    trigger
  )
  if (phone.statementCountUntilCrash !== null) return phone.restart()

  // A cycle reports every error that is not an `AppError` with this sentence.
  expect(phone.userSession.syncStore.getState().errorMessage).not.toBe(getErrorMessage(new Error()))
}

/** Checks after every undisturbed cycle too, because a later full download would hide a phone that had diverged. */
export async function runCheckedStep(world: World, phone: TestPhone, step: PhoneStep): Promise<void> {
  await runStep(world, phone, step)
  if (step.type !== 'sync' || step.events.length > 0) return

  const { errorMessage, isOnline } = phone.userSession.syncStore.getState()
  if (isOnline && errorMessage === null && (await countOutboxItems(phone.database)) === 0) {
    await expectPhoneToMatchServer(world.server, phone)
  }
}

function pickOfficeTarget({ phones }: World, { choice }: OfficeStep): string {
  return phones[(choice >> 1) % phones.length]?.userId ?? ''
}

function createFault(world: World, phone: TestPhone, event: RequestEvent): Fault {
  if (event === null || typeof event === 'string') return event
  if (event.type !== 'crash') return () => runStep(world, phone, event)

  return async () => {
    phone.statementCountUntilCrash = event.statementCount
    phone.proxy.faults = []
  }
}

/** Sign-in is refused while the phone is offline or its user is deactivated. */
async function signInIfPossible(phone: TestPhone): Promise<void> {
  if (!phone.session.isExpired) return

  await phone.session.signIn().catch((error: unknown) => {
    if (!(error instanceof AppError && ['sign_in_offline', 'invalid_grant'].includes(error.code))) throw error
  })
}
