import { formatCount } from '@placard/core'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import type { ReactElement } from 'react'
import { ScrollView, StyleSheet } from 'react-native'

import { Banner } from '@/components/Banner'
import type { Violation } from '@/domain/entities/records'
import { joinParts } from '@/utils/format'

import type { FormProblem } from './useCompletionProblems'

type CompletionBannerProps = {
  problems: FormProblem[]
  violations: Pick<Violation, 'id' | 'code'>[]
  onPress?: () => void
}

/** Lists everything that blocks Complete and Submit. */
export function CompletionBanner({ problems, violations, onPress }: CompletionBannerProps): ReactElement | null {
  if (problems.length === 0) return null

  const hasInvalidField = problems.some(problem => problem.kind === 'invalid_field')
  const title = hasInvalidField
    ? `Check ${formatCount(problems.length, 'field')} to complete`
    : `Fill in ${formatCount(problems.length, 'required field')} to complete`
  const names = problems.map(problem => {
    const label = problem.kind === 'corrective_action' ? 'Corrective action' : problem.definition.label
    const violation = violations.find(({ id }) => id === problem.recordId)

    return violation ? `${label} for ${violation.code}` : label
  })

  return (
    <ScrollView keyboardShouldPersistTaps="handled" style={styles.frame}>
      <Banner tone="danger" icon={CircleAlert} title={title} message={`\n${joinParts(...names)}`} onPress={onPress} />
    </ScrollView>
  )
}

// A long list scrolls, so that it leaves room for the form.
const styles = StyleSheet.create({ frame: { flexGrow: 0, flexShrink: 0, maxHeight: 124 } })
