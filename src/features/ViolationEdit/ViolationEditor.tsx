import {
  addDays,
  formatCount,
  getCalendarDate,
  MAX_LONG_TEXT_LENGTH,
  SEVERITIES,
  SEVERITY_LABELS,
  SPACING,
  VIOLATION_STATUS_LABELS,
  VIOLATION_STATUSES
} from '@placard/core'
import pick from 'lodash/pick'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/Button'
import { Chip } from '@/components/Chip'
import { DateField } from '@/components/DateField'
import { Field } from '@/components/Field'
import { IconButton } from '@/components/IconButton'
import { ActionBar, Screen, ScreenScrollView } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { SegmentedControl } from '@/components/SegmentedControl'
import { Text } from '@/components/Text'
import { TextField } from '@/components/TextField'
import { SEVERITY_TONES, VIOLATION_STATUS_TONES } from '@/constants/statusAppearance'
import { DUE_DAY_COUNTS, setPhotoLinks, type ViolationDraft } from '@/domain/entities/violationDraft'
import type { PhotoSource } from '@/domain/useCases/photos/capturePhotos'
import { CompletionBanner } from '@/features/InspectionDetail/actions/CompletionBanner'
import { usePhotoCapture } from '@/features/InspectionDetail/evidence/usePhotoCapture'
import { FieldControls } from '@/features/InspectionDetail/fields/FieldControls'
import { FormulaResults } from '@/features/InspectionDetail/fields/FormulaResults'
import { useRevealOnLayout } from '@/features/InspectionDetail/fields/useRevealOnLayout'
import { useGoBack } from '@/hooks/useGoBack'
import { useServices } from '@/services'
import { joinParts } from '@/utils/format'

import { getEditorState, type EditorInput } from './getEditorState'
import { LinkedPhotos } from './LinkedPhotos'
import { useEditorActions } from './useEditorActions'

const STATUS_OPTIONS = VIOLATION_STATUSES.map(value => ({
  value,
  label: VIOLATION_STATUS_LABELS[value],
  tone: VIOLATION_STATUS_TONES[value]
}))
const SEVERITY_OPTIONS = SEVERITIES.map(value => ({
  value,
  label: SEVERITY_LABELS[value],
  tone: SEVERITY_TONES[value]
}))

type ViolationEditorProps = EditorInput & { updateDraft: (update: (draft: ViolationDraft) => ViolationDraft) => void }

export function ViolationEditor({ updateDraft, ...input }: ViolationEditorProps): ReactElement {
  const { inspection, settings } = input.detail
  const today = getCalendarDate(useServices().clock.now(), settings.agency.timeZone)
  const goBack = useGoBack()
  const state = getEditorState(input, today)
  const { violationId, recorded, form, problems } = state
  const { code, title, points, citation, cersViolationType } = recorded ?? input.libraryItem
  const { save, confirmDeletion, dialog } = useEditorActions(input, state)
  const { scrollRef, reveal } = useRevealOnLayout()

  // An edited draft also stores the carried-over text, because after a kill it reopens without `mode`.
  const carriedOver = input.mode === 'cite_again' ? pick(form, 'severity', 'comment', 'correctiveAction') : {}
  const change = (changes: ViolationDraft) => updateDraft(draft => ({ ...carriedOver, ...draft, ...changes }))
  const linkPhotos = (photoIds: string[], isLinked = true) =>
    updateDraft(draft => setPhotoLinks({ ...carriedOver, ...draft }, photoIds, isLinked))
  const photoCapture = usePhotoCapture({ inspectionId: inspection.id, libraryItemId: input.libraryItem.id }, linkPhotos)
  const lacksAction = problems.some(problem => problem.kind === 'corrective_action' && problem.recordId === violationId)

  function capturePhoto(source: PhotoSource): void {
    // Android may kill the app behind the picker.
    if (input.mode === 'cite_again') change({})
    photoCapture.capture(source)
  }

  return (
    <Screen>
      <ScreenHeader
        title={code}
        subtitle={joinParts(title, points > 0 && formatCount(points, 'pt'))}
        backIcon="close"
        onBack={goBack}
        trailing={
          recorded ? (
            <IconButton
              variant="header"
              icon={Trash}
              label="Delete violation"
              onPress={() => void confirmDeletion()}
              style={styles.delete}
            />
          ) : null
        }
      />
      <CompletionBanner problems={problems} violations={inspection.violations} />
      <ScreenScrollView ref={scrollRef} contentContainerStyle={styles.form}>
        <Field label="Status">
          <SegmentedControl
            label="Status"
            options={STATUS_OPTIONS}
            value={form.status}
            onChange={status => change({ status })}
          />
        </Field>
        <Field label="Severity">
          <SegmentedControl
            label="Severity"
            options={SEVERITY_OPTIONS}
            value={form.severity}
            onChange={severity => change({ severity })}
          />
        </Field>
        <TextField
          label="Comment"
          placeholder="What you saw, and where"
          multiline
          maxLength={MAX_LONG_TEXT_LENGTH}
          value={form.comment}
          onChangeText={comment => change({ comment })}
        />
        <View onLayout={lacksAction ? reveal : undefined}>
          <TextField
            label="Corrective action"
            isRequired={form.status === 'out'}
            error={lacksAction ? 'Say what the owner must do.' : null}
            multiline
            maxLength={MAX_LONG_TEXT_LENGTH}
            value={form.correctiveAction}
            onChangeText={correctiveAction => change({ correctiveAction })}
          />
        </View>
        {form.status === 'out' ? (
          <DateField
            label="Correct by"
            value={form.correctBy}
            minimumDate={today}
            onChange={correctBy => change({ correctBy })}
          >
            {DUE_DAY_COUNTS[form.severity].choices.map(dayCount => {
              const correctBy = addDays(today, dayCount)

              return (
                <Chip
                  key={dayCount}
                  label={formatCount(dayCount, 'day')}
                  isTall
                  isSelected={form.correctBy === correctBy}
                  onPress={() => change({ correctBy })}
                />
              )
            })}
          </DateField>
        ) : null}
        <LinkedPhotos
          photos={inspection.photos}
          linkedIds={form.photoIds}
          photoCapture={{ ...photoCapture, capture: capturePhoto }}
          onChangeLinks={linkPhotos}
        />
        <FieldControls
          definitions={state.inputDefinitions}
          recordId={violationId}
          values={state.fields.values}
          inputs={input.draft.fieldInputs ?? {}}
          problems={problems}
          onChange={({ id }, value) => change({ fieldInputs: { ...input.draft.fieldInputs, [id]: value } })}
          onProblemLayout={reveal}
        />
        <FormulaResults results={state.results} definitions={state.fields.definitions} />
        <Text variant="secondary" color="textSecondary">
          {joinParts(`${code} ${title}`, citation, cersViolationType && `CERS ${cersViolationType}`)}
        </Text>
      </ScreenScrollView>
      <ActionBar>
        <Button label="Save violation" isExpanded isDisabled={photoCapture.isCapturing} onPress={save} />
      </ActionBar>
      {dialog}
    </Screen>
  )
}

const styles = StyleSheet.create({ form: { gap: 14 }, delete: { marginRight: -SPACING.md } })
