export const FORM_CSS = /* css */ `
:root { --control-height: 44px; }
@media (pointer: coarse) { :root { --control-height: var(--touch-target); } }

.button, .input::file-selector-button { display: inline-flex; align-items: center; justify-content: center; gap: var(--space-sm); min-height: var(--control-height); padding: var(--space-xs) var(--space-lg); border: 1px solid var(--color-border); border-radius: var(--radius-control); background: var(--color-surface); color: var(--color-text); font: var(--font-body); font-size: 0.9375rem; font-weight: 600; text-decoration: none; cursor: pointer; }
.button:hover { background: var(--color-surface-muted); }
.button:active { filter: brightness(0.92); }
.button:disabled { opacity: 0.5; cursor: not-allowed; }
.button-primary { border-color: transparent; background: var(--color-accent); color: var(--color-on-accent); }
.button-primary:hover { background: color-mix(in srgb, var(--color-accent) 85%, var(--color-text)); }
.button-danger { color: var(--color-danger); }
.button-danger:hover { background: var(--color-danger-tint); }

.field { display: grid; grid-template-columns: minmax(0, 1fr); align-content: start; gap: 6px; min-width: 0; margin: 0; padding: 0; border: 0; }
.field-label { padding: 0; font: var(--font-secondary); font-weight: 600; }
.field-error { display: flex; align-items: flex-start; gap: var(--space-xs); color: var(--color-danger); font: var(--font-secondary); font-weight: 600; }
.field-error .icon { margin-top: 2px; }

.input { width: 100%; min-height: var(--control-height); padding: var(--space-sm) var(--space-md); border: 1px solid var(--color-input-border); border-radius: var(--radius-control); background: var(--color-surface); color: inherit; font: var(--font-body); }
.input::placeholder { color: var(--color-text-secondary); }
.input:focus-visible { outline-offset: -1px; }
.input[aria-invalid='true'] { border-color: var(--color-danger); box-shadow: inset 0 0 0 1px var(--color-danger); }
.input[readonly] { border-color: var(--color-border); background: var(--color-surface-muted); }
.input[type='file'] { padding: var(--space-md); border-style: dashed; background: var(--color-background); }
.input::file-selector-button { margin-right: var(--space-md); }
textarea.input { resize: vertical; }
textarea.input[rows='1'] { field-sizing: content; padding-block: 10px; }
select.input { padding-right: 2rem; appearance: none; text-overflow: ellipsis; }
.select { display: grid; grid-template-columns: minmax(0, 1fr); align-items: center; }
.select > * { grid-area: 1 / 1; }
.select > .icon { justify-self: end; margin-right: 10px; color: var(--color-text-secondary); pointer-events: none; }

.choices { display: flex; flex-wrap: wrap; gap: 0 var(--space-xl); }
.choice { display: flex; align-items: flex-start; gap: 10px; padding: calc((var(--control-height) - 22px) / 2) 0; cursor: pointer; }
.choice input { flex: none; width: 1.25rem; height: 1.25rem; margin: 0.0625rem 0 0; accent-color: var(--color-accent); }
.choice .secondary { display: block; }
`
