import type { User } from '../../../database/schema'
import type { Dependencies } from '../../../dependencies'
import { createPasswordLink } from '../../../modules/auth/passwords'
import { Form, LinkButton, Notice, TextField } from '../../components'
import type { BackOfficeContext } from '../context'
import { redirectWithNotice, renderPage } from '../renderPage'
import { PEOPLE_PARENT } from './personFields'

function composeMessage(
  { var: { agency, user: sender } }: BackOfficeContext,
  user: User,
  link: string
): { subject: string; text: string } {
  const isInvitation = user.passwordHash === null
  const nextStep =
    user.role === 'administrator' ? 'sign in to the back office' : 'sign in to the Placard app on your phone'
  const paragraphs = [
    `Hello ${user.displayName},`,
    isInvitation
      ? `${sender.displayName} invited you to Placard, the inspection app of ${agency.name}.`
      : `${sender.displayName} of ${agency.name} sent you a link to reset your Placard password.`,
    `Choose your password here, then ${nextStep} as ${user.email}:`,
    link,
    'The link works once, for 7 days.'
  ]
  return {
    subject: isInvitation ? `${agency.name} invited you to Placard` : 'Reset your Placard password',
    text: paragraphs.join('\n\n')
  }
}

/** Emails a set-password link. When the mail server fails, shows the link for the administrator to hand over. */
export async function sendPasswordLink(
  dependencies: Dependencies,
  context: BackOfficeContext,
  user: User
): Promise<Response> {
  const link = await createPasswordLink(dependencies, user.id)
  try {
    await dependencies.mailer.sendMail({
      to: { name: user.displayName, address: user.email },
      ...composeMessage(context, user, link)
    })
    return redirectWithNotice(context, PEOPLE_PARENT.href, `Sent ${user.email} a link to choose a password.`)
  } catch (error) {
    dependencies.logger.warn({ err: error, userId: user.id }, 'Sending the set-password link failed')
    return renderPage(
      context,
      { title: user.displayName, parent: PEOPLE_PARENT },
      <Form state={{ values: { link } }} class="card form-card stack">
        <Notice tone="warning">The email to {user.email} could not be sent. Give them this link yourself.</Notice>
        <TextField name="link" label="Link to choose a password" hint="It works once, for 7 days." readonly />
        <div class="row">
          <LinkButton href={PEOPLE_PARENT.href} variant="primary">
            Done
          </LinkButton>
        </div>
      </Form>
    )
  }
}
