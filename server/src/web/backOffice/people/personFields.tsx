import { type Role, ROLE_LABELS, ROLES } from '@placard/core'
import type { JSX } from 'hono/jsx/jsx-runtime'
import { Mail } from 'lucide-static'
import { z } from 'zod'
import type { User } from '../../../database/schema'
import { Badge, ChoiceField, TextField } from '../../components'
import { createEmailSchema, createTextSchema } from '../fieldSchemas'
import { ActiveBadge } from '../lists'

export const PEOPLE_PARENT = { href: '/admin/people', label: 'People' }

export const DUPLICATE_EMAIL_MESSAGE = 'Someone already has an account with this email address.'

const ROLE_HINTS: Record<Role, string> = {
  inspector: 'Carries out their own inspections in the app.',
  supervisor: 'Also sees and reassigns everyone’s inspections in the app.',
  administrator: 'Uses this back office, and not the app.'
}

export const personSchema = z.object({
  displayName: createTextSchema('the name', 200),
  email: createEmailSchema('the email address'),
  role: z.enum(ROLES, 'Choose a role.')
})

export function PersonFields(): JSX.Element {
  return (
    <>
      <div class="columns">
        <TextField name="displayName" label="Name" />
        <TextField name="email" label="Email" type="email" />
      </div>
      <ChoiceField
        name="role"
        label="Role"
        options={ROLES.map(role => ({ value: role, label: ROLE_LABELS[role], hint: ROLE_HINTS[role] }))}
      />
    </>
  )
}

export function PersonBadge({ person }: { person: User }): JSX.Element {
  const isInvited = person.active && person.passwordHash === null
  return isInvited ? (
    <Badge tone="accent" icon={Mail}>
      Invited
    </Badge>
  ) : (
    <ActiveBadge isActive={person.active} />
  )
}
