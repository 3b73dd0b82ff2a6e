import { raw } from 'hono/html'
import type { JSX } from 'hono/jsx/jsx-runtime'
import { MARK_IMAGE } from '../assets/mark'

/** `svg` is an export of `lucide-static`. It is not escaped, so it must never contain user input. */
export function Icon({ svg }: { svg: string }): JSX.Element {
  return (
    <span class="icon" aria-hidden="true">
      {raw(svg.replaceAll(/\s+/g, ' ').trim())}
    </span>
  )
}

export function Mark(): JSX.Element {
  return <img class="mark" src={MARK_IMAGE.url} alt="" width={32} height={32} />
}
