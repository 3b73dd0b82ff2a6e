import type { Child } from 'hono/jsx'
import type { JSX } from 'hono/jsx/jsx-runtime'
import { Button, type ButtonVariant } from './Button'

type ConfirmButtonProps = {
  /** Unique in the page. */
  id: string
  /** The URL that the confirmation posts to. */
  action: string
  label: string
  title: string
  confirmLabel?: string
  variant?: ButtonVariant
  icon?: string
  children: Child
}

/** Opens a confirmation that contains its own form, so it cannot be nested in another form. */
export function ConfirmButton(props: ConfirmButtonProps): JSX.Element {
  const { id, action, label, title, confirmLabel = label, variant = 'danger', icon, children } = props
  return (
    <>
      <Button type="button" variant={variant} icon={icon} popovertarget={id}>
        {label}
      </Button>
      <div id={id} class="card dialog" popover="auto" role="dialog" aria-labelledby={`${id}-title`}>
        <form class="stack" method="post" action={action}>
          <h2 id={`${id}-title`}>{title}</h2>
          {children}
          <div class="row">
            <Button variant={variant === 'danger' ? 'danger' : 'primary'}>{confirmLabel}</Button>
            <Button type="button" popovertarget={id} popovertargetaction="hide">
              Go back
            </Button>
          </div>
        </form>
      </div>
    </>
  )
}
