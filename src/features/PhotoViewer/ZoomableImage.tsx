import { Image } from 'expo-image'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

const MAX_SCALE = 6
const DOUBLE_TAP_SCALE = 2.5
const MIN_SWIPE_DISTANCE = 60

type ZoomableImageProps = {
  uri: string
  label: string
  /** Called on a horizontal swipe while the image is not zoomed: 1 toward the next photo, -1 toward the previous one. */
  onSwipe: (step: number) => void
}

export function ZoomableImage({ uri, label, onSwipe }: ZoomableImageProps): ReactElement {
  const size = useSharedValue({ width: 0, height: 0 })
  const scale = useSharedValue(1)
  const offset = useSharedValue({ x: 0, y: 0 })

  /** Keeps the enlarged image over the whole frame. */
  function moveTo(x: number, y: number): void {
    'worklet'
    const maxX = (size.get().width * (scale.get() - 1)) / 2
    const maxY = (size.get().height * (scale.get() - 1)) / 2
    offset.set({ x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) })
  }

  /** Returns the offset that keeps the image still under the point (`x`, `y`) when the scale becomes `nextScale`. */
  function getZoomedOffset(nextScale: number, x: number, y: number): { x: number; y: number } {
    'worklet'
    const ratio = nextScale / scale.get()

    return {
      x: offset.get().x * ratio + (x - size.get().width / 2) * (1 - ratio),
      y: offset.get().y * ratio + (y - size.get().height / 2) * (1 - ratio)
    }
  }

  const pinch = Gesture.Pinch().onChange(event => {
    const nextScale = clamp(scale.get() * event.scaleChange, 1, MAX_SCALE)
    const { x, y } = getZoomedOffset(nextScale, event.focalX, event.focalY)
    scale.set(nextScale)
    moveTo(x, y)
  })
  const pan = Gesture.Pan()
    .maxPointers(1)
    .onChange(event => moveTo(offset.get().x + event.changeX, offset.get().y + event.changeY))
    .onEnd(({ translationX }, isCompleted) => {
      const isSwipe = isCompleted && scale.get() === 1 && Math.abs(translationX) > MIN_SWIPE_DISTANCE
      if (isSwipe) scheduleOnRN(onSwipe, -Math.sign(translationX))
    })
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(20)
    .onEnd(event => {
      const isZoomed = scale.get() > 1
      offset.set(withTiming(isZoomed ? { x: 0, y: 0 } : getZoomedOffset(DOUBLE_TAP_SCALE, event.x, event.y)))
      scale.set(withTiming(isZoomed ? 1 : DOUBLE_TAP_SCALE))
    })

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get().x }, { translateY: offset.get().y }, { scale: scale.get() }]
  }))

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent: { layout } }) => size.set({ width: layout.width, height: layout.height })}
        style={styles.frame}
      >
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
          <Image
            accessible
            accessibilityLabel={label}
            allowDownscaling={false}
            contentFit="contain"
            source={{ uri }}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' } })
