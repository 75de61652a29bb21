import type { ReactNode } from 'react';
import { useJob, type Job } from '@/offline';

/** Follows a job by itself, so that what surrounds it is not redrawn by a tap. */
export function LiveJob({
  visitId,
  children,
}: {
  visitId: string;
  children(job: Job): ReactNode;
}): ReactNode {
  const job = useJob(visitId);
  return job && children(job);
}
