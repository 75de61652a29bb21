import type { InterventionStatus } from '@roundbook/domain';
import type { IconName } from '@/components/kit';

export const STATUS_ICONS: Record<InterventionStatus, IconName> = {
  draft: 'edit-note',
  planned: 'edit',
  assigned: 'assignment-ind',
  travelling: 'directions-car',
  onsite: 'place',
  working: 'build',
  done: 'check-circle',
  cancelled: 'block',
};
