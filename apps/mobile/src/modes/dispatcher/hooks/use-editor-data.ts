import type { Page, Site } from '@roundbook/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApi, useApiQuery } from '@/api';

export function useSlaHours(contractId: string | undefined): number | undefined {
  return useApiQuery('listContracts', contractId ? { query: { ids: [contractId] } } : null).data?.items[0]
    ?.slaHours;
}

export function useStartingSite(id: string | undefined): UseQueryResult<Site> {
  return useApiQuery('getSite', id ? { params: { id } } : null);
}

/** True once it is known that the company has no contract, or no service, to create work under. */
export function useLacksSetup(): boolean {
  const contracts = useApiQuery('listContracts', { query: { limit: 1 } });
  const services = useApiQuery('listServices', { query: { limit: 1 } });
  return [contracts, services].some(({ data }) => data?.items.length === 0);
}

/** If the request fails, the dispatcher simply chooses for themselves. */
function soleId(page: Promise<Page<{ id: string }>>): Promise<string | undefined> {
  return page.then(
    ({ items }) => (items.length === 1 ? items[0].id : undefined),
    () => undefined,
  );
}

/** A client's contract and its site, where it has only one. */
export function useSoleChoices(): (clientId: string) => Promise<{ contractId?: string; siteId?: string }> {
  const api = useApi();
  return async (clientId) => {
    const query = { clientId, limit: 2 };
    const [contractId, siteId] = await Promise.all([
      soleId(api.listContracts({ query })),
      soleId(api.listSites({ query })),
    ]);
    return { contractId, siteId };
  };
}
