import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { JobDetail } from '../components/job/job-detail';
import { WorkPlaceholder } from '../components/work-placeholder';
import { ScreenHeader, useAppNavigation, useParams } from '@/navigation';
import { useJob } from '@/offline';

export function JobScreen(): ReactNode {
  const { t } = useTranslation('technician');
  const navigation = useAppNavigation<'Job'>();
  const job = useJob(useParams<'Job'>().visitId);
  if (!job) return <WorkPlaceholder />;
  return (
    <>
      <ScreenHeader title={t('job.numbered', { number: job.number })} />
      <JobDetail key={job.visitId} job={job} onOpen={(visitId) => navigation.setParams({ visitId })} />
    </>
  );
}
