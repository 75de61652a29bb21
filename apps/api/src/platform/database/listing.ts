import type { Page, PageQuery } from '@roundbook/contract';
import type { Knex } from 'knex';

/** Keeps rows that hold every word typed, whatever the case and accents. `folded` is SQL such as `fold(name)`. */
export function whereMatches(query: Knex.QueryBuilder, folded: string, search: string): Knex.QueryBuilder {
  for (const word of search.split(/\s+/).filter(Boolean)) {
    query.whereRaw(`strpos(${folded}, fold(?)) > 0`, [word]);
  }
  return query;
}

/** `query` must have an order that no two rows share. */
export async function fetchPage<Row>(
  query: Knex.QueryBuilder,
  { offset, limit }: PageQuery,
): Promise<Page<Row>> {
  const rows: Row[] = await query.offset(offset).limit(limit + 1);
  return { items: rows.slice(0, limit), nextOffset: rows.length > limit ? offset + limit : null };
}
