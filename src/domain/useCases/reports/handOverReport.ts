import { renderReport } from '@placard/core'
import kebabCase from 'lodash/kebabCase'

import type { InspectionDetail } from '@/database/queries/inspectionDetail'
import { AppError } from '@/domain/entities/errors'
import type { Photo } from '@/domain/entities/records'
import { getPhotoPath } from '@/domain/entities/userFiles'
import type { ImageCompressor } from '@/domain/ports/ImageCompressor'
import type { Printer } from '@/domain/ports/Printer'
import type { Sharing } from '@/domain/ports/Sharing'

import type { UserDependencies } from '../dependencies'
import { downloadPhotoFile } from '../photos/downloadPhotoFile'
import { buildReport } from './buildReport'

const MAX_FILE_NAME_LENGTH = 80

type Dependencies = UserDependencies & { imageCompressor: ImageCompressor; printer: Printer; sharing: Sharing }

/** Prints the report, or shares it as a PDF. It needs no connection: the report marks each photo that the phone lacks. */
export async function handOverReport(
  dependencies: Dependencies,
  { detail, method }: { detail: InspectionDetail; method: 'print' | 'share' }
): Promise<void> {
  const { userId, fileStore, imageCompressor, network, printer, sharing } = dependencies
  const { photos, violations } = detail.inspection
  const linkedPhotos = photos.filter(({ id }) => violations.some(violation => violation.photoIds.includes(id)))
  if (await network.isOnline()) await downloadMissingPhotos(dependencies, linkedPhotos)

  const urlsByPhotoId = new Map<string, string>()
  for (const { id } of linkedPhotos) {
    const path = getPhotoPath(userId, id)
    if (await fileStore.exists(path))
      urlsByPhotoId.set(id, await imageCompressor.createPrintDataUri(fileStore.getUri(path)))
  }

  const report = buildReport(detail, urlsByPhotoId)
  const html = renderReport(report)
  if (method === 'print') return printer.printHtml(html)

  const fileName = kebabCase(`inspection ${report.date} ${report.site.name}`).slice(0, MAX_FILE_NAME_LENGTH)
  await sharing.sharePdf(await printer.createPdf(html, `${fileName}.pdf`), 'Share inspection report')
}

/** Stops at the first failure, so that a weak signal delays the report by one timeout at most. */
async function downloadMissingPhotos(dependencies: Dependencies, photos: Photo[]): Promise<void> {
  try {
    for (const { id: photoId, inspectionId } of photos) {
      const isOnPhone = await dependencies.fileStore.exists(getPhotoPath(dependencies.userId, photoId))
      if (!isOnPhone) await downloadPhotoFile(dependencies, { inspectionId, photoId })
    }
  } catch (error) {
    if (!(error instanceof AppError)) throw error
  }
}
