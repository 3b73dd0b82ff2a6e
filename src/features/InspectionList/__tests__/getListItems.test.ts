import { getListItems, type ListItem } from '../getListItems'
import { createSummary } from './createSummary'

const TODAY = '2027-01-13'

function getLabels(items: ListItem[]): string[] {
  return items.map(item => (item.kind === 'header' ? `${item.title} (${item.count})` : item.inspection.id))
}

describe('getListItems', () => {
  it('groups a date sort into Overdue, Today and Upcoming', () => {
    const inspections = [
      createSummary('a', { scheduledDate: '2027-01-12' }),
      createSummary('b', { scheduledDate: TODAY }),
      createSummary('c', { scheduledDate: TODAY, status: 'submitted' }),
      createSummary('d', { scheduledDate: '2027-01-14' })
    ]

    expect(getLabels(getListItems(inspections, 'date', TODAY))).toEqual([
      'Overdue (1)',
      'a',
      'Today (2)',
      'b',
      'c',
      'Upcoming (1)',
      'd'
    ])
  })

  it('lists past submitted inspections last and newest first, instead of as overdue', () => {
    const inspections = [
      createSummary('older', { scheduledDate: '2027-01-04', status: 'submitted' }),
      createSummary('newer', { scheduledDate: '2027-01-08', status: 'submitted' }),
      createSummary('open', { scheduledDate: TODAY })
    ]

    expect(getLabels(getListItems(inspections, 'date', TODAY))).toEqual([
      'Today (1)',
      'open',
      'Recently submitted (2)',
      'newer',
      'older'
    ])
  })

  it('groups a status sort by status', () => {
    const inspections = [createSummary('a', { status: 'in_progress' }), createSummary('b')]

    expect(getLabels(getListItems(inspections, 'status', TODAY))).toEqual(['In progress (1)', 'a', 'Assigned (1)', 'b'])
  })

  it('has no headers for a distance sort', () => {
    expect(getLabels(getListItems([createSummary('a')], 'distance', TODAY))).toEqual(['a'])
  })
})
