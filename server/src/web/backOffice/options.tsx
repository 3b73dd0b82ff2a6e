import { and, eq, ne } from 'drizzle-orm'
import type { JSX } from 'hono/jsx/jsx-runtime'
import { inspectionTypes, users } from '../../database/schema'
import { ChoiceField, type Option } from '../components'
import type { BackOfficeContext } from './context'

export type RecordOption = Option & { active: boolean }

export function listTypeOptions({ var: { database, agency } }: BackOfficeContext): Promise<RecordOption[]> {
  return database
    .select({ value: inspectionTypes.id, label: inspectionTypes.name, active: inspectionTypes.active })
    .from(inspectionTypes)
    .where(eq(inspectionTypes.agencyId, agency.id))
    .orderBy(inspectionTypes.name)
}

/** Inspectors and supervisors, inactive ones included. */
export function listInspectorOptions({ var: { database, agency } }: BackOfficeContext): Promise<RecordOption[]> {
  return database
    .select({ value: users.id, label: users.displayName, active: users.active })
    .from(users)
    .where(and(eq(users.agencyId, agency.id), ne(users.role, 'administrator')))
    .orderBy(users.displayName)
}

/** The active options, and the inactive ones among `currentValues`, so that saving a form does not drop them. */
export function filterActiveOptions(options: RecordOption[], currentValues: string[] = []): Option[] {
  return options
    .filter(option => option.active || currentValues.includes(option.value))
    .map(({ value, label, active }) => ({ value, label: active ? label : `${label} (inactive)` }))
}

export function describeTypeLimit(inspectionTypeIds: string[], typeOptions: Option[]): string {
  const labels = typeOptions.filter(option => inspectionTypeIds.includes(option.value)).map(option => option.label)
  return labels.join(', ') || 'All types'
}

export function TypeLimitField({ options }: { options: Option[] }): JSX.Element | null {
  if (options.length === 0) return null
  return (
    <ChoiceField
      name="inspectionTypeIds"
      label="Limit to inspection types"
      hint="Leave all unchecked to use it on every inspection."
      options={options}
      isMultiple
    />
  )
}
