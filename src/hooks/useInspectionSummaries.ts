import type { UseQueryResult } from '@tanstack/react-query'
import { useIsFocused } from 'expo-router'

import { type InspectionSummary, listInspectionSummaries } from '@/database/queries/inspectionSummaries'

import { useLocalQuery } from './useLocalQuery'

/** Every inspection on the phone. A covered screen does not read them again, so their count never slows an edit. */
export function useInspectionSummaries(): UseQueryResult<InspectionSummary[]> {
  const isFocused = useIsFocused()
  return useLocalQuery(['inspectionSummaries'], database => listInspectionSummaries(database), { enabled: isFocused })
}
