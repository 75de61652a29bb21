import { MINUTE_MS, minutesBetween, type Instant } from '../company-time';

export const VISIT_MOMENTS = ['travellingAt', 'onsiteAt', 'workingAt', 'endedAt'] as const;
export type VisitMoment = (typeof VISIT_MOMENTS)[number];
export type VisitMoments = Record<VisitMoment, Instant | null>;

/** A visit that was cut short lacks the steps it never reached. */
export interface EndedVisitMoments extends VisitMoments {
  travellingAt: Instant;
  endedAt: Instant;
}

interface VisitDurations {
  travelMin: number;
  workMin: number;
  onsiteMin: number;
}

export function visitDurations({
  travellingAt,
  onsiteAt,
  workingAt,
  endedAt,
}: EndedVisitMoments): VisitDurations {
  return {
    travelMin: minutesBetween(travellingAt, onsiteAt ?? endedAt),
    workMin: minutesBetween(workingAt ?? endedAt, endedAt),
    onsiteMin: minutesBetween(onsiteAt ?? endedAt, endedAt),
  };
}

function momentBefore(moments: VisitMoments, moment: VisitMoment): Instant | null {
  const earlier = VISIT_MOMENTS.slice(0, VISIT_MOMENTS.indexOf(moment));
  return earlier.map((step) => moments[step]).findLast(Boolean) ?? null;
}

/** People type whole minutes and taps carry seconds: a step in the same minute as the one before joins it. */
export function alignVisitMoments({
  travellingAt,
  onsiteAt,
  workingAt,
  endedAt,
}: VisitMoments): VisitMoments {
  const aligned = { travellingAt, onsiteAt, workingAt, endedAt };
  const minuteOf = (instant: Instant): number => Math.floor(Date.parse(instant) / MINUTE_MS);
  for (const moment of VISIT_MOMENTS) {
    const [at, previous] = [aligned[moment], momentBefore(aligned, moment)];
    if (at && previous && at < previous && minuteOf(at) === minuteOf(previous)) aligned[moment] = previous;
  }
  return aligned;
}

export interface MomentProblem {
  moment: VisitMoment;
  problem: 'missing' | 'beforePrevious' | 'inFuture';
}

/** What is wrong with the times that a manager gives a visit. A finished visit has all four. */
export function checkVisitMoments(moments: VisitMoments, finished: boolean, now: Instant): MomentProblem[] {
  const needed = {
    travellingAt: true,
    onsiteAt: finished || moments.workingAt !== null,
    workingAt: finished,
    endedAt: true,
  };
  return VISIT_MOMENTS.flatMap((moment): MomentProblem[] => {
    const at = moments[moment];
    if (at === null) return needed[moment] ? [{ moment, problem: 'missing' }] : [];
    if (at > now) return [{ moment, problem: 'inFuture' }];
    const previous = momentBefore(moments, moment);
    return previous && at < previous ? [{ moment, problem: 'beforePrevious' }] : [];
  });
}

/** Done exactly at the deadline is a miss. */
export function meetsSla(doneAt: Instant, slaDueAt: Instant): boolean {
  return doneAt < slaDueAt;
}
