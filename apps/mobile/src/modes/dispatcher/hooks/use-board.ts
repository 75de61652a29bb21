import type { ApiReply, BoardFilters, BoardTechnician, InterventionSummary } from '@roundbook/contract';
import { indexById, type LocalDate } from '@roundbook/domain';
import { keepPreviousData, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useTaggedQuery } from './use-tagged-query';
import { usePagedQuery, type PagedQuery } from '@/api';

export type UnassignedQuery = PagedQuery<InterventionSummary, { total: number }>;

export function useBoard(
  from: LocalDate,
  days: number,
  filters: BoardFilters,
): UseQueryResult<ApiReply<'getBoard'>> {
  return useTaggedQuery(
    'getBoard',
    { query: { from, days, ...filters } },
    { placeholderData: keepPreviousData },
  );
}

export function useUnassigned(filters: BoardFilters): UnassignedQuery {
  return usePagedQuery('listUnassigned', { query: filters });
}

/** The active technicians of any board that has loaded, for choosing one with no connection. */
export function useKnownTechnicians(): BoardTechnician[] {
  const boards = useQueryClient().getQueriesData<ApiReply<'getBoard'>>({ queryKey: ['getBoard'] });
  return [...indexById(boards.flatMap(([, board]) => board?.technicians ?? [])).values()].filter(
    ({ active }) => active,
  );
}

export function useLiveOperations(): UseQueryResult<ApiReply<'getLiveOperations'>> {
  return useTaggedQuery('getLiveOperations', { query: {} });
}
