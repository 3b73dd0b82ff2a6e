import { SPACING } from '@placard/core'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import { useState, type ReactElement } from 'react'
import { Keyboard, StyleSheet, View } from 'react-native'

import { Button } from '@/components/Button'
import { Field, type FieldProps } from '@/components/Field'
import { Icon } from '@/components/Icon'
import { useInputStyles } from '@/components/inputStyles'
import { OptionRow } from '@/components/OptionRow'
import { Sheet } from '@/components/Sheet'
import { Text } from '@/components/Text'
import { Touchable } from '@/components/Touchable'

type ChoiceSelectProps = FieldProps & {
  choices: string[]
  value: string | null
  onChange: (choice: string | null) => void
}

/** A choice field with too many choices to show at once. */
export function ChoiceSelect({ choices, value, onChange, ...fieldProps }: ChoiceSelectProps): ReactElement {
  const { label, error } = fieldProps
  const inputStyles = useInputStyles()
  const [isOpen, setIsOpen] = useState(false)
  const text = value ?? 'Choose one'

  function select(choice: string | null): void {
    setIsOpen(false)
    onChange(choice)
  }

  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${label}, ${text}`}
        onPress={() => {
          Keyboard.dismiss()
          setIsOpen(true)
        }}
        style={[inputStyles.frame, styles.button, Boolean(error) && inputStyles.invalid]}
      >
        <Text color={value ? 'text' : 'textSecondary'} style={styles.text}>
          {text}
        </Text>
        <Icon icon={ChevronDown} color="textSecondary" />
      </Touchable>
      {isOpen ? (
        <Sheet
          title={label}
          onClose={() => setIsOpen(false)}
          footer={value ? <Button label="Clear" variant="secondary" onPress={() => select(null)} /> : null}
        >
          <View role="radiogroup" aria-label={label}>
            {choices.map(choice => (
              <OptionRow key={choice} title={choice} isSelected={choice === value} onPress={() => select(choice)} />
            ))}
          </View>
        </Sheet>
      ) : null}
    </Field>
  )
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm, paddingVertical: SPACING.sm },
  text: { flex: 1 }
})
