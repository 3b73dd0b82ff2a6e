import { useQuery } from '@tanstack/react-query'
import { router } from 'expo-router'
import { useEffect } from 'react'

import { showToast } from '@/components/Toast'
import { getDraft } from '@/database/queries/drafts'
import { DRAFT_KEYS } from '@/domain/entities/draftKeys'
import { recoverPhotos } from '@/domain/useCases/photos/recoverPhotos'
import { useLocalMutation } from '@/hooks/useLocalMutation'
import { useUserDependencies } from '@/hooks/useUserDependencies'

import { getInspectionHref, getViolationHref } from '../routes'
import { showImportErrors } from './usePhotoCapture'

/** At launch, attaches a photo that Android delivered after destroying the app, and returns to where it was taken. */
export function usePhotoRecovery(): void {
  const { database, userId } = useUserDependencies()
  const { mutate } = useLocalMutation(recoverPhotos)
  // Checked first, because a mutation makes the list start its first read again. Only the answer at launch counts.
  const { data: wasPickerOpen } = useQuery({
    queryKey: ['wasPickerOpen', userId],
    queryFn: async () => (await getDraft(database, DRAFT_KEYS.photoTarget)) !== null,
    gcTime: 0,
    staleTime: Infinity
  })

  useEffect(() => {
    if (!wasPickerOpen) return
    mutate(undefined, {
      onSuccess: recovered => {
        if (!recovered) return
        const { inspectionId, libraryItemId, photoIds } = recovered
        if (photoIds.length > 0) showToast('Your photo was saved')
        showImportErrors(recovered)
        router.navigate(getInspectionHref(inspectionId, libraryItemId ? 'violations' : 'notes'))
        if (libraryItemId) router.navigate(getViolationHref(inspectionId, libraryItemId))
      }
    })
  }, [mutate, wasPickerOpen])
}
