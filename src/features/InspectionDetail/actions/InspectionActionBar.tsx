import { useRouter } from 'expo-router'
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right'
import Check from 'lucide-react-native/icons/check'
import FileText from 'lucide-react-native/icons/file-text'
import Play from 'lucide-react-native/icons/play'
import Send from 'lucide-react-native/icons/send'
import { useState, type ReactElement } from 'react'

import { Button } from '@/components/Button'
import { ActionBar } from '@/components/Screen'
import { canReassignInspection } from '@/domain/entities/inspectionRules'
import { completeInspection } from '@/domain/useCases/inspections/completeInspection'
import { startInspection } from '@/domain/useCases/inspections/startInspection'
import { ReassignSheet } from '@/features/Reassign/ReassignSheet'
import { useAction } from '@/hooks/useAction'
import { useDebouncedValue } from '@/hooks/useDebouncedValue'
import { useServices } from '@/services'

import type { InspectionProps } from '../InspectionLoader'
import { SubmitSheet } from './SubmitSheet'

/** Complete takes the position of Start, so it ignores the second tap of a double tap. */
const DOUBLE_TAP_INTERVAL_MS = 400

type InspectionActionBarProps = InspectionProps & { runIfComplete: (action: () => void) => void }

export function InspectionActionBar({ detail, isEditable, runIfComplete }: InspectionActionBarProps): ReactElement {
  const { inspection, settings } = detail
  const { id: inspectionId, status } = inspection
  const router = useRouter()
  const { haptics } = useServices()
  const [openSheet, setOpenSheet] = useState<'reassign' | 'submit' | null>(null)
  const start = useAction(startInspection)
  const complete = useAction(completeInspection)
  const isJustStarted = useDebouncedValue(status, DOUBLE_TAP_INTERVAL_MS) === 'assigned'

  const canReassign = canReassignInspection(inspection, settings.user)
  const canViewReport = !isEditable && (status === 'completed' || status === 'submitted')
  const playSuccess = () => haptics.play('success')
  const openReview = () => router.navigate(`/inspections/${inspectionId}/review`)
  const closeSheet = () => setOpenSheet(null)

  function renderTransition(): ReactElement {
    if (status === 'assigned')
      return <Button label="Start" icon={Play} isExpanded onPress={() => start.run({ inspectionId }, playSuccess)} />
    if (status === 'in_progress') {
      return (
        <Button
          label="Complete"
          icon={Check}
          isExpanded
          isDisabled={isJustStarted}
          onPress={() => runIfComplete(() => complete.run({ inspectionId }, playSuccess))}
        />
      )
    }

    return (
      <>
        <Button
          label="Review and sign"
          variant="secondary"

          isExpanded
          onPress={() => runIfComplete(openReview)}
        />
        <Button label="Submit" icon={Send} isExpanded onPress={() => runIfComplete(() => setOpenSheet('submit'))} />
      </>
    )
  }

  return (
    <>
      {isEditable || canReassign || canViewReport ? (
        <ActionBar>
          {canReassign ? (
            <Button
              label="Reassign"
              variant="secondary"
              icon={ArrowLeftRight}
              isExpanded={!isEditable}
              isExpandedWhenAlone
              onPress={() => setOpenSheet('reassign')}
            />
          ) : null}
          {canViewReport ? (
            <Button label="View report" variant="secondary" icon={FileText} isExpanded onPress={openReview} />
          ) : null}
          {isEditable ? renderTransition() : null}
        </ActionBar>
      ) : null}
      {openSheet === 'reassign' ? <ReassignSheet detail={detail} onClose={closeSheet} /> : null}
      {openSheet === 'submit' ? <SubmitSheet detail={detail} onClose={closeSheet} /> : null}
    </>
  )
}
