import type { CompanyContext } from '../../../platform/context';
import { inCompanyTransaction } from '../../../platform/database/company-db';
import { isLockTimeout } from '../../../platform/database/explain-failure';
import { insertInterventions, takeNumbers, type NewIntervention } from '../../dispatch/interventions/insert';

// Preparing more rows than this at once blocks the event loop noticeably.
const BATCH_SIZE = 2500;

/**
 * Takes `count` numbers in a separate transaction, so that dispatchers can create work during a long insert.
 * They stay unused if the insert fails. Returns undefined if the counter stays locked: its holder may be
 * waiting for the caller's transaction, a deadlock that PostgreSQL could not detect.
 */
async function reserveNumbers(
  { services, company }: CompanyContext,
  count: number,
): Promise<number | undefined> {
  try {
    return await inCompanyTransaction(services.nestedPool, company.id, async (db) => {
      await db.rows(`set local lock_timeout = '500ms'`);
      return takeNumbers(db, count);
    });
  } catch (error) {
    if (isLockTimeout(error)) return undefined;
    throw error;
  }
}

export async function insertInBulk(
  context: CompanyContext,
  works: readonly NewIntervention[],
): Promise<void> {
  if (works.length === 0) return;
  const firstNumber =
    (await reserveNumbers(context, works.length)) ?? (await takeNumbers(context.db, works.length));
  for (let offset = 0; offset < works.length; offset += BATCH_SIZE)
    await insertInterventions(context, works.slice(offset, offset + BATCH_SIZE), firstNumber + offset);
}
