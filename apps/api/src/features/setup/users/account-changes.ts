import type { Account, AccountChange } from '@roundbook/contract';
import { LIMITS } from '@roundbook/domain';
import { AppError } from '../../../platform/app-error';
import { audit } from '../../../platform/audit';
import type { Context } from '../../../platform/context';
import type { CompanyDb } from '../../../platform/database/company-db';
import { lockRecord } from '../records/writing';
import { loadAccount } from './queries';

/** Accounts change one at a time, so that two admins cannot remove each other at once. */
export async function lockAccount(db: CompanyDb, id: string): Promise<Account> {
  await db.lock('accounts');
  await lockRecord(db, 'users', id);
  return loadAccount(db, id);
}

export async function requireAnotherAdmin(db: CompanyDb, id: string): Promise<void> {
  const another = await db.table('users').where({ role: 'admin', active: true }).whereNot({ id }).first('id');
  if (!another) throw new AppError('lastAdmin');
}

export function requireSomeoneElse({ actor }: Context, id: string): void {
  if (actor.id === id) throw new AppError('ownAccount');
}

export async function lockForRemoval(context: Context, id: string): Promise<Account> {
  const account = await lockAccount(context.db, id);
  await requireAnotherAdmin(context.db, id);
  requireSomeoneElse(context, id);
  return account;
}

/** Audits the account as it now stands, and tells its owner's open app. */
export async function noteAccountChange(
  context: Context,
  action: AccountChange['action'],
  id: string,
): Promise<Account> {
  const account = await loadAccount(context.db, id);
  const { username, displayName, role } = account;
  await audit(context, [
    { action: `account.${action}`, subjectId: id, details: { username, displayName, role } },
  ]);
  context.announce(['users'], [id]);
  return account;
}

/** Newest first. */
export function accountHistory(db: CompanyDb, id: string): Promise<AccountChange[]> {
  return db.rows(
    `select e.at, split_part(e.action, '.', 2) as action, e.details ->> 'role' as role, u.display_name as by_name
     from audit_entries e join users u on (u.company_id, u.id) = (e.company_id, e.by_user_id)
     where e.company_id = :companyId and e.subject_id = :id and e.action ^@ 'account.'
     order by e.sequence desc limit :most`,
    { id, most: LIMITS.pageSize },
  );
}
