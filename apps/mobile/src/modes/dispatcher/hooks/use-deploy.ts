import type { ApiReply, ApiRequest, Deployable, DeployResult } from '@roundbook/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useApiMutation, useApiQuery } from '@/api';

export function useDeployable(
  query: ApiRequest<'listDeployable'>['query'],
): UseQueryResult<ApiReply<'listDeployable'>> {
  return useApiQuery('listDeployable', { query });
}

interface Deployment {
  deploy(works: readonly Deployable[]): Promise<unknown>;
  /** Queued, and not yet answered by the server. */
  pendingIds: ReadonlySet<string>;
  result: DeployResult | undefined;
  dismissResult(): unknown;
}

export function useDeployment(): Deployment {
  const { mutateAsync, data, reset } = useApiMutation('deployInterventions');
  return {
    deploy: (works) =>
      mutateAsync({
        body: { operationId: randomUUID(), items: works.map(({ id, version }) => ({ id, version })) },
      }),
    pendingIds: new Set(),
    result: data,
    dismissResult: reset,
  };
}
