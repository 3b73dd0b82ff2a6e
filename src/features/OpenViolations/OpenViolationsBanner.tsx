import { formatCount } from '@placard/core'
import { useRouter } from 'expo-router'
import uniq from 'lodash/uniq'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import History from 'lucide-react-native/icons/history'
import type { ReactElement } from 'react'

import { Banner } from '@/components/Banner'
import type { InspectionDetail } from '@/database/queries/inspectionDetail'
import { formatLongDate, joinParts } from '@/utils/format'

import { getOpenViolationChecks } from './getOpenViolationChecks'

export function OpenViolationsBanner({ detail }: { detail: InspectionDetail }): ReactElement | null {
  const router = useRouter()
  const checks = getOpenViolationChecks(detail)
  if (checks.length === 0) return null

  const openList = () => router.navigate(`/inspections/${detail.inspection.id}/open-violations`)
  const openChecks = checks.filter(check => !check.correctedOn)
  const [citedOn, ...otherDates] = uniq(openChecks.map(check => check.violation.citedOn))
  if (!citedOn) {
    return (
      <Banner
        variant="card"
        tone="success"
        icon={CircleCheck}
        title={`${formatCount(checks.length, 'earlier violation')} corrected`}
        onPress={openList}
      />
    )
  }

  const citedAgainCount = openChecks.filter(check => check.isCitedAgain).length
  const origin =
    otherDates.length > 0
      ? `From ${otherDates.length + 1} earlier inspections`
      : `From the inspection of ${formatLongDate(citedOn)}`

  return (
    <Banner
      variant="card"
      tone="warning"
      icon={History}
      title={joinParts(
        `${formatCount(openChecks.length, 'violation')} still open`,
        citedAgainCount > 0 && `${citedAgainCount} cited again`
      )}
      message={origin}
      onPress={openList}
    />
  )
}
