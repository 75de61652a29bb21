import type {
  ApiReply,
  ApiRequest,
  RecurringPlan,
  RecurringPlanInput,
  RecurringPlanSummary,
} from '@roundbook/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiMutation, useApiQuery, usePagedQuery, type ApiMutation, type PagedQuery } from '@/api';

export function useRecurringPlans(
  query: ApiRequest<'listRecurringPlans'>['query'],
): PagedQuery<RecurringPlanSummary> {
  return usePagedQuery('listRecurringPlans', { query });
}

export function useRecurringPlan(id: string | undefined): UseQueryResult<RecurringPlan> {
  // A form keeps the version that it opens with, so it must not open on a cached one.
  return useApiQuery('getRecurringPlan', id ? { params: { id } } : null, { gcTime: 0 });
}

export function useSaveRecurringPlan(
  id: string | undefined,
): (plan: RecurringPlanInput, version: number) => Promise<ApiReply<'createRecurringPlan'>> {
  const create = useApiMutation('createRecurringPlan');
  const update = useApiMutation('updateRecurringPlan');
  return (plan, version) =>
    id
      ? update.mutateAsync({ params: { id }, body: { ...plan, version } })
      : create.mutateAsync({ body: plan });
}

export function useRemoveRecurringPlan(): ApiMutation<'removeRecurringPlan'> {
  return useApiMutation('removeRecurringPlan');
}
