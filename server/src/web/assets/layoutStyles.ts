export const LAYOUT_CSS = /* css */ `
*, *::before, *::after { box-sizing: border-box; }
body { margin: 0; background: var(--color-background); color: var(--color-text); font: var(--font-body); overflow-wrap: break-word; -webkit-text-size-adjust: 100%; }
h1, h2, h3, p, ul, ol, dl, dd, figure { margin: 0; }
h1 { font: var(--font-screen-title); letter-spacing: -0.01em; }
/* Only large text on a phone is this narrow. A long word would not fit at the full size. */
@media (max-width: 16rem) { h1 { font: var(--font-heading); } }
h2, h3 { font: var(--font-card-title); }
strong { font-weight: 600; }
img { max-width: 100%; }
a { color: var(--color-accent); text-underline-offset: 2px; }
code { padding: 1px var(--space-xs); border-radius: var(--radius-badge); background: var(--color-surface-muted); font-size: 0.875em; }
:focus-visible { outline: 2px solid var(--color-accent); outline-offset: 2px; }

.stack { display: grid; grid-template-columns: minmax(0, 1fr); align-content: start; gap: var(--space-lg); }
.stack-tight { display: grid; grid-template-columns: minmax(0, 1fr); align-content: start; gap: var(--space-xs); }
.row { display: flex; flex-wrap: wrap; align-items: center; gap: var(--space-sm); }
.row-spread { justify-content: space-between; }
.columns { display: grid; grid-template-columns: repeat(auto-fit, minmax(min(100%, 13rem), 1fr)); align-items: start; gap: var(--space-lg); }

.secondary { color: var(--color-text-secondary); font: var(--font-secondary); }
.section-label { color: var(--color-text-secondary); font: var(--font-section-label); letter-spacing: 0.05em; text-transform: uppercase; }
.text-danger { color: var(--color-danger); }
.numeric { font-variant-numeric: tabular-nums; }
.nowrap { white-space: nowrap; }
.multiline { white-space: pre-line; }
.record-link { font-weight: 600; text-decoration: none; }
.record-link:hover { text-decoration: underline; }
.visually-hidden { position: absolute; width: 1px; height: 1px; overflow: hidden; clip-path: inset(50%); white-space: nowrap; }

.icon { display: inline-flex; flex: none; }
.icon svg { width: 1.125em; height: 1.125em; }
.mark { flex: none; width: 32px; height: 32px; }

.page-header { display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between; gap: var(--space-md) var(--space-lg); }
.page-header > .stack-tight { flex: 1 1 16rem; min-width: 0; }
.back-link { display: inline-flex; justify-self: start; align-items: center; gap: 2px; min-height: 24px; font: var(--font-secondary); font-weight: 600; text-decoration: none; }

.card-page { display: grid; grid-template-columns: minmax(0, 26rem); place-content: start center; gap: var(--space-xl); min-height: 100dvh; padding: 10vh var(--space-lg) var(--space-xxl); background: linear-gradient(var(--color-header) calc(10vh + 8rem), transparent 0); }
.card-page-brand { display: flex; align-items: center; justify-content: center; gap: var(--space-md); color: var(--color-on-header); font: var(--font-screen-title); }
.card-page-brand .mark { width: 44px; height: 44px; }
.card-page .card { padding: var(--space-xl); }
.card-page h1 { font: var(--font-heading); }
.card-page .button { width: 100%; }
`
