import type { LocalDate } from '@roundbook/domain';
import type { ReactNode } from 'react';
import type { WorkBrief } from '../work/work-brief';
import { AssignFlow } from './assign-flow';
import { Sheet } from '@/components/kit';

export function AssignSheet({
  work,
  date,
  onClose,
}: {
  work: WorkBrief;
  date?: LocalDate;
  onClose(): void;
}): ReactNode {
  return <AssignFlow linksToWork id={work.id} known={work} date={date} Frame={Sheet} onClose={onClose} />;
}
