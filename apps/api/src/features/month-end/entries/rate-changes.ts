import {
  addDays,
  billingRatesAt,
  dateIn,
  groupBy,
  indexById,
  priceVisit,
  priceWorkDay,
  workingTermsAt,
  type Instant,
} from '@roundbook/domain';
import type { CompanyContext } from '../../../platform/context';
import { holdClosedMonths } from '../closing/closed-months';
import { contractHistories, entriesWhere, technicianHistories } from './queries';
import { ENTRY_COLUMNS, haveSameFigures, type StoredEntry } from './stored-entry';

const IN_CLOSED_MONTH = `date(date_trunc('month', e.ended_date))
  in (select month from closed_months where company_id = :companyId)`;

export interface EntryChange {
  before: StoredEntry;
  after: StoredEntry;
}

/**
 * Yields, in batches, the entries since `from` that lack the contract's latest rates. Unless `isPreview`, the
 * caller must save each batch's open entries before it reads the next.
 */
export async function* streamContractChanges(
  { db, company, now }: CompanyContext,
  contractId: string,
  from: Instant,
  isPreview: boolean,
): AsyncGenerator<EntryChange[]> {
  const rates = billingRatesAt((await contractHistories(db, [contractId])).get(contractId)!, from);
  const firstDay = dateIn(from, company.timeZone);
  const yesterday = addDays(dateIn(now, company.timeZone), -1);

  async function* streamWhere(condition: string): AsyncGenerator<EntryChange[]> {
    const batches = db.streamBatches<StoredEntry>(
      `select ${ENTRY_COLUMNS} from time_entries e
       where e.company_id = :companyId and e.contract_id = :contractId
         and e.ended_date >= :firstDay and e.ended_at >= :from
         and (e.hourly_rate, e.overtime_rate, e.travel_rate_per_km) <> (:hourlyRate, :overtimeRate, :travelRatePerKm)
         and ${condition}`,
      { ...rates, contractId, from, firstDay, yesterday },
    );
    for await (const entries of batches) {
      yield entries.map((before) => {
        const rated = { ...before, ...rates };
        return { before, after: { ...rated, ...priceVisit(rated) } };
      });
    }
  }

  if (isPreview) return yield* streamWhere('true');
  yield* streamWhere(IN_CLOSED_MONTH);
  // A Finish seldom changes entries this old, so row locks are enough and Finishes continue meanwhile.
  yield* streamWhere(`not ${IN_CLOSED_MONTH} and e.ended_date < :yesterday for no key update of e`);
  // The exclusive lock blocks every Finish, so that none is priced at the old rates after this last query.
  await holdClosedMonths(db, 'exclusive');
  yield* streamWhere(`not ${IN_CLOSED_MONTH}`);
}

/**
 * The entries since `from` that the technician's latest terms change. The caller holds the technician's lock.
 * Reads whole days, since new daily hours move overtime from one visit to another.
 */
export async function listTechnicianChanges(
  { db, company }: CompanyContext,
  technicianId: string,
  from: Instant,
): Promise<EntryChange[]> {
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
    .map((after) => ({ before: stored.get(after.id)!, after }))
    .filter(({ before, after }) => after.endedAt >= from && !haveSameFigures(before, after));
}
