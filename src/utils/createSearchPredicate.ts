import deburr from 'lodash/deburr'

/** Removes case, accents and apostrophes, which phone keyboards type in several forms. */
export function foldCaseAndAccents(text: string): string {
  return deburr(text).toLowerCase().replace(/['’]/g, '')
}

/** Returns a predicate that is true when every word of `query` occurs in one of its arguments. */
export function createSearchPredicate(query: string): (...texts: (string | null)[]) => boolean {
  const tokens = foldCaseAndAccents(query).split(/\s+/).filter(Boolean)
  if (tokens.length === 0) return () => true

  return (...texts) => {
    const searchedText = foldCaseAndAccents(texts.join(' '))
    return tokens.every(token => searchedText.includes(token))
  }
}
