import { SPACING } from '@placard/core'
import CameraOff from 'lucide-react-native/icons/camera-off'
import type { ReactElement } from 'react'
import { ActivityIndicator, StyleSheet, View } from 'react-native'

import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { Row } from '@/components/Row'
import { Text } from '@/components/Text'
import { showToast } from '@/components/Toast'
import { useColors } from '@/hooks/useTheme'
import { useServices } from '@/services'

type CameraDeniedNoticeProps = { onOpenGallery: () => void; onDismiss: () => void }

/** Inline rather than a dialog, because iOS cannot present the gallery while a modal is closing. */
export function CameraDeniedNotice({ onOpenGallery, onDismiss }: CameraDeniedNoticeProps): ReactElement {
  const { externalLinks } = useServices()
  const openSettings = () =>
    void externalLinks.openSettings().catch(() => showToast('Open Settings and allow the camera for Placard.', 'error'))

  return (
    <View style={styles.notice}>
      <Banner
        variant="card"
        tone="warning"
        icon={CameraOff}
        title="Camera access is off"
        message="Allow it in Settings, or use a picture you already have."
        onDismiss={onDismiss}
      />
      <Row isWrapping>
        <Button label="Open Settings" variant="secondary" isCompact isExpanded onPress={openSettings} />
        <Button label="Use the gallery" variant="outline" isCompact isExpanded onPress={onOpenGallery} />
      </Row>
    </View>
  )
}

export function CapturingNotice(): ReactElement {
  return (
    <Row role="status" style={styles.notice}>
      <ActivityIndicator aria-hidden color={useColors().accent} />
      <Text variant="secondary" color="textSecondary">
        Adding photos…
      </Text>
    </Row>
  )
}

const styles = StyleSheet.create({ notice: { gap: SPACING.sm, paddingBottom: SPACING.xs, width: '100%' } })
