import { text } from 'node:stream/consumers'
import { parse } from 'csv-parse/sync'
import { describe, expect, it } from 'vitest'
import { buildExportInspection, buildExportSite, buildExportViolation } from '../../../test/exportFactories'
import type { ExportInspection } from './exportRecords'
import { serializeCsv } from './serializeCsv'

function readText(overrides: Partial<ExportInspection>) {
  return text(serializeCsv([[buildExportInspection(overrides)]]))
}

async function exportRows(overrides: Partial<ExportInspection>) {
  return parse(await readText(overrides), { bom: true, columns: true })
}

describe('serializeCsv', () => {
  it('writes one row for each violation', async () => {
    const violations = [buildExportViolation({ code: 'HW-4' }), buildExportViolation({ code: 'HW-9' })]

    expect(await exportRows({ violations })).toMatchObject([
      { site: 'Alder Plating Works', violation_code: 'HW-4' },
      { site: 'Alder Plating Works', violation_code: 'HW-9' }
    ])
  })

  it('writes one row for an inspection without violations', async () => {
    expect(await exportRows({ violations: [] })).toMatchObject([{ date: '2027-01-11', violation_code: '' }])
  })

  it.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1'])('keeps the site name %j as text', async name => {
    expect(await exportRows({ site: buildExportSite({ name }) })).toMatchObject([{ site: `'${name}` }])
  })

  it('keeps a negative score as a number', async () => {
    expect(await exportRows({ score: -4 })).toMatchObject([{ score: '-4' }])
  })

  it('quotes a comment with a line break, so that its second line starts no row', async () => {
    const violations = [buildExportViolation({ comment: 'Open\n=1+1' })]

    expect(await readText({ violations })).toContain(',"Open\n=1+1",')
  })
})
