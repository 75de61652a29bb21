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
 * The place for one more stop that misses the fewest windows, then the fewest deadlines, then ends
 * the day soonest. Of equal places it takes the last, which disturbs the others least.
 */
export function bestInsertionIndex<Stop extends SchedulableStop>(
  stops: readonly Stop[],
  stop: Stop,
  { day, now, minutes }: { day: RoundDay; now: Instant; minutes: MinutesBetween<Stop> },
): number {
  let best = { index: stops.length, cost: [Infinity] };
  for (let index = stops.length; index >= firstMovableIndex(stops); index--) {
    const tried = insertStop(stops, stop, index);
    const routed = tried.map((each, at) => ({ ...each, travelMinEst: minutes(tried[at - 1], each) }));
    const cost = costOf(routed, day, now);
    if (compareKeys(cost, best.cost) < 0) best = { index, cost };
  }
  return best.index;
}
