import type { Page, PageQuery } from '@roundbook/contract';
import type { CompanyDb } from '../../platform/database/company-db';

/** `sql` must end with an order that no two rows share. */
export async function fetchSqlPage<Row>(
  db: CompanyDb,
  sql: string,
  bindings: Record<string, unknown>,
  { offset, limit }: PageQuery,
): Promise<Page<Row>> {
  const rows = await db.rows<Row>(`${sql} offset :offset limit :limit`, {
    ...bindings,
    offset,
    limit: limit + 1,
  });
  return { items: rows.slice(0, limit), nextOffset: rows.length > limit ? offset + limit : null };
}
