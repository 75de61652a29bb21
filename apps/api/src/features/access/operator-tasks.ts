import { randomUUID } from 'node:crypto';
import { currency, requiredText, signInName, timeZone } from '@roundbook/contract';
import { z } from 'zod';
import { invalidField } from '../../platform/app-error';
import type { Services } from '../../platform/context';
import { inCompanyTransaction } from '../../platform/database/company-db';
import { oneTimePassword } from '../../platform/passwords';

export type OperatorServices = Pick<Services, 'pool' | 'passwords'>;

export const adminAccount = z.object({ code: signInName, admin: signInName });

export const newCompany = z.object({
  name: requiredText(),
  code: signInName,
  timezone: timeZone,
  currency,
  admin: signInName,
});

/** Returns the first admin's one-time password. */
export async function createCompany(
  { pool, passwords }: OperatorServices,
  { admin, timezone, ...company }: z.output<typeof newCompany>,
): Promise<string> {
  const password = oneTimePassword();
  const passwordHash = await passwords.hash(password);
  await inCompanyTransaction(pool, randomUUID(), async (db) => {
    await db.table('companies').insert({ ...company, id: db.companyId, timeZone: timezone });
    await db.table('users').insert({ username: admin, displayName: admin, role: 'admin', passwordHash });
  });
  return password;
}

/** Signs the admin out everywhere, and returns their new one-time password. */
export async function resetAdminPassword(
  { pool, passwords }: OperatorServices,
  { code, admin }: z.output<typeof adminAccount>,
): Promise<string> {
  const [companyId] = await pool('companies').where({ code }).pluck<string[]>('id');
  if (!companyId)
    throw invalidField('code', { en: 'No company has this code', fr: 'Aucune entreprise n’a ce code' });
  const password = oneTimePassword();
  const passwordHash = await passwords.hash(password);
  await inCompanyTransaction(pool, companyId, async (db) => {
    const [user] = await db
      .table('users')
      .where({ username: admin, role: 'admin', active: true })
      .update({ passwordHash, mustChangePassword: true }, ['id']);
    if (!user)
      throw invalidField('admin', {
        en: 'No active admin has this username',
        fr: 'Aucun administrateur actif n’a cet identifiant',
      });
    await db.table('sessions').where({ userId: user.id }).delete();
    await db.table('audit_entries').insert({
      at: new Date(),
      byUserId: user.id,
      action: 'user.passwordResetByOperator',
      subjectId: user.id,
    });
  });
  return password;
}
