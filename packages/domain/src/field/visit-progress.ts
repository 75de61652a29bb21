import type { Instant } from '../company-time';
import type { FailureReason, VisitOutcome, VisitStatus } from '../vocabulary';
import { stepAfter, type FieldStep } from './status-order';

export interface VisitProgress {
  status: VisitStatus;
  outcome: VisitOutcome | null;
  failureReason: FailureReason | null;
  assignedAt: Instant;
  travellingAt: Instant | null;
  onsiteAt: Instant | null;
  workingAt: Instant | null;
  endedAt: Instant | null;
}

/** The ways in which dispatch takes a visit away from its technician. */
export const WITHDRAWALS = ['cancelled', 'reassigned'] as const;
export type Withdrawal = (typeof WITHDRAWALS)[number];

const TIME_OF_STEP = { travelling: 'travellingAt', onsite: 'onsiteAt', working: 'workingAt' } as const;

export function withdrawalOf({ outcome }: Pick<VisitProgress, 'outcome'>): Withdrawal | null {
  return outcome === 'cancelled' || outcome === 'reassigned' ? outcome : null;
}

/** The report of a withdrawn visit stays a draft. */
export function reportStatusOn(visit: VisitProgress, wanted: 'draft' | 'submitted'): 'draft' | 'submitted' {
  return withdrawalOf(visit) ? 'draft' : wanted;
}

export function lastStepAt(visit: VisitProgress): Instant {
  return visit.workingAt ?? visit.onsiteAt ?? visit.travellingAt ?? visit.assignedAt;
}

/** By Finish or "Can't complete". Until then even a withdrawn visit takes taps, made before the phone knew. */
export function endedByTechnician(visit: VisitProgress): boolean {
  return visit.status === 'done' || visit.failureReason !== null;
}

export function acceptsStep(visit: VisitProgress, step: FieldStep): boolean {
  return !endedByTechnician(visit) && stepAfter(visit.status) === step;
}

/** A withdrawn visit keeps its outcome, but its end follows what the technician really did. */
export function afterStep<Visit extends VisitProgress>(visit: Visit, step: FieldStep, at: Instant): Visit {
  if (step === 'done') return { ...visit, status: step, outcome: visit.outcome ?? 'done', endedAt: at };
  const endedAt = visit.endedAt && visit.endedAt < at ? at : visit.endedAt;
  return { ...visit, status: step, [TIME_OF_STEP[step]]: at, endedAt };
}

export function afterFailure<Visit extends VisitProgress>(
  visit: Visit,
  failureReason: FailureReason,
  at: Instant,
): Visit {
  return { ...visit, outcome: visit.outcome ?? 'failed', failureReason, endedAt: at };
}

export function afterWithdrawal<Visit extends VisitProgress>(
  visit: Visit,
  outcome: Withdrawal,
  now: Instant,
): Visit {
  const previous = lastStepAt(visit);
  return { ...visit, outcome, endedAt: now < previous ? previous : now };
}
