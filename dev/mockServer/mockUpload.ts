import {
  canReassign,
  computeScore,
  findCompletionProblems,
  getNextStatus,
  hasReachedStatus,
  type InspectionStatus
} from '@placard/core'
import pick from 'lodash/pick'

import { applyEdit } from '@/domain/entities/applyEdit'
import type { ApiOutboxItem, Edit, PhotoUpload } from '@/domain/entities/edits'
import type { Inspection, User } from '@/domain/entities/records'
import type { components } from '@/types/api'

import { buildInspection } from '../fakes/recordFactories'
import { serializeInspection } from './mockDownload'
import { MockError } from './mockError'
import type { MockRecords } from './mockRecords'

type ErrorCode = components['schemas']['ApiError']['code']

export type MockItem =
  ApiOutboxItem | { id: string; inspectionId: string; baseVersion: number; kind: 'upload_photo'; payload: PhotoUpload }

export type MockSender = { records: MockRecords; user: User; isRefusing: boolean }

const TARGET_STATUSES: Partial<Record<MockItem['kind'], InspectionStatus>> = {
  start_inspection: 'in_progress',
  complete_inspection: 'completed',
  submit_inspection: 'submitted'
}

function findRecord<Item extends { id: string }>(items: Item[], id: string): Item {
  const record = items.find(item => item.id === id)
  if (!record) throw new MockError(422, 'unknown_reference')
  return record
}

/** Adds what `applyEdit` needs beside the payload. Titles and names serve only the Sync Queue, so they stay empty. */
function convertToEdit(records: MockRecords, item: MockItem): Edit {
  switch (item.kind) {
    case 'save_violation':
      return { ...item, libraryItem: findRecord(records.libraryItems, item.payload.libraryItemId) }
    case 'set_field_value':
      return { ...item, definition: findRecord(records.fieldDefinitions, item.payload.defId) }
    case 'reassign_inspection':
      return { ...item, toUserName: '' }
    case 'delete_violation':
    case 'save_correction':
    case 'delete_correction':
      return { ...item, violationTitle: '' }
    default:
      return item
  }
}

function findRefusal(
  { records, user, isRefusing }: MockSender,
  inspection: Inspection,
  item: MockItem
): ErrorCode | undefined {
  const { status } = serializeInspection(inspection)
  if (isRefusing) return 'inspection_cancelled'
  if (!('assignmentId' in item.payload)) return status === 'submitted' ? 'inspection_submitted' : undefined

  const mayChangeStatus =
    inspection.assignedUserId === user.id || (item.kind === 'reassign_inspection' && user.role === 'supervisor')
  if (!mayChangeStatus || item.payload.assignmentId !== inspection.assignmentId) return 'assignment_changed'
  if (item.kind === 'reassign_inspection') {
    if (!canReassign(status)) return 'invalid_transition'
    return records.users.some(target => target.id === item.payload.toUserId && target.active)
      ? undefined
      : 'invalid_assignee'
  }

  const targetStatus = TARGET_STATUSES[item.kind]
  if (!targetStatus || hasReachedStatus(status, targetStatus)) return undefined
  if (getNextStatus(status) !== targetStatus) return 'invalid_transition'

  const fields = {
    inspectionId: inspection.id,
    siteId: inspection.siteId,
    inspectionTypeId: inspection.typeId,
    definitions: records.fieldDefinitions,
    values: inspection.fieldValues,
    violations: inspection.violations
  }
  if (targetStatus !== 'in_progress' && findCompletionProblems(fields).length > 0) return 'inspection_incomplete'
  return item.kind === 'submit_inspection' && computeScore(fields) !== item.payload.score ? 'score_mismatch' : undefined
}

function editInspection(sender: MockSender, item: MockItem): Inspection {
  const { records, user } = sender
  const inspection = records.inspections.get(item.inspectionId)
  if (!inspection && item.kind === 'create_inspection')
    return buildInspection({ ...item.payload, id: item.inspectionId, assignedUserId: user.id })

  const isInvolved =
    inspection?.assignedUserId === user.id ||
    inspection?.assignments.some(assignment => assignment.fromUserId === user.id)
  const isSupervisorReassignment = user.role === 'supervisor' && item.kind === 'reassign_inspection'
  if (!inspection || !(isInvolved || isSupervisorReassignment)) throw new MockError(403, 'forbidden')

  const state = pick(
    serializeInspection(inspection),
    'status',
    'assignedUserId',
    'assignmentId',
    'startedAt',
    'completedAt',
    'version'
  )
  if (inspection.version > item.baseVersion) throw new MockError(409, 'version_conflict', state)
  const refusal = findRefusal(sender, inspection, item)
  if (refusal) throw new MockError(422, refusal, state)

  const createdAt = new Date().toISOString()
  const version = item.kind === 'upload_photo' ? inspection.version : inspection.version + 1
  if (item.kind !== 'reassign_inspection') {
    return { ...applyEdit(inspection, { edit: convertToEdit(records, item), authorId: user.id, createdAt }), version }
  }
  const { toUserId, reason } = item.payload
  const assignment = {
    id: item.id,
    inspectionId: inspection.id,
    fromUserId: inspection.assignedUserId,
    toUserId,
    reason,
    source: 'manual' as const,
    createdAt
  }
  return {
    ...inspection,
    version,
    assignedUserId: toUserId,
    assignmentId: item.id,
    assignments: [...inspection.assignments, assignment]
  }
}

/** Applies `item` once and returns the inspection's version after it. */
export function applyMockItem(sender: MockSender, item: MockItem): number {
  const { appliedVersions, inspections } = sender.records
  const appliedVersion = appliedVersions.get(item.id)
  if (appliedVersion !== undefined) return appliedVersion

  const inspection = editInspection(sender, item)
  inspections.set(inspection.id, inspection)
  appliedVersions.set(item.id, inspection.version)
  return inspection.version
}

export function applyMockBatch(
  sender: MockSender,
  items: ApiOutboxItem[]
): components['schemas']['OutboxBatchEntry'][] {
  const outcomesByInspectionId = new Map<string, 'applied' | 'failed'>()
  return items.map(item => {
    const previousOutcome = outcomesByInspectionId.get(item.inspectionId)
    if (previousOutcome === 'failed') return { id: item.id, outcome: 'skipped' }
    try {
      const version = applyMockItem(sender, previousOutcome ? { ...item, baseVersion: Infinity } : item)
      outcomesByInspectionId.set(item.inspectionId, 'applied')
      return { id: item.id, outcome: 'applied', version }
    } catch (error) {
      if (!(error instanceof MockError)) throw error
      outcomesByInspectionId.set(item.inspectionId, 'failed')
      return { id: item.id, outcome: 'failed', status: error.status, error: error.body }
    }
  })
}
