import type { Repricing } from '@roundbook/contract';
import {
  billingRatesAt,
  dateIn,
  groupBy,
  indexById,
  priceVisit,
  priceWorkDay,
  startOfMonth,
  sumBy,
  sumMoney,
  workingTermsAt,
  type Instant,
} from '@roundbook/domain';
import type { CompanyContext } from '../../../platform/context';
import { holdClosedMonths } from '../closing/closed-months';
import { contractHistories, entriesWhere, technicianHistories } from './queries';
import { haveSameFigures, type StoredEntry } from './stored-entry';

const LISTED_VISITS = 50;

interface Change {
  before: StoredEntry;
  after: StoredEntry;
}

async function contractChanges(
  { db, company }: CompanyContext,
  contractId: string,
  from: Instant,
): Promise<Change[]> {
  const history = (await contractHistories(db, [contractId])).get(contractId)!;
  const entries = await entriesWhere(
    db,
    'e.contract_id = :contractId and e.ended_date >= :firstDay and e.ended_at >= :from',
    {
      contractId,
      from,
      firstDay: dateIn(from, company.timeZone),
    },
  );
  return entries.map((before) => {
    const rated = { ...before, ...billingRatesAt(history, before.endedAt) };
    return { before, after: { ...rated, ...priceVisit(rated) } };
  });
}

/** Reads whole days, since new daily hours move overtime from one visit to another. */
async function technicianChanges(
  { db, company }: CompanyContext,
  technicianId: string,
  from: Instant,
): Promise<Change[]> {
  const history = (await technicianHistories(db, [technicianId])).get(technicianId)!;
  const entries = await entriesWhere(
    db,
    `e.user_id = :technicianId and e.ended_date >= (
       select min(work_date) from time_entries
       where company_id = :companyId and user_id = :technicianId and ended_date >= :firstDay)`,
    { technicianId, firstDay: dateIn(from, company.timeZone) },
  );
  const stored = indexById(entries);
  const rated = entries.map((entry) => ({ ...entry, ...workingTermsAt(history, entry.endedAt) }));
  return [...groupBy(rated, ({ workDate }) => workDate).values()]
    .flatMap(priceWorkDay)
    .filter(({ endedAt }) => endedAt >= from)
    .map((after) => ({ before: stored.get(after.id)!, after }));
}

function totalsOf(entries: StoredEntry[]): Repricing['before'] {
  return {
    billable: sumMoney(entries.map(({ billable }) => billable)),
    subcontractCost: sumMoney(entries.map(({ subcontractCost }) => subcontractCost)),
    overtimeMin: sumBy(entries, ({ overtimeMin }) => overtimeMin),
  };
}

function beforeAndAfter(changes: Change[]): Pick<Repricing, 'before' | 'after'> {
  return {
    before: totalsOf(changes.map(({ before }) => before)),
    after: totalsOf(changes.map(({ after }) => after)),
  };
}

function movesTotals({ before, after }: Change): boolean {
  return (
    before.billable !== after.billable ||
    before.subcontractCost !== after.subcontractCost ||
    before.overtimeMin !== after.overtimeMin
  );
}

/** Gives visits that ended since `from`, outside closed months, the rates that the history now holds. */
export async function reprice(
  context: CompanyContext,
  owner: { contractId: string } | { technicianId: string },
  from: Instant,
): Promise<Repricing> {
  // Exclusive, so that no visit is being priced at the old rates meanwhile.
  const closed = await holdClosedMonths(context.db, 'exclusive');
  const candidates = await ('contractId' in owner
    ? contractChanges(context, owner.contractId, from)
    : technicianChanges(context, owner.technicianId, from));
  const changes = candidates.filter(({ before, after }) => !haveSameFigures(before, after));
  const open = changes.filter(({ before }) => !closed.has(startOfMonth(before.endedDate)));
  await context.db.updateMany(
    'time_entries',
    open.map(({ after }) => after),
  );
  if (open.length > 0) context.announce(['billing']);

  const moved = open.filter(movesTotals).sort((a, b) => b.before.endedAt.localeCompare(a.before.endedAt));
  const listed = moved.slice(0, LISTED_VISITS);
  const interventions = indexById<{ id: string; number: number }>(
    await context.db
      .table('interventions')
      .whereIn(
        'id',
        listed.map(({ before }) => before.interventionId),
      )
      .select('id', 'number'),
  );
  return {
    ...beforeAndAfter(moved),
    visits: moved.length,
    closedVisits: changes.filter(movesTotals).length - moved.length,
    items: listed.map((change) => ({
      ...beforeAndAfter([change]),
      visitId: change.before.id,
      number: interventions.get(change.before.interventionId)!.number,
      date: change.before.endedDate,
    })),
  };
}
