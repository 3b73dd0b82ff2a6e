import type { LucideIcon } from 'lucide-react-native'
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right'
import CalendarPlus from 'lucide-react-native/icons/calendar-plus'
import Check from 'lucide-react-native/icons/check'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Image from 'lucide-react-native/icons/image'
import MapPin from 'lucide-react-native/icons/map-pin'
import Play from 'lucide-react-native/icons/play'
import Send from 'lucide-react-native/icons/send'
import Signature from 'lucide-react-native/icons/signature'
import StickyNote from 'lucide-react-native/icons/sticky-note'
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input'
import Trash from 'lucide-react-native/icons/trash'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import Undo from 'lucide-react-native/icons/undo'

import type { QueueEntry } from '@/database/queries/queueEntries'
import { formatTimestamp } from '@/utils/format'

export const ENTRY_ICONS: Record<QueueEntry['kind'], LucideIcon> = {
  create_inspection: CalendarPlus,
  start_inspection: Play,
  complete_inspection: Check,
  submit_inspection: Send,
  reassign_inspection: ArrowLeftRight,
  save_note: StickyNote,
  delete_note: Trash,
  save_violation: TriangleAlert,
  delete_violation: Trash,
  set_field_value: TextCursorInput,
  upload_photo: Image,
  set_photo_caption: Image,
  set_photo_location: MapPin,
  delete_photo: Trash,
  save_signature: Signature,
  delete_signature: Trash,
  save_correction: CircleCheck,
  delete_correction: Undo
}

/** Says why the entry is held up and when it goes next. Null when nothing has failed. */
export function describeDelay(entry: QueueEntry, now: Date): string | null {
  const { errorMessage, nextAttemptAt, isBlocked } = entry
  if (!errorMessage) return isBlocked ? 'Waiting for an earlier change to this inspection.' : null

  const isBackingOff = nextAttemptAt !== null && new Date(nextAttemptAt) > now
  return isBackingOff ? `${errorMessage} Next try at ${formatTimestamp(nextAttemptAt, now)}.` : errorMessage
}
