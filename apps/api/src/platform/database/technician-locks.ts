import type { CompanyDb } from './company-db';

/**
 * Serialises whatever changes these people's days: assignments, absences, status taps and time entries.
 * Take it before locking interventions or visits.
 */
export async function lockTechnicians(db: CompanyDb, ids: readonly string[]): Promise<void> {
  if (ids.length === 0) return;
  await db.rows(
    'select from users where company_id = :companyId and id = any(:ids) order by id for no key update',
    { ids },
  );
}
