import { and, eq, type SQL, sql } from 'drizzle-orm'
import type { PgTable } from 'drizzle-orm/pg-core'
import type { JSX } from 'hono/jsx/jsx-runtime'
import { Check } from 'lucide-static'
import { inspections, inspectionTypes, libraryItems, schedules, sites, users } from '../../../database/schema'
import { getFirstRow } from '../../../database/sqlHelpers'
import { isAppUser } from '../../../modules/auth/appUser'
import { Card, Icon, LinkButton } from '../../components'
import type { BackOfficeContext } from '../context'

const STEPS = [
  {
    key: 'hasType',
    title: 'Add an inspection type',
    description: 'One for each program, such as Retail food.',
    href: '/admin/types/new',
    action: 'Add type'
  },
  {
    key: 'hasInspector',
    title: 'Invite your inspectors',
    description: 'They choose a password, then sign in to the app.',
    href: '/admin/people/new',
    action: 'Invite'
  },
  {
    key: 'hasSite',
    title: 'Add the sites you inspect',
    description: 'Import your facility list, or add sites one at a time.',
    href: '/admin/sites',
    action: 'Add sites'
  },
  {
    key: 'hasLibraryItem',
    title: 'Fill the violation library',
    description: 'The codes that inspectors can cite.',
    href: '/admin/library',
    action: 'Add codes'
  },
  {
    key: 'hasAssignment',
    title: 'Schedule inspections',
    description: 'Each one reaches the inspector’s phone as it falls due.',
    href: '/admin/schedules/new',
    action: 'Schedule'
  }
] as const

export type SetupProgress = Record<(typeof STEPS)[number]['key'], boolean>

export async function getSetupProgress({ var: { database, agency } }: BackOfficeContext): Promise<SetupProgress> {
  const hasRow = (table: PgTable, condition: SQL | undefined) => sql`exists (select from ${table} where ${condition})`
  const { rows } = await database.execute<SetupProgress>(sql`select
    ${hasRow(inspectionTypes, eq(inspectionTypes.agencyId, agency.id))} as "hasType",
    ${hasRow(users, and(eq(users.agencyId, agency.id), isAppUser))} as "hasInspector",
    ${hasRow(sites, eq(sites.agencyId, agency.id))} as "hasSite",
    ${hasRow(libraryItems, eq(libraryItems.agencyId, agency.id))} as "hasLibraryItem",
    ${hasRow(schedules, eq(schedules.agencyId, agency.id))} or ${hasRow(inspections, eq(inspections.agencyId, agency.id))} as "hasAssignment"`)
  return getFirstRow(rows)
}

export function SetupChecklist({ progress }: { progress: SetupProgress }): JSX.Element | null {
  const nextStep = STEPS.find(step => !progress[step.key])
  if (!nextStep) return null
  return (
    <Card title="Get your agency ready">
      <ol class="card-list">
        {STEPS.map((step, index) => (
          <li class="setup-step">
            {progress[step.key] ? (
              <span class="icon-tile tone-success">
                <Icon svg={Check} />
              </span>
            ) : (
              <span class="icon-tile tone-neutral">{index + 1}</span>
            )}
            <div>
              <strong>{step.title}</strong>
              <p class="secondary">{step.description}</p>
            </div>
            {progress[step.key] ? (
              <span class="secondary">Done</span>
            ) : (
              <LinkButton href={step.href} variant={step === nextStep ? 'primary' : 'secondary'}>
                {step.action}
              </LinkButton>
            )}
          </li>
        ))}
      </ol>
    </Card>
  )
}
