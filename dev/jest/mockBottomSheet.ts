import { useImperativeHandle, type ReactNode, type Ref } from 'react'

type Props = { ref?: Ref<{ close: () => void }>; children?: ReactNode; onClose?: () => void }

/** The library's own mock never calls `onClose`. */
function MockBottomSheet({ ref, children, onClose }: Props): ReactNode {
  useImperativeHandle(ref, () => ({ close: () => onClose?.() }))

  return children
}

module.exports = { ...require('@gorhom/bottom-sheet/mock'), __esModule: true, default: MockBottomSheet }
