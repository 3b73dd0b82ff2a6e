import { eq } from 'drizzle-orm'
import { z } from 'zod'
import type { Executor } from '../../database/connection'
import { agencies, type Agency } from '../../database/schema'
import { getFirstRow } from '../../database/sqlHelpers'
import { ApiError } from '../../errors'

/** Returns the IANA name. Intl and PostgreSQL read an abbreviation such as PST, or an offset, differently. */
function findTimeZoneName(text: string): string | undefined {
  try {
    const { timeZone } = new Intl.DateTimeFormat('en-US', { timeZone: text }).resolvedOptions()
    return /^[A-Z]/.test(timeZone) ? timeZone : undefined
  } catch {
    return undefined
  }
}

export const NewAgencySchema = z.object({
  slug: z
    .string()
    .max(60)
    .regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'Expected lower-case letters, digits and hyphens, such as alder-county'),
  name: z.string().trim().min(1).max(200),
  timeZone: z
    .string()
    .refine(findTimeZoneName, 'Expected an IANA time zone, such as America/Los_Angeles')
    .overwrite(text => findTimeZoneName(text) ?? text)
})

export async function createAgency(executor: Executor, values: z.infer<typeof NewAgencySchema>): Promise<Agency> {
  const [agency] = await executor.insert(agencies).values(values).onConflictDoNothing().returning()
  if (!agency) throw new ApiError('already_exists', `An agency with slug ${values.slug} already exists`)
  return agency
}

export async function getAgency(executor: Executor, agencyId: string): Promise<Agency> {
  return getFirstRow(await executor.select().from(agencies).where(eq(agencies.id, agencyId)))
}

export async function getAgencyBySlug(executor: Executor, slug: string): Promise<Agency> {
  const [agency] = await executor.select().from(agencies).where(eq(agencies.slug, slug))
  if (!agency) throw new ApiError('not_found', `No agency has slug ${slug}`)
  return agency
}
