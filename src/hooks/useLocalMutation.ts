import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query'

import type { UserSession } from '@/stores/openUserSession'

import { refreshLocalQueries } from './useLocalQuery'
import { useUserSession } from './useSession'

/**
 * Runs a use case that writes to the database. The mutation settles once the visible queries show the result.
 * It schedules a sync cycle, unless `isEdit` is false because the use case adds nothing to the outbox.
 */
export function useLocalMutation<Input = void, Result = void>(
  write: (dependencies: UserSession['dependencies'], input: Input) => Promise<Result>,
  { isEdit = true }: { isEdit?: boolean } = {}
): UseMutationResult<Result, Error, Input> {
  const { dependencies, syncStore } = useUserSession()
  const queryClient = useQueryClient()

  return useMutation({
    mutationFn: (input: Input) => write(dependencies, input),
    // Also after a failure: a use case that adds several photos may have saved some of them.
    onSettled: async () => {
      if (isEdit) syncStore.setState(({ editCount }) => ({ editCount: editCount + 1 }))
      await refreshLocalQueries(queryClient)
    }
  })
}
