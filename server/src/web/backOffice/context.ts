import type { Context } from 'hono'
import type { Database } from '../../database/connection'
import type { Agency, User } from '../../database/schema'

/** `user` is an active administrator of `agency`, and `today` is the calendar date in the agency's time zone. */
export type BackOfficeEnv = { Variables: { database: Database; user: User; agency: Agency; today: string } }

export type BackOfficeContext = Context<BackOfficeEnv>
