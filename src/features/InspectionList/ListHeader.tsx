import { hasReachedStatus } from '@placard/core'
import { useRouter } from 'expo-router'
import Plus from 'lucide-react-native/icons/plus'
import { memo, type ReactElement } from 'react'

import { Avatar } from '@/components/Avatar'
import { IconButton } from '@/components/IconButton'
import { ProgressBar } from '@/components/ProgressBar'
import { Row } from '@/components/Row'
import { ScreenHeader } from '@/components/ScreenHeader'
import { SearchField } from '@/components/SearchField'
import { Touchable } from '@/components/Touchable'
import type { InspectionSummary } from '@/database/queries/inspectionSummaries'
import { useLastSyncedText } from '@/features/SyncQueue/useLastSyncedText'
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen'
import { useSettings } from '@/hooks/useSettings'
import { createStyles } from '@/hooks/useTheme'
import { useToday } from '@/hooks/useToday'
import { formatDayHeading, getInitials, joinParts } from '@/utils/format'

type ListHeaderProps = { allInspections: InspectionSummary[]; query: string; onChangeQuery: (query: string) => void }

export const ListHeader = memo(function ListHeader({
  allInspections,
  query,
  onChangeQuery
}: ListHeaderProps): ReactElement {
  const styles = useStyles()
  const isNarrow = useIsNarrowScreen()
  const router = useRouter()
  const today = useToday()
  const user = useSettings()?.user
  const lastSyncedText = useLastSyncedText()

  const todayStatuses = allInspections
    .filter(({ scheduledDate }) => scheduledDate === today)
    .map(({ status }) => status)
  const doneCount = todayStatuses.filter(
    status => status !== 'reassigned' && hasReachedStatus(status, 'completed')
  ).length
  const progressText = todayStatuses.length > 0 ? `${doneCount} of ${todayStatuses.length} done today` : null

  return (
    <ScreenHeader
      title="Inspections"
      subtitle={joinParts(formatDayHeading(today, isNarrow ? 'short' : 'long'), progressText ?? lastSyncedText)}
      trailing={
        user ? (
          <Touchable
            aria-label={`Account, ${getInitials(user.displayName)}`}
            onPress={() => router.navigate('/sync')}
            style={styles.account}
          >
            <Avatar name={user.displayName} variant="header" />
          </Touchable>
        ) : null
      }
    >
      {progressText ? (
        <ProgressBar label={progressText} progress={doneCount / todayStatuses.length} isOnHeader />
      ) : null}
      <Row>
        <SearchField
          variant="header"
          placeholder={isNarrow ? 'Search inspections' : 'Search site, address or CERS ID'}
          value={query}
          onChangeText={onChangeQuery}
          style={styles.search}
        />
        <IconButton
          variant="header"
          icon={Plus}
          label="Unscheduled visit"
          onPress={() => router.navigate('/sites/search')}
          style={styles.add}
        />
      </Row>
    </ScreenHeader>
  )
})

const useStyles = createStyles(colors => ({
  account: { alignItems: 'center', justifyContent: 'center' },
  search: { flex: 1 },
  add: { backgroundColor: colors.headerControl }
}))
