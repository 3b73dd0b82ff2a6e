import type { Child } from 'hono/jsx'
import type { JSX } from 'hono/jsx/jsx-runtime'
import { Icon } from './Icon'

type EmptyStateProps = { icon: string; title: string; action?: Child; children: Child }

export function EmptyState({ icon, title, action, children }: EmptyStateProps): JSX.Element {
  return (
    <div class="card empty-state">
      <Icon svg={icon} />
      <h2>{title}</h2>
      <p>{children}</p>
      {action && <div class="row">{action}</div>}
    </div>
  )
}
