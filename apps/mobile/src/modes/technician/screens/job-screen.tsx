import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { JobDetail } from '../components/job/job-detail';
import { WorkPlaceholder } from '../components/work-placeholder';
import { ScreenHeader, useAppNavigation, useParams } from '@/navigation';
import { useJob } from '@/offline';

export function JobScreen(): ReactNode {
  const { t } = useTranslation('technician');
  const navigation = useAppNavigation<'Job'>();
  const job = useJob(useParams<'Job'>().visitId);
  const open = useCallback((visitId: string) => navigation.setParams({ visitId }), [navigation]);
  if (!job) return <WorkPlaceholder />;
  return (
    <>
      <ScreenHeader title={t('job.numbered', { number: job.number })} />
      <JobDetail key={job.visitId} visitId={job.visitId} onOpen={open} />
    </>
  );
}
