import type { CompanyDb } from './company-db';
import type { Bindings } from './statement';

async function lockUsers(db: CompanyDb, userIds: string, bindings: Bindings): Promise<string[]> {
  const users = await db.rows<{ id: string }>(
    `select id from users where company_id = :companyId and id = any(${userIds}) order by id for no key update`,
    bindings,
  );
  return users.map(({ id }) => id);
}

/**
 * Serialises whatever changes these people's days: assignments, absences, status taps and time entries.
 * Take it before locking interventions or visits.
 */
export async function lockTechnicians(db: CompanyDb, ids: readonly string[]): Promise<void> {
  if (ids.length > 0) await lockUsers(db, ':ids', { ids });
}

/** Returns their ids. */
export function lockTechniciansOfVisits(db: CompanyDb, visitIds: readonly string[]): Promise<string[]> {
  const owners =
    'array(select technician_id from visits where company_id = :companyId and id = any(:visitIds))';
  return lockUsers(db, owners, { visitIds });
}
