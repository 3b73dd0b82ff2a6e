import once from 'lodash/once'
import MiniSearch from 'minisearch'

import type { LibraryItem } from '@/domain/entities/records'

type LibrarySearch = {
  /** Builds the index ahead of the first keystroke. */
  prepare: () => void
  /** Returns the items that match every word of `query`, best first. */
  search: (query: string) => LibraryItem[]
}

/** The edit distances tried in turn, so that typos are forgiven only when nothing matches more closely. */
const EDIT_DISTANCES = [0, 1, 2]
const MIN_FUZZY_TERM_LENGTH = 4

export function createLibrarySearch(items: LibraryItem[]): LibrarySearch {
  const itemsById = new Map(items.map(item => [item.id, item]))
  const getIndex = once(() => {
    const index = new MiniSearch({
      fields: ['code', 'compactCode', 'title', 'category', 'cersViolationType', 'citation']
    })
    index.addAll(items.map(item => ({ ...item, compactCode: item.code.replace(/\W/g, '') })))

    return index
  })

  function search(query: string): LibraryItem[] {
    for (const editDistance of EDIT_DISTANCES) {
      const results = getIndex().search(query, {
        boost: { code: 4, compactCode: 4, title: 2 },
        combineWith: 'AND',
        prefix: true,
        // A code that differs by one digit is another violation, not a typo.
        fuzzy: term => (term.length >= MIN_FUZZY_TERM_LENGTH && !/\d/.test(term) ? editDistance : false)
      })
      if (results.length > 0) return results.flatMap(result => itemsById.get(result.id) ?? [])
    }

    return []
  }

  return { prepare: getIndex, search }
}
