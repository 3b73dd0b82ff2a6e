import { formatCount } from '@placard/core'
import { useState, type ReactNode } from 'react'

import { showToast } from '@/components/Toast'
import { getErrorMessage } from '@/domain/entities/errorMessages'
import { capturePhotos, type PhotoSource, type PhotoTarget } from '@/domain/useCases/photos/capturePhotos'
import type { ImportedPhotos } from '@/domain/useCases/photos/importPhotos'
import { locatePhoto } from '@/domain/useCases/photos/locatePhoto'
import { useAction } from '@/hooks/useAction'
import { useLocalMutation } from '@/hooks/useLocalMutation'
import { useServices } from '@/services'

import { CameraDeniedNotice, CapturingNotice } from './CaptureNotices'

export type PhotoCapture = {
  capture: (source: PhotoSource) => void
  isCapturing: boolean
  /** Progress, or that camera access is off. The caller renders it near its camera button. */
  notice: ReactNode
}

export function usePhotoCapture(target: PhotoTarget, onAdded?: (photoIds: string[]) => void): PhotoCapture {
  const { haptics } = useServices()
  const { run, isPending } = useAction(capturePhotos)
  const locateMutation = useLocalMutation(locatePhoto)
  const [isCameraDenied, setIsCameraDenied] = useState(false)

  function capture(source: PhotoSource): void {
    setIsCameraDenied(false)
    run({ ...target, source }, result => {
      if (result.kind === 'camera_denied') return setIsCameraDenied(true)

      showImportErrors(result)
      const [photoId] = result.photoIds
      if (photoId === undefined) return
      haptics.play('success')
      onAdded?.(result.photoIds)
      if (result.needsPosition) locateMutation.mutate({ inspectionId: target.inspectionId, photoId })
    })
  }

  const deniedNotice = isCameraDenied ? (
    <CameraDeniedNotice onOpenGallery={() => capture('gallery')} onDismiss={() => setIsCameraDenied(false)} />
  ) : null

  return { capture, isCapturing: isPending, notice: isPending ? <CapturingNotice /> : deniedNotice }
}

export function showImportErrors({ photoIds, errors }: ImportedPhotos): void {
  if (errors.length === 0) return
  const reason = getErrorMessage(errors[0])
  const totalCount = photoIds.length + errors.length

  showToast(
    totalCount > 1 ? `${photoIds.length} of ${formatCount(totalCount, 'photo')} added. ${reason}` : reason,
    'error'
  )
}
