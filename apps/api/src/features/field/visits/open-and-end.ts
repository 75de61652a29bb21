import { randomUUID } from 'node:crypto';
import { afterWithdrawal, type Withdrawal } from '@roundbook/domain';
import type { CompanyContext } from '../../../platform/context';
import { settleVisits } from '../../month-end/entries/settle-visits';
import { VISIT_COLUMNS, type Visit, type VisitLink } from './queries';

export async function openVisits(
  { db, now }: CompanyContext,
  assignments: readonly Omit<VisitLink, 'id'>[],
): Promise<VisitLink[]> {
  const visits = assignments.map(({ interventionId, technicianId }) => ({
    id: randomUUID(),
    interventionId,
    technicianId,
    assignedAt: now,
  }));
  await db.insertMany('visits', visits);
  return visits;
}

/** Takes these interventions' open visits away from their technicians. Time already spent is priced. */
export async function endVisits(
  context: CompanyContext,
  interventionIds: readonly string[],
  withdrawal: Withdrawal,
): Promise<VisitLink[]> {
  if (interventionIds.length === 0) return [];
  const open = await context.db.rows<Visit>(
    `select ${VISIT_COLUMNS} from visits v
     where v.company_id = :companyId and v.intervention_id = any(:interventionIds) and v.outcome is null
     for no key update`,
    { interventionIds },
  );
  const ended = open.map((visit) => afterWithdrawal(visit, withdrawal, context.now));
  await context.db.updateMany(
    'visits',
    ended.map(({ id, outcome, endedAt }) => ({ id, outcome, endedAt })),
  );
  const startedIds = ended.filter(({ travellingAt }) => travellingAt).map(({ id }) => id);
  if (startedIds.length > 0) await settleVisits(context, startedIds);
  return ended;
}
