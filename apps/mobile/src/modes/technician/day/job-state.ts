import type { Job } from '@/offline';

/** `edited` was submitted, then changed on the phone and not submitted again. */
export type ReportStanding = 'none' | 'draft' | 'missing' | 'returned' | 'edited' | 'submitted' | 'validated';

export function reportStandingOf({ report, draft, outcome }: Job): ReportStanding {
  if (report?.status === 'validated') return 'validated';
  if (report?.status === 'submitted') return draft ? 'edited' : 'submitted';
  if (report?.returnComment) return 'returned';
  if (outcome === 'done') return 'missing';
  return draft || report ? 'draft' : 'none';
}

export function owesReport(job: Job): boolean {
  return ['missing', 'returned', 'edited'].includes(reportStandingOf(job));
}

export function isUnderWay({ status, outcome }: Job): boolean {
  return outcome === null && status !== 'assigned';
}
