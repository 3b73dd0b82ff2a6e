import { formatCount } from '@placard/core'
import { sites } from '../../../database/schema'
import { createSchedules } from '../../../modules/schedules/createSchedules'
import {
  addFormError,
  CheckboxField,
  formatNumber,
  type FormState,
  parseFormValues,
  readFormValues,
  SelectField
} from '../../components'
import type { BackOfficeContext } from '../context'
import { EditorForm, getFormStatus } from '../editors'
import { checkboxSchema, createOptionListSchema, createOptionSchema } from '../fieldSchemas'
import { filterActiveOptions, listInspectorOptions, listTypeOptions } from '../options'
import { redirectWithNotice, renderPage } from '../renderPage'
import { isSiteSearch, loadSiteChoices, matchSearchedSites, SitePicker } from '../sites/SitePicker'
import { recurrenceSchema, ScheduleFields, SCHEDULES_PARENT } from './scheduleFields'

export async function renderNewSchedules(context: BackOfficeContext, form?: FormState): Promise<Response> {
  const state = form ?? {
    values: {
      siteIds: context.req.queries('siteId'),
      intervalCount: 12,
      nextDueDate: context.var.today,
      leadDayCount: 14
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
      title: 'New schedule',
      description: 'Schedule one site, or many at once.',
      parent: SCHEDULES_PARENT,
      status: getFormStatus(form)
    },
    <EditorForm state={state} submitLabel="Create schedule" cancelHref={SCHEDULES_PARENT.href}>
      <SitePicker choices={choices} isMultiple />
      {choices.matchCount > 1 && (
        <CheckboxField
          name="includesAllMatches"
          label={`Include all ${formatNumber(choices.matchCount)} matching sites`}
        />
      )}
      <h2>What and when</h2>
      <SelectField
        name="typeId"
        label="Inspection type"
        emptyLabel="Choose a type"
        options={filterActiveOptions(typeOptions)}
      />
      <ScheduleFields inspectorOptions={filterActiveOptions(inspectorOptions)} />
      <CheckboxField
        name="isStaggered"
        label="Spread the first due dates"
        hint="With many sites, they fall due evenly over one interval instead of on the same day."
      />
    </EditorForm>
  )
}

async function listMatchingSiteIds(context: BackOfficeContext, values: FormState['values']): Promise<string[]> {
  // This order gives nearby sites nearby due dates when the dates are staggered.
  const rows = await context.var.database
    .select({ id: sites.id })
    .from(sites)
    .where(matchSearchedSites(context, values))
    .orderBy(sites.postalCode, sites.lat, sites.name)
  return rows.map(site => site.id)
}

export async function saveNewSchedules(context: BackOfficeContext): Promise<Response> {
  const { agency, database } = context.var
  const values = await readFormValues(context)
  if (isSiteSearch(values)) return renderNewSchedules(context, { values })

  const { data, form } = parseFormValues(
    values,
    recurrenceSchema.extend({
      siteIds: createOptionListSchema('active sites', (await loadSiteChoices(context, values)).options),
      includesAllMatches: checkboxSchema,
      typeId: createOptionSchema('an inspection type', filterActiveOptions(await listTypeOptions(context))),
      assignedUserId: createOptionSchema('an inspector', filterActiveOptions(await listInspectorOptions(context))),
      isStaggered: checkboxSchema
    })
  )
  if (!data) return renderNewSchedules(context, form)

  const matchingSiteIds = data.includesAllMatches ? await listMatchingSiteIds(context, values) : []
  const siteIds = [...new Set([...data.siteIds, ...matchingSiteIds])]
  if (siteIds.length === 0)
    return renderNewSchedules(context, addFormError(form, 'siteIds', 'Choose at least one site.'))

  const createdCount = await createSchedules(database, siteIds, { ...data, agencyId: agency.id })
  if (createdCount === 0) {
    return renderNewSchedules(
      context,
      addFormError(form, 'typeId', 'Each chosen site already has a schedule for this inspection type.')
    )
  }
  const skippedCount = siteIds.length - createdCount
  const skippedText = skippedCount > 0 ? ` ${formatCount(skippedCount, 'site')} already had one for this type.` : ''
  return redirectWithNotice(
    context,
    SCHEDULES_PARENT.href,
    `Created ${formatCount(createdCount, 'schedule')}.${skippedText}`
  )
}
