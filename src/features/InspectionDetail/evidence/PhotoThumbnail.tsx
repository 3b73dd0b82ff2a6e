import { RADII } from '@placard/core'
import { useRouter } from 'expo-router'
import type { ReactElement } from 'react'

import { Touchable } from '@/components/Touchable'
import type { LocalPhoto } from '@/database/queries/inspectionDetail'
import { formatTime } from '@/utils/format'

import { getPhotoHref } from '../routes'
import { PhotoImage } from './PhotoImage'

type PhotoThumbnailProps = {
  photo: LocalPhoto
  size: number
  /** Opens the viewer on a tap. */
  isPressable?: boolean
}

export function PhotoThumbnail({ photo, size, isPressable }: PhotoThumbnailProps): ReactElement {
  const router = useRouter()
  const image = <PhotoImage photo={photo} style={{ borderRadius: RADII.badge, height: size, width: size }} />
  if (!isPressable) return image

  return (
    <Touchable
      aria-label={getPhotoLabel(photo)}
      onPress={() => router.navigate(getPhotoHref(photo.inspectionId, photo.id))}
    >
      {image}
    </Touchable>
  )
}

export function getPhotoLabel({ caption, takenAt }: LocalPhoto): string {
  return caption ?? `Photo from ${formatTime(takenAt)}`
}
