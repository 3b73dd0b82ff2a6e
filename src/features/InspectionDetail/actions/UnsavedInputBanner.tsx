import PencilLine from 'lucide-react-native/icons/pencil-line'
import type { ReactElement } from 'react'

import { Banner } from '@/components/Banner'
import type { Database } from '@/database/Database'
import { getDraftsByKey } from '@/database/queries/drafts'
import { listDraftedLibraryItems } from '@/database/queries/violationDrafts'
import { DRAFT_KEYS } from '@/domain/entities/draftKeys'
import type { Inspection } from '@/domain/entities/records'
import { useLocalQuery } from '@/hooks/useLocalQuery'
import { formatTime } from '@/utils/format'

/** Names the drafts that a submission or a reassignment would leave behind. */
export function UnsavedInputBanner({ inspection }: { inspection: Inspection }): ReactElement | null {
  const { data: names = [] } = useLocalQuery(['unsavedInputNames', inspection.id], database =>
    listUnsavedInputNames(database, inspection)
  )
  if (names.length === 0) return null

  return (
    <Banner variant="card" tone="warning" icon={PencilLine} title="Not saved, so left out" message={names.join('\n')} />
  )
}

async function listUnsavedInputNames(database: Database, { id, notes, photos }: Inspection): Promise<string[]> {
  const draftsByKey = await getDraftsByKey(database)
  const libraryItems = await listDraftedLibraryItems(database, id)
  const hasChanges = (key: string, savedText: string) => draftsByKey.has(key) && draftsByKey.get(key) !== savedText

  return [
    ...(draftsByKey.has(DRAFT_KEYS.newNote(id)) ? ['The note you started'] : []),
    ...notes
      .filter(note => hasChanges(DRAFT_KEYS.note(note.id), note.text))
      .map(note => `Your changes to the note from ${formatTime(note.createdAt)}`),
    ...photos
      .filter(photo => hasChanges(DRAFT_KEYS.caption(photo.id), photo.caption ?? ''))
      .map(photo => `Your caption for the photo from ${formatTime(photo.takenAt)}`),
    ...libraryItems.map(({ code }) => `Your changes to ${code}`)
  ]
}
