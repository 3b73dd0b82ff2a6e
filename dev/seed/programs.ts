import type { CersProgramElement, InspectionTypeIcon } from '@placard/core'

export type Program = 'hazardousWaste' | 'undergroundTank' | 'retailFood' | 'publicPool'

type ProgramDetails = {
  inspectionTypeName: string
  icon: InspectionTypeIcon
  cersProgramElement: CersProgramElement | null
  intervalMonths: number
}

export const PROGRAMS: Record<Program, ProgramDetails> = {
  hazardousWaste: {
    inspectionTypeName: 'Hazardous waste',
    icon: 'chemical',
    cersProgramElement: 'e',
    intervalMonths: 6
  },
  undergroundTank: {
    inspectionTypeName: 'Underground tank',
    icon: 'tank',
    cersProgramElement: 'c',
    intervalMonths: 12
  },
  retailFood: { inspectionTypeName: 'Retail food', icon: 'food', cersProgramElement: null, intervalMonths: 4 },
  publicPool: { inspectionTypeName: 'Public pool', icon: 'pool', cersProgramElement: null, intervalMonths: 6 }
}
