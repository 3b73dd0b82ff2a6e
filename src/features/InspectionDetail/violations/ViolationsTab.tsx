import { getReportFields, sortViolations } from '@placard/core'
import { useRouter } from 'expo-router'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check'
import PencilLine from 'lucide-react-native/icons/pencil-line'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactElement } from 'react'

import { Badge } from '@/components/Badge'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { ScreenScrollView } from '@/components/Screen'
import { SyncBadge } from '@/components/StatusBadges'
import { listDraftedLibraryItems } from '@/database/queries/violationDrafts'
import { getInspectionFields } from '@/domain/entities/inspectionRules'
import { useLocalQuery } from '@/hooks/useLocalQuery'

import type { FormProblem } from '../actions/useCompletionProblems'
import type { InspectionProps } from '../InspectionLoader'
import { getViolationHref } from '../routes'
import { RecordedViolationCard } from './RecordedViolationCard'
import { SeverityCounts } from './SeverityCounts'

export function ViolationsTab({
  detail,
  isEditable,
  problems
}: InspectionProps & { problems: FormProblem[] }): ReactElement {
  const { id, violations } = detail.inspection
  const router = useRouter()
  const fields = getInspectionFields(detail)
  // The agency sees every field, not only those on the owner's report.
  const formattedFields = getReportFields({
    ...fields,
    definitions: fields.definitions.map(definition => ({ ...definition, isOnReport: true }))
  })
  const addButton = {
    label: 'Add violation',
    icon: Plus,
    variant: 'outline' as const,
    onPress: () => router.navigate(`/inspections/${id}/library`)
  }

  return (
    <ScreenScrollView>
      {isEditable ? <DraftNotices inspectionId={id} /> : null}
      {violations.length === 0 ? (
        <EmptyState
          icon={ClipboardCheck}
          title="No violations recorded"
          message={
            isEditable ? 'Add what you find from the agency’s library.' : 'Nothing has been cited on this inspection.'
          }
          action={isEditable ? addButton : undefined}
        />
      ) : (
        <SeverityCounts violations={violations} />
      )}
      {sortViolations(violations).map(violation => {
        const hasProblem = problems.some(problem => problem.recordId === violation.id)

        return (
          <RecordedViolationCard
            key={violation.id}
            detail={detail}
            violation={violation}
            fields={formattedFields.filter(field => field.recordId === violation.id)}
            badges={
              <>
                {hasProblem ? <Badge tone="danger" icon={CircleAlert} label="Incomplete" /> : null}
                {violation.syncState === 'synced' ? null : <SyncBadge state={violation.syncState} />}
              </>
            }
            onPress={
              isEditable
                ? () => router.navigate(getViolationHref(id, violation.libraryItemId, hasProblem ? 'fix' : undefined))
                : undefined
            }
          />
        )
      })}
      {isEditable && violations.length > 0 ? <Button {...addButton} /> : null}
    </ScreenScrollView>
  )
}

/** Leads back to each editor that was open when the app was killed. */
function DraftNotices({ inspectionId }: { inspectionId: string }): ReactElement[] {
  const router = useRouter()
  const { data: libraryItems = [] } = useLocalQuery(['draftedLibraryItems', inspectionId], database =>
    listDraftedLibraryItems(database, inspectionId)
  )

  return libraryItems.map(({ id, code, title }) => (
    <Banner
      key={id}
      variant="card"
      tone="warning"
      icon={PencilLine}
      title={`${code} isn’t saved yet`}
      message={title}
      onPress={() => router.navigate(getViolationHref(inspectionId, id))}
    />
  ))
}
