import type { ApiReply, ApiRequest, Rollout, RolloutIntervention } from '@roundbook/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiMutation, useApiQuery, usePagedQuery, type ApiMutation, type PagedQuery } from '@/api';

export type RolloutFilter = Pick<ApiRequest<'listRolloutInterventions'>['query'], 'stage' | 'search'>;

export function useRollouts(query: ApiRequest<'listRollouts'>['query']): PagedQuery<Rollout> {
  return usePagedQuery('listRollouts', { query });
}

export function useRollout(id: string | null): UseQueryResult<Rollout> {
  return useApiQuery('getRollout', id ? { params: { id } } : null);
}

export function useRolloutInterventions(
  id: string,
  query: RolloutFilter,
): PagedQuery<RolloutIntervention, ApiReply<'listRolloutInterventions'>> {
  return usePagedQuery('listRolloutInterventions', { params: { id }, query });
}

export function useRolloutAction<Action extends 'create' | 'rename' | 'reschedule' | 'cancel'>(
  action: Action,
): ApiMutation<`${Action}Rollout`> {
  return useApiMutation(`${action}Rollout`);
}
