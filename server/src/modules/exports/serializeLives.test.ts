import { strFromU8, unzipSync } from 'fflate'
import { describe, expect, it } from 'vitest'
import { buildExportInspection, buildExportSite, buildExportViolation } from '../../../test/exportFactories'
import type { ExportInspection } from './exportRecords'
import { serializeLives } from './serializeLives'

const AGENCY = {
  name: 'Alder County',
  cersRegulatorCode: null,
  contactEmail: 'health@alder.example',
  websiteUrl: 'https://alder.example'
}

async function exportLines(fileName: string, inspections: ExportInspection[] = [buildExportInspection()]) {
  const files = unzipSync(await serializeLives([inspections], { agency: AGENCY, feedDate: '2027-04-01' }))
  return strFromU8(files[fileName]!).trimEnd().split('\r\n')
}

describe('serializeLives', () => {
  it('lists a site with two inspections once', async () => {
    expect(await exportLines('businesses.csv', [buildExportInspection(), buildExportInspection()])).toEqual([
      'business_id,name,address,city,state,postal_code,latitude,longitude,phone_number',
      'site-1,Alder Plating Works,418 Foundry St,Alder Falls,CA,95501,37.75,-122.25,'
    ])
  })

  it('writes an inspection with a compact date and the LIVES type', async () => {
    expect(await exportLines('inspections.csv', [buildExportInspection({ purpose: 'follow_up' })])).toEqual([
      'business_id,score,date,description,type',
      'site-1,96,20270111,Hazardous waste,followup'
    ])
  })

  it('writes the title of each cited violation, without its comment', async () => {
    const violations = [buildExportViolation(), buildExportViolation({ status: 'not_observed' })]

    expect(await exportLines('violations.csv', [buildExportInspection({ violations })])).toEqual([
      'business_id,date,code,description',
      'site-1,20270111,HW-4,Containers closed'
    ])
  })

  it('names the agency in the feed information', async () => {
    expect(await exportLines('feed_info.csv')).toEqual([
      'feed_date,feed_version,municipality_name,municipality_url,contact_email',
      '20270401,1.0,Alder County,https://alder.example,health@alder.example'
    ])
  })

  it('keeps a name that starts like a formula as text', async () => {
    const lines = await exportLines('businesses.csv', [
      buildExportInspection({ site: buildExportSite({ name: '=1' }) })
    ])

    expect(lines[1]).toContain("site-1,'=1,")
  })
})
