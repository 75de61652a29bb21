import type { LocalDate, Money } from '@roundbook/domain';
import type { CompanyContext } from '../../../platform/context';
import type { CompanyDb } from '../../../platform/database/company-db';

export interface LateVisit {
  month: LocalDate;
  visitId: string;
  billable: Money;
  overtimeMin: number;
}

export async function closedMonths(db: CompanyDb): Promise<Set<LocalDate>> {
  const rows = await db.rows<{ month: LocalDate }>(
    'select month from closed_months where company_id = :companyId',
  );
  return new Set(rows.map(({ month }) => month));
}

/** The closed months, which stay so until the transaction ends. Take it after the technicians' locks. */
export async function holdClosedMonths(db: CompanyDb, mode: 'shared' | 'exclusive'): Promise<Set<LocalDate>> {
  const [, months] = await Promise.all([db.lock('time entries', mode), closedMonths(db)]);
  return months;
}

/** Serialises repricing with closing and reopening months, without blocking a Finish. */
export function lockRepricing(db: CompanyDb): Promise<void> {
  return db.lock('repricing');
}

export function recordLateArrivals({ db, now }: CompanyContext, visits: LateVisit[]): Promise<void> {
  return db.insertMany(
    'late_arrivals',
    visits.map((visit) => ({ ...visit, receivedAt: now })),
    `on conflict (company_id, month, visit_id)
     do update set billable = excluded.billable, overtime_min = excluded.overtime_min`,
  );
}
