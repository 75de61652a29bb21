import type { Page, RecordQuery } from '@roundbook/contract';
import type { Knex } from 'knex';
import { found } from '../../../platform/app-error';
import type { CompanyDb } from '../../../platform/database/company-db';
import { fetchPage, whereMatches } from '../../../platform/database/listing';

/** How to read one kind of record. Its SQL knows the record's table as `r`. */
export interface Listing {
  select(db: CompanyDb): Knex.QueryBuilder;
  searchText: string;
  order: string;
  isArchived: string;
}

export const BY_NAME = { searchText: 'fold(r.name)', order: 'fold(r.name)', isArchived: 'r.archived' };

export async function searchRecords<Row>(
  db: CompanyDb,
  listing: Listing,
  { search, archived, ids, ...page }: RecordQuery,
  narrow?: (rows: Knex.QueryBuilder) => void,
): Promise<Page<Row>> {
  const rows = whereMatches(listing.select(db), listing.searchText, search);
  if (ids) rows.whereIn('r.id', ids);
  else rows.whereRaw(archived ? listing.isArchived : `not ${listing.isArchived}`);
  narrow?.(rows);

  // Sorting ids alone spares reading and joining the thousands of rows that are not on the page.
  const order = `${listing.order}, r.id`;
  const { items, nextOffset } = await fetchPage<{ id: string }>(
    rows.clearSelect().select('r.id').orderByRaw(order),
    page,
  );
  const pageIds = items.map(({ id }) => id);
  const records: Knex.QueryBuilder = listing.select(db).whereIn('r.id', pageIds).orderByRaw(order);
  return { nextOffset, items: await records };
}

export async function findRecord<Row>(db: CompanyDb, listing: Listing, id: string): Promise<Row> {
  return found<Row>(await listing.select(db).where('r.id', id).first());
}
