import { Readable } from 'node:stream'
import { getCalendarDate } from '@placard/core'
import type { Agency } from '../../database/schema'
import type { Dependencies } from '../../dependencies'
import { ApiError } from '../../errors'
import { readCersInspections, readInspections } from './readInspections'
import { serializeCers } from './serializeCers'
import { serializeCsv } from './serializeCsv'
import { serializeLives } from './serializeLives'

export const EXPORT_FORMATS = ['cers', 'lives', 'csv'] as const

export type ExportRequest = { format: (typeof EXPORT_FORMATS)[number]; from: string; to: string }

export type ExportFile = {
  fileName: string
  contentType: string
  content: string | Uint8Array<ArrayBuffer> | ReadableStream
}

export const REGULATOR_CODE_PATTERN = /^[1-9]\d{3}$/

export function findRegulatorCode({ cersRegulatorCode }: Agency): string | undefined {
  return cersRegulatorCode?.match(REGULATOR_CODE_PATTERN)?.[0]
}

export async function createExportFile(
  { clock, database }: Dependencies,
  agency: Agency,
  { format, from, to }: ExportRequest
): Promise<ExportFile> {
  const range = { agencyId: agency.id, from, to }
  const baseName = `${agency.slug}-${format}-${from}-to-${to}`

  switch (format) {
    case 'cers': {
      const regulatorCode = findRegulatorCode(agency)
      if (!regulatorCode) {
        throw new ApiError(
          'invalid_request',
          `Agency ${agency.slug} has no four-digit CERS regulator code. Set it in the back office, under Agency settings.`
        )
      }
      const content = await serializeCers(readCersInspections(database, range), {
        regulatorCode,
        exportedAt: clock.now()
      })
      return { fileName: `${baseName}.xml`, contentType: 'application/xml; charset=utf-8', content }
    }
    case 'lives': {
      const feedDate = getCalendarDate(clock.now(), agency.timeZone)
      const content = await serializeLives(readInspections(database, range), { agency, feedDate })
      return { fileName: `${baseName}.zip`, contentType: 'application/zip', content }
    }
    case 'csv': {
      // Streamed, because five years of a large county are about 150 MB.
      const parts = Readable.from(serializeCsv(readInspections(database, range)), { objectMode: false })
      const content = Readable.toWeb(parts) as ReadableStream
      return { fileName: `${baseName}.csv`, contentType: 'text/csv; charset=utf-8', content }
    }
  }
}
