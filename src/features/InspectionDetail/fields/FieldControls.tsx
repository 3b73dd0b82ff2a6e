import {
  createFieldValueReader,
  formatFieldValue,
  isValidFieldValue,
  SPACING,
  type FieldDefinition,
  type FieldValue,
  type FieldValueRecord
} from '@placard/core'
import partition from 'lodash/partition'
import { useState, type ReactElement } from 'react'
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native'

import { SectionLabel } from '@/components/SectionLabel'
import { parseFieldInput, type FieldInputs } from '@/domain/entities/fieldInput'

import type { FormProblem } from '../actions/useCompletionProblems'
import { FieldControl } from './FieldControl'

type FieldControlsProps = {
  definitions: FieldDefinition[]
  recordId: string
  /** The stored values with the parsed `inputs` on top. */
  values: readonly FieldValueRecord[]
  inputs: FieldInputs
  problems: FormProblem[]
  onChange: (definition: FieldDefinition, input: FieldValue) => void
  onBlur?: () => void
  /** The `onLayout` of the topmost field that had a problem when the form opened. */
  onProblemLayout: (event: LayoutChangeEvent) => void
}

/** The inputs of one record's custom fields, with the CERS fields in a group of their own. */
export function FieldControls({
  definitions,
  recordId,
  values,
  inputs,
  problems,
  onChange,
  onBlur,
  onProblemLayout
}: FieldControlsProps): ReactElement {
  const readValue = createFieldValueReader(values)
  const [cersDefinitions, otherDefinitions] = partition(definitions, definition => definition.isCers)
  const hasProblem = ({ id }: FieldDefinition) =>
    problems.some(
      problem => problem.recordId === recordId && problem.kind !== 'corrective_action' && problem.definition.id === id
    )
  const [firstProblemId] = useState(() => [...otherDefinitions, ...cersDefinitions].find(hasProblem)?.id)
  const [typingId, setTypingId] = useState<string | null>(null)

  function getError(definition: FieldDefinition): string | null {
    const { error } = parseFieldInput(definition, inputs[definition.id] ?? null)
    if (hasProblem(definition)) return error ?? 'Fill this in to complete.'

    // "-" is the start of a number, so the field that is being typed in shows no error yet.
    return typingId === definition.id ? null : error
  }

  function renderControl(definition: FieldDefinition): ReactElement {
    const storedValue = readValue(definition.id, recordId)
    const isOutdated = !isValidFieldValue(definition, storedValue)

    return (
      <View
        key={definition.id}
        onLayout={definition.id === firstProblemId ? onProblemLayout : undefined}
        style={styles.control}
      >
        <FieldControl
          definition={definition}
          value={inputs[definition.id] ?? (isOutdated ? null : storedValue)}
          hint={
            isOutdated
              ? `Recorded as “${formatFieldValue(definition, storedValue)}” before the office changed this field.`
              : undefined
          }
          error={getError(definition)}
          onChange={input => {
            setTypingId(definition.id)
            onChange(definition, input)
          }}
          onBlur={() => {
            setTypingId(null)
            onBlur?.()
          }}
        />
      </View>
    )
  }

  return (
    <>
      {otherDefinitions.map(renderControl)}
      {cersDefinitions.length > 0 ? <SectionLabel label="CERS reporting" /> : null}
      {cersDefinitions.map(renderControl)}
    </>
  )
}

const styles = StyleSheet.create({ control: { paddingBottom: SPACING.xs } })
