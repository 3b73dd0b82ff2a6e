import { Hono } from 'hono'
import type { JSX } from 'hono/jsx/jsx-runtime'
import { z } from 'zod'
import { limitBodySize } from '../../apiRouter'
import type { User } from '../../database/schema'
import type { Dependencies } from '../../dependencies'
import {
  findPasswordLinkUser,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
  setPassword
} from '../../modules/auth/passwords'
import { createPageSecurityHeaders } from '../assets'
import { Button, CardPage, Form, LinkButton, parseForm, TextField, type FormState } from '../components'

const PasswordFormSchema = z
  .object({
    password: z
      .string('Enter a password.')
      .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`)
      .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`),
    confirmation: z.string('Enter the password again.')
  })
  .refine(form => form.password === form.confirmation, {
    path: ['confirmation'],
    error: 'The two passwords don’t match.'
  })

function PasswordFormPage({ user, form }: { user: User; form?: FormState }): JSX.Element {
  return (
    <CardPage title="Set your password" description={`You will sign in as ${user.email}.`}>
      <Form state={form}>
        <TextField
          name="password"
          label="New password"
          type="password"
          autocomplete="new-password"
          hint={`At least ${MIN_PASSWORD_LENGTH} characters. A few unrelated words work well.`}
        />
        <TextField name="confirmation" label="Confirm password" type="password" autocomplete="new-password" />
        <Button variant="primary">Set password</Button>
      </Form>
    </CardPage>
  )
}

function PasswordSetPage({ user }: { user: User }): JSX.Element {
  if (user.role !== 'administrator')
    return <CardPage title="Your password is set" description="Open the Placard app on your phone and sign in." />
  return (
    <CardPage title="Your password is set">
      <LinkButton variant="primary" href="/admin">
        Open the back office
      </LinkButton>
    </CardPage>
  )
}

function ExpiredLinkPage(): JSX.Element {
  return (
    <CardPage
      title="This link no longer works"
      description="It was already used or has expired. Ask your agency’s administrator for a new one."
    />
  )
}

export function createSetPasswordRoutes(dependencies: Dependencies): Hono {
  const router = new Hono()
  router.use(createPageSecurityHeaders(), limitBodySize())

  router.on(['GET', 'POST'], '/', async context => {
    const token = context.req.query('token') ?? ''
    const user = await findPasswordLinkUser(dependencies, token)
    if (!user) return context.html(<ExpiredLinkPage />, 404)
    if (context.req.method !== 'POST') return context.html(<PasswordFormPage user={user} />)

    const { data, form } = await parseForm(context, PasswordFormSchema)
    if (!data) return context.html(<PasswordFormPage user={user} form={form} />, 422)
    if (!(await setPassword(dependencies, token, data.password))) return context.html(<ExpiredLinkPage />, 404)
    return context.html(<PasswordSetPage user={user} />)
  })

  return router
}
