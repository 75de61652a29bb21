import { MINUTE_MS, minutesBetween, type Instant } from '../company-time';
import type { VisitOutcome } from '../vocabulary';

/** Doubts about a visit's times, which a manager either corrects or accepts. */
export const TIME_FLAGS = ['forgottenFinish', 'overlap', 'clockSuspect'] as const;

/** Work that is billed only if a manager says so. */
export const BILLING_FLAGS = ['failedVisit', 'cancelledWork', 'reassignedWork'] as const;

export const ACCEPTABLE_FLAGS = [...TIME_FLAGS, 'missingReport'] as const;
export const REVIEW_FLAGS = ['missingReport', 'missingDistance', ...TIME_FLAGS, ...BILLING_FLAGS] as const;
export type ReviewFlag = (typeof REVIEW_FLAGS)[number];

/** A visit looks forgotten once it lasts this many times its estimate, plus the margin. */
export const FORGOTTEN_FINISH = { timesEstimate: 2, marginMin: 300 } as const;

const UNDECIDED: Record<VisitOutcome, ReviewFlag | null> = {
  done: null,
  failed: 'failedVisit',
  cancelled: 'cancelledWork',
  reassigned: 'reassignedWork',
};

interface Span {
  id: string;
  travellingAt: Instant;
  endedAt: Instant;
}

interface ReviewableVisit extends Span {
  outcome: VisitOutcome;
  estimatedDurationMin: number;
  clockSuspect: boolean;
  km: number | null;
  billed: boolean | null;
  acceptedFlags: readonly ReviewFlag[];
}

function looksForgotten({ travellingAt, endedAt, estimatedDurationMin }: ReviewableVisit): boolean {
  const { timesEstimate, marginMin } = FORGOTTEN_FINISH;
  return minutesBetween(travellingAt, endedAt) > estimatedDurationMin * timesEstimate + marginMin;
}

/** Less than a minute in common is no overlap, since times are read and corrected to the minute. */
export function visitsOverlap(a: Span, b: Span): boolean {
  if (a.id === b.id || a.endedAt <= b.travellingAt || b.endedAt <= a.travellingAt) return false;
  const start = Math.max(Date.parse(a.travellingAt), Date.parse(b.travellingAt));
  return Math.min(Date.parse(a.endedAt), Date.parse(b.endedAt)) - start >= MINUTE_MS;
}

/** What could make an ended visit's amounts wrong. Its report is followed apart. */
export function reviewFlagsOf(visit: ReviewableVisit, sameTechnician: readonly Span[]): ReviewFlag[] {
  const raised: (ReviewFlag | false | null)[] = [
    visit.km === null && visit.billed !== false && 'missingDistance',
    looksForgotten(visit) && 'forgottenFinish',
    sameTechnician.some((other) => visitsOverlap(visit, other)) && 'overlap',
    visit.clockSuspect && 'clockSuspect',
    visit.billed === null && UNDECIDED[visit.outcome],
  ];
  return REVIEW_FLAGS.filter((flag) => raised.includes(flag) && !visit.acceptedFlags.includes(flag));
}
