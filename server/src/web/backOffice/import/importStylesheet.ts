import { defineStylesheet } from '../../assets'

export const IMPORT_STYLESHEET = defineStylesheet(
  'import',
  /* css */ `
.import-progress { width: 100%; height: 10px; border: 0; border-radius: 5px; background: var(--color-surface-muted); appearance: none; overflow: hidden; }
.import-progress::-webkit-progress-bar { background: none; }
.import-progress::-webkit-progress-value { background: var(--color-accent); }
.import-progress::-moz-progress-bar { background: var(--color-accent); }

.mapping-fields { display: grid; grid-template-columns: repeat(auto-fill, minmax(min(100%, 13rem), 1fr)); gap: var(--space-lg); }
.mapping-parts { grid-column: 1 / -1; padding: var(--space-md); border-radius: var(--radius-control); background: var(--color-background); }
.sample-rows td { white-space: nowrap; max-width: 24rem; overflow: hidden; text-overflow: ellipsis; }
.rejected-rows .table td:first-child { width: 5rem; min-width: 0; white-space: nowrap; }
`
)
