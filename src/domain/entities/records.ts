import type { InspectionStatus } from '@placard/core'

import type { components } from '@/types/api'

type Schemas = components['schemas']

export type Agency = Schemas['Agency']
export type Contact = Schemas['Contact']
export type InspectionState = Schemas['InspectionState']
export type InspectionType = Schemas['InspectionType']
export type Inspector = Schemas['Inspector']
export type LibraryItem = Schemas['LibraryItem']
export type Note = Schemas['Note']
export type Parcel = Schemas['Parcel']
export type PastInspection = Schemas['PastInspection']
export type PastViolation = Schemas['PastViolation']
export type Settings = Schemas['Settings']
export type Signature = Schemas['Signature']
export type Site = Schemas['Site']
export type SiteSummary = Schemas['SiteSummary']
export type SyncPage = Schemas['SyncPage']
export type User = Schemas['User']
export type Violation = Schemas['Violation']

export type Photo = Omit<Schemas['Photo'], 'remoteKey'>

/** `reassigned` means that a reassignment is in this phone's outbox. */
export type LocalInspectionStatus = InspectionStatus | 'reassigned'

export type Inspection = Omit<Schemas['Inspection'], 'status' | 'photos'> & {
  status: LocalInspectionStatus
  photos: Photo[]
}

/** Tells the user about a change that the server undid. It stays until dismissed. */
export type Message = { id: number; inspectionId: string; title: string; text: string; createdAt: string }
