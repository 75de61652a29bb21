import type { ApiReply, PlanRun, Round, SuggestedOrder } from '@roundbook/contract';
import type { LocalDate } from '@roundbook/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiMutation, useApiQuery, type ApiMutation } from '@/api';
import { useAppNavigation } from '@/navigation';

const FOLLOW_EVERY_MS = 300;

export function isBeingWorkedOut(run: PlanRun | undefined): boolean {
  return run?.status === 'measuring' || run?.status === 'searching';
}

/** Puts the new plan in the screen's address. */
export function useStartPlan(): ApiMutation<'startPlan'> {
  const navigation = useAppNavigation<'AutoPlan'>();
  return useApiMutation('startPlan', { onSuccess: ({ id }) => navigation.setParams({ planId: id }) });
}

export function usePlanRun(id: string): UseQueryResult<PlanRun> {
  return useApiQuery(
    'getPlan',
    { params: { id } },
    { refetchInterval: ({ state }) => isBeingWorkedOut(state.data) && FOLLOW_EVERY_MS },
  );
}

export function usePlanBoard(id: string, dates: LocalDate[]): UseQueryResult<ApiReply<'getPlanBoard'>> {
  const request = { params: { id }, query: { from: dates[0], days: dates.length } };
  return useApiQuery('getPlanBoard', request, { staleTime: Infinity, refetchInterval: false });
}

export function usePlanAction(name: 'stopPlan' | 'applyPlan', id: string): () => Promise<unknown> {
  const { mutateAsync } = useApiMutation(name);
  return () => mutateAsync({ params: { id } });
}

export function useBestOrder({ technician, date }: Round): {
  suggest(): Promise<SuggestedOrder>;
  adopt(suggestion: SuggestedOrder): Promise<unknown>;
} {
  const params = { technicianId: technician.id, date };
  const suggest = useApiMutation('getBestOrder');
  const reorder = useApiMutation('reorderRound');
  return {
    suggest: () => suggest.mutateAsync({ params }),
    adopt: ({ seenOrder, order }) => reorder.mutateAsync({ params, body: { seenOrder, order } }),
  };
}
