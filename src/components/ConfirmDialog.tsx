import { RADII, SPACING } from '@placard/core'
import { type ReactElement, type ReactNode, useCallback, useState } from 'react'
import { Modal, ScrollView, View } from 'react-native'

import { FLOATING_SHADOW, SCRIM_COLOR } from '@/constants/theme'
import { createStyles } from '@/hooks/useTheme'

import { Button } from './Button'
import { Row } from './Row'
import { Text } from './Text'

type ConfirmOptions = {
  title: string
  /** For a destructive action, names what is lost. */
  message: string
  confirmLabel: string
  cancelLabel?: string
  isDestructive?: boolean
}

type ConfirmDialogProps = ConfirmOptions & { onConfirm: () => void; onCancel: () => void; children?: ReactNode }

/** Open while it is mounted. Above a `Sheet`, render it inside the sheet: iOS presents one modal per parent. */
function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onConfirm,
  onCancel,
  children
}: ConfirmDialogProps): ReactElement {
  const styles = useStyles()
  return (
    <Modal aria-label={title} transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onCancel}>
      <View style={styles.scrim}>
        <View onAccessibilityEscape={onCancel} style={styles.dialog}>
          <ScrollView contentContainerStyle={styles.texts}>
            <Text role="heading" variant="heading">
              {title}
            </Text>
            <Text color="textSecondary">{message}</Text>
            {children}
          </ScrollView>
          <Row isWrapping>
            <Button label={cancelLabel} variant="secondary" isExpanded onPress={onCancel} />
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              isExpanded
              onPress={onConfirm}
            />
          </Row>
        </View>
      </View>
    </Modal>
  )
}

/** `confirm` resolves to the user's answer. The caller renders `confirmDialog`. */
export function useConfirm(): { confirm: (options: ConfirmOptions) => Promise<boolean>; confirmDialog: ReactNode } {
  const [request, setRequest] = useState<{ options: ConfirmOptions; resolve: (isConfirmed: boolean) => void }>()
  const confirm = useCallback(
    (options: ConfirmOptions) => new Promise<boolean>(resolve => setRequest({ options, resolve })),
    []
  )

  function resolveRequest(isConfirmed: boolean) {
    setRequest(undefined)
    request?.resolve(isConfirmed)
  }

  const confirmDialog = request ? (
    <ConfirmDialog {...request.options} onConfirm={() => resolveRequest(true)} onCancel={() => resolveRequest(false)} />
  ) : null
  return { confirm, confirmDialog }
}

const useStyles = createStyles(colors => ({
  scrim: {
    alignItems: 'center',
    backgroundColor: SCRIM_COLOR,
    flex: 1,
    justifyContent: 'center',
    padding: SPACING.xl
  },
  dialog: {
    ...FLOATING_SHADOW,
    backgroundColor: colors.surface,
    borderRadius: RADII.sheet,
    gap: SPACING.xl,
    maxHeight: '85%',
    maxWidth: 420,
    padding: 20,
    width: '100%'
  },
  texts: { gap: SPACING.sm }
}))
