import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/api';
import { confirm } from '@/components/kit';
import { useFormat } from '@/hooks';
import { useOffline, type OwnAbsence } from '@/offline';

/** A request that has not left the phone is simply taken out of the queue. */
export function useWithdrawAbsence({ id, start, end, pending }: OwnAbsence): () => Promise<void> {
  const { t } = useTranslation('technician');
  const format = useFormat();
  const { queue, sync } = useOffline();
  const withdrawal = useApiMutation('withdrawAbsence');

  return async () => {
    const question = { title: t('absences.withdrawTitle'), message: format.dateRange(start, end) };
    if (!(await confirm({ ...question, confirmLabel: t('absences.withdraw'), destructive: true }))) return;
    await (pending ? queue.discard(id) : withdrawal.mutateAsync({ params: { id } }));
    await sync();
  };
}
