import { defineStylesheet } from '../assets'

export const REPORT_STYLESHEET = defineStylesheet(
  'report',
  /* css */ `
.findings { display: grid; gap: var(--space-md); }
.evidence { display: grid; grid-template-columns: repeat(auto-fill, minmax(7.5rem, 1fr)); gap: var(--space-sm); }
.evidence a, .evidence img { display: block; }
.evidence img { width: 100%; aspect-ratio: 4 / 3; border-radius: var(--radius-control); background: var(--color-surface-muted); object-fit: cover; }
.evidence figcaption { margin-top: var(--space-xs); }
.signature-image { display: block; width: 12rem; max-width: 100%; fill: none; stroke: currentColor; stroke-width: 5; stroke-linecap: round; stroke-linejoin: round; }
.card:target { scroll-margin-top: var(--space-lg); }
@media (max-width: 30rem) {
  .actions > .button { flex: 1 1 100%; }
}
`
)
