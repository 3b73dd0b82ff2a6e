import { html } from 'hono/html'
import { convertToCers } from './convertToCers'
import type { InspectionBatches } from './exportRecords'

const CME_NAMESPACE = 'http://cersservices.calepa.ca.gov/Schemas/RegulatorCMESubmit/1/05/'
const APPROVED_DATA_STATUS = '2'

/** XML 1.0 has no way to write these characters, escaped or not. */
const NON_XML_CHARACTERS = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu

function serializeElements(textsByName: Record<string, string | null>): string {
  return Object.entries(textsByName)
    .map(([name, text]) => text && html`<${name}>${text.replaceAll(NON_XML_CHARACTERS, ' ')}</${name}>`)
    .join('')
}

/** The schema forbids an empty collection element. */
function serializeCollection(name: string, records: string[]): string {
  return records.length === 0 ? '' : `  <${name}>\n${records.join('')}  </${name}>\n`
}

/** Returns a `CMESubmittals` document, version 1.05, without the records for which `convertToCers` reports an omission. */
export async function serializeCers(
  batches: InspectionBatches,
  { regulatorCode, exportedAt }: { regulatorCode: string; exportedAt: Date }
): Promise<string> {
  const header = serializeElements({
    RegulatorCode: regulatorCode,
    RegulatorActionDateTime: exportedAt.toISOString(),
    CMEDataStatus: APPROVED_DATA_STATUS
  })
  const serializeRecord = (name: string, record: Record<string, string | null>) =>
    `    <${name}><${name}Header>${header}</${name}Header>${serializeElements(record)}</${name}>\n`

  const inspections: string[] = []
  const violations: string[] = []
  for await (const batch of batches) {
    for (const records of batch.map(convertToCers)) {
      inspections.push(...records.inspections.map(record => serializeRecord('Inspection', record)))
      violations.push(...records.violations.map(record => serializeRecord('Violation', record)))
    }
  }

  return [
    '<?xml version="1.0" encoding="UTF-8"?>\n',
    `<cers:CMESubmittals xmlns:cers="${CME_NAMESPACE}">\n`,
    serializeCollection('Inspections', inspections),
    serializeCollection('Violations', violations),
    '</cers:CMESubmittals>\n'
  ].join('')
}
