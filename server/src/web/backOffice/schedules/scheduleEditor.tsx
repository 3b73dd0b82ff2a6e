import { eq } from 'drizzle-orm'
import { schedules } from '../../../database/schema'
import { CheckboxField, ConfirmButton, type FormState, LinkButton, Notice, parseForm } from '../../components'
import type { BackOfficeContext } from '../context'
import { EditorForm, getFormStatus, loadRecord } from '../editors'
import { checkboxSchema, createOptionSchema } from '../fieldSchemas'
import { filterActiveOptions, listInspectorOptions } from '../options'
import { redirectWithNotice, renderPage } from '../renderPage'
import { recurrenceSchema, ScheduleFields, SCHEDULES_PARENT } from './scheduleFields'
import { type ScheduleRow, selectSchedules } from './scheduleList'

function loadSchedule(context: BackOfficeContext): Promise<ScheduleRow> {
  return loadRecord(context, (_, id) => selectSchedules(context, eq(schedules.id, id)))
}

export async function renderScheduleEditor(context: BackOfficeContext, form?: FormState): Promise<Response> {
  const { schedule, siteName, typeName, inspectorName, isFlagged, isRunning } = await loadSchedule(context)
  const inspectorOptions = filterActiveOptions(await listInspectorOptions(context), [schedule.assignedUserId])
  return renderPage(
    context,
    {
      title: siteName,
      description: `${typeName} schedule. A change applies to inspections that are not assigned yet.`,
      parent: SCHEDULES_PARENT,
      status: getFormStatus(form),
      actions: (
        <>
          <LinkButton href={`/admin/sites/${schedule.siteId}`}>View site</LinkButton>
          <ConfirmButton
            id="delete"
            action={`/admin/schedules/${schedule.id}/delete`}
            label="Delete schedule"
            title="Delete this schedule?"
          >
            <p>
              {siteName} will get no more recurring {typeName} inspections. Those already assigned are kept.
            </p>
          </ConfirmButton>
        </>
      )
    },
    <>
      {isFlagged && (
        <Notice tone="warning">{inspectorName} is no longer an active inspector. Choose someone else.</Notice>
      )}
      {schedule.active && !isRunning && (
        <Notice>This schedule is paused because its site or inspection type is inactive.</Notice>
      )}
      <EditorForm state={form ?? { values: schedule }} submitLabel="Save schedule" cancelHref={SCHEDULES_PARENT.href}>
        <ScheduleFields inspectorOptions={inspectorOptions} />
        <CheckboxField name="active" label="Active" hint="Uncheck to pause the schedule." />
      </EditorForm>
    </>
  )
}

export async function saveSchedule(context: BackOfficeContext): Promise<Response> {
  const { schedule, siteName } = await loadSchedule(context)
  const inspectorOptions = filterActiveOptions(await listInspectorOptions(context), [schedule.assignedUserId])
  const { data, form } = await parseForm(
    context,
    recurrenceSchema.extend({
      assignedUserId: createOptionSchema('an inspector', inspectorOptions),
      active: checkboxSchema
    })
  )
  if (!data) return renderScheduleEditor(context, form)

  // The anchor is kept otherwise, or a month-end schedule saved in February would stay on the 28th.
  const hasNewTiming =
    data.nextDueDate !== schedule.nextDueDate ||
    data.intervalCount !== schedule.intervalCount ||
    data.intervalUnit !== schedule.intervalUnit
  const anchorDate = hasNewTiming ? data.nextDueDate : schedule.anchorDate
  await context.var.database
    .update(schedules)
    .set({ ...data, anchorDate })
    .where(eq(schedules.id, schedule.id))
  return redirectWithNotice(context, SCHEDULES_PARENT.href, `Saved the schedule of ${siteName}.`)
}

export async function deleteSchedule(context: BackOfficeContext): Promise<Response> {
  const { schedule, siteName } = await loadSchedule(context)
  await context.var.database.delete(schedules).where(eq(schedules.id, schedule.id))
  return redirectWithNotice(context, SCHEDULES_PARENT.href, `Deleted the schedule of ${siteName}.`)
}
