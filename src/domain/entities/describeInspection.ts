import type { Inspection, Settings } from './records'

export function getTypeName({ inspectionTypes }: Settings, typeId: Inspection['typeId']): string {
  return inspectionTypes.find(type => type.id === typeId)?.name ?? 'Inspection'
}

export function getUserName({ inspectors, user }: Settings, userId: string): string {
  return [user, ...inspectors].find(candidate => candidate.id === userId)?.displayName ?? 'Former inspector'
}
