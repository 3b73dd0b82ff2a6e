import type { Child } from 'hono/jsx'
import type { JSX } from 'hono/jsx/jsx-runtime'
import { ChevronLeft } from 'lucide-static'
import { Icon } from './Icon'

export type PageHeaderProps = {
  title: string
  description?: Child
  actions?: Child
  parent?: { href: string; label: string }
}

export function PageHeader({ title, description, actions, parent }: PageHeaderProps): JSX.Element {
  return (
    <div class="page-header">
      <div class="stack-tight">
        {parent && (
          <a class="back-link" href={parent.href}>
            <Icon svg={ChevronLeft} />
            {parent.label}
          </a>
        )}
        <h1>{title}</h1>
        {description && <p class="secondary">{description}</p>}
      </div>
      {actions && <div class="row">{actions}</div>}
    </div>
  )
}
