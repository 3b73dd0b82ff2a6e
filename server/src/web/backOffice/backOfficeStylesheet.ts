import { defineStylesheet } from '../assets'

export const BACK_OFFICE_STYLESHEET = defineStylesheet(
  'back-office',
  /* css */ `
.sidebar { display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between; gap: 0 var(--space-md); padding: var(--space-sm) var(--space-xs); background: var(--color-header); color: var(--color-on-header); }
.sidebar :focus-visible { outline-color: var(--color-brand); outline-offset: -2px; }
.skip-link { position: absolute; top: var(--space-sm); left: var(--space-sm); z-index: 1; }
.skip-link:not(:focus) { clip-path: inset(50%); }
.brand { display: flex; flex: 1 1 9rem; align-items: center; gap: 10px; min-width: 0; padding: var(--space-xs) 10px; color: var(--color-on-header-secondary); font: var(--font-badge); font-weight: 400; text-decoration: none; overflow-wrap: anywhere; }
.brand strong { display: block; color: var(--color-on-header); font: var(--font-card-title); font-weight: 700; }

.navigation { inset: 0 0 0 auto; flex-direction: column; gap: var(--space-sm); width: min(17rem, 90%); height: 100%; margin: 0; padding: var(--space-md); border: 0; background: var(--color-header); }
.navigation:popover-open { display: flex; }
.navigation::backdrop { background: rgb(16 21 31 / 55%); }
.navigation ul { padding: 0; list-style: none; }
.navigation ul + ul { padding-top: var(--space-sm); border-top: 1px solid var(--color-header-control); }
.navigation-link { display: flex; align-items: center; gap: var(--space-md); width: 100%; min-height: calc(var(--control-height) - 4px); padding: 0 var(--space-md); border: 0; border-radius: var(--radius-control); background: none; color: var(--color-on-header-secondary); font: var(--font-body); font-size: 0.9375rem; font-weight: 500; text-decoration: none; cursor: pointer; }
.navigation-link:hover { color: var(--color-on-header); background: color-mix(in srgb, var(--color-header-control) 50%, transparent); }
.navigation-link[aria-current] { background: var(--color-header-control); color: var(--color-on-header); }
.navigation-account { margin-top: auto; padding-top: var(--space-md); }
.navigation-account p { padding: 0 var(--space-md); color: var(--color-on-header); font: var(--font-secondary); font-weight: 600; }
.menu-button { flex: none; width: auto; gap: var(--space-sm); min-height: var(--touch-target); }

.content { width: 100%; max-width: 84rem; margin: 0 auto; padding: var(--space-xl) var(--space-lg) 48px; }
.form-card { max-width: 46rem; padding: clamp(var(--space-lg), 3vw, var(--space-xl)); }
.form-card h2 { margin-top: var(--space-sm); padding-top: var(--space-lg); border-top: 1px solid var(--color-border); }
.detail-layout { display: grid; grid-template-columns: minmax(0, 1fr); align-items: start; gap: var(--space-lg); }
.filter-bar { display: flex; flex-wrap: wrap; align-items: flex-end; gap: var(--space-md); }
.filter-bar > .field { flex: 1 1 9rem; gap: var(--space-xs); }
.filter-bar > .field:first-child { flex: 3 1 14rem; }

@media (min-width: 22rem) {
  .filter-bar:has(> .field:nth-child(5)) { display: grid; grid-template-columns: repeat(auto-fill, minmax(max(9rem, 22%), 1fr)); }
  .filter-bar:has(> .field:nth-child(5)) > .field:first-child { grid-column: span 2; }
}

@media (min-width: 56rem) {
  .back-office { display: grid; grid-template-columns: 14.5rem minmax(0, 1fr); background: linear-gradient(to right, var(--color-header) 14.5rem, transparent 0); }
  .sidebar { position: sticky; top: 0; flex-flow: column nowrap; align-items: stretch; gap: var(--space-md); height: 100dvh; padding: var(--space-lg) var(--space-md) var(--space-md); overflow-y: auto; }
  .brand { flex: none; }
  .navigation { position: static; display: flex; flex: 1; width: auto; height: auto; padding: 0; overflow: visible; }
  .menu-button { display: none; }
  .content { padding: var(--space-xl) var(--space-xxl) 48px; }
}
@media (min-width: 72rem) {
  .detail-layout { grid-template-columns: minmax(0, 1fr) 22rem; }
}
@media print {
  .sidebar, .filter-bar, .button { display: none; }
  .back-office { display: block; }
}

.statistics { display: grid; grid-template-columns: repeat(auto-fit, minmax(8.5rem, 1fr)); gap: var(--space-md); }
.statistic { color: inherit; text-decoration: none; }
a.statistic:hover { border-color: var(--color-accent); }
.statistic > :first-child { font-weight: 600; }
.statistic strong { font: var(--font-screen-title); }

.workload { display: grid; grid-template-columns: min(35%, 9rem) minmax(0, 1fr) 2.5rem; align-items: center; gap: var(--space-xs) var(--space-xl); padding: 0; font: var(--font-secondary); }
.workload li { display: grid; grid-column: 1 / -1; grid-template-columns: subgrid; align-items: center; min-height: 26px; }
.workload a { color: inherit; text-decoration: none; }
.workload a:hover { text-decoration: underline; }
.workload svg { width: 100%; height: 16px; }
.workload rect { fill: var(--color-accent); stroke: var(--color-surface); }
.workload rect.overdue { fill: var(--color-danger); }
.workload strong { text-align: right; }
.disclosure summary { padding: var(--space-xs) 0; color: var(--color-accent); font: var(--font-secondary); font-weight: 600; cursor: pointer; }
.bounds-fields { display: grid; grid-template-columns: repeat(auto-fill, minmax(max(6rem, 40%), 1fr)); gap: var(--space-md); }

.setup-step { display: flex; flex-wrap: wrap; align-items: center; gap: var(--space-md); }
.setup-step > div { flex: 1 1 12rem; }
.icon-tile { display: inline-grid; flex: none; place-items: center; width: 2.25rem; height: 2.25rem; border-radius: var(--radius-control); font-weight: 700; }
.icon-row { display: flex; align-items: center; gap: var(--space-md); }

.site-choices .field > :first-of-type:not(:empty) { margin-top: var(--space-sm); border: 1px solid var(--color-border); border-radius: var(--radius-control); }
.site-choices .choice { align-items: center; padding: 6px var(--space-md); }
.site-choices .choice + .choice { border-top: 1px solid var(--color-border); }
.site-choices .choice:has(:checked) { background: var(--color-accent-tint); }

.parcel-map { display: block; width: 100%; height: auto; border: 1px solid var(--color-border); border-radius: var(--radius-control); background: var(--color-surface-muted); }
.parcel-map path { fill: var(--color-surface); fill-rule: evenodd; stroke: var(--color-input-border); vector-effect: non-scaling-stroke; }
.parcel-map path.selected { fill: var(--color-accent-tint); stroke: var(--color-accent); stroke-width: 2.5; }
.parcel-map circle { fill: var(--color-accent); stroke: var(--color-surface); stroke-width: 2; vector-effect: non-scaling-stroke; }

.photo-grid { display: grid; grid-template-columns: repeat(auto-fill, minmax(min(45%, 11rem), 1fr)); gap: var(--space-md); }
.photo-grid img { display: block; width: 100%; aspect-ratio: 4 / 3; border-radius: var(--radius-control); background: var(--color-surface-muted); object-fit: cover; }
.signature { width: min(100%, 18rem); border-bottom: 1px solid var(--color-input-border); fill: none; stroke: currentColor; stroke-width: 3; stroke-linecap: round; stroke-linejoin: round; }
.audit-detail { margin-top: var(--space-xs); padding-left: var(--space-md); border-left: 2px solid var(--color-border); }

/* The definition form shows only the inputs of the selected field type. */
.definition-form:not(:has(option[value='choice']:checked)) .choice-only,
.definition-form:not(:has(option[value='formula']:checked)) .formula-only,
.definition-form:has(option[value='formula']:checked) .not-formula { display: none; }
`
)
