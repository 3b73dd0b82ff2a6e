import { formatScore } from '@placard/core'
import { useLocalSearchParams } from 'expo-router'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import SearchX from 'lucide-react-native/icons/search-x'
import type { ReactElement } from 'react'

import { RowGroup } from '@/components/Card'
import { EmptyState } from '@/components/EmptyState'
import { ValueRow } from '@/components/ListRow'
import { Screen, ScreenScrollView } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { SectionLabel } from '@/components/SectionLabel'
import type { PastInspection, Settings } from '@/domain/entities/records'
import { ViolationCard } from '@/features/InspectionDetail/violations/ViolationCard'
import { useGoBack } from '@/hooks/useGoBack'
import { formatDateWithWeekday } from '@/utils/format'

import { formatInspectionKind, formatViolationCount } from './describePastInspection'
import { SiteFallback } from './SiteFallback'
import { useSite } from './useSite'

const TITLE = 'Past inspection'

function Findings({ inspection, settings }: { inspection: PastInspection; settings: Settings }): ReactElement {
  const { inspectedOn, inspectorName, score, violations } = inspection

  return (
    <ScreenScrollView>
      <RowGroup>
        <ValueRow label="Date" value={formatDateWithWeekday(inspectedOn)} />
        <ValueRow label="Type" value={formatInspectionKind(inspection, settings)} />
        <ValueRow label="Inspector" value={inspectorName} />
        {score === null ? null : <ValueRow label="Score" value={formatScore(score)} />}
      </RowGroup>
      {violations.length === 0 ? (
        <EmptyState
          icon={CircleCheck}
          tone="success"
          title="No violations"
          message="None were recorded at this inspection."
        />
      ) : (
        <SectionLabel label={formatViolationCount(inspection)} />
      )}
      {violations.map(violation => (
        <ViolationCard key={violation.id} violation={violation} />
      ))}
    </ScreenScrollView>
  )
}

export function PastInspectionScreen(): ReactElement {
  const { id, inspectionId } = useLocalSearchParams<{ id: string; inspectionId: string }>()
  const state = useSite(id)
  const goBack = useGoBack()

  if (state.kind !== 'loaded') return <SiteFallback title={TITLE} state={state} />
  const inspection = state.site.history.find(pastInspection => pastInspection.id === inspectionId)

  return (
    <Screen>
      <ScreenHeader title={TITLE} subtitle={state.site.name} onBack={goBack} />
      {inspection ? (
        <Findings inspection={inspection} settings={state.settings} />
      ) : (
        <EmptyState
          icon={SearchX}
          title="Inspection not found"
          message="It is no longer in this site’s recent history."
          action={{ label: 'Go back', variant: 'secondary', onPress: goBack }}
        />
      )}
    </Screen>
  )
}
