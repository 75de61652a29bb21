import {
  capacityMin,
  hasSetOut,
  MINUTE_MS,
  scheduleRound,
  sumBy,
  workloadMin,
  type Instant,
  type PlannableShift,
  type Position,
} from '@roundbook/domain';
import type { Work } from '../../dispatch/interventions/queries';
import type { Round } from '../../dispatch/rounds/read-rounds';
import type { Freedom } from './freedom';

/** Times are milliseconds since the epoch. */
export interface OpenStop {
  work: Work;
  freedom: Freedom;
  departure: number;
  start: number;
  end: number;
}

/** A round split into its first stops, which a plan cannot touch, and the rest. */
export interface OpenRound {
  settled: Work[];
  open: OpenStop[];
  /** Where and when the settled stops leave the technician, and until when they may be given work. */
  origin: Position | null;
  from: number;
  until: number;
}

/** A round with nowhere to start from is not: its first leg counts as nothing. */
export function isUnroutable({ position, travelProblem }: Work): boolean {
  return !position || (travelProblem !== null && travelProblem !== 'noStart');
}

/** Begun, or in a place that the solver could not account for: off the roads, or before the shift. */
function isSettled({ work, freedom, departure }: OpenStop, shift: PlannableShift): boolean {
  if (hasSetOut(work.status)) return true;
  if (freedom === 'free') return false;
  return isUnroutable(work) || (departure < shift.start && freedom !== 'movable');
}

export function openRound(
  { technician, day, stops }: Round,
  shift: PlannableShift,
  now: Instant,
  freedomOf: (stop: Work) => Freedom,
): OpenRound {
  const timed = scheduleRound(stops, day, now).map((timing, index): OpenStop => ({
    work: stops[index],
    freedom: freedomOf(stops[index]),
    departure: Date.parse(timing.expectedArrival) - stops[index].travelMinEst * MINUTE_MS,
    start: Date.parse(timing.expectedStart),
    end: Date.parse(timing.expectedEnd),
  }));
  const settledCount = timed.findLastIndex((stop) => isSettled(stop, shift)) + 1;
  const settled = stops.slice(0, settledCount);
  const open = timed.slice(settledCount);

  const from = Math.max(shift.start, ...timed.slice(0, settledCount).map(({ end }) => end));
  const afterHours = sumBy(
    open.filter(({ freedom, end }) => freedom !== 'free' && end > shift.end),
    ({ work, end }) => Math.min(end - shift.end, workloadMin([work]) * MINUTE_MS),
  );
  const hoursLeft = (capacityMin(technician) - workloadMin(settled)) * MINUTE_MS - afterHours;
  const origin = (settled.at(-1) ?? technician.start)?.position ?? null;
  return { settled, open, origin, from, until: Math.min(shift.end, from + hoursLeft) };
}
