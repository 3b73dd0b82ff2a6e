import { router } from 'expo-router'
import { useEffect } from 'react'

import { showToast } from '@/components/Toast'
import { recoverPhotos } from '@/domain/useCases/photos/recoverPhotos'
import { useLocalMutation } from '@/hooks/useLocalMutation'

import { getInspectionHref, getViolationHref } from '../routes'
import { showImportErrors } from './usePhotoCapture'

/** At launch, attaches a photo that Android delivered after destroying the app, and returns to where it was taken. */
export function usePhotoRecovery(): void {
  const { mutate } = useLocalMutation(recoverPhotos)

  useEffect(() => {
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
  }, [mutate])
}
