import {
  capacityMin,
  hasSetOut,
  MINUTE_MS,
  scheduleRound,
  workloadMin,
  type Instant,
  type PlannableShift,
  type Position,
  type RoundDay,
} from '@roundbook/domain';
import type { Work } from '../../dispatch/interventions/queries';
import type { Round } from '../../dispatch/rounds/read-rounds';
import type { Freedom } from './freedom';

/** Times are milliseconds since the epoch. */
export interface OpenStop {
  work: Work;
  freedom: Freedom;
  latestDeparture: number;
  start: number;
  end: number;
}

/** A round split into its first stops, which a plan cannot touch, and the rest. */
interface OpenRound {
  settled: Work[];
  open: OpenStop[];
  /** Where and when the settled stops leave the technician, and with how much of their daily hours. */
  origin: Position | null;
  from: number;
  spareMin: number;
}

/** A round with nowhere to start from is not: its first leg counts as nothing. */
export function isUnroutable({ position, travelProblem }: Work): boolean {
  return !position || (travelProblem !== null && travelProblem !== 'noStart');
}

/** Begun, or in a place that the solver could not account for: off the roads, or before the shift. */
function isSettled(
  { work, freedom, latestDeparture }: OpenStop,
  shift: PlannableShift,
  day: RoundDay,
): boolean {
  if (hasSetOut(work.status)) return true;
  if (freedom === 'free') return false;
  const soonest = freedom === 'movable' ? Date.parse(day.shiftStart) : shift.start;
  return isUnroutable(work) || latestDeparture < soonest;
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
    latestDeparture: Date.parse(timing.expectedStart) - stops[index].travelMinEst * MINUTE_MS,
    start: Date.parse(timing.expectedStart),
    end: Date.parse(timing.expectedEnd),
  }));
  const settledCount = timed.findLastIndex((stop) => isSettled(stop, shift, day)) + 1;
  const settled = stops.slice(0, settledCount);
  return {
    settled,
    open: timed.slice(settledCount),
    origin: (settled.at(-1) ?? technician.start)?.position ?? null,
    from: Math.max(shift.start, ...timed.slice(0, settledCount).map(({ end }) => end)),
    spareMin: capacityMin(technician) - workloadMin(settled),
  };
}
