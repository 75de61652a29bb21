import type { FieldStep } from '@roundbook/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReportStanding } from '../day/job-state';
import { Chip, type IconName } from '@/components/kit';
import type { Job } from '@/offline';
import { STATUS_TONES, type Tone } from '@/theme';

export const STEP_ICONS: Record<FieldStep, IconName> = {
  travelling: 'directions-car',
  onsite: 'place',
  working: 'build',
  done: 'flag',
};

export const REPORT_TONES: Record<ReportStanding, Tone> = {
  none: 'neutral',
  draft: 'neutral',
  missing: 'amber',
  returned: 'amber',
  edited: 'amber',
  submitted: 'info',
  validated: 'success',
};

export function toneOf({ status, outcome }: Job): Tone {
  return outcome && outcome !== 'done' ? 'neutral' : STATUS_TONES[status];
}

export function JobChip({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation();
  return (
    <Chip
      tone={toneOf(job)}
      label={t(job.outcome ? `visitOutcomes.${job.outcome}` : `statuses.${job.status}`)}
    />
  );
}
