import { SPACING } from '@placard/core'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import type { ColorName } from '@/constants/theme'

import { Row } from './Row'
import { Text } from './Text'

type SectionLabelProps = { label: string; color?: ColorName; trailing?: ReactNode }

export function SectionLabel({ label, color = 'textSecondary', trailing }: SectionLabelProps): ReactElement {
  return (
    <Row style={styles.row}>
      <Text role="heading" variant="sectionLabel" color={color} style={styles.label}>
        {label}
      </Text>
      {trailing}
    </Row>
  )
}

const styles = StyleSheet.create({ row: { paddingTop: SPACING.xs }, label: { flex: 1 } })
