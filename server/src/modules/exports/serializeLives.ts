import { isCitedViolation, type InspectionPurpose } from '@placard/core'
import { strToU8, zipSync } from 'fflate'
import { serializeCsvHeader, serializeCsvRows, type CsvColumns } from './csvColumns'
import type { ExportAgency, ExportInspection, ExportSite, ExportViolation, InspectionBatches } from './exportRecords'

const LIVES_VERSION = '1.0'
const LIVES_TYPES: Record<InspectionPurpose, string> = {
  routine: 'routine',
  follow_up: 'followup',
  complaint: 'complaint'
}

export type LivesFeed = { agency: ExportAgency; feedDate: string }

function formatLivesDate(calendarDate: string): string {
  return calendarDate.replaceAll('-', '')
}

// The feed is public, so it has no comments, and `phone_number` stays empty: the only number on file is the owner's.
const BUSINESS_COLUMNS: CsvColumns<ExportSite> = {
  business_id: site => site.id,
  name: site => site.name,
  address: site => site.address,
  city: site => site.city,
  state: site => site.state,
  postal_code: site => site.postalCode,
  latitude: site => site.lat,
  longitude: site => site.lon,
  phone_number: () => null
}

const INSPECTION_COLUMNS: CsvColumns<ExportInspection> = {
  business_id: inspection => inspection.site.id,
  score: inspection => inspection.score,
  date: inspection => formatLivesDate(inspection.inspectedOn),
  description: inspection => inspection.typeName,
  type: inspection => LIVES_TYPES[inspection.purpose]
}

const VIOLATION_COLUMNS: CsvColumns<{ inspection: ExportInspection; violation: ExportViolation }> = {
  business_id: ({ inspection }) => inspection.site.id,
  date: ({ inspection }) => formatLivesDate(inspection.inspectedOn),
  code: ({ violation }) => violation.code,
  description: ({ violation }) => violation.title
}

const FEED_COLUMNS: CsvColumns<LivesFeed> = {
  feed_date: feed => formatLivesDate(feed.feedDate),
  feed_version: () => LIVES_VERSION,
  municipality_name: feed => feed.agency.name,
  municipality_url: feed => feed.agency.websiteUrl,
  contact_email: feed => feed.agency.contactEmail
}

function createCsvFile<Row>(columns: CsvColumns<Row>, serializedRows: string): Uint8Array {
  return strToU8(serializeCsvHeader(columns) + serializedRows)
}

/** Returns the ZIP archive of a LIVES feed. */
export async function serializeLives(batches: InspectionBatches, feed: LivesFeed): Promise<Uint8Array<ArrayBuffer>> {
  const sitesById = new Map<string, ExportSite>()
  let inspectionRows = ''
  let violationRows = ''
  for await (const batch of batches) {
    for (const { site } of batch) sitesById.set(site.id, site)
    const citations = batch.flatMap(inspection =>
      inspection.violations.filter(isCitedViolation).map(violation => ({ inspection, violation }))
    )
    inspectionRows += serializeCsvRows(INSPECTION_COLUMNS, batch)
    violationRows += serializeCsvRows(VIOLATION_COLUMNS, citations)
  }

  return zipSync({
    'businesses.csv': createCsvFile(BUSINESS_COLUMNS, serializeCsvRows(BUSINESS_COLUMNS, [...sitesById.values()])),
    'inspections.csv': createCsvFile(INSPECTION_COLUMNS, inspectionRows),
    'violations.csv': createCsvFile(VIOLATION_COLUMNS, violationRows),
    'feed_info.csv': createCsvFile(FEED_COLUMNS, serializeCsvRows(FEED_COLUMNS, [feed]))
  })
}
