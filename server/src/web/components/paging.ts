import { z } from 'zod'

export const PAGE_SIZE = 25

export type Page<Row> = { rows: Row[]; pageNumber: number; hasNextPage: boolean }

const pageNumberSchema = z.coerce.number().int().min(1).max(1_000_000).catch(1)

/**
 * Loads the page named by the `page` parameter of `url`. It reads one extra row to detect a next page, because counting
 * all matches costs more than the page itself on a large table.
 */
export async function loadPage<Row>(
  url: string,
  query: { limit(rowCount: number): { offset(rowCount: number): PromiseLike<Row[]> } }
): Promise<Page<Row>> {
  const pageNumber = pageNumberSchema.parse(new URL(url).searchParams.get('page'))
  const rows = await query.limit(PAGE_SIZE + 1).offset((pageNumber - 1) * PAGE_SIZE)
  return { rows: rows.slice(0, PAGE_SIZE), pageNumber, hasNextPage: rows.length > PAGE_SIZE }
}
