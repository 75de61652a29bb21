import { remembered } from '../collections';
import {
  atTime,
  endOfDay,
  MINUTE_MS,
  startOfDay,
  toInstant,
  type Instant,
  type LocalDate,
  type TimeOfDay,
} from '../company-time';
import type { InterventionStatus } from '../vocabulary';
import { hasSetOut } from './stages';

/** `window`: it is expected to start after its window. `deadline`: it is expected to miss its SLA. */
export const LATE_RISKS = ['window', 'deadline'] as const;
export type LateRisk = (typeof LATE_RISKS)[number];

export interface RoundDay {
  date: LocalDate;
  start: Instant;
  end: Instant;
  shiftStart: Instant;
}

export interface SchedulableStop {
  status: InterventionStatus;
  plannedStart: Instant;
  plannedEnd: Instant;
  slaDueAt: Instant;
  estimatedDurationMin: number;
  /** From the previous stop. */
  travelMinEst: number;
  /** A time that the dispatcher chose on the board. */
  notBefore?: Instant | null;
  travellingAt?: Instant | null;
  onsiteAt?: Instant | null;
  workingAt?: Instant | null;
  doneAt?: Instant | null;
}

export interface StopTiming {
  expectedArrival: Instant;
  expectedStart: Instant;
  expectedEnd: Instant;
  lateRisks: LateRisk[];
}

export function roundDay(date: LocalDate, shiftStart: TimeOfDay, timeZone: string): RoundDay {
  return {
    date,
    start: startOfDay(date, timeZone),
    end: endOfDay(date, timeZone),
    shiftStart: atTime(date, shiftStart, timeZone),
  };
}

/** Technicians may take their stops in any order: what they have begun comes first, as it happened. */
export function inOrderTaken<Stop extends SchedulableStop>(stops: readonly Stop[]): Stop[] {
  const begun = stops.filter((stop) => hasSetOut(stop.status));
  begun.sort((a, b) => (a.travellingAt ?? '').localeCompare(b.travellingAt ?? ''));
  return [...begun, ...stops.filter((stop) => !hasSetOut(stop.status))];
}

// Ranking technicians schedules thousands of trial rounds over the same few timestamps.
const parseInstant = remembered((instant: Instant) => Date.parse(instant));
const formatInstant = remembered((epochMs: number) => toInstant(epochMs));

/** Work that a dispatcher brought forward to a day before its window does not wait for the window. */
function opening(stop: SchedulableStop, day: RoundDay): number {
  const windowOpens = stop.plannedStart < day.end ? stop.plannedStart : day.start;
  const heldUntil = stop.travellingAt ? null : stop.notBefore;
  return Math.max(parseInstant(windowOpens), parseInstant(heldUntil ?? day.start));
}

/** A technician sets out before the shift only for a first stop that they would otherwise miss. */
function firstDeparture(stop: SchedulableStop, day: RoundDay): number {
  const travel = stop.travelMinEst * MINUTE_MS;
  const latestStart = parseInstant(stop.notBefore ?? stop.plannedEnd);
  const wouldMissIt =
    latestStart >= parseInstant(day.start) && latestStart < parseInstant(day.shiftStart) + travel;
  return wouldMissIt ? opening(stop, day) - travel : parseInstant(day.shiftStart);
}

function lateRisksOf(stop: SchedulableStop, start: number, end: number): LateRisk[] {
  if (stop.status === 'done') return [];
  const applies = {
    window: start > parseInstant(stop.plannedEnd),
    deadline: end >= parseInstant(stop.slaDueAt),
  };
  return LATE_RISKS.filter((risk) => applies[risk]);
}

/** When each stop is reached, begun and finished: as it happened, and from there as expected. */
export function scheduleRound(stops: readonly SchedulableStop[], day: RoundDay, now: Instant): StopTiming[] {
  const present = Math.ceil(parseInstant(now) / MINUTE_MS) * MINUTE_MS;
  let freeAt: number | undefined;
  return stops.map((stop) => {
    const departure = stop.travellingAt
      ? parseInstant(stop.travellingAt)
      : Math.max(freeAt ?? firstDeparture(stop, day), present);
    const arrival = stop.onsiteAt
      ? parseInstant(stop.onsiteAt)
      : Math.max(departure + stop.travelMinEst * MINUTE_MS, present);
    const start = stop.workingAt
      ? parseInstant(stop.workingAt)
      : Math.max(arrival, opening(stop, day), present);
    const end = stop.doneAt
      ? parseInstant(stop.doneAt)
      : Math.max(start + stop.estimatedDurationMin * MINUTE_MS, present);
    freeAt = Math.max(freeAt ?? end, end);
    return {
      expectedArrival: formatInstant(arrival),
      expectedStart: formatInstant(start),
      expectedEnd: formatInstant(end),
      lateRisks: lateRisksOf(stop, start, end),
    };
  });
}

/** The times to show on a day's page. Work left over from a past day stays where it was planned. */
export function timetableOf(stops: readonly SchedulableStop[], day: RoundDay, now: Instant): StopTiming[] {
  const expected = scheduleRound(stops, day, now);
  if (now < day.end) return expected;
  return scheduleRound(stops, day, day.start).map((timing, index) => ({
    ...timing,
    lateRisks: expected[index].lateRisks,
  }));
}

/** Stops that `ids` leaves out go last. */
export function inChosenOrder<Stop extends SchedulableStop & { id: string }>(
  stops: readonly Stop[],
  ids: readonly string[],
): Stop[] {
  const place = ({ id }: Stop): number => (ids.includes(id) ? ids.indexOf(id) : ids.length);
  return inOrderTaken([...stops].sort((a, b) => place(a) - place(b)));
}
