import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Badge } from './Badge'
import { Row } from './Row'
import { Text } from './Text'

export type FieldProps = {
  label: string
  isRequired?: boolean
  /** A badge beside the label, such as "CERS". */
  tag?: string
  hint?: string
  /** Replaces `hint`. */
  error?: string | null
}

/** The label above a control, and the hint, error and counter below it. */
export function Field({
  label,
  isRequired,
  tag,
  hint,
  error,
  counter,
  children
}: FieldProps & { counter?: string; children: ReactNode }): ReactElement {
  const message = error || hint
  return (
    <View style={styles.field}>
      {label ? (
        <Row>
          <Text variant="secondary" weight={600} style={styles.label}>
            {label}
            {isRequired ? (
              <Text variant="secondary" color="textSecondary">
                {' · required'}
              </Text>
            ) : null}
          </Text>
          {tag ? <Badge label={tag} /> : null}
        </Row>
      ) : null}
      {children}
      {message || counter ? (
        <Row style={styles.footer}>
          <Text
            role={error ? 'alert' : undefined}
            variant="secondary"
            color={error ? 'danger' : 'textSecondary'}
            style={styles.message}
          >
            {message}
          </Text>
          <Text variant="secondary" color="textSecondary" isTabular>
            {counter}
          </Text>
        </Row>
      ) : null}
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  label: { flexShrink: 1 },
  footer: { alignItems: 'flex-start' },
  message: { flex: 1 }
})
