import { type FieldDefinition, type FieldValue, type FieldValueRecord, MAX_LONG_TEXT_LENGTH } from '@placard/core'
import type { JSX } from 'hono/jsx/jsx-runtime'
import { z } from 'zod'
import { createOptions, type FormState, type Option, SelectField, TextAreaField, TextField } from '../../components'
import { allowBlank, createDateSchema, createNumberSchema, createOptionSchema, createTextSchema } from '../fieldSchemas'

const BOOLEAN_OPTIONS = createOptions({ true: 'Yes', false: 'No' })

/** A custom site field that takes input, with the site's stored value. */
export type SiteField = { name: string; definition: FieldDefinition; storedValue: FieldValue }

export function createSiteFields(siteDefinitions: FieldDefinition[], values: FieldValueRecord[]): SiteField[] {
  return siteDefinitions
    .filter(definition => definition.type !== 'formula')
    .map(definition => ({
      name: `value-${definition.id}`,
      definition,
      storedValue: values.find(record => record.defId === definition.id)?.value ?? null
    }))
}

export function getStoredFormValues(fields: SiteField[]): FormState['values'] {
  return Object.fromEntries(fields.map(({ name, storedValue }) => [name, storedValue]))
}

/** Includes a stored choice that the definition no longer offers, so that saving the site does not clear it. */
function listChoiceOptions({ definition, storedValue }: SiteField): Option[] {
  const choices = new Set([...(definition.choices ?? []), ...(storedValue === null ? [] : [String(storedValue)])])
  return [...choices].map(choice => ({ value: choice, label: choice }))
}

function createValueSchema(field: SiteField): z.ZodType<FieldValue> {
  const { label, type } = field.definition
  if (type === 'number') return createNumberSchema(label)
  if (type === 'date') return createDateSchema(label)
  if (type === 'bool') return z.stringbool(`Choose yes or no for ${label}.`)
  if (type === 'choice') return createOptionSchema(label, listChoiceOptions(field))
  return createTextSchema(label, MAX_LONG_TEXT_LENGTH)
}

/** Gives each field's value under its `name`. */
export function createSiteValuesSchema(fields: SiteField[]): z.ZodType<Record<string, FieldValue>> {
  return z.object(Object.fromEntries(fields.map(field => [field.name, allowBlank(createValueSchema(field))])))
}

export function SiteValueField({ field }: { field: SiteField }): JSX.Element {
  const { label, type } = field.definition
  const props = { name: field.name, label }
  if (type === 'bool') return <SelectField {...props} emptyLabel="Not filled in" options={BOOLEAN_OPTIONS} />
  if (type === 'choice') return <SelectField {...props} emptyLabel="Not filled in" options={listChoiceOptions(field)} />
  if (type === 'text') return <TextAreaField {...props} rows={1} />
  return <TextField {...props} type={type === 'date' ? 'date' : 'text'} />
}
