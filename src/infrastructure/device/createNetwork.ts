import NetInfo, { NetInfoStateType, type NetInfoState } from '@react-native-community/netinfo'

import type { Network } from '@/domain/ports/Network'

export function createNetwork(): Network {
  // The reachability check polls a Google server, and an agency's own network may reach only the API.
  NetInfo.configure({ reachabilityShouldRun: () => false })

  return {
    // `refresh` reads the system's state. `fetch` returns a cached one, which is stale after iOS suspended the app.
    isOnline: async () => isConnected(await NetInfo.refresh()),
    isCellular: async () => isCellular(await NetInfo.fetch()),
    subscribe: listener => {
      let previous: NetInfoState | undefined

      // NetInfo also notifies on every `refresh`, which would loop a listener that calls `isOnline`.
      return NetInfo.addEventListener(state => {
        if (previous && isConnected(state) === isConnected(previous) && isCellular(state) === isCellular(previous))
          return
        previous = state
        listener(isConnected(state))
      })
    }
  }
}

function isCellular({ type, details }: NetInfoState): boolean {
  return type === NetInfoStateType.cellular || details?.isConnectionExpensive === true
}

/** An unknown state counts as connected, so that a request is attempted. */
function isConnected(state: NetInfoState): boolean {
  return state.isConnected !== false
}
