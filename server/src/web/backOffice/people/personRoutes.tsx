import { formatCount } from '@placard/core'
import { and, eq } from 'drizzle-orm'
import { Hono } from 'hono'
import { z } from 'zod'
import { type User, users } from '../../../database/schema'
import { isUniqueViolation } from '../../../database/sqlHelpers'
import type { Dependencies } from '../../../dependencies'
import { ApiError } from '../../../errors'
import { revokeUserSessions } from '../../../modules/auth/appSessions'
import { createUser } from '../../../modules/users/users'
import { addFormError, type FormState, parseForm } from '../../components'
import type { BackOfficeContext, BackOfficeEnv } from '../context'
import { EditorForm, getFormStatus, loadRecord } from '../editors'
import { createOptionSchema } from '../fieldSchemas'
import { redirectWithNotice, renderPage } from '../renderPage'
import { changeUser } from './changeUser'
import { DUPLICATE_EMAIL_MESSAGE, PEOPLE_PARENT, PersonFields, personSchema } from './personFields'
import { renderPeople } from './personList'
import { listSuccessorOptions, renderPerson } from './personPage'
import { sendPasswordLink } from './sendPasswordLink'
import { transferWork } from './transferWork'

const LAST_ADMINISTRATOR_MESSAGE = 'This is the only administrator who can sign in. Add another administrator first.'

function loadPerson(context: BackOfficeContext): Promise<User> {
  const { database, agency } = context.var
  return loadRecord(context, (_, id) =>
    database
      .select()
      .from(users)
      .where(and(eq(users.agencyId, agency.id), eq(users.id, id)))
  )
}

function redirectToPerson(context: BackOfficeContext, person: User, notice: string): Response {
  return redirectWithNotice(context, `/admin/people/${person.id}/edit`, notice)
}

function renderInvitation(context: BackOfficeContext, form?: FormState): Promise<Response> {
  return renderPage(
    context,
    {
      title: 'Invite a person',
      description: 'They get an email with a link to choose a password.',
      parent: PEOPLE_PARENT,
      status: getFormStatus(form)
    },
    <EditorForm
      state={form ?? { values: { role: 'inspector' } }}
      submitLabel="Send invitation"
      cancelHref={PEOPLE_PARENT.href}
    >
      <PersonFields />
    </EditorForm>
  )
}

async function saveInvitation(dependencies: Dependencies, context: BackOfficeContext): Promise<Response> {
  const { data, form } = await parseForm(context, personSchema)
  if (!data) return renderInvitation(context, form)
  try {
    return await sendPasswordLink(
      dependencies,
      context,
      await createUser(dependencies.database, context.var.agency.id, data)
    )
  } catch (error) {
    if (!(error instanceof ApiError && error.code === 'already_exists')) throw error
    return renderInvitation(context, addFormError(form, 'email', DUPLICATE_EMAIL_MESSAGE))
  }
}

async function savePerson(context: BackOfficeContext): Promise<Response> {
  const person = await loadPerson(context)
  const { data, form } = await parseForm(context, personSchema)
  if (!data) return renderPerson(context, person, { detailsForm: form })
  try {
    if ((await changeUser(context.var.database, person, data)) === 'last_administrator') {
      return await renderPerson(context, person, {
        detailsForm: addFormError(form, 'role', LAST_ADMINISTRATOR_MESSAGE)
      })
    }
  } catch (error) {
    if (!isUniqueViolation(error)) throw error
    return renderPerson(context, person, { detailsForm: addFormError(form, 'email', DUPLICATE_EMAIL_MESSAGE) })
  }
  return redirectWithNotice(context, PEOPLE_PARENT.href, `Saved ${data.displayName}.`)
}

async function saveActiveState(context: BackOfficeContext, active: boolean): Promise<Response> {
  const person = await loadPerson(context)
  if ((await changeUser(context.var.database, person, { active })) === 'last_administrator') {
    return renderPerson(context, person, { refusal: LAST_ADMINISTRATOR_MESSAGE })
  }
  return redirectToPerson(context, person, `${active ? 'Reactivated' : 'Deactivated'} ${person.displayName}.`)
}

async function saveTransfer(context: BackOfficeContext): Promise<Response> {
  const person = await loadPerson(context)
  const toUserId = createOptionSchema('an inspector', await listSuccessorOptions(context, person))
  const { data } = await parseForm(context, z.object({ toUserId }))
  if (!data)
    return renderPerson(context, person, { refusal: 'Nothing was moved. Choose the inspector to move the work to.' })
  const { scheduleCount, inspectionCount } = await transferWork(context.var.database, {
    fromUser: person,
    toUserId: data.toUserId,
    administratorId: context.var.user.id
  })
  return redirectToPerson(
    context,
    person,
    `Moved ${formatCount(inspectionCount, 'inspection')} and ${formatCount(scheduleCount, 'schedule')}.`
  )
}

export function createPersonRoutes(dependencies: Dependencies): Hono<BackOfficeEnv> {
  return new Hono<BackOfficeEnv>()
    .get('/', renderPeople)
    .get('/new', context => renderInvitation(context))
    .post('/new', context => saveInvitation(dependencies, context))
    .get('/:id/edit', async context => renderPerson(context, await loadPerson(context)))
    .post('/:id/edit', savePerson)
    .post('/:id/activate', context => saveActiveState(context, true))
    .post('/:id/deactivate', context => saveActiveState(context, false))
    .post('/:id/transfer', saveTransfer)
    .post('/:id/password-link', async context => sendPasswordLink(dependencies, context, await loadPerson(context)))
    .post('/:id/sign-out', async context => {
      const person = await loadPerson(context)
      await revokeUserSessions(dependencies.database, person.id)
      return redirectToPerson(context, person, `Signed ${person.displayName} out of every phone and browser.`)
    })
}
