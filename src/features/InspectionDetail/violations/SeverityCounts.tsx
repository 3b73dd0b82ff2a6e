import { isCitedViolation, SEVERITIES, SEVERITY_LABELS } from '@placard/core'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Card } from '@/components/Card'
import { Row } from '@/components/Row'
import { Text } from '@/components/Text'
import type { Violation } from '@/domain/entities/records'

const SEVERITIES_DESCENDING = [...SEVERITIES].reverse()

export function SeverityCounts({ violations }: { violations: Violation[] }): ReactElement {
  const citedViolations = violations.filter(isCitedViolation)

  return (
    <Row isWrapping testID="severity-counts">
      {SEVERITIES_DESCENDING.map(severity => (
        <Card key={severity} style={styles.tile}>
          <View accessible>
            <Text variant="heading" isTabular>
              {citedViolations.filter(violation => violation.severity === severity).length}
            </Text>
            <Text variant="secondary" color="textSecondary">
              {SEVERITY_LABELS[severity]}
            </Text>
          </View>
        </Card>
      ))}
    </Row>
  )
}

const styles = StyleSheet.create({ tile: { flexGrow: 1, minWidth: 84, paddingVertical: 10 } })
