import LandPlot from 'lucide-react-native/icons/land-plot'
import MapPinHouse from 'lucide-react-native/icons/map-pin-house'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Card, RowGroup } from '@/components/Card'
import { Icon } from '@/components/Icon'
import { Row } from '@/components/Row'
import { SectionLabel } from '@/components/SectionLabel'
import { Sheet } from '@/components/Sheet'
import { Text } from '@/components/Text'
import { STATUS_APPEARANCES } from '@/constants/statusAppearance'
import { type ColorName, TONES } from '@/constants/theme'
import { useColors } from '@/hooks/useTheme'

import { SwitchRow } from './SwitchRow'
import type { LayerSwitches } from './useAreaLayers'

const LAYERS = [
  { name: 'parcels', icon: LandPlot, title: 'Parcels', subtitle: 'Tap one for its number and address' },
  { name: 'addressPoints', icon: MapPinHouse, title: 'Addresses', subtitle: 'House numbers, when zoomed in' }
] as const

function LegendRow({ label, color, children }: { label: string; color: ColorName; children: ReactNode }): ReactElement {
  const colors = useColors()

  return (
    <Row gap="md">
      <View aria-hidden style={[styles.pin, { backgroundColor: colors[color] }]}>
        {children}
      </View>
      <Text style={styles.legendLabel}>{label}</Text>
    </Row>
  )
}

type Props = { switches: LayerSwitches; onChange: (switches: LayerSwitches) => void; onClose: () => void }

export function LayersSheet({ switches, onChange, onClose }: Props): ReactElement {
  return (
    <Sheet title="Map layers" onClose={onClose}>
      <RowGroup>
        {LAYERS.map(({ name, ...rowProps }) => (
          <SwitchRow
            key={name}
            {...rowProps}
            isOn={switches[name]}
            onChange={isOn => onChange({ ...switches, [name]: isOn })}
          />
        ))}
      </RowGroup>
      <SectionLabel label="Legend" />
      <Card>
        {Object.values(STATUS_APPEARANCES).map(({ label, tone, icon }) => (
          <LegendRow key={label} label={label} color={TONES[tone].color}>
            <Icon icon={icon} color="onAccent" size={16} />
          </LegendRow>
        ))}
        <LegendRow label="Several inspections" color="text">
          <Text variant="badge" color="background" allowFontScaling={false}>
            3
          </Text>
        </LegendRow>
      </Card>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  pin: { alignItems: 'center', borderRadius: 14, height: 28, justifyContent: 'center', width: 28 },
  legendLabel: { flex: 1 }
})
