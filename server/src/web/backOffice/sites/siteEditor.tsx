import { getFieldDefinitions } from '@placard/core'
import { and, eq } from 'drizzle-orm'
import { parcels } from '../../../database/schema'
import { isUniqueViolation } from '../../../database/sqlHelpers'
import {
  addFormError,
  CheckboxField,
  ChoiceField,
  type FormState,
  parseForm,
  parseFormValues,
  TextField
} from '../../components'
import type { BackOfficeContext } from '../context'
import { createEditorRoutes, EditorForm, getFormStatus } from '../editors'
import { listFieldDefinitions } from '../fields/fieldDefinitions'
import { redirectWithNotice, renderPage } from '../renderPage'
import { saveSite } from './saveSite'
import { findOutdatedLocation } from './siteLocation'
import { listSiteValues, querySiteRecord, type SiteRecord } from './siteRecord'
import { siteSchema } from './siteSchema'
import {
  createSiteFields,
  createSiteValuesSchema,
  getStoredFormValues,
  type SiteField,
  SiteValueField
} from './siteValueFields'

const MOVE_OPTIONS = [
  { value: 'yes', label: 'Yes, it moved', hint: 'Its parcel and coordinates are found from the new address.' },
  { value: 'no', label: 'No, I corrected the address', hint: 'Its parcel and coordinates stay as they are.' }
]

async function loadSiteFields(context: BackOfficeContext, record: SiteRecord | undefined): Promise<SiteField[]> {
  const definitions = await listFieldDefinitions(context)
  return createSiteFields(
    getFieldDefinitions({ definitions }, 'site'),
    record ? await listSiteValues(context, record.site.id) : []
  )
}

function getInitialValues(record: SiteRecord | undefined, fields: SiteField[]): FormState['values'] {
  if (!record) return { active: true }
  const { site, contact, apn } = record
  return {
    ...site,
    updatedAt: null,
    apn,
    contactName: contact?.name,
    contactEmail: contact?.email,
    contactPhone: contact?.phone,
    ...getStoredFormValues(fields)
  }
}

async function renderForm(context: BackOfficeContext, record?: SiteRecord, form?: FormState): Promise<Response> {
  const fields = await loadSiteFields(context, record)
  const parent = record
    ? { href: `/admin/sites/${record.site.id}`, label: record.site.name }
    : { href: '/admin/sites', label: 'Sites' }
  return renderPage(
    context,
    { title: record ? 'Edit site' : 'New site', parent, status: getFormStatus(form) },
    <EditorForm
      state={form ?? { values: getInitialValues(record, fields) }}
      submitLabel="Save site"
      cancelHref={parent.href}
    >
      <div class="columns">
        <TextField name="name" label="Site name" />
        <TextField name="businessName" label="Business name" isOptional />
      </div>
      <div class="columns">
        <TextField name="facilityId" label="Facility ID" isOptional />
        <TextField name="cersId" label="CERS ID" inputmode="numeric" isOptional />
        <TextField name="cersFacilityType" label="CERS facility type" isOptional />
      </div>
      <h2>Location</h2>
      <TextField name="address" label="Street address" />
      {Boolean(form?.errors?.hasMoved ?? form?.values.hasMoved) && (
        <ChoiceField name="hasMoved" label="Has the site moved?" options={MOVE_OPTIONS} />
      )}
      <div class="columns">
        <TextField name="city" label="City" isOptional />
        <TextField name="state" label="State" isOptional />
        <TextField name="postalCode" label="ZIP code" isOptional />
      </div>
      <div class="columns">
        <TextField name="apn" label="Parcel number" isOptional />
        <TextField name="lat" label="Latitude" isOptional />
        <TextField name="lon" label="Longitude" isOptional />
      </div>
      <p class="secondary">
        Leave these three blank to have them found from the address, once parcels or addresses are imported.
      </p>
      <h2>Owner contact</h2>
      <div class="columns">
        <TextField name="contactName" label="Contact name" isOptional />
        <TextField name="contactPhone" label="Contact phone" type="tel" isOptional />
      </div>
      <TextField
        name="contactEmail"
        label="Contact email"
        type="email"
        hint="Inspection reports are sent here."
        isOptional
      />
      {fields.length > 0 && (
        <>
          <h2>Custom fields</h2>
          <div class="columns">
            {fields.map(field => (
              <SiteValueField field={field} />
            ))}
          </div>
        </>
      )}
      <CheckboxField
        name="active"
        label="Active"
        hint="An inactive site keeps its history and gets no new inspections."
      />
    </EditorForm>
  )
}

async function findParcelId(
  { var: { database, agency } }: BackOfficeContext,
  apn: string
): Promise<string | undefined> {
  const [parcel] = await database
    .select({ id: parcels.id })
    .from(parcels)
    .where(and(eq(parcels.agencyId, agency.id), eq(parcels.apn, apn)))
  return parcel?.id
}

async function saveForm(context: BackOfficeContext, record?: SiteRecord): Promise<Response> {
  const { database, agency } = context.var
  const fields = await loadSiteFields(context, record)
  const { data, form } = await parseForm(context, siteSchema)
  const { data: valuesByName, form: valuesForm } = parseFormValues(form.values, createSiteValuesSchema(fields))
  if (!data || !valuesByName)
    return renderForm(context, record, { values: form.values, errors: { ...form.errors, ...valuesForm.errors } })

  // Only the administrator can tell a move from a corrected address, and typed coordinates cannot be found again.
  const outdatedLocation = record && findOutdatedLocation(data, record)
  if (outdatedLocation && !form.values.hasMoved) {
    return renderForm(
      context,
      record,
      addFormError(form, 'hasMoved', 'The address changed. Say whether the site moved.')
    )
  }

  const { apn, contactName, contactEmail, contactPhone, ...columns } = {
    ...data,
    ...(form.values.hasMoved === 'yes' && outdatedLocation)
  }
  const parcelId = apn === null ? null : await findParcelId(context, apn)
  if (parcelId === undefined)
    return renderForm(context, record, addFormError(form, 'apn', `No parcel has the number ${apn}.`))

  const input = {
    site: { ...columns, agencyId: agency.id, parcelId },
    contact: contactName === null ? null : { name: contactName, email: contactEmail, phone: contactPhone },
    changedValues: fields
      .filter(({ name, storedValue }) => valuesByName[name] !== storedValue)
      .map(({ name, definition }) => ({ defId: definition.id, value: valuesByName[name] ?? null }))
  }
  try {
    return redirectWithNotice(context, `/admin/sites/${await saveSite(database, input, record)}`, `Saved ${data.name}.`)
  } catch (error) {
    if (!isUniqueViolation(error)) throw error
    return renderForm(
      context,
      record,
      addFormError(form, 'facilityId', `Another site already has the facility ID ${data.facilityId}.`)
    )
  }
}

export const siteEditorRoutes = createEditorRoutes({ queryRecord: querySiteRecord, renderForm, saveForm })
