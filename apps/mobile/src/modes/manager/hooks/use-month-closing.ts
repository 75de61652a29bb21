import type { AccountingMonth, LateArrival } from '@roundbook/contract';
import { startOfMonth, type LocalDate } from '@roundbook/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useApiMutation, useApiQuery, usePagedQuery, type PagedQuery } from '@/api';
import { confirm, toast } from '@/components/kit';
import { useFormat, useToday } from '@/hooks';

export function useMonths(): UseQueryResult<AccountingMonth[]> {
  return useApiQuery('listMonths', {}, { select: ({ months }) => months });
}

export function useLateArrivals(month: LocalDate): PagedQuery<LateArrival> {
  return usePagedQuery('listLateArrivals', { params: { month }, query: {} });
}

interface MonthClosing {
  state: 'running' | 'open' | 'closed';
  close(): Promise<void>;
  reopen(): Promise<void>;
}

/** Both actions first say what they will do, and ask. */
export function useMonthClosing({ month, closedAt, inReview }: AccountingMonth): MonthClosing {
  const { t } = useTranslation('monthEnd');
  const named = { month: useFormat().date(month, 'month') };
  const openState = month === startOfMonth(useToday()) ? 'running' : 'open';
  const closing = useApiMutation('closeMonth');
  const reopening = useApiMutation('reopenMonth');

  return {
    state: closedAt ? 'closed' : openState,
    async close() {
      const message = [
        t('closing.closeMessage'),
        openState === 'running' && t('closing.closeRunning'),
        inReview > 0 && t('closing.closeInReview', { count: inReview }),
      ]
        .filter(Boolean)
        .join('\n\n');
      if (
        !(await confirm({ title: t('closing.closeTitle', named), message, confirmLabel: t('closing.close') }))
      )
        return;
      await closing.mutateAsync({ params: { month } });
      toast.success(t('closing.closed', named));
    },
    async reopen() {
      const question = { title: t('closing.reopenTitle', named), message: t('closing.reopenMessage') };
      if (!(await confirm({ ...question, confirmLabel: t('closing.reopen') }))) return;
      await reopening.mutateAsync({ params: { month } });
      toast.success(t('closing.reopened', named));
    },
  };
}
