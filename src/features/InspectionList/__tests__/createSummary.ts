import type { VisibleInspection } from '../selectInspections'

type SummaryOverrides = Partial<Omit<VisibleInspection, 'site'>> & { site?: Partial<VisibleInspection['site']> }

export function createSummary(id: string, { site, ...overrides }: SummaryOverrides = {}): VisibleInspection {
  return {
    id,
    typeId: 'food',
    typeName: 'Retail food',
    typeIcon: 'food',
    purpose: 'routine',
    scheduledDate: '2027-01-13',
    assignedUserId: 'dana',
    assigneeName: 'Dana Okafor',
    status: 'assigned',
    submittedAt: null,
    score: null,
    syncState: 'synced',
    distanceMeters: null,
    site: {
      id,
      name: id,
      businessName: null,
      address: '77 Market St',
      city: null,
      cersId: null,
      lat: 39,
      lon: -121,
      ...site
    },
    ...overrides
  }
}
