import { INSPECTION_PURPOSE_LABELS } from '@placard/core'
import { useRouter } from 'expo-router'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Play from 'lucide-react-native/icons/play'
import { type ReactElement, useState } from 'react'
import { View } from 'react-native'

import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { Field } from '@/components/Field'
import { InspectionTypeTile } from '@/components/InspectionTypeTile'
import { OptionRow } from '@/components/OptionRow'
import { SegmentedControl } from '@/components/SegmentedControl'
import { Sheet } from '@/components/Sheet'
import { Text } from '@/components/Text'
import { getVisitOptions } from '@/database/queries/visitOptions'
import { startUnscheduledVisit } from '@/domain/useCases/inspections/startUnscheduledVisit'
import { useAction } from '@/hooks/useAction'
import { useLocalQuery } from '@/hooks/useLocalQuery'
import { useServices } from '@/services'

const PURPOSES = ['complaint', 'follow_up'] as const
const PURPOSE_OPTIONS = PURPOSES.map(value => ({ value, label: INSPECTION_PURPOSE_LABELS[value] }))

/** Starts an inspection of the site for the signed-in user, today, and opens it. It needs no connection. */
export function UnscheduledVisitSheet({
  siteId,
  onClose
}: {
  siteId: string
  onClose: () => void
}): ReactElement | null {
  const router = useRouter()
  const { crypto, haptics } = useServices()
  const { data: options } = useLocalQuery(['visitOptions', siteId], database => getVisitOptions(database, siteId))
  const creation = useAction(startUnscheduledVisit)
  // One id per sheet makes a double tap one inspection.
  const [inspectionId] = useState(() => crypto.createUuid())
  const [purpose, setPurpose] = useState<(typeof PURPOSES)[number]>('complaint')
  const [chosenTypeId, setChosenTypeId] = useState<string>()

  if (!options) return null
  const typeId = chosenTypeId ?? options.defaultTypeId

  function startVisit() {
    if (!typeId) return
    creation.run({ inspectionId, siteId, typeId, purpose }, () => {
      haptics.play('success')
      onClose()
      router.navigate(`/inspections/${inspectionId}`)
    })
  }

  return (
    <Sheet
      title="Unscheduled visit"
      subtitle={`${options.siteName}, today, assigned to you.`}
      onClose={onClose}
      footer={
        <>
          {creation.errorMessage ? (
            <Banner variant="card" tone="danger" icon={CircleAlert} title={creation.errorMessage} />
          ) : null}
          <Button
            label={typeId ? 'Start visit' : 'Choose a type'}
            icon={typeId ? Play : undefined}
            isDisabled={!typeId}
            isLoading={creation.isPending}
            onPress={startVisit}
          />
        </>
      }
    >
      <Field label="Purpose">
        <SegmentedControl
          label="Purpose"
          options={PURPOSE_OPTIONS}
          value={purpose}
          onChange={setPurpose}
          hasCheckMark
        />
      </Field>
      <Field label="Type">
        <View role="radiogroup" aria-label="Type">
          {options.types.map(({ id, name, icon, isUsedAtSite }) => (
            <OptionRow
              key={id}
              title={name}
              subtitle={isUsedAtSite ? 'Used at this site' : undefined}
              leading={<InspectionTypeTile icon={icon} />}
              isSelected={id === typeId}
              onPress={() => setChosenTypeId(id)}
            />
          ))}
        </View>
        {options.types.length === 0 ? (
          <Text color="textSecondary">
            Your agency has no active inspection type. Ask your administrator to add one.
          </Text>
        ) : null}
      </Field>
    </Sheet>
  )
}
