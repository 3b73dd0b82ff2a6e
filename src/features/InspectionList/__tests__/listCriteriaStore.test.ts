import { createFakeServices } from '@dev/fakes/createFakeServices'

import { createListCriteriaStore } from '../ListCriteriaProvider'

describe('createListCriteriaStore', () => {
  it('restores the sort and filter at the next launch', () => {
    const { keyValueStore } = createFakeServices()
    const { setSortKey, updateFilter } = createListCriteriaStore(keyValueStore, 'dana').getState()
    setSortKey('status')
    updateFilter({ statuses: ['assigned'] })

    expect(createListCriteriaStore(keyValueStore, 'dana').getState()).toMatchObject({
      sortKey: 'status',
      filter: { statuses: ['assigned'] }
    })
  })

  it('does not apply the sort of one user to another', () => {
    const { keyValueStore } = createFakeServices()
    createListCriteriaStore(keyValueStore, 'dana').getState().setSortKey('status')

    expect(createListCriteriaStore(keyValueStore, 'linh').getState().sortKey).toBe('date')
  })
})
