import type { ReactNode } from 'react';
import { useReceiptText } from '../../hooks/use-receipt-text';
import { ListRow } from '@/components/kit';
import { formatInterventionNumber } from '@/i18n';
import { useAppNavigation } from '@/navigation';
import type { Job } from '@/offline';

export function ReceiptRow({ job }: { job: Job }): ReactNode {
  const navigation = useAppNavigation();
  const isWhole = !job.reportPending && job.report?.pendingPhotoIds.length === 0;
  return (
    <ListRow
      icon={isWhole ? 'done-all' : 'cloud-upload'}
      tone={isWhole ? 'success' : 'amber'}
      title={`${formatInterventionNumber(job.number)} · ${job.site.label}`}
      subtitle={useReceiptText(job)}
      onPress={() => navigation.navigate('JobReport', { visitId: job.visitId })}
    />
  );
}
