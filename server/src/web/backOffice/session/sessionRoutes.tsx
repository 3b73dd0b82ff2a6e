import { type Context, Hono } from 'hono'
import type { JSX } from 'hono/jsx/jsx-runtime'
import { z } from 'zod'
import type { Dependencies } from '../../../dependencies'
import { Button, CardPage, Form, type FormState, HiddenField, LinkButton } from '../../components'
import { attemptSignIn, SignInPage } from '../../signIn/credentialsForm'
import { UPLOAD_PATHS } from '../receiveUpload'
import { endWebSession, startWebSession } from './webSessions'

const SIGN_IN_PATH = '/admin/sign-in'
const DESCRIPTION = 'The back office, for agency administrators.'
const EXPIRED_DESCRIPTION = 'You were signed out, so nothing is saved yet. Sign in to continue with what you entered.'

/** Only a back-office path is followed, so that a crafted link cannot redirect to another site. */
const nextPathSchema = z
  .string()
  .regex(/^\/admin\/[\w/-]*(\?[!-~]*)?$/)
  .catch('/admin')

/** `form.values.pendingBody` is the URL-encoded body of a form that was posted without a session. */
function BackOfficeSignInPage(props: { form?: FormState; message?: string; action?: string }): JSX.Element {
  const hasPendingBody = Boolean(props.form?.values.pendingBody)
  return (
    <SignInPage description={hasPendingBody ? EXPIRED_DESCRIPTION : DESCRIPTION} {...props}>
      {hasPendingBody && <HiddenField name="pendingBody" />}
    </SignInPage>
  )
}

function PendingFormPage({ action, pendingBody }: { action: string; pendingBody: string }): JSX.Element {
  return (
    <CardPage title="You are signed in again" description="What you entered is not saved yet.">
      <Form action={action}>
        {[...new URLSearchParams(pendingBody)].map(([name, value]) => (
          <input type="hidden" name={name} value={value} />
        ))}
        <Button variant="primary">Continue with what I entered</Button>
        <LinkButton href="/admin">Discard it</LinkButton>
      </Form>
    </CardPage>
  )
}

/** Answers a request that has no session. A page is opened again after the sign-in, and a form can be posted again. */
export async function requestSignIn(context: Context): Promise<Response> {
  const { pathname, search } = new URL(context.req.url)
  const signInUrl = `${SIGN_IN_PATH}?next=${encodeURIComponent(pathname + search)}`
  if (context.req.method === 'GET') return context.redirect(pathname === '/admin' ? SIGN_IN_PATH : signInUrl, 303)

  // The body of an upload path has no size limit yet, so it is never read here.
  const pendingBody = UPLOAD_PATHS.includes(context.req.path) ? '' : await context.req.text()
  if (!pendingBody) return context.redirect(SIGN_IN_PATH, 303)
  return context.html(<BackOfficeSignInPage form={{ values: { pendingBody } }} action={signInUrl} />, 401)
}

async function signIn(dependencies: Dependencies, context: Context): Promise<Response> {
  const { user, form, message, status } = await attemptSignIn(dependencies, context)
  if (!user) return context.html(<BackOfficeSignInPage form={form} message={message} />, status)
  if (user.role !== 'administrator') {
    const refusal = 'The back office is for administrators. Sign in to the Placard app on your phone instead.'
    return context.html(<BackOfficeSignInPage form={form} message={refusal} />, 403)
  }
  await startWebSession(dependencies, context, user.id)
  const nextPath = nextPathSchema.parse(context.req.query('next'))
  const { pendingBody } = form.values
  if (pendingBody) return context.html(<PendingFormPage action={nextPath} pendingBody={String(pendingBody)} />)
  return context.redirect(nextPath, 303)
}

export function createSessionRoutes(dependencies: Dependencies): Hono {
  return new Hono()
    .get('/sign-in', context => context.html(<BackOfficeSignInPage />))
    .post('/sign-in', context => signIn(dependencies, context))
    .post('/sign-out', async context => {
      await endWebSession(dependencies, context)
      return context.redirect(SIGN_IN_PATH, 303)
    })
}
