import { printer } from '../printer'
import { mockDisk, resetMockDisk } from './mockFileSystem'

jest.mock('expo-file-system', () => require('./mockFileSystem'))
jest.mock('expo-print', () => ({
  printAsync: jest.fn(),
  printToFileAsync: async () => ({ uri: 'file:///cache/1.pdf' })
}))

const { printAsync } = jest.requireMock('expo-print')

describe('printer.printHtml', () => {
  test('resolves when the user closes the iOS print dialog', async () => {
    printAsync.mockRejectedValue(Object.assign(new Error('Incomplete'), { code: 'ERR_PRINT_INCOMPLETE' }))

    await expect(printer.printHtml('<p>Report</p>')).resolves.toBeUndefined()
  })

  test('rejects when printing fails', async () => {
    printAsync.mockRejectedValue(Object.assign(new Error('Job failed'), { code: 'ERR_PRINTING_JOB_FAILED' }))

    await expect(printer.printHtml('<p>Report</p>')).rejects.toThrow('Job failed')
  })
})

describe('printer.createPdf', () => {
  test('names the PDF, replacing characters that are reserved in paths', async () => {
    resetMockDisk()
    mockDisk.contentsByUri.set('file:///cache/1.pdf', 'pdf')

    expect(await printer.createPdf('<p>Report</p>', '24/7 Market.pdf')).toBe('file:///cache/24-7 Market.pdf')
  })
})
