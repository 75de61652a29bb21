import { sumBy } from '../collections';
import type { Instant } from '../company-time';
import { compareKeys } from './ranking';
import { scheduleRound, type LateRisk, type RoundDay, type SchedulableStop } from './round-schedule';
import { hasSetOut } from './stages';

/** Road minutes between two stops. With no `from`, the leg starts where the round does. */
type MinutesBetween<Stop> = (from: Stop | undefined, to: Stop) => number;

export function insertStop<Stop extends SchedulableStop>(
  stops: readonly Stop[],
  stop: Stop,
  index: number,
): Stop[] {
  const at = Math.max(index, firstMovableIndex(stops));
  return [...stops.slice(0, at), stop, ...stops.slice(at)];
}

function firstMovableIndex(stops: readonly SchedulableStop[]): number {
  return stops.filter((stop) => hasSetOut(stop.status)).length;
}

function costOf(stops: readonly SchedulableStop[], day: RoundDay, now: Instant): number[] {
  const timings = scheduleRound(stops, day, now);
  const count = (risk: LateRisk): number =>
    timings.filter(({ lateRisks }) => lateRisks.includes(risk)).length;
  return [
    count('window'),
    count('deadline'),
    Date.parse(timings[timings.length - 1].expectedEnd),
    sumBy(stops, (stop) => stop.travelMinEst),
  ];
}

/**
 * The insertion index that misses the fewest windows, then the fewest deadlines, then ends the day
 * soonest. Ties go to the highest index, which delays the fewest stops.
 */
export function findBestInsertionIndex<Stop extends SchedulableStop>(
  stops: readonly Stop[],
  newStop: Stop,
  { day, now, minutes }: { day: RoundDay; now: Instant; minutes: MinutesBetween<Stop> },
): number {
  const setTravelFrom = (previous: Stop | undefined, stop: Stop): Stop => {
    const travelMinEst = minutes(previous, stop);
    // Stops are wide rows, so copying them is most of the cost of a trial.
    return travelMinEst === stop.travelMinEst ? stop : { ...stop, travelMinEst };
  };
  const routedStops = stops.map((stop, index) => setTravelFrom(stops[index - 1], stop));

  let best = { index: stops.length, cost: [Infinity] };
  for (let index = stops.length; index >= firstMovableIndex(stops); index--) {
    const trialStops = insertStop(routedStops, setTravelFrom(stops[index - 1], newStop), index);
    if (index < stops.length) trialStops[index + 1] = setTravelFrom(newStop, stops[index]);
    const cost = costOf(trialStops, day, now);
    if (compareKeys(cost, best.cost) < 0) best = { index, cost };
  }
  return best.index;
}
