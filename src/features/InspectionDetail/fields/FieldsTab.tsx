import {
  createFieldValueReader,
  formatFieldValue,
  getFieldDefinitions,
  isReportEdit,
  type FieldDefinition,
  type FieldValue
} from '@placard/core'
import ListChecks from 'lucide-react-native/icons/list-checks'
import type { ReactElement } from 'react'

import { RowGroup } from '@/components/Card'
import { EmptyState } from '@/components/EmptyState'
import { ValueRow } from '@/components/ListRow'
import { ScreenScrollView } from '@/components/Screen'
import { joinParts } from '@/utils/format'

import type { FormProblem } from '../actions/useCompletionProblems'
import type { InspectionProps } from '../InspectionLoader'
import { useSignatureWarning } from '../useSignatureWarning'
import { FieldControls } from './FieldControls'
import { FormulaResults } from './FormulaResults'
import type { InspectionFieldsForm } from './useInspectionFields'
import { useRevealOnLayout } from './useRevealOnLayout'

type FieldsTabProps = InspectionProps & { form: InspectionFieldsForm; problems: FormProblem[] }

export function FieldsTab({ detail: { inspection }, isEditable, form, problems }: FieldsTabProps): ReactElement {
  const { scrollRef, reveal } = useRevealOnLayout()
  const { runReportEdit, signatureDialog } = useSignatureWarning(inspection)
  const definitions = getFieldDefinitions(form.fields, 'inspection')
  const inputDefinitions = definitions.filter(definition => definition.type !== 'formula')
  const readValue = createFieldValueReader(form.fields.values)

  function changeField(definition: FieldDefinition, input: FieldValue): void {
    const isTyped = definition.type === 'text' || definition.type === 'number'
    const applyChange = () => {
      form.setInput(definition, input)
      if (!isTyped) form.saveInputs()
    }

    if (isReportEdit({ kind: 'set_field_value', definition })) runReportEdit(applyChange)
    else applyChange()
  }

  return (
    <ScreenScrollView ref={scrollRef}>
      {definitions.length === 0 ? (
        <EmptyState
          icon={ListChecks}
          title="No fields to fill in"
          message="Your agency has no fields for this type of inspection."
        />
      ) : null}
      {isEditable ? (
        <FieldControls
          definitions={inputDefinitions}
          recordId={inspection.id}
          values={form.fields.values}
          inputs={form.inputs}
          problems={problems}
          onChange={changeField}
          onBlur={() => form.saveInputs()}
          onProblemLayout={reveal}
        />
      ) : null}
      {!isEditable && inputDefinitions.length > 0 ? (
        <RowGroup>
          {inputDefinitions.map(definition => (
            <ValueRow
              key={definition.id}
              label={joinParts(definition.label, definition.isCers && 'CERS')}
              value={formatFieldValue(definition, readValue(definition.id, inspection.id)) || 'Not recorded'}
            />
          ))}
        </RowGroup>
      ) : null}
      <FormulaResults results={form.results} definitions={form.fields.definitions} />
      {signatureDialog}
    </ScreenScrollView>
  )
}
