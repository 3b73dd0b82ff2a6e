import { NOTIFICATION_CHANNELS } from '@placard/core'
import { eq } from 'drizzle-orm'
import { Hono } from 'hono'
import { ExternalLink } from 'lucide-static'
import { z } from 'zod'
import { agencies, type Agency } from '../../../database/schema'
import { REGULATOR_CODE_PATTERN } from '../../../modules/exports/createExportFile'
import {
  ChoiceField,
  type FormState,
  LinkButton,
  type Option,
  parseForm,
  SelectField,
  TextField
} from '../../components'
import type { BackOfficeContext, BackOfficeEnv } from '../context'
import { EditorForm, getFormStatus } from '../editors'
import { allowBlank, createEmailSchema, createOptionSchema, createTextSchema } from '../fieldSchemas'
import { redirectWithNotice, renderPage } from '../renderPage'

const CHANNEL_OPTIONS = [
  {
    value: 'email',
    label: 'Email',
    hint: 'The site’s owner contact gets a summary and a private link to the full report.'
  },
  {
    value: 'portal',
    label: 'Portal only',
    hint: 'No email is sent. You hand over the private link from the inspection’s page.'
  }
]

const TIME_ZONES = Intl.supportedValuesOf('timeZone')

/** Intl's list omits some names that `create-agency` accepts, such as UTC. */
function listTimeZoneOptions(agency: Agency): Option[] {
  return [...new Set([...TIME_ZONES, agency.timeZone])].map(name => ({ value: name, label: name.replaceAll('_', ' ') }))
}

function createSettingsSchema(agency: Agency) {
  return z.object({
    name: createTextSchema('the agency name', 200),
    contactEmail: allowBlank(createEmailSchema('the contact email')),
    websiteUrl: allowBlank(
      createTextSchema('the website').pipe(z.httpUrl('Enter the website in the form https://example.org.'))
    ),
    cersRegulatorCode: allowBlank(
      z.string().trim().regex(REGULATOR_CODE_PATTERN, 'Enter the CERS regulator code as a number from 1000 to 9999.')
    ),
    timeZone: createOptionSchema('a time zone', listTimeZoneOptions(agency)),
    scheduleRunTime: z.iso.time({ precision: -1, error: 'Enter the daily run time, such as 04:00.' }),
    notificationChannel: z.enum(NOTIFICATION_CHANNELS, 'Choose how owners get their reports.')
  })
}

function renderSettings(context: BackOfficeContext, form?: FormState): Promise<Response> {
  const { agency } = context.var
  const { name, contactEmail, websiteUrl, cersRegulatorCode, timeZone, scheduleRunTime, notificationChannel } = agency
  const values = { name, contactEmail, websiteUrl, cersRegulatorCode, timeZone, scheduleRunTime, notificationChannel }
  return renderPage(
    context,
    {
      title: 'Agency settings',
      actions: (
        <LinkButton href={`/portal/${agency.slug}`} icon={ExternalLink}>
          View public portal
        </LinkButton>
      ),
      status: getFormStatus(form)
    },
    <EditorForm state={form ?? { values }} submitLabel="Save settings">
      <TextField name="name" label="Agency name" hint="Shown in the app, on reports and on the public portal." />
      <div class="columns">
        <TextField name="contactEmail" label="Contact email" type="email" isOptional />
        <TextField name="websiteUrl" label="Website" type="url" isOptional />
      </div>
      <TextField
        name="cersRegulatorCode"
        label="CERS regulator code"
        inputmode="numeric"
        hint="Needed for the CERS export."
        isOptional
      />
      <h2>Schedule</h2>
      <div class="columns">
        <SelectField
          name="timeZone"
          label="Time zone"
          hint="Decides when a day begins for due dates."
          options={listTimeZoneOptions(agency)}
        />
        <TextField
          name="scheduleRunTime"
          label="Daily run time"
          type="time"
          hint="When due inspections are assigned."
        />
      </div>
      <h2>Business owners</h2>
      <ChoiceField name="notificationChannel" label="How owners get their reports" options={CHANNEL_OPTIONS} />
    </EditorForm>
  )
}

async function saveSettings(context: BackOfficeContext): Promise<Response> {
  const { database, agency } = context.var
  const { data, form } = await parseForm(context, createSettingsSchema(agency))
  if (!data) return renderSettings(context, form)
  await database.update(agencies).set(data).where(eq(agencies.id, agency.id))
  return redirectWithNotice(context, '/admin/settings', 'Saved the settings.')
}

export const settingsRoutes = new Hono<BackOfficeEnv>()
  .get('/', context => renderSettings(context))
  .post('/', saveSettings)
