import type { FieldDefinition } from '@placard/core'

import type { components } from '@/types/api'

import type { LibraryItem } from './records'

export type ApiOutboxItem = components['schemas']['OutboxItem']

type ApiEdit<Kind extends ApiOutboxItem['kind']> = Pick<Extract<ApiOutboxItem, { kind: Kind }>, 'kind' | 'payload'>

export type EditPayload<Kind extends ApiOutboxItem['kind']> = Extract<ApiOutboxItem, { kind: Kind }>['payload']

export type PhotoUpload = {
  photoId: string
  takenAt: string
  caption: string | null
  lat: number | null
  lon: number | null
}

type StatusTransition =
  | ApiEdit<'start_inspection'>
  | ApiEdit<'complete_inspection'>
  | ApiEdit<'submit_inspection'>
  | (ApiEdit<'reassign_inspection'> & { toUserName: string })

/**
 * One change to an inspection. Only `kind` and `payload` are uploaded. The other properties copy what the phone needs
 * to apply and describe the edit, so that a later download cannot change either.
 */
export type Edit =
  | StatusTransition
  | ApiEdit<'create_inspection'>
  | ApiEdit<'save_note'>
  | ApiEdit<'delete_note'>
  | (ApiEdit<'save_violation'> & { libraryItem: LibraryItem })
  | (ApiEdit<'delete_violation'> & { violationTitle: string })
  | (ApiEdit<'set_field_value'> & { definition: FieldDefinition })
  | { kind: 'upload_photo'; payload: PhotoUpload }
  | ApiEdit<'set_photo_caption'>
  | ApiEdit<'set_photo_location'>
  | ApiEdit<'delete_photo'>
  | ApiEdit<'save_signature'>
  | ApiEdit<'delete_signature'>
  | (ApiEdit<'save_correction'> & { violationTitle: string })
  | (ApiEdit<'delete_correction'> & { violationTitle: string })

export type AuthoredEdit = { edit: Edit; authorId: string; createdAt: string }

export function isStatusTransition(edit: Edit): boolean {
  return ['start_inspection', 'complete_inspection', 'submit_inspection', 'reassign_inspection'].includes(edit.kind)
}
