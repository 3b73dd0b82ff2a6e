import { CERS_PROGRAM_ELEMENT_LABELS, CERS_PROGRAM_ELEMENTS, INSPECTION_TYPE_ICONS } from '@placard/core'
import { and, eq } from 'drizzle-orm'
import { z } from 'zod'
import { type InspectionType, inspectionTypes } from '../../../database/schema'
import { isUniqueViolation } from '../../../database/sqlHelpers'
import {
  addFormError,
  CheckboxField,
  createOptions,
  type FormState,
  parseForm,
  SelectField,
  TextField
} from '../../components'
import type { BackOfficeContext } from '../context'
import { createEditorRoutes, EditorForm, getFormStatus } from '../editors'
import { allowBlank, checkboxSchema, createTextSchema } from '../fieldSchemas'
import { redirectWithNotice, renderPage } from '../renderPage'
import { TYPE_ICONS } from './typeIcons'

const LIST_PATH = '/admin/types'

const ICON_OPTIONS = INSPECTION_TYPE_ICONS.map(icon => ({ value: icon, label: TYPE_ICONS[icon].label }))

const typeSchema = z.object({
  name: createTextSchema('the name'),
  icon: z.enum(INSPECTION_TYPE_ICONS, 'Choose an icon.'),
  cersProgramElement: allowBlank(z.enum(CERS_PROGRAM_ELEMENTS, 'Choose a CERS program.')),
  active: checkboxSchema
})

function renderForm(context: BackOfficeContext, type?: InspectionType, form?: FormState): Promise<Response> {
  return renderPage(
    context,
    {
      title: type?.name ?? 'New inspection type',
      parent: { href: LIST_PATH, label: 'Inspection types' },
      status: getFormStatus(form)
    },
    <EditorForm state={form ?? { values: type ?? { active: true } }} submitLabel="Save type" cancelHref={LIST_PATH}>
      <TextField name="name" label="Name" />
      <SelectField name="icon" label="Icon" hint="Shown beside each inspection in the app." options={ICON_OPTIONS} />
      <SelectField
        name="cersProgramElement"
        label="CERS program"
        hint="Only types with a program are included in the CERS export."
        emptyLabel="Not reported to CERS"
        options={createOptions(CERS_PROGRAM_ELEMENT_LABELS)}
      />
      <CheckboxField
        name="active"
        label="Active"
        hint="An inactive type gets no new inspections, and its schedules pause."
      />
    </EditorForm>
  )
}

async function saveForm(context: BackOfficeContext, type?: InspectionType): Promise<Response> {
  const { database, agency } = context.var
  const { data, form } = await parseForm(context, typeSchema)
  if (!data) return renderForm(context, type, form)
  try {
    if (type) await database.update(inspectionTypes).set(data).where(eq(inspectionTypes.id, type.id))
    else await database.insert(inspectionTypes).values({ ...data, agencyId: agency.id })
  } catch (error) {
    if (!isUniqueViolation(error)) throw error
    return renderForm(context, type, addFormError(form, 'name', `Another type already has the name ${data.name}.`))
  }
  return redirectWithNotice(context, LIST_PATH, `Saved ${data.name}.`)
}

export const typeEditorRoutes = createEditorRoutes({
  queryRecord: ({ var: { database, agency } }, id) =>
    database
      .select()
      .from(inspectionTypes)
      .where(and(eq(inspectionTypes.agencyId, agency.id), eq(inspectionTypes.id, id))),
  renderForm,
  saveForm
})
