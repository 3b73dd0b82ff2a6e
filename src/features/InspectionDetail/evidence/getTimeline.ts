import dayjs from 'dayjs'
import orderBy from 'lodash/orderBy'

import type { LocalInspection, LocalNote, LocalPhoto } from '@/database/queries/inspectionDetail'
import { formatDateWithWeekday } from '@/utils/format'

type TimelineEntry = { id: string; instant: string } & (
  { kind: 'note'; note: LocalNote } | { kind: 'photo'; photo: LocalPhoto }
)

/** `dayLabel` is set on the first entry of each day. */
export type TimelineItem = TimelineEntry & { dayLabel: string | null }

/** Merges notes and photos, newest first. */
export function getTimeline({ notes, photos }: Pick<LocalInspection, 'notes' | 'photos'>, now: Date): TimelineItem[] {
  const entries = orderBy<TimelineEntry>(
    [
      ...notes.map(note => ({ kind: 'note' as const, id: note.id, instant: note.createdAt, note })),
      ...photos.map(photo => ({ kind: 'photo' as const, id: photo.id, instant: photo.takenAt, photo }))
    ],
    entry => Date.parse(entry.instant),
    'desc'
  )

  return entries.map((entry, index) => {
    const day = dayjs(entry.instant)
    const previousEntry = entries[index - 1]
    if (previousEntry && day.isSame(previousEntry.instant, 'day')) return { ...entry, dayLabel: null }

    return { ...entry, dayLabel: day.isSame(now, 'day') ? 'Today' : formatDateWithWeekday(entry.instant) }
  })
}
