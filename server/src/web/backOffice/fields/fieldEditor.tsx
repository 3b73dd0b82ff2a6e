import type { FieldDefinition } from '@placard/core'
import { and, eq } from 'drizzle-orm'
import type { Child } from 'hono/jsx'
import { Calculator } from 'lucide-static'
import { fieldDefinitions, fieldValues } from '../../../database/schema'
import { isUniqueViolation } from '../../../database/sqlHelpers'
import {
  addFormError,
  Button,
  CheckboxField,
  createOptions,
  type FormState,
  parseForm,
  SelectField,
  TextAreaField,
  TextField
} from '../../components'
import type { BackOfficeContext } from '../context'
import { createEditorRoutes, EditorForm, getFormStatus } from '../editors'
import { filterActiveOptions, listTypeOptions, TypeLimitField } from '../options'
import { redirectWithNotice, renderPage } from '../renderPage'
import { createDefinitionSchema } from './definitionSchema'
import { FIELD_ENTITY_LABELS, FIELD_TYPE_LABELS, listFieldDefinitions } from './fieldDefinitions'
import { addSampleValues, FormulaPreview } from './FormulaPreview'

const LIST_PATH = '/admin/fields'

function FormulaHint({ definitions }: { definitions: FieldDefinition[] }) {
  const usableDefinitions = definitions.filter(
    ({ active, type }) => active && ['number', 'bool', 'formula'].includes(type)
  )
  return (
    <>
      Use + − × ÷, parentheses, SUM, MIN, MAX, IF, POINTS() and COUNT_VIOLATIONS(major).
      {usableDefinitions.length > 0 && ' Field keys:'}
      {usableDefinitions.map(({ key }) => (
        <>
          {' '}
          <code>{key}</code>
        </>
      ))}
    </>
  )
}

async function renderForm(
  context: BackOfficeContext,
  definition?: FieldDefinition,
  form?: FormState,
  preview?: Child
): Promise<Response> {
  const [definitions, typeOptions] = await Promise.all([listFieldDefinitions(context), listTypeOptions(context)])
  const initialValues = definition
    ? { ...definition, choices: definition.choices?.join('\n') }
    : { sortIndex: Math.max(0, ...definitions.map(other => other.sortIndex)) + 1, active: true }
  return renderPage(
    context,
    {
      title: definition?.label ?? 'New custom field',
      parent: { href: LIST_PATH, label: 'Custom fields' },
      status: getFormStatus(form)
    },
    <EditorForm state={form ?? { values: initialValues }} submitLabel="Save field" cancelHref={LIST_PATH}>
      <div class="stack definition-form">
        {/* Enter submits with a form's first button, which would otherwise be the preview. */}
        <button type="submit" hidden />
        <div class="columns">
          <TextField name="label" label="Label" hint="What inspectors see." />
          <TextField
            name="key"
            label="Key"
            hint="Its name in formulas, such as drum_count."
            autocapitalize="off"
            spellcheck={false}
          />
        </div>
        <div class="columns">
          <SelectField name="entity" label="Belongs to" options={createOptions(FIELD_ENTITY_LABELS)} />
          <SelectField name="type" label="Type" options={createOptions(FIELD_TYPE_LABELS)} />
        </div>
        <div class="choice-only">
          <TextAreaField name="choices" label="Choices" hint="One choice a line." />
        </div>
        <div class="stack formula-only">
          <TextAreaField
            name="formula"
            label="Formula"
            rows={2}
            hint={<FormulaHint definitions={definitions.filter(other => other.id !== definition?.id)} />}
          />
          {preview}
          <div class="row">
            <Button name="intent" value="preview" icon={Calculator}>
              Check and preview
            </Button>
          </div>
        </div>
        <h2>Where it appears</h2>
        <TypeLimitField options={filterActiveOptions(typeOptions, definition?.inspectionTypeIds)} />
        <TextField name="sortIndex" label="Position" inputmode="numeric" hint="Lower numbers come first." />
        <div>
          <div class="not-formula">
            <CheckboxField
              name="required"
              label="Required"
              hint="An inspection cannot be completed without it. Site fields never hold one up."
            />
          </div>
          <CheckboxField name="isCers" label="CERS field" hint="Grouped with the CERS details in the app." />
          <CheckboxField
            name="isOnReport"
            label="Show on the owner’s report"
            hint="Fields never appear on the public portal."
          />
          <CheckboxField name="active" label="Active" hint="An inactive field is hidden, and its answers are kept." />
        </div>
      </div>
    </EditorForm>
  )
}

async function hasFieldValues({ var: { database } }: BackOfficeContext, defId: string): Promise<boolean> {
  const rows = await database
    .select({ defId: fieldValues.defId })
    .from(fieldValues)
    .where(eq(fieldValues.defId, defId))
    .limit(1)
  return rows.length > 0
}

async function saveForm(context: BackOfficeContext, definition?: FieldDefinition): Promise<Response> {
  const { database, agency } = context.var
  const otherDefinitions = (await listFieldDefinitions(context)).filter(other => other.id !== definition?.id)
  const hasValues = definition !== undefined && (await hasFieldValues(context, definition.id))
  const typeOptions = await listTypeOptions(context)
  const { data, form } = await parseForm(
    context,
    createDefinitionSchema({ definition, otherDefinitions, typeOptions, hasValues })
  )
  if (!data) return renderForm(context, definition, form)

  if (form.values.intent === 'preview') {
    const previewForm = addSampleValues(form, otherDefinitions)
    return renderForm(
      context,
      definition,
      previewForm,
      <FormulaPreview draft={data} otherDefinitions={otherDefinitions} form={previewForm} />
    )
  }

  try {
    if (definition) await database.update(fieldDefinitions).set(data).where(eq(fieldDefinitions.id, definition.id))
    else await database.insert(fieldDefinitions).values({ ...data, agencyId: agency.id })
  } catch (error) {
    if (!isUniqueViolation(error)) throw error
    return renderForm(context, definition, addFormError(form, 'key', `Another field already has the key ${data.key}.`))
  }
  return redirectWithNotice(context, LIST_PATH, `Saved ${data.label}.`)
}

export const fieldEditorRoutes = createEditorRoutes<FieldDefinition>({
  queryRecord: ({ var: { database, agency } }, id) =>
    database
      .select()
      .from(fieldDefinitions)
      .where(and(eq(fieldDefinitions.agencyId, agency.id), eq(fieldDefinitions.id, id))),
  renderForm,
  saveForm
})
