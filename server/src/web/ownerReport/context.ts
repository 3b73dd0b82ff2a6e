import type { Report } from '../../modules/reports/findReport'

/** `report` is the only inspection that the request may reach, and `reportPath` the path that its URLs start with. */
export type ReportEnv = { Variables: { report: Report; reportPath: string } }
