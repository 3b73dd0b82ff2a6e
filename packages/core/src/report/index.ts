export * from './inspectionReport'
export * from './renderReport'
export * from './sortViolations'
export * from './summarizeViolations'
