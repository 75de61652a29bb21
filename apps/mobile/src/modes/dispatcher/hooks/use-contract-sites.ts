import type { ContractSummary } from '@roundbook/contract';
import { useApi, useApiQuery } from '@/api';

interface ContractSites {
  contract: ContractSummary | undefined;
  /** How many sites its client has. */
  siteCount: number | undefined;
  findSiteIds(search: string): Promise<string[]>;
}

export function useContractSites(contractId: string | null | undefined): ContractSites {
  const api = useApi();
  const contract = useApiQuery('listContracts', contractId ? { query: { ids: [contractId] } } : null).data
    ?.items[0];
  const params = { id: contractId ?? '' };
  return {
    contract,
    siteCount: useApiQuery('listContractSiteIds', contractId ? { params, query: {} } : null).data?.siteIds
      .length,
    findSiteIds: async (search) => (await api.listContractSiteIds({ params, query: { search } })).siteIds,
  };
}
