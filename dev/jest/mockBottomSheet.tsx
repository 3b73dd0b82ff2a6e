import { useImperativeHandle, useState, type ReactNode, type Ref } from 'react'

type ModalProps = {
  ref?: Ref<{ present: () => void; dismiss: () => void; close: () => void }>
  children?: ReactNode
  onDismiss?: () => void
}

/** The library's own mock always renders its content. This one renders it only between `present` and `dismiss`. */
function MockBottomSheetModal({ ref, children, onDismiss }: ModalProps): ReactNode {
  const [isPresented, setIsPresented] = useState(false)

  function dismiss(): void {
    setIsPresented(false)
    if (isPresented) onDismiss?.()
  }

  useImperativeHandle(ref, () => ({ present: () => setIsPresented(true), dismiss, close: dismiss }))

  return isPresented ? children : null
}

module.exports = { __esModule: true, ...require('@gorhom/bottom-sheet/mock'), BottomSheetModal: MockBottomSheetModal }
