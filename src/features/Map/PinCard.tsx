import { SPACING } from '@placard/core'
import { useRouter } from 'expo-router'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { type ReactElement, useState } from 'react'
import { useWindowDimensions } from 'react-native'

import { Button } from '@/components/Button'
import { IconButton } from '@/components/IconButton'
import { Row } from '@/components/Row'
import { Text } from '@/components/Text'
import { InspectionCardContent } from '@/features/InspectionList/InspectionCard'
import type { VisibleInspection } from '@/features/InspectionList/selectInspections'
import { useSettings } from '@/hooks/useSettings'
import { createStyles } from '@/hooks/useTheme'
import { useToday } from '@/hooks/useToday'

import { DismissCardButton } from './CardHeader'
import { DirectionsButton } from './DirectionsButton'

const MIN_WIDTH_FOR_TWO_LABELS = 375

type Props = { inspections: VisibleInspection[]; onClose: () => void }

/** The inspections at one pin, one at a time. */
export function PinCard({ inspections, onClose }: Props): ReactElement | null {
  const styles = useStyles()
  const router = useRouter()
  const today = useToday()
  const user = useSettings()?.user
  const { width } = useWindowDimensions()
  const [selectedId, setSelectedId] = useState<string>()
  const index = Math.max(
    0,
    inspections.findIndex(({ id }) => id === selectedId)
  )
  const inspection = inspections[index]
  if (!inspection) return null

  function selectByOffset(offset: number) {
    setSelectedId(inspections.at((index + offset) % inspections.length)?.id)
  }

  return (
    <>
      {inspections.length > 1 ? (
        <Row style={styles.pager}>
          <IconButton
            icon={ChevronLeft}
            label="Previous inspection"
            color="accent"
            onPress={() => selectByOffset(-1)}
          />
          <Text variant="secondary" weight={600} isCentered isTabular aria-live="polite" style={styles.pagerLabel}>
            {index + 1} of {inspections.length} inspections here
          </Text>
          <IconButton icon={ChevronRight} label="Next inspection" color="accent" onPress={() => selectByOffset(1)} />
        </Row>
      ) : null}
      <InspectionCardContent
        inspection={inspection}
        today={today}
        user={user}
        trailing={<DismissCardButton onPress={onClose} />}
      />
      <Row isWrapping style={styles.actions}>
        <DirectionsButton destination={inspection.site} isIconOnly={width < MIN_WIDTH_FOR_TWO_LABELS} />
        <Button
          label="Open inspection"
          isCompact
          isExpanded
          onPress={() => router.navigate(`/inspections/${inspection.id}`)}
        />
      </Row>
    </>
  )
}

const useStyles = createStyles(colors => ({
  actions: { marginTop: SPACING.xs },
  pager: { borderBottomColor: colors.border, borderBottomWidth: 1, margin: -14, marginBottom: 6 },
  pagerLabel: { flex: 1 }
}))
