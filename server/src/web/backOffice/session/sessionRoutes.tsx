import { type Context, Hono } from 'hono'
import { z } from 'zod'
import type { Dependencies } from '../../../dependencies'
import { attemptSignIn, SignInPage } from '../../signIn/credentialsForm'
import { endWebSession, startWebSession } from './webSessions'

const DESCRIPTION = 'The back office, for agency administrators.'

/** Only a back-office path is followed, so that a crafted link cannot redirect to another site. */
const nextPathSchema = z
  .string()
  .regex(/^\/admin\/[\w/-]*(\?[!-~]*)?$/)
  .catch('/admin')

async function signIn(dependencies: Dependencies, context: Context): Promise<Response> {
  const { user, form, message, status } = await attemptSignIn(dependencies, context)
  if (!user) return context.html(<SignInPage description={DESCRIPTION} form={form} message={message} />, status)
  if (user.role !== 'administrator') {
    const refusal = 'The back office is for administrators. Sign in to the Placard app on your phone instead.'
    return context.html(<SignInPage description={DESCRIPTION} form={form} message={refusal} />, 403)
  }
  await startWebSession(dependencies, context, user.id)
  return context.redirect(nextPathSchema.parse(context.req.query('next')), 303)
}

export function createSessionRoutes(dependencies: Dependencies): Hono {
  return new Hono()
    .get('/sign-in', context => context.html(<SignInPage description={DESCRIPTION} />))
    .post('/sign-in', context => signIn(dependencies, context))
    .post('/sign-out', async context => {
      await endWebSession(dependencies, context)
      return context.redirect('/admin/sign-in', 303)
    })
}
