import { useNavigation, useRouter } from 'expo-router'
import { usePreventRemove } from 'expo-router/react-navigation'
import { useRef, type ReactNode } from 'react'
import { Keyboard } from 'react-native'

import { useConfirm } from '@/components/ConfirmDialog'
import { showToast } from '@/components/Toast'
import { DRAFT_KEYS } from '@/domain/entities/draftKeys'
import { discardDraft } from '@/domain/useCases/drafts/discardDraft'
import { deleteViolation } from '@/domain/useCases/violations/deleteViolation'
import { saveViolation } from '@/domain/useCases/violations/saveViolation'
import { getInspectionHref } from '@/features/InspectionDetail/routes'
import { getSignatureWarning, useSignatureWarning } from '@/features/InspectionDetail/useSignatureWarning'
import { useAction } from '@/hooks/useAction'
import { useGoBack } from '@/hooks/useGoBack'
import { useLocalMutation } from '@/hooks/useLocalMutation'
import { useServices } from '@/services'

import type { EditorInput, EditorState } from './getEditorState'

type EditorActions = { save: () => void; confirmDeletion: () => Promise<void>; dialog: ReactNode }

/** The three ways out of the editor: save, delete, and going back, which asks first when there are changes. */
export function useEditorActions(
  { detail: { inspection }, libraryItem, mode, draft }: EditorInput,
  state: EditorState
): EditorActions {
  const router = useRouter()
  const navigation = useNavigation()
  const goBack = useGoBack()
  const { haptics } = useServices()
  const { confirm, confirmDialog } = useConfirm()
  const { runReportEdit, signatureDialog } = useSignatureWarning(inspection)
  const saveAction = useAction(saveViolation)
  const deleteAction = useAction(deleteViolation)
  const draftRemoval = useLocalMutation(discardDraft, { isEdit: false })
  const isLeavingRef = useRef(false)
  const ids = { inspectionId: inspection.id, libraryItemId: libraryItem.id }
  const hasDraft = Object.keys(draft).length > 0

  /** Navigates once, although the screen still takes taps while it slides away. */
  function leave(navigate: () => void): void {
    if (isLeavingRef.current) return
    isLeavingRef.current = true
    if (hasDraft) draftRemoval.mutate({ key: DRAFT_KEYS.violation(inspection.id, libraryItem.id) })
    navigate()
  }

  usePreventRemove(hasDraft, async ({ data }) => {
    const continueNavigation = () => navigation.dispatch(data.action)
    if (isLeavingRef.current) return continueNavigation()

    const canLeave =
      !state.isDirty ||
      (await confirm({
        title: 'Discard your changes?',
        message: `What you entered for ${libraryItem.code} is lost. Photos stay in Notes & Photos.`,
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true
      }))
    if (canLeave) leave(continueNavigation)
  })

  function save(): void {
    Keyboard.dismiss()
    const invalidField = state.editedFields.find(field => field.error)
    if (invalidField) {
      haptics.play('error')

      return showToast(`${invalidField.definition.label}: ${invalidField.error}`, 'error')
    }

    const finish = () =>
      leave(mode === 'add' ? () => router.dismissTo(getInspectionHref(inspection.id, 'violations')) : goBack)
    if (state.recorded && !state.isDirty) return finish()

    runReportEdit(() =>
      saveAction.run({ ...ids, ...state.form, fieldValues: state.editedFields }, () => {
        haptics.play('success')
        finish()
      })
    )
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Delete ${libraryItem.code}?`,
      message:
        `Its comment and corrective action are lost. Photos stay in Notes & Photos. ${getSignatureWarning(inspection)}`.trim(),
      confirmLabel: 'Delete',
      isDestructive: true
    })
    if (isConfirmed) deleteAction.run(ids, () => leave(goBack))
  }

  return { save, confirmDeletion, dialog: confirmDialog ?? signatureDialog }
}
