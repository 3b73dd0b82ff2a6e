import { canReassign } from '@placard/core'
import { eq } from 'drizzle-orm'
import { z } from 'zod'
import type { Transaction } from '../../../database/connection'
import { type Inspection, inspections } from '../../../database/schema'
import { ApiError } from '../../../errors'
import {
  cancelInspection,
  lockInspection,
  reassignInspection,
  rescheduleInspection
} from '../../../modules/inspections/changeInspection'
import { type BackOfficeEdit, recordBackOfficeEdit } from '../../../modules/inspections/recordBackOfficeEdit'
import {
  formatDate,
  type FormState,
  LinkButton,
  Notice,
  type Option,
  parseForm,
  SelectField,
  TextAreaField,
  TextField
} from '../../components'
import type { BackOfficeContext } from '../context'
import { EditorForm, getFormStatus, loadRecord } from '../editors'
import { createDateSchema, createOptionalTextSchema, createOptionSchema } from '../fieldSchemas'
import { filterActiveOptions, listInspectorOptions } from '../options'
import { type PageOptions, redirectWithNotice, renderPage } from '../renderPage'
import { type InspectionRow, isOpen, selectInspections } from './inspectionTable'

type Change = Pick<BackOfficeEdit, 'kind' | 'payload'> & {
  /** Returns the inspection's new version. */
  apply: (transaction: Transaction, inspection: Inspection) => Promise<number>
  notice: string
}

export function loadInspection(context: BackOfficeContext): Promise<InspectionRow> {
  return loadRecord(context, (_, id) => selectInspections(context, eq(inspections.id, id)))
}

function getParent({ inspection, siteName }: InspectionRow): NonNullable<PageOptions['parent']> {
  return { href: `/admin/inspections/${inspection.id}`, label: siteName }
}

function renderRefusal(context: BackOfficeContext, row: InspectionRow): Promise<Response> {
  return renderPage(
    context,
    { title: 'Nothing was changed', parent: getParent(row), status: 409 },
    <>
      <Notice tone="warning">This inspection was completed, submitted, reassigned or cancelled in the meantime.</Notice>
      <div class="row">
        <LinkButton href={getParent(row).href}>View the inspection</LinkButton>
      </div>
    </>
  )
}

/** Applies `change` and adds it to the audit trail, in one transaction. */
async function saveChange(
  context: BackOfficeContext,
  row: InspectionRow,
  { kind, payload, apply, notice }: Change
): Promise<Response> {
  const { agency, database, user } = context.var
  const inspectionId = row.inspection.id
  try {
    await database.transaction(async transaction => {
      const inspection = await lockInspection(transaction, agency.id, inspectionId)
      if (!inspection) throw new ApiError('not_found', `Inspection ${inspectionId} does not exist`)
      const version = await apply(transaction, inspection)
      await recordBackOfficeEdit(transaction, { userId: user.id, inspectionId, kind, payload, version })
    })
  } catch (error) {
    if (!(error instanceof ApiError)) throw error
    return renderRefusal(context, row)
  }
  return redirectWithNotice(context, getParent(row).href, notice)
}

export async function renderReschedule(context: BackOfficeContext, form?: FormState): Promise<Response> {
  const row = await loadInspection(context)
  if (!isOpen(row.inspection)) return renderRefusal(context, row)
  return renderPage(
    context,
    {
      title: 'Reschedule inspection',
      description: 'Later inspections on this site’s schedule keep their dates.',
      parent: getParent(row),
      status: getFormStatus(form)
    },
    <EditorForm
      state={form ?? { values: { scheduledDate: row.inspection.scheduledDate } }}
      submitLabel="Reschedule"
      cancelHref={getParent(row).href}
    >
      <TextField name="scheduledDate" label="New date" type="date" />
    </EditorForm>
  )
}

export async function saveReschedule(context: BackOfficeContext): Promise<Response> {
  const { data, form } = await parseForm(context, z.object({ scheduledDate: createDateSchema('the day of the visit') }))
  if (!data) return renderReschedule(context, form)
  return saveChange(context, await loadInspection(context), {
    kind: 'reschedule_inspection',
    payload: data,
    apply: (transaction, inspection) => rescheduleInspection(transaction, inspection, data.scheduledDate),
    notice: `Rescheduled to ${formatDate(data.scheduledDate)}.`
  })
}

async function listTargetOptions(context: BackOfficeContext, inspection: Inspection): Promise<Option[]> {
  return filterActiveOptions(await listInspectorOptions(context)).filter(
    option => option.value !== inspection.assignedUserId
  )
}

export async function renderReassign(context: BackOfficeContext, form?: FormState): Promise<Response> {
  const row = await loadInspection(context)
  if (!isOpen(row.inspection) || !canReassign(row.inspection.status)) return renderRefusal(context, row)
  const options = await listTargetOptions(context, row.inspection)
  return renderPage(
    context,
    {
      title: 'Reassign inspection',
      description: `Now assigned to ${row.inspectorName}. The work so far goes with it.`,
      parent: getParent(row),
      status: getFormStatus(form)
    },
    <EditorForm state={form ?? { values: {} }} submitLabel="Reassign" cancelHref={getParent(row).href}>
      <SelectField name="toUserId" label="New inspector" emptyLabel="Choose an inspector" options={options} />
      <TextAreaField name="reason" label="Reason" hint="The new inspector sees this." rows={3} isOptional />
    </EditorForm>
  )
}

export async function saveReassign(context: BackOfficeContext): Promise<Response> {
  const row = await loadInspection(context)
  const { data, form } = await parseForm(
    context,
    z.object({
      toUserId: createOptionSchema('another active inspector', await listTargetOptions(context, row.inspection)),
      reason: createOptionalTextSchema('the reason')
    })
  )
  if (!data) return renderReassign(context, form)
  return saveChange(context, row, {
    kind: 'reassign_inspection',
    payload: data,
    apply: (transaction, inspection) => reassignInspection(transaction, inspection, data),
    notice: 'Reassigned. Both phones update at their next sync.'
  })
}

export async function saveCancellation(context: BackOfficeContext, cancelledAt: Date): Promise<Response> {
  return saveChange(context, await loadInspection(context), {
    kind: 'cancel_inspection',
    payload: {},
    apply: (transaction, inspection) => cancelInspection(transaction, inspection, cancelledAt),
    notice: 'Cancelled. It leaves the inspector’s phone at the next sync.'
  })
}
