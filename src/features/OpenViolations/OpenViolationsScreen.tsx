import CircleCheck from 'lucide-react-native/icons/circle-check'
import type { ReactElement } from 'react'

import { EmptyState } from '@/components/EmptyState'
import { Screen, ScreenScrollView } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { Text } from '@/components/Text'
import { InspectionLoader, type InspectionProps } from '@/features/InspectionDetail/InspectionLoader'
import { useGoBack } from '@/hooks/useGoBack'

import { getOpenViolationChecks } from './getOpenViolationChecks'
import { OpenViolationActions } from './OpenViolationActions'
import { OpenViolationCard } from './OpenViolationList'

const TITLE = 'Open violations'

export function OpenViolationsScreen(): ReactElement {
  return <InspectionLoader title={TITLE} Content={OpenViolations} />
}

function OpenViolations({ detail, isEditable }: InspectionProps): ReactElement {
  const checks = getOpenViolationChecks(detail)

  return (
    <Screen>
      <ScreenHeader title={TITLE} subtitle={detail.site.name} onBack={useGoBack()} />
      <ScreenScrollView>
        {checks.length === 0 ? (
          <EmptyState
            icon={CircleCheck}
            tone="success"
            title="Nothing is open"
            message="This site has no uncorrected violations from earlier inspections."
          />
        ) : (
          <Text variant="secondary" color="textSecondary">
            {isEditable
              ? 'What you record here goes on this inspection’s report. The earlier report stays as it was.'
              : 'Cited at earlier inspections and not yet closed.'}
          </Text>
        )}
        {checks.map(check => (
          <OpenViolationCard
            key={check.violation.id}
            violation={{ ...check.violation, correctedOn: check.correctedOn }}
          >
            {isEditable ? <OpenViolationActions inspection={detail.inspection} check={check} /> : null}
          </OpenViolationCard>
        ))}
      </ScreenScrollView>
    </Screen>
  )
}
