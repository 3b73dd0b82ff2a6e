import { randomUUID } from 'node:crypto'
import { INSPECTION_PURPOSE_LABELS, INSPECTION_PURPOSES } from '@placard/core'
import { z } from 'zod'
import { createInspections } from '../../../modules/inspections/createInspections'
import { recordBackOfficeEdit } from '../../../modules/inspections/recordBackOfficeEdit'
import {
  ChoiceField,
  createOptions,
  type FormState,
  HiddenField,
  parseFormValues,
  readFormValues,
  SelectField,
  TextField
} from '../../components'
import type { BackOfficeContext } from '../context'
import { EditorForm, getFormStatus } from '../editors'
import { createDateSchema, createOptionSchema } from '../fieldSchemas'
import { filterActiveOptions, listInspectorOptions, listTypeOptions } from '../options'
import { redirectWithNotice, renderPage } from '../renderPage'
import { isSiteSearch, loadSiteChoices, SitePicker } from '../sites/SitePicker'

const LIST_PATH = '/admin/inspections'

export async function renderNewInspection(context: BackOfficeContext, form?: FormState): Promise<Response> {
  // The form carries the new id, so that posting it twice creates one inspection.
  const state = form ?? {
    values: {
      id: randomUUID(),
      siteId: context.req.query('siteId'),
      purpose: 'routine',
      scheduledDate: context.var.today
    }
  }
  const [choices, typeOptions, inspectorOptions] = await Promise.all([
    loadSiteChoices(context, state.values),
    listTypeOptions(context),
    listInspectorOptions(context)
  ])
  return renderPage(
    context,
    {
      title: 'New inspection',
      description: 'A single visit. For one that repeats, create a schedule.',
      parent: { href: LIST_PATH, label: 'Inspections' },
      status: getFormStatus(form)
    },
    <EditorForm state={state} submitLabel="Create inspection" cancelHref={LIST_PATH}>
      <HiddenField name="id" />
      <SitePicker choices={choices} />
      <h2>Visit</h2>
      <SelectField
        name="typeId"
        label="Inspection type"
        emptyLabel="Choose a type"
        options={filterActiveOptions(typeOptions)}
      />
      <ChoiceField name="purpose" label="Purpose" options={createOptions(INSPECTION_PURPOSE_LABELS)} />
      <div class="columns">
        <SelectField
          name="assignedUserId"
          label="Inspector"
          emptyLabel="Choose an inspector"
          options={filterActiveOptions(inspectorOptions)}
        />
        <TextField name="scheduledDate" label="Date" type="date" />
      </div>
    </EditorForm>
  )
}

export async function saveNewInspection(context: BackOfficeContext): Promise<Response> {
  const { agency, database, user } = context.var
  const values = await readFormValues(context)
  if (isSiteSearch(values)) return renderNewInspection(context, { values })

  const { data, form } = parseFormValues(
    values,
    z.object({
      id: z.uuid('Reload this page and try again.'),
      siteId: createOptionSchema('a site', (await loadSiteChoices(context, values)).options),
      typeId: createOptionSchema('an inspection type', filterActiveOptions(await listTypeOptions(context))),
      purpose: z.enum(INSPECTION_PURPOSES, 'Choose a purpose.'),
      assignedUserId: createOptionSchema('an inspector', filterActiveOptions(await listInspectorOptions(context))),
      scheduledDate: createDateSchema('the day of the visit')
    })
  )
  if (!data) return renderNewInspection(context, form)

  const isCreated = await database.transaction(async transaction => {
    const [inspection] = await createInspections(transaction, [{ ...data, agencyId: agency.id }], 'manual')
    if (!inspection) return false
    await recordBackOfficeEdit(transaction, {
      userId: user.id,
      inspectionId: inspection.id,
      kind: 'create_inspection',
      payload: { toUserId: data.assignedUserId, scheduledDate: data.scheduledDate },
      version: inspection.version
    })
    return true
  })
  const notice = isCreated
    ? 'Inspection created. It reaches the inspector’s phone at the next sync.'
    : 'This inspection was already created.'
  return redirectWithNotice(context, `${LIST_PATH}/${data.id}`, notice)
}
