import type { Severity } from '@placard/core'

/** `exampleComment` becomes the inspector's comment when the generated history cites the item. */
type LibraryRow = [
  code: string,
  severity: Severity,
  title: string,
  citation: string,
  correctiveAction: string,
  exampleComment: string
]

export type LibraryRowsByCategory = Record<string, LibraryRow[]>
