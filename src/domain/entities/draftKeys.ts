/** The keys of the `drafts` table, which holds input that is not saved yet. */
export const DRAFT_KEYS = {
  /** Where the result of the open camera or gallery belongs. */
  photoTarget: 'photo_target',
  newNote: (inspectionId: string): string => `new_note/${inspectionId}`,
  note: (noteId: string): string => `note/${noteId}`,
  caption: (photoId: string): string => `caption/${photoId}`,
  fields: (inspectionId: string): string => `fields/${inspectionId}`,
  signature: (inspectionId: string): string => `signature/${inspectionId}`,
  violation: (inspectionId: string, libraryItemId: string): string => `violation/${inspectionId}/${libraryItemId}`
}

export type NoteDraft = { noteId: string; text: string }
