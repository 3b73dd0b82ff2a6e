import { useQuery, type QueryClient, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query'

import type { Database } from '@/database/Database'

import { useUserDependencies } from './useUserDependencies'

const LOCAL_QUERY_KEY = 'local'

/**
 * Reads from the user's database, and again after every edit and sync. `read` must not resolve to undefined.
 * A large list passes `enabled: false` while its screen is covered, and then reads once when it is shown again.
 */
export function useLocalQuery<Data>(
  key: readonly unknown[],
  read: (database: Database) => Promise<Data>,
  options?: Pick<UseQueryOptions<Data>, 'enabled' | 'placeholderData' | 'throwOnError'>
): UseQueryResult<Data> {
  const { database, userId } = useUserDependencies()

  return useQuery({
    queryKey: [LOCAL_QUERY_KEY, userId, ...key],
    queryFn: () => read(database),
    // A screen that opens later must never start from a copy that was cached before an edit.
    gcTime: 0,
    staleTime: Infinity,
    ...options
  })
}

/** Resolves when the visible queries hold the current data. */
export async function refreshLocalQueries(queryClient: QueryClient): Promise<void> {
  // Invalidation alone lets a query's first read finish, although it may have started before the write.
  await queryClient.cancelQueries({ queryKey: [LOCAL_QUERY_KEY], predicate: query => query.state.data === undefined })
  await queryClient.invalidateQueries({ queryKey: [LOCAL_QUERY_KEY] })
}
