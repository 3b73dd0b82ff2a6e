import type { InspectionTypeIcon } from '@placard/core'
import { ClipboardCheck, Droplets, FlaskConical, Fuel, House, Trash, Utensils, WavesLadder } from 'lucide-static'

export const TYPE_ICONS: Record<InspectionTypeIcon, { label: string; svg: string }> = {
  general: { label: 'General', svg: ClipboardCheck },
  chemical: { label: 'Chemicals', svg: FlaskConical },
  tank: { label: 'Tanks', svg: Fuel },
  food: { label: 'Food', svg: Utensils },
  pool: { label: 'Pools', svg: WavesLadder },
  water: { label: 'Water', svg: Droplets },
  waste: { label: 'Waste', svg: Trash },
  housing: { label: 'Housing', svg: House }
}
