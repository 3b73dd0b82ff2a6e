import { useQuery, useQueryClient } from '@tanstack/react-query'
import { useCallback, useEffect } from 'react'

import type { Coordinates, LocationPermission } from '@/domain/ports/LocationProvider'
import { useServices } from '@/services'

const POSITION_INTERVAL_MS = 60_000
const PERMISSION_KEY = ['location', 'permission']
const POSITION_KEY = ['location', 'position']

type UserLocation = {
  /** Undefined until the first read resolves. */
  permission: LocationPermission | undefined
  position: Coordinates | null
  /** Prompts for the permission when the system allows it, then waits for a fix. */
  requestPosition: () => Promise<Coordinates | null>
}

/** The phone's position, shared by every screen. Only `requestPosition` prompts. */
export function useUserLocation(): UserLocation {
  const { appLifecycle, location } = useServices()
  const queryClient = useQueryClient()

  const { data: permission } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => location.getPermission()
  })
  const { data: position } = useQuery({
    queryKey: POSITION_KEY,
    queryFn: async () => (await location.getRecentPosition()) ?? location.getCurrentPosition(),
    enabled: permission === 'granted',
    staleTime: POSITION_INTERVAL_MS,
    refetchInterval: () => appLifecycle.isInForeground() && POSITION_INTERVAL_MS
  })

  // In the background the user may have traveled, or changed the permission in the system settings.
  useEffect(
    () =>
      appLifecycle.subscribe(isInForeground => {
        if (isInForeground) void queryClient.invalidateQueries({ queryKey: ['location'] }, { cancelRefetch: false })
      }),
    [appLifecycle, queryClient]
  )

  const requestPosition = useCallback(async () => {
    queryClient.setQueryData(PERMISSION_KEY, await location.requestPermission())
    const currentPosition = await location.getCurrentPosition()
    if (currentPosition) queryClient.setQueryData(POSITION_KEY, currentPosition)
    return currentPosition
  }, [location, queryClient])

  return { permission, position: permission === 'granted' ? (position ?? null) : null, requestPosition }
}
