import { getDraft } from '@/database/queries/drafts'
import { listDraftedLibraryItems } from '@/database/queries/violationDrafts'
import { DRAFT_KEYS } from '@/domain/entities/draftKeys'
import { useLocalQuery } from '@/hooks/useLocalQuery'

/** Names the drafts that a submission would leave behind. */
export function useUnsavedInputNames(inspectionId: string): string[] {
  const { data: names = [] } = useLocalQuery(['unsavedInputNames', inspectionId], async database => {
    const noteDraft = await getDraft(database, DRAFT_KEYS.newNote(inspectionId))
    const libraryItems = await listDraftedLibraryItems(database, inspectionId)

    return [
      ...(noteDraft ? ['The note you started'] : []),
      ...libraryItems.map(({ code }) => `Your changes to ${code}`)
    ]
  })

  return names
}
