import { getSettings } from '@/database/queries/localState'
import type { Settings } from '@/domain/entities/records'

import { useLocalQuery } from './useLocalQuery'

/** The agency's settings and the signed-in user. Undefined until the first read resolves. */
export function useSettings(): Settings | undefined {
  return useLocalQuery(['settings'], getSettings).data
}
