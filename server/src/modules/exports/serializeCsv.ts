import { INSPECTION_PURPOSE_LABELS, SEVERITY_LABELS, VIOLATION_STATUS_LABELS } from '@placard/core'
import { serializeCsvHeader, serializeCsvRows, type CsvColumns } from './csvColumns'
import type { ExportInspection, ExportViolation, InspectionBatches } from './exportRecords'

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF'

type Row = { inspection: ExportInspection; violation?: ExportViolation }

const COLUMNS: CsvColumns<Row> = {
  inspection_id: ({ inspection }) => inspection.id,
  date: ({ inspection }) => inspection.inspectedOn,
  type: ({ inspection }) => inspection.typeName,
  purpose: ({ inspection }) => INSPECTION_PURPOSE_LABELS[inspection.purpose],
  inspector: ({ inspection }) => inspection.inspectorName,
  score: ({ inspection }) => inspection.score,
  facility_id: ({ inspection }) => inspection.site.facilityId,
  cers_id: ({ inspection }) => inspection.site.cersId,
  site: ({ inspection }) => inspection.site.name,
  business_name: ({ inspection }) => inspection.site.businessName,
  address: ({ inspection }) => inspection.site.address,
  city: ({ inspection }) => inspection.site.city,
  violation_code: ({ violation }) => violation?.code,
  violation: ({ violation }) => violation?.title,
  severity: ({ violation }) => violation && SEVERITY_LABELS[violation.severity],
  status: ({ violation }) => violation && VIOLATION_STATUS_LABELS[violation.status],
  points: ({ violation }) => violation?.points,
  repeat: ({ violation }) => violation && (violation.isRepeat ? 'Yes' : 'No'),
  comment: ({ violation }) => violation?.comment,
  corrective_action: ({ violation }) => violation?.correctiveAction,
  correct_by: ({ violation }) => violation?.correctBy,
  corrected_on: ({ violation }) => violation?.correctedOn
}

function getRows(inspection: ExportInspection): Row[] {
  if (inspection.violations.length === 0) return [{ inspection }]
  return inspection.violations.map(violation => ({ inspection, violation }))
}

/** Yields the file in parts, with one row for each violation and one for each inspection without violations. */
export async function* serializeCsv(batches: InspectionBatches): AsyncGenerator<string> {
  yield BYTE_ORDER_MARK + serializeCsvHeader(COLUMNS)
  for await (const batch of batches) yield serializeCsvRows(COLUMNS, batch.flatMap(getRows))
}
