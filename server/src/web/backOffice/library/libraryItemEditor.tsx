import { MAX_LONG_TEXT_LENGTH, SEVERITIES, SEVERITY_LABELS } from '@placard/core'
import { and, eq } from 'drizzle-orm'
import { z } from 'zod'
import { type LibraryItem, libraryItems } from '../../../database/schema'
import { isUniqueViolation } from '../../../database/sqlHelpers'
import {
  addFormError,
  CheckboxField,
  createOptions,
  type FormState,
  type Option,
  parseForm,
  SelectField,
  TextAreaField,
  TextField
} from '../../components'
import type { BackOfficeContext } from '../context'
import { createEditorRoutes, EditorForm, getFormStatus } from '../editors'
import {
  checkboxSchema,
  createIntegerSchema,
  createOptionalTextSchema,
  createOptionListSchema,
  createTextSchema
} from '../fieldSchemas'
import { filterActiveOptions, listTypeOptions, TypeLimitField } from '../options'
import { redirectWithNotice, renderPage } from '../renderPage'

const LIST_PATH = '/admin/library'

function createItemSchema(typeOptions: Option[]) {
  return z.object({
    code: createTextSchema('the code'),
    title: createTextSchema('the title'),
    category: createTextSchema('the category'),
    defaultSeverity: z.enum(SEVERITIES, 'Choose a severity.'),
    points: createIntegerSchema('the points', { min: 0, max: 1000 }),
    cersViolationType: createOptionalTextSchema('the CERS violation type'),
    citation: createOptionalTextSchema('the citation', MAX_LONG_TEXT_LENGTH),
    defaultCorrectiveAction: createOptionalTextSchema('the corrective action', MAX_LONG_TEXT_LENGTH).transform(
      text => text ?? ''
    ),
    inspectionTypeIds: createOptionListSchema('inspection types from the list', typeOptions),
    active: checkboxSchema
  })
}

async function renderForm(context: BackOfficeContext, item?: LibraryItem, form?: FormState): Promise<Response> {
  const typeOptions = filterActiveOptions(await listTypeOptions(context), item?.inspectionTypeIds)
  const state = form ?? { values: item ?? { defaultSeverity: 'minor', points: 0, active: true } }
  return renderPage(
    context,
    {
      title: item ? `Library item ${item.code}` : 'New library item',
      parent: { href: LIST_PATH, label: 'Violation library' },
      status: getFormStatus(form)
    },
    <EditorForm state={state} submitLabel="Save item" cancelHref={LIST_PATH}>
      <TextField name="title" label="Title" />
      <div class="columns">
        <TextField name="code" label="Code" />
        <TextField name="category" label="Category" />
      </div>
      <div class="columns">
        <SelectField name="defaultSeverity" label="Default severity" options={createOptions(SEVERITY_LABELS)} />
        <TextField name="points" label="Points" inputmode="numeric" />
      </div>
      <div class="columns">
        <TextField name="citation" label="Legal citation" isOptional />
        <TextField name="cersViolationType" label="CERS violation type" inputmode="numeric" isOptional />
      </div>
      <TextAreaField
        name="defaultCorrectiveAction"
        label="Default corrective action"
        hint="Filled in for the inspector, who can change it."
        isOptional
      />
      <TypeLimitField options={typeOptions} />
      <CheckboxField name="active" label="Active" hint="An inactive item cannot be cited, and stays on past reports." />
    </EditorForm>
  )
}

async function saveForm(context: BackOfficeContext, item?: LibraryItem): Promise<Response> {
  const { database, agency } = context.var
  const { data, form } = await parseForm(context, createItemSchema(await listTypeOptions(context)))
  if (!data) return renderForm(context, item, form)
  try {
    if (item) await database.update(libraryItems).set(data).where(eq(libraryItems.id, item.id))
    else await database.insert(libraryItems).values({ ...data, agencyId: agency.id })
  } catch (error) {
    if (!isUniqueViolation(error)) throw error
    return renderForm(context, item, addFormError(form, 'code', `Another item already has the code ${data.code}.`))
  }
  return redirectWithNotice(context, LIST_PATH, `Saved item ${data.code}.`)
}

export const libraryItemEditorRoutes = createEditorRoutes({
  queryRecord: ({ var: { database, agency } }, id) =>
    database
      .select()
      .from(libraryItems)
      .where(and(eq(libraryItems.agencyId, agency.id), eq(libraryItems.id, id))),
  renderForm,
  saveForm
})
