import { buildLibraryItem } from '@dev/fakes/recordFactories'

import { createLibrarySearch } from '../createLibrarySearch'

const { search } = createLibrarySearch([
  buildLibraryItem({
    id: '1',
    code: 'HW-112',
    title: 'Containers kept closed',
    category: 'Storage',
    cersViolationType: '3030017'
  }),
  buildLibraryItem({
    id: '2',
    code: 'HW-113',
    title: 'Manifest kept on site',
    category: 'Records',
    cersViolationType: '3030018'
  }),
  buildLibraryItem({ id: '3', code: 'RF-201', title: 'Cold holding', category: 'Temperature' }),
  buildLibraryItem({ id: '4', code: 'RF-305', title: 'Mold on walls', category: 'Facilities' })
])

test.each([
  ['a code', 'HW-112', ['HW-112']],
  ['a code without its hyphen', 'hw112', ['HW-112']],
  ['a CERS type', '3030018', ['HW-113']],
  ['a category', 'records', ['HW-113']],
  ['a prefix', 'cont', ['HW-112']],
  ['every word', 'kept closed', ['HW-112']],
  ['a wrong letter', 'manifast', ['HW-113']],
  ['swapped letters', 'contianers', ['HW-112']],
  ['an exact word without its near misses', 'mold', ['RF-305']],
  ['nothing for a CERS type that differs by a digit', '3030019', []]
])('library search finds %s', (_, query, expectedCodes) => {
  expect(search(query).map(item => item.code)).toEqual(expectedCodes)
})
