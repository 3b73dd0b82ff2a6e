import {
  computeFormulaResults,
  describeFormula,
  type FieldDefinition,
  type FieldValue,
  formatFormulaResult,
  type FormulaResult,
  type Severity
} from '@placard/core'
import type { JSX } from 'hono/jsx/jsx-runtime'
import { createOptions, type FormState, Notice, SelectField, Table, TextField } from '../../components'
import { createNumberSchema } from '../fieldSchemas'
import type { DefinitionDraft } from './definitionSchema'

type Example = { description: string; violations: { severity: Severity; points: number }[] }

const EXAMPLES: Example[] = [
  { description: 'No violations', violations: [] },
  { description: 'One major violation, 4 points', violations: [{ severity: 'major', points: 4 }] },
  {
    description: 'One critical, one major and one minor, 13 points',
    violations: [
      { severity: 'critical', points: 7 },
      { severity: 'major', points: 4 },
      { severity: 'minor', points: 2 }
    ]
  }
]

const sampleNumberSchema = createNumberSchema('the sample value')

/** The number and yes-or-no fields that `formula` reads, directly or through other formulas. */
function findInputs(formula: string, definitions: FieldDefinition[]): FieldDefinition[] {
  const definitionsByKey = new Map(definitions.map(definition => [definition.key.toLowerCase(), definition]))
  const getReferences = (text: string | null) =>
    (text?.toLowerCase().match(/\w+/g) ?? []).flatMap(key => definitionsByKey.get(key) ?? [])
  const references = new Set(getReferences(formula))
  // Iterating a Set also visits the entries that the loop adds.
  for (const reference of references) for (const next of getReferences(reference.formula)) references.add(next)
  return [...references].filter(({ type }) => type === 'number' || type === 'bool')
}

function getSampleName(definition: FieldDefinition): string {
  return `sample-${definition.key}`
}

/** Adds a default sample value for each field that a formula can read. */
export function addSampleValues(form: FormState, definitions: FieldDefinition[]): FormState {
  const defaults = definitions.map(definition => [getSampleName(definition), definition.type === 'bool' ? 'yes' : '10'])
  return { ...form, values: { ...Object.fromEntries(defaults), ...form.values } }
}

function readSampleValue(definition: FieldDefinition, { values }: FormState): FieldValue {
  const text = values[getSampleName(definition)]
  return definition.type === 'bool' ? text === 'yes' : (sampleNumberSchema.safeParse(text).data ?? null)
}

function describeResult(result: FormulaResult | undefined): string {
  if (!result || result.kind === 'blank') return 'Blank, because an input is missing'
  return result.kind === 'division_by_zero' ? '— (division by zero)' : formatFormulaResult(result)
}

type FormulaPreviewProps = { draft: DefinitionDraft; otherDefinitions: FieldDefinition[]; form: FormState }

export function FormulaPreview({ draft, otherDefinitions, form }: FormulaPreviewProps): JSX.Element {
  const formula = draft.formula ?? ''
  const inputs = findInputs(formula, otherDefinitions)
  const definition = { ...draft, id: 'draft', active: true }

  // Each sample record has its entity's name as its id.
  function evaluateExample({ violations }: Example): FormulaResult | undefined {
    const resultsByRecordId = computeFormulaResults({
      siteId: 'site',
      inspectionId: 'inspection',
      inspectionTypeId: draft.inspectionTypeIds[0] ?? '',
      definitions: [...otherDefinitions, definition],
      values: inputs.map(input => ({ defId: input.id, recordId: input.entity, value: readSampleValue(input, form) })),
      violations: violations.map((violation, index) => ({
        ...violation,
        id: index === 0 ? 'violation' : `violation-${index}`,
        status: 'out',
        correctiveAction: ''
      }))
    })
    return resultsByRecordId.get(draft.entity)?.find(field => field.definition === definition)?.result
  }

  return (
    <>
      <Notice tone="success">
        The formula works. Inspectors read it as: {describeFormula(formula, otherDefinitions)}
      </Notice>
      {inputs.length > 0 && (
        <div class="columns">
          {inputs.map(input =>
            input.type === 'bool' ? (
              <SelectField
                name={getSampleName(input)}
                label={`Sample: ${input.label}`}
                options={createOptions({ yes: 'Yes', no: 'No' })}
              />
            ) : (
              <TextField name={getSampleName(input)} label={`Sample: ${input.label}`} />
            )
          )}
        </div>
      )}
      <Table
        label="Formula preview"
        rows={EXAMPLES.filter(example => draft.entity !== 'violation' || example.violations.length === 1)}
        columns={[
          { header: 'Example inspection', renderCell: example => example.description },
          {
            header: 'Result',
            renderCell: example => <strong class="numeric">{describeResult(evaluateExample(example))}</strong>
          }
        ]}
      />
    </>
  )
}
