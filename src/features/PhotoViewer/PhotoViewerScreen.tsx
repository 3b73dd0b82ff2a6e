import { SPACING } from '@placard/core'
import { useLocalSearchParams, useRouter } from 'expo-router'
import orderBy from 'lodash/orderBy'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import ImageOff from 'lucide-react-native/icons/image-off'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { EmptyState } from '@/components/EmptyState'
import { IconButton } from '@/components/IconButton'
import { Row } from '@/components/Row'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import type { LocalPhoto } from '@/database/queries/inspectionDetail'
import { PhotoImage } from '@/features/InspectionDetail/evidence/PhotoImage'
import { getPhotoLabel } from '@/features/InspectionDetail/evidence/PhotoThumbnail'
import { usePhotoUri } from '@/features/InspectionDetail/evidence/usePhotoUri'
import { InspectionLoader, type InspectionProps } from '@/features/InspectionDetail/InspectionLoader'
import { PlaceholderScreen } from '@/features/InspectionDetail/PlaceholderScreen'
import { useGoBack } from '@/hooks/useGoBack'

import { PhotoPanel } from './PhotoPanel'
import { ZoomableImage } from './ZoomableImage'

export function PhotoViewerScreen(): ReactElement {
  return <InspectionLoader title="Photo" Content={PhotoViewer} />
}

function PhotoViewer(props: InspectionProps): ReactElement {
  const { inspection, site } = props.detail
  const photos = orderBy(inspection.photos, ({ takenAt }) => Date.parse(takenAt), 'desc')
  const router = useRouter()
  const goBack = useGoBack()
  const { photoId } = useLocalSearchParams<{ photoId: string }>()
  const index = photos.findIndex(({ id }) => id === photoId)
  const photo = photos[index]

  function showNeighbor(step: number): void {
    const neighbor = photos[index + step]
    if (neighbor) router.setParams({ photoId: neighbor.id })
  }

  if (!photo) {
    return (
      <PlaceholderScreen title="Photo">
        <EmptyState
          icon={ImageOff}
          title="This photo was deleted"
          message="It is no longer part of the inspection."
          action={{ label: 'Go back', onPress: goBack }}
        />
      </PlaceholderScreen>
    )
  }

  return (
    <Screen>
      <ScreenHeader
        title={`Photo ${index + 1} of ${photos.length}`}
        subtitle={site.name}
        backIcon="close"
        onBack={goBack}
        trailing={
          photos.length > 1 ? (
            <Row gap="xs" style={styles.arrows}>
              <IconButton
                variant="header"
                icon={ChevronLeft}
                label="Previous photo"
                isDisabled={index === 0}
                onPress={() => showNeighbor(-1)}
              />
              <IconButton
                variant="header"
                icon={ChevronRight}
                label="Next photo"
                isDisabled={index === photos.length - 1}
                onPress={() => showNeighbor(1)}
              />
            </Row>
          ) : null
        }
      />
      <PhotoStage key={photo.id} photo={photo} onSwipe={showNeighbor} />
      <PhotoPanel {...props} photo={photo} onDeleted={goBack} />
    </Screen>
  )
}

function PhotoStage({ photo, onSwipe }: { photo: LocalPhoto; onSwipe: (step: number) => void }): ReactElement {
  const { uri } = usePhotoUri(photo)

  return (
    <View style={styles.stage}>
      {uri ? (
        <ZoomableImage uri={uri} label={getPhotoLabel(photo)} onSwipe={onSwipe} />
      ) : (
        <PhotoImage photo={photo} hasRoomForText style={styles.placeholder} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  arrows: { marginRight: -SPACING.md },
  stage: { backgroundColor: 'black', flex: 1 },
  placeholder: { flex: 1 }
})
