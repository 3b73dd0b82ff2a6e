import unionBy from 'lodash/unionBy'

import { getSettings, saveSettings } from '@/database/queries/localState'

import type { UserDependencies } from '../dependencies'

/** Updates the reassignment targets. Inspectors who are no longer active stay, because records show their names. */
export async function refreshInspectors({ api, database }: Pick<UserDependencies, 'api' | 'database'>): Promise<void> {
  const activeInspectors = await api.listActiveInspectors()

  await database.transaction(async transaction => {
    const settings = await getSettings(transaction)
    const knownInspectors = settings.inspectors.map(inspector => ({ ...inspector, active: false }))
    await saveSettings(transaction, { ...settings, inspectors: unionBy(activeInspectors, knownInspectors, 'id') })
  })
}
