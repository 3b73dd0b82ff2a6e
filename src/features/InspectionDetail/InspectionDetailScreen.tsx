import { findScoreResult, isCitedViolation } from '@placard/core'
import { useLocalSearchParams, useRouter } from 'expo-router'
import type { ReactElement } from 'react'
import { useWindowDimensions } from 'react-native'

import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { TabStrip } from '@/components/TabStrip'
import { STATUS_APPEARANCES } from '@/constants/statusAppearance'
import { getTypeName } from '@/domain/entities/describeInspection'
import { MessageList } from '@/features/InspectionList/MessageList'
import { SyncBanner } from '@/features/SyncQueue/SyncBanner'
import { useGoBack } from '@/hooks/useGoBack'
import { joinParts } from '@/utils/format'

import { CompletionBanner } from './actions/CompletionBanner'
import { InspectionActionBar } from './actions/InspectionActionBar'
import { ReadOnlyBanner } from './actions/ReadOnlyBanner'
import { useCompletionProblems } from './actions/useCompletionProblems'
import { NoteComposer } from './evidence/NoteComposer'
import { NotesTab } from './evidence/NotesTab'
import { FieldsTab } from './fields/FieldsTab'
import { useInspectionFields } from './fields/useInspectionFields'
import { InspectionLoader, type InspectionProps } from './InspectionLoader'
import { OverviewTab } from './overview/OverviewTab'
import { INSPECTION_TABS } from './routes'
import { ScoreTile } from './ScoreTile'
import { ViolationsTab } from './violations/ViolationsTab'

/** On a narrower screen, the full labels would push the Fields tab out of view. */
const MIN_FULL_TABS_WIDTH = 360

export function InspectionDetailScreen(): ReactElement {
  return <InspectionLoader title="Inspection" Content={InspectionTabs} />
}

function InspectionTabs(props: InspectionProps): ReactElement {
  const { detail, isEditable } = props
  const { inspection, site, settings } = detail
  const router = useRouter()
  const goBack = useGoBack()
  const { width } = useWindowDimensions()
  const params = useLocalSearchParams<{ tab?: string }>()
  const tab = INSPECTION_TABS.find(candidate => candidate === params.tab) ?? 'overview'
  const form = useInspectionFields(props)
  const completion = useCompletionProblems(detail, form)
  const scoreResult = findScoreResult(form.results)

  return (
    <Screen>
      <ScreenHeader
        title={site.name}
        subtitle={joinParts(getTypeName(settings, inspection.typeId), STATUS_APPEARANCES[inspection.status].label)}
        onBack={goBack}
        trailing={scoreResult ? <ScoreTile result={scoreResult} /> : null}
      />
      <TabStrip
        tabs={[
          { value: 'overview', label: 'Overview' },
          { value: 'violations', label: 'Violations', count: inspection.violations.filter(isCitedViolation).length },
          { value: 'notes', label: width < MIN_FULL_TABS_WIDTH ? 'Notes' : 'Notes & Photos' },
          { value: 'fields', label: 'Fields' }
        ]}
        value={tab}
        onChange={nextTab => router.setParams({ tab: nextTab })}
      />
      {isEditable ? (
        <CompletionBanner
          problems={completion.visibleProblems}
          violations={inspection.violations}
          onPress={completion.openFirstProblem}
        />
      ) : (
        <ReadOnlyBanner detail={detail} />
      )}
      {tab === 'overview' || tab === 'notes' ? <SyncBanner /> : null}
      <MessageList inspectionId={inspection.id} />

      {tab === 'overview' ? <OverviewTab {...props} /> : null}
      {tab === 'violations' ? <ViolationsTab {...props} problems={completion.visibleProblems} /> : null}
      {tab === 'notes' ? <NotesTab {...props} /> : null}
      {/* A new key scrolls to the first problem again. */}
      {tab === 'fields' ? (
        <FieldsTab key={completion.openCount} {...props} form={form} problems={completion.visibleProblems} />
      ) : null}

      {tab === 'notes' && isEditable ? (
        <NoteComposer inspectionId={inspection.id} />
      ) : (
        <InspectionActionBar {...props} runIfComplete={completion.runIfComplete} />
      )}
    </Screen>
  )
}
