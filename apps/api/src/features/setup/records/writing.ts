import { found } from '../../../platform/app-error';
import type { CompanyDb } from '../../../platform/database/company-db';

/** Makes a second save of the record wait, so that it sees the first one's version. */
export async function lockRecord(db: CompanyDb, table: string, id: string): Promise<void> {
  found(await db.table(table).where({ id }).forNoKeyUpdate().first('id'));
}

export async function saveNextVersion(db: CompanyDb, table: string, id: string, row: object): Promise<void> {
  await db
    .table(table)
    .where({ id })
    .update({ ...row, version: db.raw('version + 1') });
}
