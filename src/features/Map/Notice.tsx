import { RADII, SPACING } from '@placard/core'
import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'

import { Icon } from '@/components/Icon'
import { Row } from '@/components/Row'
import { Text } from '@/components/Text'
import { FLOATING_SHADOW } from '@/constants/theme'
import { createStyles } from '@/hooks/useTheme'

/** A line of status that floats on the map and lets touches through. */
export function Notice({
  icon,
  text,
  isWarning
}: {
  icon: LucideIcon
  text: string
  isWarning?: boolean
}): ReactElement {
  const styles = useStyles()
  const color = isWarning ? 'warning' : 'textSecondary'

  return (
    <Row role="status" style={[styles.notice, isWarning && styles.warning]}>
      <Icon icon={icon} color={color} size={16} />
      <Text variant="badge" color={color} style={styles.text}>
        {text}
      </Text>
    </Row>
  )
}

const useStyles = createStyles(colors => ({
  notice: {
    alignSelf: 'flex-start',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: RADII.control,
    borderWidth: 1,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    pointerEvents: 'none',
    ...FLOATING_SHADOW
  },
  warning: { backgroundColor: colors.warningTint },
  text: { flexShrink: 1 }
}))
