import Printer from 'lucide-react-native/icons/printer'
import Share from 'lucide-react-native/icons/share'
import { useState, type ReactElement } from 'react'

import { Button } from '@/components/Button'
import { ActionBar } from '@/components/Screen'
import type { InspectionDetail } from '@/database/queries/inspectionDetail'
import { handOverReport } from '@/domain/useCases/reports/handOverReport'
import { SubmitSheet } from '@/features/InspectionDetail/actions/SubmitSheet'
import { useAction } from '@/hooks/useAction'

export function ReviewActionBar({ detail, canSubmit }: { detail: InspectionDetail; canSubmit: boolean }): ReactElement {
  const [isSubmitOpen, setIsSubmitOpen] = useState(false)
  const print = useAction(handOverReport, { isEdit: false })
  const share = useAction(handOverReport, { isEdit: false })

  return (
    <ActionBar>
      <Button
        label="Print"
        variant="secondary"
        icon={Printer}
        isCompact
        isExpanded
        isLoading={print.isPending}
        onPress={() => print.run({ detail, method: 'print' })}
      />
      <Button
        label="Share"
        accessibilityLabel="Share as PDF"
        variant="secondary"
        icon={Share}
        isCompact
        isExpanded
        isLoading={share.isPending}
        onPress={() => share.run({ detail, method: 'share' })}
      />
      {canSubmit ? <Button label="Submit" isCompact isExpanded onPress={() => setIsSubmitOpen(true)} /> : null}
      {isSubmitOpen ? <SubmitSheet detail={detail} onClose={() => setIsSubmitOpen(false)} /> : null}
    </ActionBar>
  )
}
