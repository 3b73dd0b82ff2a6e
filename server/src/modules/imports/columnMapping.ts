import { ApiError } from '../../errors'
import type { ColumnMapping } from './importTypes'

export type ImportField = {
  key: string
  label: string
  hint?: string
  /** The usual column names besides `key`, the most specific first. */
  aliases: string[]
  /** For a value that files often split over several columns: the usual names of each part, in order. */
  parts?: { aliases: string[]; isRequired?: boolean }[]
}

/** "License #", "license_#" and "LICENSE" are the same name. */
export function normalizeName(name: string): string {
  return name.toLowerCase().replaceAll(/[^\p{L}\p{N}]/gu, '')
}

function findColumn(columns: string[], names: string[]): string | undefined {
  const normalizedColumns = columns.map(normalizeName)
  return names.map(name => columns[normalizedColumns.indexOf(normalizeName(name))]).find(column => column !== undefined)
}

function findFieldColumns({ key, label, aliases, parts = [] }: ImportField, columns: string[]): string[] {
  const wholeColumn = findColumn(columns, [key, label, ...aliases])
  const partColumns = parts.map(part => findColumn(columns, part.aliases))
  const hasParts = parts.length > 0 && parts.every((part, index) => !part.isRequired || partColumns[index])
  // A column such as "street" is the whole value only when the other parts are missing.
  const isSplit = hasParts && (!wholeColumn || partColumns.includes(wholeColumn))
  return (isSplit ? partColumns : [wholeColumn]).filter(column => column !== undefined)
}

/** Completes `chosenMapping` with the columns that have a usual name. It gives each of them to one field at most. */
export function suggestMapping(
  fields: ImportField[],
  columns: string[],
  chosenMapping: ColumnMapping = {}
): ColumnMapping {
  const mapping = { ...chosenMapping }
  for (const field of fields) mapping[field.key] ??= findFieldColumns(field, listUnusedColumns(columns, mapping))
  return mapping
}

export function listUnusedColumns(columns: string[], mapping: ColumnMapping): string[] {
  const usedColumns = Object.values(mapping).flat()
  return columns.filter(column => !usedColumns.includes(column))
}

/** Replaces the field and column names in `mapping`, which may differ in case and punctuation, with the exact ones. */
export function resolveMapping(fields: ImportField[], columns: string[], mapping: ColumnMapping): ColumnMapping {
  const fieldKeys = fields.map(field => field.key)
  const resolveName = (noun: string, name: string, names: string[]) => {
    const exactName = names.includes(name) ? name : findColumn(names, [name])
    if (exactName) return exactName
    throw new ApiError('invalid_request', `No ${noun} is named "${name}". The ${noun}s are: ${names.join(', ')}.`)
  }
  return Object.fromEntries(
    Object.entries(mapping).map(([fieldName, columnNames]) => [
      resolveName('field', fieldName, fieldKeys),
      columnNames.map(name => resolveName('column', name, columns))
    ])
  )
}

/** Returns the groups in `requiredFields` of which no field has a column. */
export function listMissingFields(requiredFields: string[][], mapping: ColumnMapping): string[][] {
  return requiredFields.filter(keys => !keys.some(key => mapping[key]?.length))
}
