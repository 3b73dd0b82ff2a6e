import { randomUUID } from 'node:crypto'
import { addDays } from '@placard/core'
import dayjs from 'dayjs'
import kebabCase from 'lodash/kebabCase'
import { generateFieldValues } from '../fields'
import { PROGRAMS, type Program } from '../programs'
import { SITES, type SiteEntry } from '../sites'
import type { Lot, Town } from '../town/generateTown'
import { TOWN_NAME } from '../town/getBasemapLayers'
import { planVisits } from '../visits/planVisits'
import { addInspectionRows } from './addInspectionRows'
import { toFieldValueRecords, type SeedContext } from './context'
import type { InspectionSeries } from './inspectionSeries'

const FIRST_CERS_ID = 10_482_213
const CERS_FACILITY_TYPES: Partial<Record<Program, string>> = {
  hazardousWaste: 'Hazardous waste generator',
  undergroundTank: 'Underground storage tank facility'
}

/** Adds each site with its contact, field values, schedules and inspections. */
export function addSiteRows(context: SeedContext, town: Town): void {
  for (const [siteIndex, site] of SITES.entries()) {
    const lot = town.lots.find(candidate => candidate.address === site.address)
    if (!lot) throw new Error(`No lot has the address "${site.address}" of site "${site.name}"`)
    addSite(context, site, siteIndex, lot)
    for (const program of site.programs) addProgramRows(context, site, program, lot)
  }
}

function addSite(context: SeedContext, site: SiteEntry, siteIndex: number, lot: Lot): void {
  const { agencyId, rows, random, today, getId } = context
  const siteId = getId('site', site.name)
  const [lon, lat] = lot.addressPosition
  const cersFacilityType = site.programs.map(program => CERS_FACILITY_TYPES[program]).find(Boolean)

  if (site.ownerName) {
    rows.contacts.push({
      id: getId('contact', site.name),
      agencyId,
      name: site.ownerName,
      email: `${kebabCase(site.name)}@example.com`,
      // 555-0100 to 555-0199 are reserved for fiction.
      phone: `(530) 555-0${100 + siteIndex}`
    })
  }
  rows.sites.push({
    id: siteId,
    agencyId,
    facilityId: `FA000${1040 + siteIndex * 7}`,
    name: site.name,
    businessName: site.businessName,
    address: site.address,
    city: TOWN_NAME,
    state: 'CA',
    postalCode: '95999',
    parcelId: getId('parcel', lot.apn),
    lat,
    lon,
    cersId: cersFacilityType && String(FIRST_CERS_ID + siteIndex * 1373),
    cersFacilityType,
    ownerContactId: site.ownerName && getId('contact', site.name)
  })
  const values = generateFieldValues('site', site.programs, { random, site, date: today })
  rows.fieldValues.push(...toFieldValueRecords(context, siteId, values).map(record => ({ ...record, siteId })))
}

function addProgramRows(context: SeedContext, site: SiteEntry, program: Program, lot: Lot): void {
  const { agencyId, rows, random, today, getId } = context
  const visits = planVisits({ random, today, siteName: site.name, program })
  const { intervalMonths } = PROGRAMS[program]
  const anchorDate = addDays(today, visits.findLast(visit => visit.purpose === 'routine')?.dayOffset ?? 0)
  const series: InspectionSeries = {
    site,
    position: lot.addressPosition,
    scheduleId: randomUUID(),
    previous: null,
    openViolations: []
  }

  rows.schedules.push({
    id: series.scheduleId,
    agencyId,
    siteId: getId('site', site.name),
    typeId: getId('inspectionType', program),
    assignedUserId: getId('user', site.inspector),
    intervalCount: intervalMonths,
    intervalUnit: 'months',
    anchorDate,
    nextDueDate: dayjs(anchorDate).add(intervalMonths, 'month').format('YYYY-MM-DD')
  })
  for (const visit of visits) addInspectionRows(context, series, visit)
}
