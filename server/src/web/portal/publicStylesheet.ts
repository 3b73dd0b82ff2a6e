import { defineStylesheet } from '../assets'

export const PUBLIC_STYLESHEET = defineStylesheet(
  'public',
  /* css */ `
body { display: flex; flex-direction: column; min-height: 100dvh; overflow-wrap: anywhere; }
.public-width { width: 100%; max-width: 44rem; margin: 0 auto; padding: var(--space-lg); }
main.public-width { flex: 1; }

.masthead { background: var(--color-header); color: var(--color-on-header); }
.masthead > .public-width { display: flex; align-items: center; justify-content: space-between; padding-block: var(--space-sm); }
.masthead a { display: flex; align-items: center; gap: 10px; min-height: var(--touch-target); color: inherit; font-weight: 600; text-decoration: none; }
.masthead a:focus-visible { outline-color: var(--color-brand); }
.masthead .search-link { flex: none; justify-content: center; width: var(--touch-target); margin-right: calc(-1 * var(--space-md)); border-radius: var(--radius-control); font-size: 1.25rem; }
.masthead .search-link:hover { background: var(--color-header-control); }
.public-footer { border-top: 1px solid var(--color-border); }

.search-form { display: flex; flex-wrap: wrap; align-items: end; gap: var(--space-sm); }
.search-form > .field { flex: 1 1 10rem; }

.result { display: flex; flex-wrap: wrap; align-items: center; gap: var(--space-lg); padding-block: var(--space-md); }
.result > :last-child { flex: 1 1 8rem; }
.score-diamond { position: relative; display: grid; flex: none; place-items: center; width: 6.5rem; height: 6.5rem; color: var(--color-accent); font-size: 1.875rem; font-weight: 700; white-space: nowrap; }
.score-diamond.is-long { font-size: 1.125rem; }
.score-diamond > * { position: relative; }
.score-diamond::before { content: ''; position: absolute; inset: 13%; border: 3px solid; border-radius: 10px; background: var(--color-accent-tint); transform: rotate(45deg); }

.chart { display: block; width: 100%; height: calc(100px + 1.5rem); overflow: visible; }
.chart line { stroke: var(--color-accent); stroke-width: 2.5; }
.chart circle { fill: var(--color-accent); }
.chart text { fill: var(--color-text); font: var(--font-badge); text-anchor: middle; }
.chart .axis-label { fill: var(--color-text-secondary); font-size: 0.75rem; font-weight: 400; }

.entry-list { padding: 0; list-style: none; }
.entry-list > * + * { border-top: 1px solid var(--color-border); }
.entry { display: flex; align-items: center; gap: var(--space-md); min-height: var(--touch-target); padding: var(--space-md) var(--space-lg); color: inherit; text-decoration: none; cursor: pointer; }
.entry:hover, .entry:active { background: color-mix(in srgb, var(--color-surface-muted) 50%, transparent); }
.entry::-webkit-details-marker { display: none; }
.entry-text { display: grid; flex: 1; gap: 2px; min-width: 0; }
.entry-title, .entry-score { font: var(--font-card-title); }
.entry-score { flex: none; font-variant-numeric: tabular-nums; }
.entry > .icon { color: var(--color-text-secondary); }
details[open] > .entry > .icon { transform: rotate(90deg); }
.entry-body { padding: var(--space-xs) var(--space-lg) var(--space-lg); list-style: none; }
`
)
