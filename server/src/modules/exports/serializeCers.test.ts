import { describe, expect, it } from 'vitest'
import { buildExportInspection, buildExportViolation } from '../../../test/exportFactories'
import { serializeCers } from './serializeCers'

const OPTIONS = { regulatorCode: '1042', exportedAt: new Date('2027-04-01T16:00:00Z') }
const HEADER =
  '<RegulatorCode>1042</RegulatorCode>' +
  '<RegulatorActionDateTime>2027-04-01T16:00:00.000Z</RegulatorActionDateTime>' +
  '<CMEDataStatus>2</CMEDataStatus>'

function serializeComment(comment: string) {
  return serializeCers([[buildExportInspection({ violations: [buildExportViolation({ comment })] })]], OPTIONS)
}

describe('serializeCers', () => {
  it('writes the elements of an inspection in schema order', async () => {
    expect(await serializeCers([[buildExportInspection()]], OPTIONS)).toContain(
      `<Inspection><InspectionHeader>${HEADER}</InspectionHeader><CERSID>10012345</CERSID>` +
        '<InspectionRegulatorKey>inspection-1</InspectionRegulatorKey><ProgramElement>e</ProgramElement>' +
        '<OccurredOn>2027-01-11</OccurredOn><Type>a</Type></Inspection>'
    )
  })

  it('writes the elements of a violation in schema order', async () => {
    const violation = buildExportViolation({ id: 'abc', correctedOn: '2027-01-20', correctionSource: 'observed' })

    expect(await serializeCers([[buildExportInspection({ violations: [violation] })]], OPTIONS)).toContain(
      `<Violation><ViolationHeader>${HEADER}</ViolationHeader>` +
        '<InspectionRegulatorKey>inspection-1</InspectionRegulatorKey>' +
        '<ViolationRegulatorKey>ba7816bf8f01cfea414140de5dae2223</ViolationRegulatorKey>' +
        '<TypeID>3030017</TypeID><Class>2</Class><OccurredOn>2027-01-11</OccurredOn>' +
        '<ScheduledRTCOn>2027-02-10</ScheduledRTCOn><ActualRTCOn>2027-01-20</ActualRTCOn>' +
        '<ActualRTCQualifier>2</ActualRTCQualifier><Comment>Two drums were open.</Comment></Violation>'
    )
  })

  it('writes no Violations element when there are none', async () => {
    expect(await serializeCers([[buildExportInspection({ violations: [] })]], OPTIONS)).not.toContain('<Violations')
  })

  it('escapes markup in a comment', async () => {
    expect(await serializeComment('pH <2 & rising')).toContain('<Comment>pH &lt;2 &amp; rising</Comment>')
  })

  it('replaces a character that XML cannot hold with a space', async () => {
    expect(await serializeComment('Drum\vlid')).toContain('<Comment>Drum lid</Comment>')
  })
})
