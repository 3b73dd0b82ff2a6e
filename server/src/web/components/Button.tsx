import type { Child } from 'hono/jsx'
import type { JSX } from 'hono/jsx/jsx-runtime'
import { Icon } from './Icon'

export type ButtonVariant = 'primary' | 'secondary' | 'danger'

type CommonProps = { variant?: ButtonVariant; icon?: string; children: Child }

export function Button({
  variant = 'secondary',
  icon,
  children,
  ...attributes
}: CommonProps & JSX.IntrinsicElements['button']): JSX.Element {
  return (
    <button type="submit" class={`button button-${variant}`} {...attributes}>
      {icon && <Icon svg={icon} />}
      {children}
    </button>
  )
}

export function LinkButton({
  variant = 'secondary',
  icon,
  children,
  ...attributes
}: CommonProps & JSX.IntrinsicElements['a']): JSX.Element {
  return (
    <a class={`button button-${variant}`} {...attributes}>
      {icon && <Icon svg={icon} />}
      {children}
    </a>
  )
}
