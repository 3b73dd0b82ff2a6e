import { getCalendarDate } from '@placard/core'
import dayjs from 'dayjs'
import { useCallback, useSyncExternalStore } from 'react'

import { useServices } from '@/services'

import { useSettings } from './useSettings'

const CHECK_INTERVAL_MS = 60_000

/** Returns today's `YYYY-MM-DD` date in the agency's time zone, and renders again when it changes. */
export function useToday(): string {
  const { appLifecycle, clock } = useServices()
  const timeZone = useSettings()?.agency.timeZone

  const subscribe = useCallback(
    (onChange: () => void) => {
      const timer = setInterval(onChange, CHECK_INTERVAL_MS)
      const unsubscribe = appLifecycle.subscribe(onChange)
      return () => {
        clearInterval(timer)
        unsubscribe()
      }
    },
    [appLifecycle]
  )

  return useSyncExternalStore(subscribe, () =>
    timeZone ? getCalendarDate(clock.now(), timeZone) : dayjs(clock.now()).format('YYYY-MM-DD')
  )
}
