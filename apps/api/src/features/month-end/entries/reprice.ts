import type { Repricing } from '@roundbook/contract';
import { indexById, startOfMonth, sumBy, sumMoney, type Instant } from '@roundbook/domain';
import type { CompanyContext } from '../../../platform/context';
import type { CompanyDb } from '../../../platform/database/company-db';
import { closedMonths, lockRepricing } from '../closing/closed-months';
import { listTechnicianChanges, streamContractChanges, type EntryChange } from './rate-changes';

const LISTED_VISITS = 50;

type Totals = Repricing['before'];

function sumTotals(parts: Totals[]): Totals {
  return {
    billable: sumMoney(parts.map(({ billable }) => billable)),
    subcontractCost: sumMoney(parts.map(({ subcontractCost }) => subcontractCost)),
    overtimeMin: sumBy(parts, ({ overtimeMin }) => overtimeMin),
  };
}

function changesTotals({ before, after }: EntryChange): boolean {
  return (
    before.billable !== after.billable ||
    before.subcontractCost !== after.subcontractCost ||
    before.overtimeMin !== after.overtimeMin
  );
}

async function describeChanges(db: CompanyDb, changes: EntryChange[]): Promise<Repricing['items']> {
  const interventionIds = changes.map(({ before }) => before.interventionId);
  const interventions = indexById<{ id: string; number: number }>(
    await db.table('interventions').whereIn('id', interventionIds).select('id', 'number'),
  );
  return changes.map(({ before, after }) => ({
    before: sumTotals([before]),
    after: sumTotals([after]),
    visitId: before.id,
    number: interventions.get(before.interventionId)!.number,
    date: before.endedDate,
  }));
}

/**
 * Gives visits that ended since `from`, outside closed months, the rates that the history now holds.
 * With `isPreview`, it returns the same summary but locks and writes nothing.
 */
export async function repriceEntries(
  context: CompanyContext,
  owner: { contractId: string } | { technicianId: string },
  from: Instant,
  { isPreview }: { isPreview: boolean },
): Promise<Repricing> {
  const { db } = context;
  if (!isPreview) await lockRepricing(db);
  const closed = await closedMonths(db);
  const batches =
    'contractId' in owner
      ? streamContractChanges(context, owner.contractId, from, isPreview)
      : [await listTechnicianChanges(context, owner.technicianId, from)];

  const summary = { before: sumTotals([]), after: sumTotals([]), visits: 0, closedVisits: 0 };
  let latestChanges: EntryChange[] = [];
  for await (const changes of batches) {
    const openChanges = changes.filter(({ before }) => !closed.has(startOfMonth(before.endedDate)));
    if (!isPreview)
      await db.updateMany(
        'time_entries',
        openChanges.map(({ after }) => after),
      );

    const counted = openChanges.filter(changesTotals);
    summary.visits += counted.length;
    summary.closedVisits += changes.filter(changesTotals).length - counted.length;
    summary.before = sumTotals([summary.before, ...counted.map(({ before }) => before)]);
    summary.after = sumTotals([summary.after, ...counted.map(({ after }) => after)]);
    latestChanges = [...latestChanges, ...counted]
      .sort((a, b) => b.before.endedAt.localeCompare(a.before.endedAt))
      .slice(0, LISTED_VISITS);
  }
  if (!isPreview) context.announce(['billing']);
  return { ...summary, items: await describeChanges(db, latestChanges) };
}
