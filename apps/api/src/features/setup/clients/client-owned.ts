import type { Wording } from '@roundbook/contract';
import type { Knex } from 'knex';
import { AppError, invalidField } from '../../../platform/app-error';
import type { CompanyDb } from '../../../platform/database/company-db';

const ARCHIVED: Wording = { en: 'This client is archived', fr: 'Ce client est archivé' };
const FIXED: Wording = { en: 'The client cannot be changed', fr: 'Le client ne peut pas être modifié' };

/** Archiving a client puts its contracts and sites away with it, and restoring it brings them back. */
export const ARCHIVED_WITH_CLIENT = `(r.archived
  or r.client_id = any (array(select id from clients where company_id = current_company() and archived)))`;

export function selectWithClient(db: CompanyDb, table: string): Knex.QueryBuilder {
  return db
    .table(`${table} as r`)
    .leftJoin('clients as c', { 'c.companyId': 'r.companyId', 'c.id': 'r.clientId' })
    .select('r.*', 'c.name as clientName', db.raw(`${ARCHIVED_WITH_CLIENT} as archived`));
}

interface ClientOwned {
  clientId: string;
}

async function hasArchivedClient(db: CompanyDb, { clientId }: ClientOwned): Promise<boolean> {
  return Boolean(await db.table('clients').where({ id: clientId, archived: true }).first('id'));
}

export async function checkClient(db: CompanyDb, input: ClientOwned, before?: ClientOwned): Promise<void> {
  if (before && before.clientId !== input.clientId) throw invalidField('clientId', FIXED);
  if (!before && (await hasArchivedClient(db, input))) throw invalidField('clientId', ARCHIVED);
}

export async function requireCurrentClient(db: CompanyDb, record: ClientOwned): Promise<void> {
  if (await hasArchivedClient(db, record)) throw new AppError('restoreClientFirst');
}
