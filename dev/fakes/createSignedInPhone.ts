import { saveLastSyncedAt } from '@/database/queries/localState'
import type { SyncPage } from '@/domain/entities/records'
import { saveSession } from '@/domain/useCases/session/storedSession'
import { applySyncPage } from '@/domain/useCases/sync/applySyncPage'
import { createAuthApi } from '@/infrastructure/api/createAuthApi'
import { openUserSession, type UserSession } from '@/stores/openUserSession'

import { createFakeServices, type FakeServices } from './createFakeServices'
import { buildFirstSyncPage, USER_ID } from './recordFactories'

export type SignedInPhone = { services: FakeServices } & Pick<UserSession, 'dependencies' | 'syncStore'>

/**
 * A phone that has signed in, downloaded `records` and gone offline. Pass `dependencies` to a use case, or `services`
 * to `renderApp`, which then launches straight to the list.
 */
export async function createSignedInPhone(
  records: Partial<SyncPage> = {},
  services: FakeServices = createFakeServices()
): Promise<SignedInPhone> {
  const session = {
    userId: records.settings?.user.id ?? USER_ID,
    tokens: { accessToken: 'access-1', refreshToken: 'refresh-1' }
  }
  services.device.setState({ isOnline: false })
  await saveSession(services, session)

  const { dependencies, syncStore } = await openUserSession(services, {
    ...session,
    authApi: createAuthApi(services.apiUrl),
    onDataChange: () => undefined,
    onExpire: () => undefined
  })
  await applySyncPage(dependencies.database, buildFirstSyncPage(records))
  await saveLastSyncedAt(dependencies.database, services.clock.now().toISOString())

  return { services, dependencies, syncStore }
}
