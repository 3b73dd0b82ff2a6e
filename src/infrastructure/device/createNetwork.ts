import NetInfo, { NetInfoStateType, type NetInfoState } from '@react-native-community/netinfo'

import type { Network } from '@/domain/ports/Network'

export function createNetwork(): Network {
  // The reachability check polls a Google server, and an agency's own network may reach only the API.
  NetInfo.configure({ reachabilityShouldRun: () => false })

  return {
    // `refresh` reads the system's state. `fetch` returns a cached one, which is stale after iOS suspended the app.
    isOnline: async () => isConnected(await NetInfo.refresh()),
    isCellular: async () => {
      const { type, details } = await NetInfo.fetch()

      return type === NetInfoStateType.cellular || details?.isConnectionExpensive === true
    },
    subscribe: listener => {
      let wasOnline: boolean | undefined

      // NetInfo also notifies on every `refresh`, which would loop a listener that calls `isOnline`.
      return NetInfo.addEventListener(state => {
        const isOnline = isConnected(state)
        if (isOnline === wasOnline) return
        wasOnline = isOnline
        listener(isOnline)
      })
    }
  }
}

/** An unknown state counts as connected, so that a request is attempted. */
function isConnected(state: NetInfoState): boolean {
  return state.isConnected !== false
}
