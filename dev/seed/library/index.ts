import type { Severity } from '@placard/core'
import pick from 'lodash/pick'
import type { Program } from '../programs'
import { HAZARDOUS_WASTE_ROWS } from './hazardousWaste'
import { PUBLIC_POOL_ROWS } from './publicPool'
import { RETAIL_FOOD_ROWS } from './retailFood'
import type { LibraryRowsByCategory } from './types'
import { UNDERGROUND_TANK_ROWS } from './undergroundTank'

export type LibraryEntry = {
  program: Program
  code: string
  title: string
  category: string
  severity: Severity
  points: number
  citation: string
  correctiveAction: string
  exampleComment: string
  cersViolationType: string | null
}

const SHARED_COLUMN_NAMES = ['code', 'title', 'category', 'points', 'citation', 'cersViolationType'] as const

const POINTS_BY_SEVERITY: Record<Severity, number> = { minor: 2, major: 4, critical: 7 }

/** Citations and CERS type numbers have the real formats but are illustrative. They are not the state's library. */
export const LIBRARY: LibraryEntry[] = [
  ...toEntries('hazardousWaste', HAZARDOUS_WASTE_ROWS, 3_030_001),
  ...toEntries('undergroundTank', UNDERGROUND_TANK_ROWS, 2_030_001),
  ...toEntries('retailFood', RETAIL_FOOD_ROWS),
  ...toEntries('publicPool', PUBLIC_POOL_ROWS)
]

function toEntries(program: Program, rowsByCategory: LibraryRowsByCategory, firstCersType?: number): LibraryEntry[] {
  return Object.entries(rowsByCategory)
    .flatMap(([category, rows]) => rows.map(row => ({ category, row })))
    .map(({ category, row: [code, severity, title, citation, correctiveAction, exampleComment] }, index) => ({
      program,
      code,
      title,
      category,
      severity,
      points: POINTS_BY_SEVERITY[severity],
      citation,
      correctiveAction,
      exampleComment,
      cersViolationType: firstCersType === undefined ? null : String(firstCersType + index * 2)
    }))
}

export function getLibraryEntry(code: string): LibraryEntry {
  const entry = LIBRARY.find(candidate => candidate.code === code)
  if (!entry) throw new Error(`LIBRARY has no entry with code "${code}"`)
  return entry
}

/** Returns the columns that a violation copies from its library item. */
export function getSharedColumns(entry: LibraryEntry): Pick<LibraryEntry, (typeof SHARED_COLUMN_NAMES)[number]> {
  return pick(entry, SHARED_COLUMN_NAMES)
}
