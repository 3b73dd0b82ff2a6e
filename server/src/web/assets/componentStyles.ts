const TONE_CSS = ['accent', 'warning', 'completed', 'success', 'danger']
  .map(tone => `.tone-${tone} { background: var(--color-${tone}-tint); color: var(--color-${tone}); }`)
  .join('\n')

export const COMPONENT_CSS = /* css */ `
${TONE_CSS}
.tone-neutral { background: var(--color-surface-muted); color: var(--color-text-secondary); }

.card { padding: var(--space-lg); border: 1px solid var(--color-border); border-radius: var(--radius-control); background: var(--color-surface); }
.card-list { padding: 0; list-style: none; }
.card-list > li + li { margin-top: var(--space-md); padding-top: var(--space-md); border-top: 1px solid var(--color-border); }

.badge { display: inline-flex; align-items: center; gap: var(--space-xs); padding: var(--space-xs) var(--space-sm); border-radius: var(--radius-badge); font: var(--font-badge); }
@media (min-width: 20rem) { .badge { white-space: nowrap; } }

.notice { display: flex; align-items: flex-start; gap: var(--space-sm); padding: var(--space-md) var(--space-lg); border-radius: var(--radius-control); font-weight: 500; }
.notice > .icon { margin-top: 0.125rem; }
.notice > div { min-width: 0; }
.notice a { color: inherit; }
.notice ul { margin-top: var(--space-xs); padding-left: var(--space-lg); font-weight: 400; }
.notice li + li { margin-top: var(--space-xs); }

.empty-state { display: grid; justify-items: center; gap: var(--space-sm); padding: 48px var(--space-xl); text-align: center; }
.empty-state > .icon { margin-bottom: var(--space-xs); padding: var(--space-lg); border-radius: 50%; background: var(--color-surface-muted); color: var(--color-text-secondary); font-size: 1.5rem; }
.empty-state p { max-width: 28rem; color: var(--color-text-secondary); }
.empty-state .row { justify-content: center; margin-top: var(--space-sm); }

.table-container { position: relative; padding: 0; overflow-x: auto; }
.table { width: 100%; border-collapse: collapse; font-size: 0.9375rem; }
.table th { padding: 10px var(--space-lg); background: var(--color-background); text-align: left; white-space: nowrap; }
.table td { padding: 10px var(--space-lg); border-top: 1px solid var(--color-border); }
.table td:first-child { min-width: 11rem; overflow-wrap: anywhere; }
.table tbody tr:hover { background: color-mix(in srgb, var(--color-surface-muted) 30%, transparent); }
/* On a phone, a row of more than two cells becomes a block whose cells carry their own labels. */
@media (max-width: 40rem) {
  .table:has(th:nth-child(3)) {
    &, & tbody { display: block; }
    & thead, & td:empty { display: none; }
    & tr { display: grid; grid-template-columns: repeat(auto-fill, minmax(min(100%, max(7.5rem, 40%)), 1fr)); gap: var(--space-sm) var(--space-lg); padding: var(--space-md) var(--space-lg); }
    & tr + tr { border-top: 1px solid var(--color-border); }
    & td { padding: 0; border: 0; overflow-wrap: anywhere; }
    & .nowrap { white-space: normal; }
    & td:first-child { grid-column: 1 / -1; min-width: 0; }
    & td + td::before { content: attr(data-label); display: block; color: var(--color-text-secondary); font: var(--font-badge); font-weight: 400; }
  }
}

.description-list { display: grid; grid-template-columns: repeat(auto-fill, minmax(min(100%, clamp(9rem, 40%, 11rem)), 1fr)); gap: var(--space-md) var(--space-lg); }

.dialog { width: min(30rem, 100% - 2 * var(--space-lg)); padding: var(--space-xl); border-radius: var(--radius-sheet); color: inherit; font: var(--font-body); text-align: left; white-space: normal; box-shadow: 0 16px 48px rgb(0 0 0 / 30%); }
.dialog::backdrop { background: rgb(16 21 31 / 55%); }
.dialog h2 { font: var(--font-heading); }
`
