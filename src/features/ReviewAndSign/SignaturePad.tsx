import { MAX_SIGNATURE_PATH_LENGTH, SIGNATURE_VIEW_BOX } from '@placard/core'
import clamp from 'lodash/clamp'
import { useState, type ReactElement } from 'react'
import { View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'

import { SignatureImage } from './SignatureImage'

type SignaturePadProps = {
  /** SVG path data in `SIGNATURE_VIEW_BOX`. */
  path: string
  /** Takes an update, because touch events can arrive faster than renders. */
  onChange: (update: (path: string) => string) => void
}

export function SignaturePad({ path, onChange }: SignaturePadProps): ReactElement {
  const [padWidth, setPadWidth] = useState(1)

  function appendCommands(commands: string): void {
    onChange(current => (current.length + commands.length > MAX_SIGNATURE_PATH_LENGTH ? current : current + commands))
  }

  function formatPoint({ x, y }: { x: number; y: number }): string {
    const { width, height } = SIGNATURE_VIEW_BOX
    const scale = width / padWidth

    return `${clamp(Math.round(x * scale), 0, width)} ${clamp(Math.round(y * scale), 0, height)}`
  }

  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    // A line to its own start draws the dot that a tap makes.
    .onBegin(event => appendCommands(`M${formatPoint(event)}L${formatPoint(event)}`))
    .onUpdate(event => appendCommands(`L${formatPoint(event)}`))

  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false} onLayout={event => setPadWidth(event.nativeEvent.layout.width)} testID="signature-pad">
        <SignatureImage path={path} label="Signature pad" />
      </View>
    </GestureDetector>
  )
}
