import { dateIn, type LocalDate } from '@roundbook/domain';
import { isUnderWay, owesReport } from './job-state';
import type { Job } from '@/offline';

/** Each list keeps the order of the round. */
export interface Agenda {
  date: LocalDate;
  /** Work left from earlier days, and reports that the office is waiting for. */
  outstanding: Job[];
  /** All of today's work, whether outstanding or not. */
  today: Job[];
  upcoming: Job[];
}

export function agendaOf(jobs: readonly Job[], date: LocalDate, timeZone: string): Agenda {
  const dayOf = ({ travellingAt, scheduledDate }: Job): LocalDate =>
    travellingAt ? dateIn(travellingAt, timeZone) : scheduledDate;
  const isLeftOver = (job: Job): boolean => job.outcome === null && dayOf(job) < date;
  const isUpcoming = (job: Job): boolean => dayOf(job) > date && !isUnderWay(job);
  const endedToday = ({ endedAt }: Job): boolean => endedAt !== null && dateIn(endedAt, timeZone) === date;

  return {
    date,
    outstanding: jobs.filter((job) => isLeftOver(job) || owesReport(job) || job.needsAttention),
    today: jobs.filter((job) => dayOf(job) === date || (endedToday(job) && !isUpcoming(job))),
    upcoming: jobs.filter(isUpcoming),
  };
}

/** What is under way, or else the first stop still to do. */
export function nextJobIn({ outstanding, today }: Agenda): Job | undefined {
  const open = [...outstanding, ...today].filter(({ outcome }) => outcome === null);
  return open.find(isUnderWay) ?? open[0];
}

const FEWEST_FOLDED = 3;

/** The stops at the head of a list that ask nothing more, when they would push the work left out of sight. */
export function foldableCount(jobs: readonly Job[]): number {
  const count = jobs.findIndex((job) => job.outcome === null || owesReport(job) || job.needsAttention);
  return count >= FEWEST_FOLDED ? count : 0;
}
