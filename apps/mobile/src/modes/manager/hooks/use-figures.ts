import {
  periodFilter,
  type ApiReply,
  type ApiRequest,
  type KpiReport,
  type PeriodFilter,
  type PeriodRow,
  type RowSelection,
  type StatementKind,
} from '@roundbook/contract';
import { monthPeriod } from '@roundbook/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApi, useApiQuery, usePagedQuery, type PagedQuery } from '@/api';
import { shareFile } from '@/device/share-file';
import { useToday } from '@/hooks';

/** The filter in a screen's address. With none, or a mangled one, this month. */
export function usePeriodFilter({ from, to, clientId, contractId }: Partial<PeriodFilter>): PeriodFilter {
  const thisMonth = monthPeriod(useToday());
  const wanted = { from: from ?? thisMonth.from, to: to ?? thisMonth.to, clientId, contractId };
  return periodFilter.safeParse(wanted).data ?? thisMonth;
}

export function useKpis(query: PeriodFilter): UseQueryResult<KpiReport> {
  return useApiQuery('getKpis', { query });
}

export function usePeriodRows(filter: PeriodFilter, select: RowSelection): PagedQuery<PeriodRow> {
  return usePagedQuery('listPeriodRows', { query: { ...filter, select } });
}

export function useStatement<
  Name extends 'getBillingStatement' | 'getHoursStatement' | 'getSubcontractStatement',
>(name: Name, query: PeriodFilter): UseQueryResult<ApiReply<Name>> {
  return useApiQuery(name, { query } as ApiRequest<Name>);
}

export function useWorkedDays(query: PeriodFilter, id: string): UseQueryResult<ApiReply<'listWorkedDays'>> {
  return useApiQuery('listWorkedDays', { params: { id }, query });
}

interface PeriodExports {
  interventions(includeInternalCosts: boolean): Promise<void>;
  statement(statement: StatementKind): Promise<void>;
  performance(): Promise<void>;
}

export function usePeriodExports(filter: PeriodFilter): PeriodExports {
  const api = useApi();
  return {
    interventions: async (includeInternalCosts) =>
      shareFile(await api.exportInterventions({ query: { ...filter, includeInternalCosts } })),
    statement: async (statement) => shareFile(await api.exportStatement({ query: { ...filter, statement } })),
    performance: async () => shareFile(await api.exportPerformancePdf({ query: filter })),
  };
}
