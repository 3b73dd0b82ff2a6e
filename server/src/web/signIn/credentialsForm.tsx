import type { Context } from 'hono'
import type { Child } from 'hono/jsx'
import type { JSX } from 'hono/jsx/jsx-runtime'
import { z } from 'zod'
import type { User } from '../../database/schema'
import type { Dependencies } from '../../dependencies'
import { ApiError } from '../../errors'
import { MAX_PASSWORD_LENGTH, verifyCredentials } from '../../modules/auth/passwords'
import { getClientAddress } from '../../rateLimit'
import { Button, CardPage, Form, Notice, parseForm, TextField, type FormState } from '../components'

const CredentialsSchema = z.object({
  email: z.string('Enter your email.').trim().min(1, 'Enter your email.').max(254, 'This email is too long.'),
  password: z
    .string('Enter your password.')
    .min(1, 'Enter your password.')
    .max(MAX_PASSWORD_LENGTH, 'This password is too long.')
})

export type SignInAttempt = { user?: User; form: FormState; message?: string; status: 401 | 422 | 429 }

/** Checks the posted email and password. Without `user`, the rest of the result says what to show. */
export async function attemptSignIn(dependencies: Dependencies, context: Context): Promise<SignInAttempt> {
  const { data, form } = await parseForm(context, CredentialsSchema)
  if (!data) return { form, status: 422 }
  try {
    const user = await verifyCredentials(dependencies, {
      ...data,
      clientAddress: getClientAddress(dependencies, context)
    })
    return { user, form, message: 'That email and password don’t match an active account.', status: 401 }
  } catch (error) {
    if (!(error instanceof ApiError && error.code === 'rate_limited')) throw error
    return { form, message: 'Too many attempts. Wait 15 minutes, then try again.', status: 429 }
  }
}

type SignInPageProps = {
  description: string
  form?: FormState
  message?: string
  /** Defaults to the current URL. */
  action?: string
  /** Hidden fields to post with the credentials. */
  children?: Child
}

export function SignInPage({ description, form, message, action, children }: SignInPageProps): JSX.Element {
  return (
    <CardPage title="Sign in" description={description}>
      {message && <Notice tone="danger">{message}</Notice>}
      <Form state={form} action={action}>
        {children}
        <TextField name="email" label="Email" type="email" autocomplete="username" />
        <TextField name="password" label="Password" type="password" autocomplete="current-password" />
        <Button variant="primary">Sign in</Button>
      </Form>
      <p class="secondary">Forgot your password? Your agency’s administrator can send you a new link.</p>
    </CardPage>
  )
}
