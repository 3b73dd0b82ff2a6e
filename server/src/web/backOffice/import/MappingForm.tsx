import type { JSX } from 'hono/jsx/jsx-runtime'
import type { ImportJob } from '../../../database/schema'
import { type ImportField, listMissingFields, listUnusedColumns } from '../../../modules/imports/columnMapping'
import { IMPORTERS } from '../../../modules/imports/importers'
import type { ColumnMapping } from '../../../modules/imports/importTypes'
import { joinAlternatives } from '../../../modules/imports/sources/openSource'
import { Button, Form, type FormState, type Option, SelectField } from '../../components'

export const MAPPING_FORM_ID = 'mapping'

const MAX_OFFERED_PART_COUNT = 4

/** One select for each column that the field can take. Its value is the index of a column. */
function listSelectNames({ key, parts = [] }: ImportField, mapping: ColumnMapping): string[] {
  const offeredCount = Math.min(parts.length, MAX_OFFERED_PART_COUNT)
  const length = Math.max(1, offeredCount, mapping[key]?.length ?? 0)
  return Array.from({ length }, (_, index) => (index === 0 ? key : `${key}-${index + 1}`))
}

export function parseMappingForm(job: ImportJob, values: FormState['values']): ColumnMapping {
  const getColumns = (field: ImportField) =>
    listSelectNames(field, job.mapping).flatMap(name => job.columns[Number.parseInt(String(values[name]), 10)] ?? [])
  return Object.fromEntries(IMPORTERS[job.kind].fields.map(field => [field.key, getColumns(field)]))
}

/** The error for each required field without a column, by the name of its select. */
export function findMappingErrors(job: ImportJob, mapping: ColumnMapping): Record<string, string> {
  const { fields, requiredFields } = IMPORTERS[job.kind]
  const getLabel = (key: string) => fields.find(field => field.key === key)?.label ?? key
  return Object.fromEntries(
    listMissingFields(requiredFields, mapping).map(keys => [
      keys[0],
      `Choose the column for ${joinAlternatives(keys.map(getLabel))}.`
    ])
  )
}

function FieldSelects({
  field,
  names,
  options
}: {
  field: ImportField
  names: string[]
  options: Option[]
}): JSX.Element {
  const { key, label, hint } = field
  if (names.length === 1)
    return <SelectField name={key} label={label} hint={hint} options={options} emptyLabel="Not in this file" />
  return (
    <div class="mapping-parts stack-tight">
      <div class="mapping-fields">
        {names.map((name, index) => (
          <SelectField
            name={name}
            label={index === 0 ? label : `${label}, part ${index + 1}`}
            options={options}
            emptyLabel={index === 0 ? 'Not in this file' : 'None'}
          />
        ))}
      </div>
      <p class="secondary">{hint}</p>
    </div>
  )
}

export function MappingForm({ job, mapping }: { job: ImportJob; mapping: ColumnMapping }): JSX.Element {
  const { fields } = IMPORTERS[job.kind]
  const options = job.columns.map((column, index) => ({ value: String(index), label: column }))
  const values = Object.fromEntries(
    fields.flatMap(field =>
      listSelectNames(field, job.mapping).map((name, index) => [
        name,
        job.columns.indexOf(mapping[field.key]?.[index] ?? '')
      ])
    )
  )
  const unusedColumns = listUnusedColumns(job.columns, mapping)
  const splitFieldsLast = fields.toSorted((a, b) => Number(Boolean(a.parts)) - Number(Boolean(b.parts)))
  return (
    <Form id={MAPPING_FORM_ID} state={{ values, errors: findMappingErrors(job, mapping) }} class="card stack">
      <div class="stack-tight">
        <h2>Columns</h2>
        <p class="secondary">
          Choose which of the file’s columns holds each value. What the file leaves blank stays as it is.
        </p>
      </div>
      <div class="mapping-fields">
        {splitFieldsLast.map(field => (
          <FieldSelects field={field} names={listSelectNames(field, job.mapping)} options={options} />
        ))}
      </div>
      {unusedColumns.length > 0 && <p class="secondary">Not used: {unusedColumns.join(', ')}</p>}
      <div class="row">
        <Button variant={job.status === 'previewed' ? 'secondary' : 'primary'}>
          {job.status === 'previewed' ? 'Update preview' : 'Preview'}
        </Button>
      </div>
    </Form>
  )
}
