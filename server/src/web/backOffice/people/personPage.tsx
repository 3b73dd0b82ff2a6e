import { formatCount } from '@placard/core'
import { and, eq } from 'drizzle-orm'
import type { JSX } from 'hono/jsx/jsx-runtime'
import { inspections, schedules, type User } from '../../../database/schema'
import { isOpenInspection } from '../../../modules/inspections/conditions'
import { Button, Card, ConfirmButton, type FormState, Notice, SelectField, type Option } from '../../components'
import type { BackOfficeContext } from '../context'
import { EditorForm, getFormStatus } from '../editors'
import { filterActiveOptions, listInspectorOptions } from '../options'
import { renderPage } from '../renderPage'
import { PEOPLE_PARENT, PersonBadge, PersonFields } from './personFields'

type PersonPageState = { detailsForm?: FormState; refusal?: string }

export async function listSuccessorOptions(context: BackOfficeContext, person: User): Promise<Option[]> {
  return filterActiveOptions(await listInspectorOptions(context)).filter(option => option.value !== person.id)
}

function AccessCard({ person }: { person: User }): JSX.Element {
  const path = `/admin/people/${person.id}`
  return (
    <Card title="Access" actions={<PersonBadge person={person} />}>
      {person.active ? (
        <>
          <form class="stack" method="post" action={`${path}/password-link`}>
            <Button>{person.passwordHash === null ? 'Send the invitation again' : 'Send a password reset link'}</Button>
          </form>
          <ConfirmButton
            id="sign-out"
            action={`${path}/sign-out`}
            label="Sign out everywhere"
            title={`Sign out ${person.displayName}?`}
            variant="secondary"
          >
            <p>
              Use this for a lost phone. They must sign in again before they can sync. Unsynced work stays on the phone.
            </p>
          </ConfirmButton>
          <ConfirmButton
            id="deactivate"
            action={`${path}/deactivate`}
            label="Deactivate"
            title={`Deactivate ${person.displayName}?`}
          >
            <p>
              They can no longer sign in, and work still on their phone cannot be uploaded, so ask them to sync first.
              Their past inspections are kept.
            </p>
          </ConfirmButton>
        </>
      ) : (
        <form class="stack" method="post" action={`${path}/activate`}>
          <Button>Reactivate</Button>
        </form>
      )}
    </Card>
  )
}

export async function renderPerson(
  context: BackOfficeContext,
  person: User,
  { detailsForm, refusal }: PersonPageState = {}
): Promise<Response> {
  const { database, agency } = context.var
  const [scheduleCount, inspectionCount, successorOptions] = await Promise.all([
    database.$count(schedules, and(eq(schedules.agencyId, agency.id), eq(schedules.assignedUserId, person.id))),
    database.$count(
      inspections,
      and(eq(inspections.agencyId, agency.id), eq(inspections.assignedUserId, person.id), isOpenInspection)
    ),
    listSuccessorOptions(context, person)
  ])
  const { displayName, email, role } = person
  const path = `/admin/people/${person.id}`

  return renderPage(
    context,
    { title: displayName, parent: PEOPLE_PARENT, status: refusal ? 409 : getFormStatus(detailsForm) },
    <>
      {refusal && <Notice tone="danger">{refusal}</Notice>}
      <div class="detail-layout">
        <EditorForm
          state={detailsForm ?? { values: { displayName, email, role } }}
          action={`${path}/edit`}
          submitLabel="Save person"
          cancelHref={PEOPLE_PARENT.href}
        >
          <PersonFields />
        </EditorForm>
        <div class="stack">
          <AccessCard person={person} />
          {scheduleCount + inspectionCount > 0 && (
            <Card title="Workload">
              <p>
                <a href={`/admin/inspections?inspector=${person.id}`}>
                  {formatCount(inspectionCount, 'open inspection')}
                </a>{' '}
                and <a href={`/admin/schedules?inspector=${person.id}`}>{formatCount(scheduleCount, 'schedule')}</a>.
              </p>
              <ConfirmButton
                id="transfer"
                action={`${path}/transfer`}
                label="Move work"
                title={`Move the work of ${displayName}?`}
                variant="secondary"
              >
                <p>
                  All their schedules and open inspections go to one colleague. Completed inspections stay, to be
                  submitted.
                </p>
                <SelectField
                  name="toUserId"
                  label="Move to"
                  emptyLabel="Choose an inspector"
                  options={successorOptions}
                />
              </ConfirmButton>
            </Card>
          )}
        </div>
      </div>
    </>
  )
}
