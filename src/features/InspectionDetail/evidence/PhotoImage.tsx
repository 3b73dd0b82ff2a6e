import { SPACING } from '@placard/core'
import { Image } from 'expo-image'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import type { ReactElement } from 'react'
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'

import { Icon } from '@/components/Icon'
import { Text } from '@/components/Text'
import type { LocalPhoto } from '@/database/queries/inspectionDetail'
import { createStyles, useColors } from '@/hooks/useTheme'

import { usePhotoUri } from './usePhotoUri'

type PhotoImageProps = { photo: LocalPhoto; style: StyleProp<ViewStyle>; hasRoomForText?: boolean }

/** A cropped photo. Decorative: the control around it carries the accessible name. */
export function PhotoImage({ photo, style, hasRoomForText }: PhotoImageProps): ReactElement {
  const styles = useStyles()
  const colors = useColors()
  const { uri, isDownloading } = usePhotoUri(photo)

  function renderContent(): ReactElement {
    if (uri)
      return <Image contentFit="cover" recyclingKey={photo.id} source={{ uri }} style={StyleSheet.absoluteFill} />
    if (isDownloading) return <ActivityIndicator color={colors.textSecondary} />

    return (
      <>
        <Icon icon={CloudOff} color="textSecondary" />
        {hasRoomForText ? (
          <Text variant="secondary" color="textSecondary" isCentered>
            Connect to see this photo
          </Text>
        ) : null}
      </>
    )
  }

  return (
    <View aria-hidden style={[styles.frame, style]}>
      {renderContent()}
    </View>
  )
}

const useStyles = createStyles(colors => ({
  frame: {
    alignItems: 'center',
    backgroundColor: colors.surfaceMuted,
    gap: SPACING.sm,
    justifyContent: 'center',
    overflow: 'hidden'
  }
}))
