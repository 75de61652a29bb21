import { isDeepStrictEqual } from 'node:util';
import { indexById, startOfMonth, unique, type LocalDate } from '@roundbook/domain';
import type { CompanyContext } from '../../../platform/context';
import type { CompanyDb } from '../../../platform/database/company-db';
import { lockTechniciansOfVisits } from '../../../platform/database/technician-locks';
import { holdClosedMonths, recordLateArrivals, type LateVisit } from '../closing/closed-months';
import { freezeFinishedWork } from '../closing/frozen-work';
import { computeEntries } from './compute-entries';
import { entriesOf, visitsAround } from './queries';
import { haveSameFigures, type StoredEntry } from './stored-entry';

function monthsChangedBy(entry: StoredEntry, known: StoredEntry | undefined): LocalDate[] {
  if (known && haveSameFigures(known, entry)) return [];
  return unique([entry, known ?? entry].map(({ endedDate }) => startOfMonth(endedDate)));
}

interface Settlement {
  late: LateVisit[];
  kept: StoredEntry[];
  stored: Map<string, StoredEntry>;
  closed: Set<LocalDate>;
}

/** A late tap can move a visit's end into a closed month, or out of one. It must not stay in both. */
async function dropSuperseded(db: CompanyDb, { late, kept, stored, closed }: Settlement): Promise<void> {
  const lateIds = new Set(late.map(({ visitId }) => visitId));
  const keptById = indexById(kept);
  const nowLate = [...lateIds].filter((id) => stored.has(id) && !keptById.has(id));
  const notLate = kept.flatMap(({ id, workDate }) =>
    closed.has(startOfMonth(workDate)) && !lateIds.has(id) ? id : [],
  );
  if (nowLate.length > 0) await db.table('time_entries').whereRaw('id = any(?)', [nowLate]).delete();
  if (notLate.length > 0) await db.table('late_arrivals').whereRaw('visit_id = any(?)', [notLate]).delete();
}

/**
 * Prices these visits and recomputes their technicians' days; those not started or not ended are
 * passed over. What would change a closed month is listed as a late arrival instead.
 * `correctedId` is a visit whose new times are a manager's own, so that it stays billed or unbilled.
 */
export async function settleVisits(
  context: CompanyContext,
  visitIds: readonly string[],
  { correctedId }: { correctedId?: string } = {},
): Promise<void> {
  if (visitIds.length === 0) return;
  const { db } = context;
  const [, visits] = await Promise.all([
    lockTechniciansOfVisits(db, visitIds),
    visitsAround(context, visitIds),
  ]);
  if (visits.length === 0) return;

  const ids = visits.map(({ id }) => id);
  const [closed, entries] = await Promise.all([holdClosedMonths(db, 'shared'), entriesOf(db, ids)]);
  const stored = indexById(entries);
  const late: LateVisit[] = [];
  const kept: StoredEntry[] = [];
  for (const entry of await computeEntries(context, visits, stored, correctedId)) {
    const known = stored.get(entry.id);
    const frozen = monthsChangedBy(entry, known).filter((month) => closed.has(month));
    late.push(
      ...frozen.map((month) => ({
        month,
        visitId: entry.id,
        billable: entry.billable,
        overtimeMin: entry.overtimeMin,
      })),
    );
    if (frozen.length === 0) kept.push(entry);
    else if (known && closed.has(startOfMonth(known.endedDate))) kept.push({ ...known, flags: entry.flags });
  }
  await dropSuperseded(db, { late, kept, stored, closed });

  const visitsById = indexById(visits);
  db.writeMany(
    'time_entries',
    kept
      .filter(({ id }) => !stored.has(id))
      .map((entry) => ({ ...entry, reportStatus: visitsById.get(entry.id)!.reportStatus })),
  );
  await db.updateMany(
    'time_entries',
    kept.filter((entry) => stored.has(entry.id) && !isDeepStrictEqual(stored.get(entry.id), entry)),
  );
  await recordLateArrivals(context, late);
  await freezeFinishedWork(
    db,
    late.map(({ visitId }) => visitId),
  );
  context.announce(['billing']);
}
