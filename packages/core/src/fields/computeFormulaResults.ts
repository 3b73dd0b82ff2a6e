import type { FieldDefinition } from '../records'
import { extendScope, roundResult } from './evaluateFormula'
import { getFieldResult, type FormulaResult, type FormulaScope } from './evaluateNode'
import { isFormulaInput, isValidFieldValue } from './fieldValues'
import {
  createFieldValueReader,
  getFieldDefinitions,
  type FieldValueReader,
  type InspectionFields
} from './inspectionFields'

const SCORE_KEY = 'score'

export type FormulaFieldResult = { definition: FieldDefinition; result: FormulaResult }

/** The results of the formula fields of the site, the inspection and each violation, by record id. */
export function computeFormulaResults(fields: InspectionFields): Map<string, FormulaFieldResult[]> {
  const readValue = createFieldValueReader(fields.values)
  const site = evaluateSite(fields, readValue)
  const inspection = evaluateRecord(
    { ...site.scope, violations: fields.violations },
    getFieldDefinitions(fields, 'inspection'),
    fields.inspectionId,
    readValue
  )
  const violationDefinitions = getFieldDefinitions(fields, 'violation')
  return new Map([
    [fields.siteId, site.results],
    [fields.inspectionId, inspection.results],
    ...fields.violations.map(
      ({ id }) => [id, evaluateRecord(inspection.scope, violationDefinitions, id, readValue).results] as const
    )
  ])
}

type SiteFields = Pick<InspectionFields, 'siteId' | 'definitions' | 'values'>

export function computeSiteFormulaResults(fields: SiteFields): FormulaFieldResult[] {
  return evaluateSite(fields, createFieldValueReader(fields.values)).results
}

export function isScoreDefinition(definition: Pick<FieldDefinition, 'key'>): boolean {
  return definition.key.toLowerCase() === SCORE_KEY
}

export function findScoreResult(inspectionResults: readonly FormulaFieldResult[]): FormulaResult | undefined {
  return inspectionResults.find(({ definition }) => isScoreDefinition(definition))?.result
}

/** Null when the inspection has no formula with the key `score`, or that formula has no value. */
export function computeScore(fields: InspectionFields): number | null {
  const result = findScoreResult(computeFormulaResults(fields).get(fields.inspectionId) ?? [])
  return result?.kind === 'value' ? result.value : null
}

type RecordEvaluation = { scope: FormulaScope; results: FormulaFieldResult[] }

/** A site's results do not depend on the inspection that reads them, so they ignore its type and violations. */
function evaluateSite({ siteId, definitions }: SiteFields, readValue: FieldValueReader): RecordEvaluation {
  const emptyScope = { resultsByKey: new Map(), violations: [] }
  return evaluateRecord(emptyScope, getFieldDefinitions({ definitions }, 'site'), siteId, readValue)
}

function evaluateRecord(
  parentScope: FormulaScope,
  definitions: FieldDefinition[],
  recordId: string,
  readValue: FieldValueReader
): RecordEvaluation {
  const formulaDefinitions = definitions.filter(definition => definition.type === 'formula')
  const scope = extendScope(parentScope, {
    values: Object.fromEntries(
      definitions.filter(isFormulaInput).map(definition => {
        const value = readValue(definition.id, recordId)
        return [definition.key, typeof value !== 'string' && isValidFieldValue(definition, value) ? value : null]
      })
    ),
    formulas: Object.fromEntries(formulaDefinitions.map(definition => [definition.key, definition.formula ?? '']))
  })
  const results = formulaDefinitions.map(definition => ({
    definition,
    result: roundResult(getFieldResult(definition.key.toLowerCase(), scope))
  }))
  return { scope, results }
}
