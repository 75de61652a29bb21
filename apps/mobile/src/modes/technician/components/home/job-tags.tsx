import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { reportStandingOf } from '../../day/job-state';
import { REPORT_TONES } from '../job-look';
import { Tag } from '@/components/kit';
import type { Job } from '@/offline';

export function JobTags({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation('technician');
  const report = reportStandingOf(job);
  return (
    <>
      {report !== 'none' && (
        <Tag tone={REPORT_TONES[report]} icon="description" label={t(`report.standings.${report}`)} />
      )}
      {job.needsAttention && <Tag tone="danger" icon="error-outline" label={t('sync.needsAttention')} />}
      {job.pendingCount > 0 && <Tag tone="amber" icon="cloud-upload" label={t('sync.notSent')} />}
    </>
  );
}
