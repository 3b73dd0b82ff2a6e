import type { Child } from 'hono/jsx'
import type { JSX } from 'hono/jsx/jsx-runtime'
import { CircleAlert, CircleCheck, Info, TriangleAlert } from 'lucide-static'
import { Icon } from './Icon'

const NOTICE_ICONS = { accent: Info, success: CircleCheck, warning: TriangleAlert, danger: CircleAlert }

export type NoticeTone = keyof typeof NOTICE_ICONS

export function Notice({ tone = 'accent', children }: { tone?: NoticeTone; children: Child }): JSX.Element {
  return (
    <div class={`notice tone-${tone}`} role={tone === 'danger' ? 'alert' : 'status'}>
      <Icon svg={NOTICE_ICONS[tone]} />
      <div>{children}</div>
    </div>
  )
}
