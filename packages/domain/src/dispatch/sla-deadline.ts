import { addMinutes, type Instant } from '../company-time';

interface SlaTerms {
  createdAt: Instant;
  slaHours: number;
  bookedAhead: boolean;
  /** The intervention's first window: rescheduling never moves a deadline. */
  plannedStart: Instant;
  plannedEnd: Instant;
}

export function slaDueAt({ createdAt, slaHours, bookedAhead, plannedStart, plannedEnd }: SlaTerms): Instant {
  const slaMin = Math.round(slaHours * 60);
  if (!bookedAhead) return addMinutes(createdAt, slaMin);
  const afterOpening = addMinutes(plannedStart, slaMin);
  return afterOpening > plannedEnd ? afterOpening : plannedEnd;
}

interface Agreement {
  contractId: string;
  bookedAhead: boolean;
}

/** Only another contract, or a change to the booked-ahead mark, sets a new deadline. */
export function slaDueAtAfterEdit(
  before: Agreement & {
    createdAt: Instant;
    slaDueAt: Instant;
    firstWindow: Pick<SlaTerms, 'plannedStart' | 'plannedEnd'>;
  },
  { contractId, bookedAhead, slaHours }: Agreement & { slaHours: number },
): Instant {
  if (contractId === before.contractId && bookedAhead === before.bookedAhead) return before.slaDueAt;
  return slaDueAt({ ...before.firstWindow, createdAt: before.createdAt, bookedAhead, slaHours });
}

/** How much of a window is too late for work that starts in it to be done before the deadline. */
export function windowPastDeadline(work: {
  plannedStart: Instant;
  plannedEnd: Instant;
  estimatedDurationMin: number;
  slaDueAt: Instant;
}): 'none' | 'part' | 'all' {
  const misses = (start: Instant): boolean => addMinutes(start, work.estimatedDurationMin) >= work.slaDueAt;
  if (misses(work.plannedStart)) return 'all';
  return misses(work.plannedEnd) ? 'part' : 'none';
}
