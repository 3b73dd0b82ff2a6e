import { File, Paths } from 'expo-file-system'
import { printAsync, printToFileAsync } from 'expo-print'

import type { Printer } from '@/domain/ports/Printer'

import { hasErrorCode } from './errorCodes'

/** In points. Only iOS reads this option; Android takes its margins from the document's `@page` rule. */
const MARGINS = { top: 36, right: 36, bottom: 36, left: 36 }

const RESERVED_FILE_NAME_CHARACTERS = /[\\/:*?"<>|]/g

export const printer: Printer = {
  printHtml: async html => {
    try {
      await printAsync({ html, margins: MARGINS })
    } catch (error) {
      // iOS rejects when the user closes the print dialog.
      if (!hasErrorCode(error, 'ERR_PRINT_INCOMPLETE')) throw error
    }
  },
  createPdf: async (html, fileName) => {
    const { uri } = await printToFileAsync({ html, margins: MARGINS })
    // The share sheet shows the file's name, and expo-print generates a random one.
    const namedFile = new File(Paths.cache, fileName.replace(RESERVED_FILE_NAME_CHARACTERS, '-'))
    await new File(uri).move(namedFile, { overwrite: true })

    return namedFile.uri
  }
}
