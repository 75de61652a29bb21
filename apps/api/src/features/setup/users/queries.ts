import type { Account } from '@roundbook/contract';
import type { CompanyDb } from '../../../platform/database/company-db';
import { findRecord, type Listing } from '../records/listing';
import { technicianListing } from '../technicians/queries';

export const accountListing: Listing = {
  ...technicianListing,
  select: (db) =>
    db
      .table('users as r')
      .leftJoin('user_syncs as y', { 'y.companyId': 'r.companyId', 'y.userId': 'r.id' })
      .select(
        'id',
        'version',
        'active',
        'username',
        'displayName',
        'role',
        'mustChangePassword',
        'lastSyncAt',
      ),
  searchText: `fold(r.display_name || ' ' || r.username)`,
};

export function loadAccount(db: CompanyDb, id: string): Promise<Account> {
  return findRecord(db, accountListing, id);
}

export async function endSessionsOf(db: CompanyDb, userId: string): Promise<void> {
  await db.table('sessions').where({ userId }).delete();
}
