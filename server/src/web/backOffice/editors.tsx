import { Hono } from 'hono'
import type { Child } from 'hono/jsx'
import type { JSX } from 'hono/jsx/jsx-runtime'
import { z } from 'zod'
import { ApiError } from '../../errors'
import { Button, Form, type FormState, LinkButton } from '../components'
import type { BackOfficeContext, BackOfficeEnv } from './context'

/** Reads the record with `id` in the administrator's agency. */
export type RecordQuery<Row> = (context: BackOfficeContext, id: string) => PromiseLike<Row[]>

/** Loads the record named by the `id` path parameter, and answers 404 when there is none. */
export async function loadRecord<Row>(context: BackOfficeContext, queryRecord: RecordQuery<Row>): Promise<Row> {
  const id = parseId(context.req.param('id'))
  const [record] = id ? await queryRecord(context, id) : []
  if (!record) throw new ApiError('not_found', `No record matches path ${context.req.path}`)
  return record
}

/** Undefined unless `text` is a UUID. PostgreSQL raises an error when a UUID column is compared with other text. */
export function parseId(text: unknown): string | undefined {
  return z.guid().safeParse(text).data
}

type Editor<Row> = {
  queryRecord: RecordQuery<Row>
  /** `record` is undefined for a new record, here and in `saveForm`. */
  renderForm: (context: BackOfficeContext, record?: Row) => Promise<Response>
  saveForm: (context: BackOfficeContext, record?: Row) => Promise<Response>
}

/** Serves one form at `/new` and at `/:id/edit`. */
export function createEditorRoutes<Row>({ queryRecord, renderForm, saveForm }: Editor<Row>): Hono<BackOfficeEnv> {
  return new Hono<BackOfficeEnv>()
    .get('/new', context => renderForm(context))
    .post('/new', context => saveForm(context))
    .get('/:id/edit', async context => renderForm(context, await loadRecord(context, queryRecord)))
    .post('/:id/edit', async context => saveForm(context, await loadRecord(context, queryRecord)))
}

export function getFormStatus(form: FormState | undefined): 200 | 422 {
  return Object.keys(form?.errors ?? {}).length > 0 ? 422 : 200
}

type EditorFormProps = { state: FormState; submitLabel: string; cancelHref?: string; action?: string; children: Child }

export function EditorForm({ state, submitLabel, cancelHref, action, children }: EditorFormProps): JSX.Element {
  return (
    <Form state={state} action={action} class="card form-card stack" autocomplete="off">
      {children}
      <div class="row">
        <Button variant="primary">{submitLabel}</Button>
        {cancelHref && <LinkButton href={cancelHref}>Cancel</LinkButton>}
      </div>
    </Form>
  )
}
