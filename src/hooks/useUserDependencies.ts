import type { UserSession } from '@/stores/openUserSession'

import { useUserSession } from './useSession'

/** Returns the first argument of every use case. It is stable until another user signs in. */
export function useUserDependencies(): UserSession['dependencies'] {
  return useUserSession().dependencies
}
