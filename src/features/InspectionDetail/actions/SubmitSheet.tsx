import { computeScore, formatScore, getCalendarDate, summarizeViolations } from '@placard/core'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Send from 'lucide-react-native/icons/send'
import { useState, type ReactElement } from 'react'

import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { RowGroup } from '@/components/Card'
import { DateField } from '@/components/DateField'
import { Field } from '@/components/Field'
import { ValueRow } from '@/components/ListRow'
import { SegmentedControl } from '@/components/SegmentedControl'
import { Sheet } from '@/components/Sheet'
import { Text } from '@/components/Text'
import { showToast } from '@/components/Toast'
import type { InspectionDetail } from '@/database/queries/inspectionDetail'
import { getErrorCodeMessage } from '@/domain/entities/errorMessages'
import { getInspectionFields } from '@/domain/entities/inspectionRules'
import type { Signature } from '@/domain/entities/records'
import { getFollowUpDate } from '@/domain/entities/violationHistory'
import { submitInspection } from '@/domain/useCases/inspections/submitInspection'
import { useAction } from '@/hooks/useAction'
import { useServices } from '@/services'

import { UnsavedInputBanner } from './UnsavedInputBanner'

const FOLLOW_UP_OPTIONS = [
  { value: false, label: 'No follow-up' },
  { value: true, label: 'Schedule a follow-up' }
]

export function SubmitSheet({ detail, onClose }: { detail: InspectionDetail; onClose: () => void }): ReactElement {
  const { inspection, site, settings } = detail
  const { clock, haptics } = useServices()
  const today = getCalendarDate(clock.now(), settings.agency.timeZone)
  const submit = useAction(submitInspection)
  const [followUpDate, setFollowUpDate] = useState<string | null>(null)
  const suggestedDate = getFollowUpDate(inspection.violations, today)
  const score = computeScore(getInspectionFields(detail))

  function submitReport(): void {
    submit.run({ inspectionId: inspection.id, followUpDate }, problems => {
      onClose()
      haptics.play(problems.length === 0 ? 'success' : 'error')
      if (problems.length > 0) showToast(getErrorCodeMessage('inspection_incomplete'), 'error')
    })
  }

  return (
    <Sheet
      title="Submit this inspection?"
      subtitle={`It can’t be changed afterwards.${site.ownerContact ? ' The owner is notified once it syncs.' : ''}`}
      onClose={onClose}
      footer={<Button label="Submit inspection" icon={Send} isLoading={submit.isPending} onPress={submitReport} />}
    >
      <Text weight={600}>{summarizeViolations(inspection.violations)}</Text>
      <RowGroup>
        {score === null ? null : <ValueRow label="Score" value={formatScore(score)} />}
        <ValueRow label="Signature" value={describeSignature(inspection.signature)} />
      </RowGroup>
      <UnsavedInputBanner inspection={inspection} />
      {suggestedDate ? (
        <Field label="Come back to check the corrections?">
          <SegmentedControl
            label="Follow-up"
            options={FOLLOW_UP_OPTIONS}
            value={followUpDate !== null}
            onChange={hasFollowUp => setFollowUpDate(hasFollowUp ? suggestedDate : null)}
          />
        </Field>
      ) : null}
      {followUpDate ? (
        <DateField
          label="Follow-up date"
          hint="It arrives in your inspections after this one syncs."
          value={followUpDate}
          minimumDate={today}
          onChange={setFollowUpDate}
        />
      ) : null}
      {submit.errorMessage ? (
        <Banner variant="card" tone="danger" icon={CircleAlert} title={submit.errorMessage} />
      ) : null}
    </Sheet>
  )
}

function describeSignature(signature: Signature | null): string {
  if (!signature) return 'Not signed'

  return signature.outcome === 'signed' ? signature.signerName : 'Declined to sign'
}
