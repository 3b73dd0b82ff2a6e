import { createFakeServices, type FakeServices } from '@dev/fakes/createFakeServices'
import { createFakeSqliteDriver } from '@dev/fakes/createFakeSqliteDriver'
import type { StoreApi } from 'zustand/vanilla'

import type { Database } from '@/database/Database'
import { getInspectionDetail, type LocalInspection } from '@/database/queries/inspectionDetail'
import type { AuthBrowser } from '@/domain/ports/AuthBrowser'
import type { SqliteDriver } from '@/domain/ports/SqliteDriver'
import type { UserSession } from '@/stores/openUserSession'
import { createSessionStore, type SessionState } from '@/stores/sessionStore'
import type { SyncActions } from '@/stores/syncStore'

import type { Dependencies } from '../../../server/src/dependencies'
import { issueAuthorizationCode } from '../../../server/src/modules/auth/authorizationCodes'
import type { TestServer } from '../../../server/test/testServer'
import { startFaultyProxy, type Exchange, type Fault, type FaultyProxy } from './startFaultyProxy'

/** The app without its screens and timers: the real session, use cases, SQLite and API client on a fake device. */
export class TestPhone {
  readonly userId: string
  readonly proxy: FaultyProxy
  readonly services: FakeServices
  /** When set, the app dies after this many more SQL statements, until `restart`. */
  statementCountUntilCrash: number | null = null
  private sessionStore: StoreApi<SessionState>

  /** Signs `userId` in and runs the first sync. */
  static async start(server: TestServer, userId: string, exchanges?: Exchange[]): Promise<TestPhone> {
    const phone = new TestPhone(server, userId, await startFaultyProxy(server, exchanges))
    await phone.session.signIn()
    await phone.sync()

    return phone
  }

  private constructor(server: TestServer, userId: string, proxy: FaultyProxy) {
    this.userId = userId
    this.proxy = proxy
    this.services = createFakeServices({
      apiUrl: proxy.url,
      authBrowser: createAuthBrowser(server, userId),
      sqlite: this.createCrashingDriver()
    })
    this.sessionStore = createSessionStore(this.services, () => undefined)
  }

  get session(): SessionState {
    return this.sessionStore.getState()
  }

  get userSession(): UserSession {
    const { userSession } = this.session
    if (!userSession) throw new Error(`userId ${this.userId} is not signed in`)

    return userSession
  }

  get dependencies(): UserSession['dependencies'] {
    return this.userSession.dependencies
  }

  get database(): Database {
    return this.dependencies.database
  }

  async getInspection(inspectionId: string): Promise<LocalInspection | undefined> {
    return (await getInspectionDetail(this.database, inspectionId))?.inspection
  }

  /** Runs one whole cycle, in which the first requests meet `faults`. */
  async sync(faults: Fault[] = [], action: Exclude<keyof SyncActions, 'retryItem'> = 'syncNow'): Promise<void> {
    const { syncStore } = this.userSession
    this.proxy.faults = [...faults]
    await syncStore.actions[action]()
    await syncStore.waitUntilIdle()
    this.proxy.faults = []

    if (this.proxy.errors.length > 0) throw this.proxy.errors[0]
  }

  /** Keeps only what is in SQLite, the key-value store, the secure store and the file store. */
  async restart(): Promise<void> {
    await this.userSession.close()
    this.statementCountUntilCrash = null
    this.sessionStore = createSessionStore(this.services, () => undefined)
    await this.session.restore()
  }

  async stop(): Promise<void> {
    await this.session.userSession?.close()
    await this.proxy.stop()
  }

  private createCrashingDriver(): SqliteDriver {
    const driver = createFakeSqliteDriver()

    return {
      ...driver,
      openDatabase: async name => {
        const connection = await driver.openDatabase(name)
        return {
          ...connection,
          query: async (statement, parameters) => {
            if (this.statementCountUntilCrash === 0) throw new Error('The simulated app has crashed')
            if (this.statementCountUntilCrash !== null) this.statementCountUntilCrash -= 1
            return connection.query(statement, parameters)
          }
        }
      }
    }
  }
}

/** Stands in for the user entering their password. The code exchange and its PKCE check are real. */
export function createAuthBrowser(server: Dependencies, userId: string): AuthBrowser {
  const redirectUri = 'placard://sign-in'

  return {
    redirectUri,
    openAuthSession: async url => {
      const { searchParams } = new URL(url)
      const code = await issueAuthorizationCode(server, {
        userId,
        redirectUri,
        codeChallenge: searchParams.get('code_challenge') ?? ''
      })
      return `${redirectUri}?code=${code}&state=${searchParams.get('state')}`
    }
  }
}
