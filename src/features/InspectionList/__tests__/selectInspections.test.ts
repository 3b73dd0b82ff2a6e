import { EMPTY_FILTER, type InspectionFilter, type SortKey } from '../listCriteria'
import { selectInspections, type VisibleInspection } from '../selectInspections'
import { createSummary } from './createSummary'

const WEDNESDAY = '2027-01-13'
const POSITION = { lat: 39, lon: -121 }

function getSortedIds(inspections: VisibleInspection[], sortKey: SortKey): string[] {
  const criteria = { sortKey, filter: EMPTY_FILTER }
  return selectInspections(inspections, criteria, { today: WEDNESDAY, position: POSITION }).map(({ id }) => id)
}

function getFilteredIds(
  inspections: VisibleInspection[],
  filter: Partial<InspectionFilter>,
  today = WEDNESDAY
): string[] {
  const criteria = { sortKey: 'date' as const, filter: { ...EMPTY_FILTER, ...filter } }
  return selectInspections(inspections, criteria, { today, position: null }).map(({ id }) => id)
}

function createSummariesOnDates(...dates: string[]): VisibleInspection[] {
  return dates.map(scheduledDate => createSummary(scheduledDate, { scheduledDate }))
}

describe('selectInspections sorting', () => {
  it('orders by date, then by site name', () => {
    const inspections = [createSummary('b'), createSummary('c', { scheduledDate: '2027-01-12' }), createSummary('a')]

    expect(getSortedIds(inspections, 'date')).toEqual(['c', 'a', 'b'])
  })

  it('orders by distance, with a site without coordinates last', () => {
    const inspections = [
      createSummary('absent', { site: { lat: null, lon: null } }),
      createSummary('far', { site: { lat: 39.2 } }),
      createSummary('near', { site: { lat: 39.01 } })
    ]

    expect(getSortedIds(inspections, 'distance')).toEqual(['near', 'far', 'absent'])
  })

  it('orders by site name regardless of case and accents', () => {
    const inspections = ['Zinc Works', 'École Pool', 'alder Fuel'].map(name => createSummary(name))

    expect(getSortedIds(inspections, 'site_name')).toEqual(['alder Fuel', 'École Pool', 'Zinc Works'])
  })

  it('orders by status, with work in progress first', () => {
    const statuses = ['submitted', 'assigned', 'reassigned', 'completed', 'in_progress'] as const
    const inspections = statuses.map(status => createSummary(status, { status }))

    expect(getSortedIds(inspections, 'status')).toEqual([
      'in_progress',
      'completed',
      'assigned',
      'reassigned',
      'submitted'
    ])
  })

  it('measures one degree of latitude as 111,195 meters', () => {
    const criteria = { sortKey: 'date' as const, filter: EMPTY_FILTER }
    const [inspection] = selectInspections([createSummary('a', { site: { lat: 40 } })], criteria, {
      today: WEDNESDAY,
      position: POSITION
    })

    expect(inspection?.distanceMeters).toBeCloseTo(111_195, 0)
  })
})

describe('selectInspections filtering', () => {
  it('keeps any of the chosen statuses', () => {
    const inspections = (['assigned', 'completed', 'submitted'] as const).map(status =>
      createSummary(status, { status })
    )

    expect(getFilteredIds(inspections, { statuses: ['assigned', 'submitted'] })).toEqual(['assigned', 'submitted'])
  })

  it('requires both the type and the assignee to match', () => {
    const inspections = [
      createSummary('both', { typeId: 'pool', assignedUserId: 'linh' }),
      createSummary('type', { typeId: 'pool' }),
      createSummary('assignee', { assignedUserId: 'linh' })
    ]

    expect(getFilteredIds(inspections, { typeIds: ['pool'], assigneeIds: ['linh'] })).toEqual(['both'])
  })

  it.each(['2027-01-11', WEDNESDAY, '2027-01-17'])('keeps Monday to Sunday for "This week" on %s', today => {
    const inspections = createSummariesOnDates('2027-01-10', '2027-01-11', '2027-01-17', '2027-01-18')

    expect(getFilteredIds(inspections, { datePreset: 'this_week' }, today)).toEqual(['2027-01-11', '2027-01-17'])
  })

  it('includes the bound of a custom range that is open at the other end', () => {
    const inspections = createSummariesOnDates('2020-05-01', '2027-01-12', '2027-01-13')
    const filter = { datePreset: 'custom' as const, customRange: { from: null, to: '2027-01-12' } }

    expect(getFilteredIds(inspections, filter)).toEqual(['2020-05-01', '2027-01-12'])
  })
})
