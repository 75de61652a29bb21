import { isDeepStrictEqual } from 'node:util';
import {
  billingRatesAt,
  dateIn,
  groupBy,
  indexById,
  meetsSla,
  priceWorkDay,
  reviewFlagsOf,
  unique,
  visitDurations,
  workingTermsAt,
  type VisitPrice,
} from '@roundbook/domain';
import type { CompanyContext } from '../../../platform/context';
import { billedLegs } from './billed-legs';
import { contractHistories, technicianHistories, type EndedVisit } from './queries';
import type { StoredEntry } from './stored-entry';

type UnpricedEntry = Omit<StoredEntry, keyof VisitPrice | 'overtimeMin' | 'flags'>;

/** What the affected visits' time entries should be, keeping whatever managers decided about them. */
export async function computeEntries(
  context: CompanyContext,
  visits: EndedVisit[],
  stored: Map<string, StoredEntry>,
  correctedId?: string,
): Promise<StoredEntry[]> {
  const { db, company } = context;
  const affected = visits.filter((visit) => visit.affected);
  const days = [...groupBy(affected, (visit) => visit.technicianId + visit.workDate).values()];

  const [legs, contractRates, technicianTerms] = await Promise.all([
    billedLegs(context, days, stored),
    contractHistories(db, unique(affected.map((visit) => visit.contractId))),
    technicianHistories(db, unique(affected.map((visit) => visit.technicianId))),
  ]);

  function unpriced(visit: EndedVisit): UnpricedEntry {
    const { id, interventionId, technicianId, outcome, travellingAt, endedAt, workDate } = visit;
    const { clientId, contractId } = visit;
    const known = stored.get(id);
    const durations = visitDurations(visit);
    // A decision was about the times as they then were, so new times put it to the manager again.
    const sameTimes =
      known?.endedAt === endedAt && isDeepStrictEqual(known, { ...known, ...durations, outcome });
    const copiedRates = known?.endedAt === endedAt ? [{ ...known, effectiveFrom: endedAt }] : undefined;
    return {
      id,
      interventionId,
      userId: technicianId,
      clientId,
      contractId,
      outcome,
      travellingAt,
      endedAt,
      workDate,
      endedDate: dateIn(endedAt, company.timeZone),
      slaMet: outcome === 'done' ? meetsSla(endedAt, visit.slaDueAt) : null,
      billed: outcome === 'done' || (known && (sameTimes || id === correctedId) ? known.billed : null),
      acceptedFlags: known?.acceptedFlags.filter((flag) => sameTimes || flag === 'missingReport') ?? [],
      ...durations,
      ...legs.get(id)!,
      ...billingRatesAt(copiedRates ?? contractRates.get(contractId)!, endedAt),
      ...workingTermsAt(copiedRates ?? technicianTerms.get(technicianId)!, endedAt),
    };
  }

  const byTechnician = groupBy(visits, (visit) => visit.technicianId);
  const visitsById = indexById(visits);
  return days
    .flatMap((day) => priceWorkDay(day.map(unpriced)))
    .map((entry) => {
      const { estimatedDurationMin, clockSuspect } = visitsById.get(entry.id)!;
      const reviewed = { estimatedDurationMin, clockSuspect, ...entry };
      return { flags: reviewFlagsOf(reviewed, byTechnician.get(entry.userId)!), ...entry };
    });
}
