import { SPACING } from '@placard/core'
import X from 'lucide-react-native/icons/x'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { IconButton } from '@/components/IconButton'
import { Row } from '@/components/Row'
import { Text } from '@/components/Text'

export function DismissCardButton({ onPress }: { onPress: () => void }): ReactElement {
  return <IconButton icon={X} label="Close" onPress={onPress} style={styles.close} />
}

type CardHeaderProps = { title: string; subtitle: string | null; onClose: () => void }

export function CardHeader({ title, subtitle, onClose }: CardHeaderProps): ReactElement {
  return (
    <Row style={styles.header}>
      <View style={styles.texts}>
        <Text role="heading" variant="cardTitle" selectable>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" color="textSecondary" selectable>
            {subtitle}
          </Text>
        ) : null}
      </View>
      <DismissCardButton onPress={onClose} />
    </Row>
  )
}

const styles = StyleSheet.create({
  header: { alignItems: 'flex-start' },
  texts: { flex: 1 },
  close: { margin: -SPACING.md }
})
