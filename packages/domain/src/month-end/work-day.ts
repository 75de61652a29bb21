import type { Instant } from '../company-time';
import { priceVisit, type PriceableVisit, type VisitPrice } from './pricing';

interface DayVisit {
  id: string;
  travellingAt: Instant;
  endedAt: Instant;
}

/** Ties are broken too, so that the order in which visits were received never matters. */
function inOrderOfEvents<Visit extends DayVisit>(day: readonly Visit[]): Visit[] {
  const keyOf = ({ travellingAt, endedAt, id }: Visit): string => travellingAt + endedAt + id;
  return [...day].sort((a, b) => (keyOf(a) < keyOf(b) ? -1 : 1));
}

/**
 * Prices one technician's day. The visit that crosses the daily limit takes the minutes past it as
 * overtime, and each later one takes all of its own.
 */
export function priceWorkDay<Visit extends DayVisit & Omit<PriceableVisit, 'overtimeMin'>>(
  day: readonly Visit[],
): (Visit & VisitPrice & { overtimeMin: number })[] {
  let minutesSoFar = 0;
  return inOrderOfEvents(day).map((visit) => {
    const ownMinutes = visit.travelMin + visit.workMin;
    minutesSoFar += ownMinutes;
    const pastLimit = Math.max(0, minutesSoFar - Math.round(visit.dailyHours * 60));
    const timed = { ...visit, overtimeMin: Math.min(ownMinutes, pastLimit) };
    return { ...timed, ...priceVisit(timed) };
  });
}

/** Each visit with the last one before it whose site the technician reached; none for the day's first. */
export function withPreviousStops<Visit extends DayVisit & { onsiteAt: Instant | null }>(
  day: readonly Visit[],
): { visit: Visit; previous: Visit | undefined }[] {
  return inOrderOfEvents(day).map((visit, index, ordered) => ({
    visit,
    previous: ordered.slice(0, index).findLast(({ onsiteAt }) => onsiteAt !== null),
  }));
}
