import { dateIn, type LocalDate } from '@roundbook/domain';
import { AppError } from '../../../platform/app-error';
import { audit } from '../../../platform/audit';
import type { Context } from '../../../platform/context';
import { lockTechniciansOfVisits } from '../../../platform/database/technician-locks';
import { settleVisits } from '../entries/settle-visits';
import { holdClosedMonths, lockRepricing } from './closed-months';
import { freezeEditableWork } from './frozen-work';

export async function closeMonth(context: Context, month: LocalDate): Promise<void> {
  const { db, company, actor, now } = context;
  if (month > dateIn(now, company.timeZone)) throw new AppError('monthNotStarted');
  await lockRepricing(db);
  if ((await holdClosedMonths(db, 'exclusive')).has(month)) return;

  await db.insertMany('closed_months', [{ month, closedAt: now, closedBy: actor.id }]);
  await freezeEditableWork(context, month);
  await audit(context, [{ action: 'month.closed', subjectId: company.id, details: { month } }]);
}

export async function reopenMonth(context: Context, month: LocalDate): Promise<void> {
  const { db, company } = context;
  const lateVisitIds = (): Promise<string[]> => db.table('late_arrivals').where({ month }).pluck('visit_id');
  await lockRepricing(db);
  await lockTechniciansOfVisits(db, await lateVisitIds());
  if (!(await holdClosedMonths(db, 'exclusive')).has(month)) return;

  // Read again: more may have arrived while waiting for the locks.
  const visitIds = await lateVisitIds();
  await db.table('closed_months').where({ month }).delete();
  await settleVisits(context, visitIds);
  await audit(context, [{ action: 'month.reopened', subjectId: company.id, details: { month, visitIds } }]);
}
