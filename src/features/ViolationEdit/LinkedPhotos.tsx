import { RADII } from '@placard/core'
import type { LucideIcon } from 'lucide-react-native'
import Camera from 'lucide-react-native/icons/camera'
import ImageIcon from 'lucide-react-native/icons/image'
import Link from 'lucide-react-native/icons/link'
import { useState, type ReactElement } from 'react'
import { View } from 'react-native'

import { Button } from '@/components/Button'
import { Field } from '@/components/Field'
import { Icon } from '@/components/Icon'
import { OptionRow } from '@/components/OptionRow'
import { Row } from '@/components/Row'
import { Sheet } from '@/components/Sheet'
import { Text } from '@/components/Text'
import { Touchable } from '@/components/Touchable'
import type { LocalPhoto } from '@/database/queries/inspectionDetail'
import { getPhotoLabel, PhotoThumbnail } from '@/features/InspectionDetail/evidence/PhotoThumbnail'
import type { PhotoCapture } from '@/features/InspectionDetail/evidence/usePhotoCapture'
import { createStyles } from '@/hooks/useTheme'

const TILE_SIZE = 64

type LinkedPhotosProps = {
  /** All of the inspection's photos. */
  photos: LocalPhoto[]
  linkedIds: string[]
  photoCapture: PhotoCapture
  onChangeLinks: (photoIds: string[], isLinked: boolean) => void
}

export function LinkedPhotos({
  photos,
  linkedIds,
  photoCapture: { capture, notice },
  onChangeLinks
}: LinkedPhotosProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const closeSheet = () => setIsSheetOpen(false)

  return (
    <Field label="Photos">
      {notice}
      <Row isWrapping>
        {photos
          .filter(({ id }) => linkedIds.includes(id))
          .map(photo => (
            <PhotoThumbnail key={photo.id} photo={photo} size={TILE_SIZE} isPressable />
          ))}
        <Tile icon={Camera} text="Camera" label="Camera: take a photo" onPress={() => capture('camera')} />
        <Tile icon={ImageIcon} text="Gallery" label="Gallery: choose photos" onPress={() => capture('gallery')} />
        {photos.length > 0 ? (
          <Tile icon={Link} text="Link" label="Link or unlink photos" onPress={() => setIsSheetOpen(true)} />
        ) : null}
      </Row>
      {isSheetOpen ? (
        <Sheet
          title="Link photos"
          subtitle="The owner sees linked photos on the report."
          onClose={closeSheet}
          footer={<Button label="Done" onPress={closeSheet} />}
        >
          <View style={{ gap: 4 }}>
            {photos.map(photo => {
              const isLinked = linkedIds.includes(photo.id)

              return (
                <OptionRow
                  key={photo.id}
                  role="checkbox"
                  title={getPhotoLabel(photo)}
                  leading={<PhotoThumbnail photo={photo} size={TILE_SIZE} />}
                  isSelected={isLinked}
                  onPress={() => onChangeLinks([photo.id], !isLinked)}
                />
              )
            })}
          </View>
        </Sheet>
      ) : null}
    </Field>
  )
}

type TileProps = { icon: LucideIcon; text: string; label: string; onPress: () => void }

function Tile({ icon, text, label, onPress }: TileProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={useStyles().tile}>
      <Icon icon={icon} color="accent" size={22} />
      <Text variant="badge" color="accent">
        {text}
      </Text>
    </Touchable>
  )
}

const useStyles = createStyles(colors => ({
  tile: {
    alignItems: 'center',
    backgroundColor: colors.accentTint,
    borderRadius: RADII.badge,
    gap: 2,
    justifyContent: 'center',
    minHeight: TILE_SIZE,
    minWidth: TILE_SIZE,
    padding: 6
  }
}))
