import type { Database } from '@/database/Database'

import type { Api } from '../ports/Api'
import type { Clock } from '../ports/Clock'
import type { Crypto } from '../ports/Crypto'
import type { FileStore } from '../ports/FileStore'
import type { KeyValueStore } from '../ports/KeyValueStore'
import type { Network } from '../ports/Network'

/** Everything here belongs to one user, so a use case cannot mix two users' data. */
export type UserDependencies = {
  userId: string
  api: Api
  clock: Clock
  crypto: Crypto
  database: Database
  fileStore: FileStore
  keyValueStore: KeyValueStore
  network: Network
}

export type EditDependencies = Pick<UserDependencies, 'userId' | 'clock' | 'crypto' | 'database'>
