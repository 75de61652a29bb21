import { withdrawalOf } from '@roundbook/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/kit';
import { useAppNavigation } from '@/navigation';
import type { Job } from '@/offline';

export function JobNotices({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation(['technician', 'sync', 'common']);
  const navigation = useAppNavigation();
  const withdrawal = withdrawalOf(job);
  return (
    <>
      {withdrawal && (
        <Banner tone="amber" title={t(`sync:toasts.${withdrawal}`)} message={t('job.withdrawn')} />
      )}
      {job.outcome === 'failed' && job.failureReason && (
        <Banner
          tone="amber"
          icon="block"
          title={t(`common:failureReasons.${job.failureReason}`)}
          message={t('failure.handedBack')}
        />
      )}
      {job.report?.returnComment ? (
        <Banner
          tone="amber"
          icon="reply"
          title={t('report.returnedTitle')}
          message={job.report.returnComment}
        />
      ) : null}
      {job.needsAttention && (
        <Banner
          tone="danger"
          message={t('job.refused')}
          action={{ label: t('job.seeWhy'), onPress: () => navigation.navigate('Sync') }}
        />
      )}
    </>
  );
}
