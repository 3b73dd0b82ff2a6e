import { SPACING } from '@placard/core'
import type { ReactElement } from 'react'
import { ScrollView, type StyleProp, StyleSheet, type ViewStyle } from 'react-native'

import { Card } from '@/components/Card'
import { Row } from '@/components/Row'

import { CardHeader } from './CardHeader'
import { DirectionsButton } from './DirectionsButton'
import { ParcelCard } from './ParcelCard'
import { PinCard } from './PinCard'
import type { Selection } from './useMapSelection'

type Props = { selection: Selection; onClose: () => void; style?: StyleProp<ViewStyle> }

/** Scrolls when it does not fit, as with large text or a parcel with many sites. */
export function SelectionCard({ selection, onClose, style }: Props): ReactElement {
  return (
    <Card isFloating testID="map-card" style={[styles.card, style]}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {selection.kind === 'pin' ? (
          <PinCard key={selection.pin.id} inspections={selection.inspections} onClose={onClose} />
        ) : null}
        {selection.kind === 'parcel' ? <ParcelCard parcel={selection.parcel} onClose={onClose} /> : null}
        {selection.kind === 'address' ? (
          <>
            <CardHeader title={selection.match.address} subtitle={selection.match.city} onClose={onClose} />
            <Row>
              <DirectionsButton destination={selection.match} />
            </Row>
          </>
        ) : null}
      </ScrollView>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, maxHeight: '70%', padding: 0 },
  content: { gap: SPACING.sm, padding: 14 }
})
