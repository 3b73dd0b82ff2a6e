import { describeFormula, formatFormulaResult, type FieldDefinition, type FormulaFieldResult } from '@placard/core'
import Sigma from 'lucide-react-native/icons/sigma'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Badge } from '@/components/Badge'
import { RowGroup } from '@/components/Card'
import { ListRow } from '@/components/ListRow'
import { SectionLabel } from '@/components/SectionLabel'
import { Text } from '@/components/Text'
import { joinParts } from '@/utils/format'

type FormulaResultsProps = { results: FormulaFieldResult[]; definitions: readonly FieldDefinition[] }

export function FormulaResults({ results, definitions }: FormulaResultsProps): ReactElement | null {
  if (results.length === 0) return null

  function explainResult({ definition, result }: FormulaFieldResult): string {
    if (result.kind === 'blank') return `Waiting for ${describeFormula(result.missingKey, definitions)}`
    if (result.kind === 'error') return 'The office needs to fix it. You can still complete.'
    const formula = describeFormula(definition.formula ?? '', definitions)

    return result.kind === 'division_by_zero' ? joinParts(formula, 'divides by zero') : formula
  }

  return (
    <>
      <SectionLabel label="Calculated" />
      <RowGroup>
        {results.map(({ definition, result }) => (
          <View key={definition.id} accessible testID={`formula-${definition.key}`}>
            <ListRow
              icon={Sigma}
              title={joinParts(definition.label, definition.isCers && 'CERS')}
              subtitle={explainResult({ definition, result })}
              trailing={
                result.kind === 'error' ? (
                  <Badge tone="danger" label={formatFormulaResult(result)} />
                ) : (
                  <Text variant="heading" isTabular>
                    {formatFormulaResult(result)}
                  </Text>
                )
              }
            />
          </View>
        ))}
      </RowGroup>
    </>
  )
}
