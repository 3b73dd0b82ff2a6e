import { findCompletionProblems, type CompletionProblem, type FieldDefinition } from '@placard/core'
import { useRouter } from 'expo-router'
import { useState } from 'react'
import { Keyboard } from 'react-native'

import type { InspectionDetail } from '@/database/queries/inspectionDetail'
import { useServices } from '@/services'

import type { InspectionFieldsForm } from '../fields/useInspectionFields'
import { getViolationHref } from '../routes'

/** An `invalid_field` holds typed text that is no value, which exists only on this phone. */
export type FormProblem = CompletionProblem | { kind: 'invalid_field'; recordId: string; definition: FieldDefinition }

type CompletionProblems = {
  /** Empty until Complete or Submit has been blocked. Shrinks as the inspector fixes them. */
  visibleProblems: FormProblem[]
  /** How many times a problem has been opened. */
  openCount: number
  openFirstProblem: () => void
  /** Saves pending field input and calls `action`, or opens the first problem. */
  runIfComplete: (action: () => void) => void
}

export function useCompletionProblems(
  { inspection }: InspectionDetail,
  form: InspectionFieldsForm
): CompletionProblems {
  const router = useRouter()
  const { haptics } = useServices()
  const [openCount, setOpenCount] = useState(0)

  const invalidFields = form.editedFields.filter(field => field.error)
  const problems: FormProblem[] = [
    ...invalidFields.map(({ recordId, definition }) => ({ kind: 'invalid_field' as const, recordId, definition })),
    ...findCompletionProblems(form.fields).filter(
      problem =>
        problem.kind !== 'required_field' || !invalidFields.some(({ defId }) => defId === problem.definition.id)
    )
  ]

  function openFirstProblem(): void {
    const violation = inspection.violations.find(({ id }) => id === problems[0]?.recordId)
    setOpenCount(count => count + 1)
    router.setParams({ tab: violation ? 'violations' : 'fields' })
    if (violation) router.navigate(getViolationHref(inspection.id, violation.libraryItemId, 'fix'))
  }

  function runIfComplete(action: () => void): void {
    Keyboard.dismiss()
    if (problems.length === 0) return form.saveInputs(action)
    haptics.play('error')
    openFirstProblem()
  }

  return { visibleProblems: openCount > 0 ? problems : [], openCount, openFirstProblem, runIfComplete }
}
