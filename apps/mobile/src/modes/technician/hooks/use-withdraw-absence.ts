import { ApiError } from '@roundbook/contract';
import { useTranslation } from 'react-i18next';
import { isUnreachable, useApi } from '@/api';
import { confirm, toast } from '@/components/kit';
import { useFormat } from '@/hooks';
import { useOffline, type OwnAbsence } from '@/offline';

export function useWithdrawAbsence({ id, start, end, pending }: OwnAbsence): () => Promise<void> {
  const { t } = useTranslation('technician');
  const format = useFormat();
  const { queue, sync } = useOffline();
  const api = useApi();
  const withdraw = (): Promise<unknown> => api.withdrawAbsence({ params: { id } });

  // A request that still waits may have arrived all the same, with only its reply lost.
  async function withdrawQueued(): Promise<void> {
    await queue.discard(id);
    await queue.send();
    await withdraw().catch((error: unknown) => {
      if (isUnreachable(error)) toast.info(t('absences.removedHere'), t('absences.mayReturn'));
      else if (!(error instanceof ApiError && error.code === 'notFound')) throw error;
    });
  }

  return async () => {
    const question = { title: t('absences.withdrawTitle'), message: format.dateRange(start, end) };
    if (!(await confirm({ ...question, confirmLabel: t('absences.withdraw'), destructive: true }))) return;
    await (pending ? withdrawQueued() : withdraw());
    await sync();
  };
}
