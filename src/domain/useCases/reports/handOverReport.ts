import { renderReport } from '@placard/core'
import kebabCase from 'lodash/kebabCase'

import type { InspectionDetail } from '@/database/queries/inspectionDetail'
import type { ImageCompressor } from '@/domain/ports/ImageCompressor'
import type { Printer } from '@/domain/ports/Printer'
import type { Sharing } from '@/domain/ports/Sharing'

import type { UserDependencies } from '../dependencies'
import { buildReport } from './buildReport'

const MAX_FILE_NAME_LENGTH = 80

type Dependencies = Pick<UserDependencies, 'fileStore'> & {
  imageCompressor: ImageCompressor
  printer: Printer
  sharing: Sharing
}

/** Prints the report, or shares it as a PDF, without a connection. It omits photos that are only on the server. */
export async function handOverReport(
  { fileStore, imageCompressor, printer, sharing }: Dependencies,
  { detail, method }: { detail: InspectionDetail; method: 'print' | 'share' }
): Promise<void> {
  const { photos, violations } = detail.inspection
  const urlsByPhotoId = new Map<string, string>()
  for (const { id, localUri } of photos) {
    if (localUri && violations.some(violation => violation.photoIds.includes(id))) {
      urlsByPhotoId.set(id, await imageCompressor.createPrintDataUri(fileStore.getUri(localUri)))
    }
  }

  const report = buildReport(detail, urlsByPhotoId)
  const html = renderReport(report)
  if (method === 'print') return printer.printHtml(html)

  const fileName = kebabCase(`inspection ${report.date} ${report.site.name}`).slice(0, MAX_FILE_NAME_LENGTH)
  await sharing.sharePdf(await printer.createPdf(html, `${fileName}.pdf`), 'Share inspection report')
}
