import type {
  InterventionDetail,
  InterventionStage,
  InterventionSummary,
  VisitReport,
} from '@roundbook/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery, usePagedQuery, type PagedQuery } from '@/api';

export function useInterventionSearch(
  search: string,
  stage?: InterventionStage,
): PagedQuery<InterventionSummary> {
  return usePagedQuery('searchInterventions', { query: { search, stage } });
}

export function useIntervention(id: string): UseQueryResult<InterventionDetail> {
  return useApiQuery('getIntervention', { params: { id } });
}

export function useReportOfVisit(id: string): UseQueryResult<{ report: VisitReport | null }> {
  return useApiQuery('getVisitReport', { params: { id } });
}
