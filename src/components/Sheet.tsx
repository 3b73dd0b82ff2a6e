import BottomSheet, { BottomSheetBackdrop, type BottomSheetBackdropProps, BottomSheetView } from '@gorhom/bottom-sheet'
import { RADII, SPACING } from '@placard/core'
import X from 'lucide-react-native/icons/x'
import { type ReactElement, type ReactNode, useCallback, useRef } from 'react'
import { Modal, ScrollView, useWindowDimensions, View } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { CONTENT_COLUMN, MAX_FIXED_FONT_SCALE, SCRIM_COLOR } from '@/constants/theme'
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight'
import { createStyles } from '@/hooks/useTheme'

import { useConfirm } from './ConfirmDialog'
import { IconButton } from './IconButton'
import { Row } from './Row'
import { Text } from './Text'

/** The drag handle, and the strip of the screen that stays visible above the sheet. */
const TOP_CLEARANCE = 48

const DISCARD_CONFIRMATION = {
  title: 'Discard your changes?',
  message: 'What you entered here isn’t saved yet.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true
}

type SheetProps = {
  title: string
  subtitle?: string
  onClose: () => void
  /** While true, a drag or a press on the backdrop does nothing, and the Close button and Android's back ask first. */
  hasUnsavedInput?: boolean
  /** Stays below the scrolling content. */
  footer?: ReactNode
  children: ReactNode
}

/** A modal bottom sheet, open while it is mounted. It is as high as its content, and stays above the keyboard. */
export function Sheet({ title, subtitle, onClose, hasUnsavedInput, footer, children }: SheetProps): ReactElement {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const sheetRef = useRef<BottomSheet>(null)
  const maxHeight = useWindowDimensions().height - insets.top - TOP_CLEARANCE
  const keyboardHeight = useKeyboardHeight()
  const { confirm, confirmDialog } = useConfirm()

  async function confirmAndClose(): Promise<void> {
    if (!hasUnsavedInput || (await confirm(DISCARD_CONFIRMATION))) sheetRef.current?.close()
  }
  const closeSheet = () => void confirmAndClose()

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...props}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel=""
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={1}
        pressBehavior={hasUnsavedInput ? 'none' : 'close'}
        style={[props.style, { backgroundColor: SCRIM_COLOR }]}
      />
    ),
    [hasUnsavedInput]
  )

  return (
    <Modal aria-label={title} transparent statusBarTranslucent navigationBarTranslucent onRequestClose={closeSheet}>
      <GestureHandlerRootView style={styles.fill}>
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          backdropComponent={renderBackdrop}
          backgroundComponent={null}
          handleComponent={SheetHandle}
          enableContentPanningGesture={false}
          enableOverDrag={false}
          overDragResistanceFactor={0}
          enablePanDownToClose={!hasUnsavedInput}
          onClose={onClose}
        >
          <BottomSheetView>
            <View
              onAccessibilityEscape={closeSheet}
              style={[styles.body, { maxHeight, paddingBottom: Math.max(insets.bottom, keyboardHeight) }]}
            >
              <Row style={styles.header}>
                <View style={styles.fill}>
                  <Text role="heading" variant="heading" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
                    {title}
                  </Text>
                  {subtitle ? (
                    <Text
                      variant="secondary"
                      color="textSecondary"
                      numberOfLines={3}
                      maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
                    >
                      {subtitle}
                    </Text>
                  ) : null}
                </View>
                <IconButton icon={X} label="Close" onPress={closeSheet} />
              </Row>
              <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
                {children}
              </ScrollView>
              {footer ? <View style={[styles.content, styles.footer]}>{footer}</View> : null}
            </View>
          </BottomSheetView>
        </BottomSheet>
      </GestureHandlerRootView>
      {confirmDialog}
    </Modal>
  )
}

function SheetHandle(): ReactElement {
  const styles = useStyles()
  return (
    <View style={styles.handle}>
      <View style={styles.handleBar} />
    </View>
  )
}

const useStyles = createStyles(colors => ({
  fill: { flex: 1 },
  handle: {
    ...CONTENT_COLUMN,
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    marginBottom: -1,
    paddingBottom: SPACING.md,
    paddingTop: SPACING.sm
  },
  handleBar: { backgroundColor: colors.border, borderRadius: 2, height: 4, width: 36 },
  body: { ...CONTENT_COLUMN, backgroundColor: colors.surface },
  header: { paddingBottom: SPACING.md, paddingLeft: SPACING.lg, paddingRight: SPACING.xs },
  content: { gap: SPACING.md, paddingBottom: SPACING.md, paddingHorizontal: SPACING.lg },
  footer: { borderTopColor: colors.border, borderTopWidth: 1, paddingTop: SPACING.md }
}))
