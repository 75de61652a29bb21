import type { ApiReply, ApiRequest, Deployable, DeployResult } from '@roundbook/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useApiQuery } from '@/api';
import { useOffline, usePendingInterventionIds, useQueue } from '@/offline';

export function useDeployable(
  query: ApiRequest<'listDeployable'>['query'],
): UseQueryResult<ApiReply<'listDeployable'>> {
  return useApiQuery('listDeployable', { query });
}

interface Deployment {
  deploy(works: Deployable[]): Promise<unknown>;
  /** Queued, and not yet answered by the server. */
  pendingIds: ReadonlySet<string>;
  result: DeployResult | null;
  dismissResult(): unknown;
}

export function useDeployment(): Deployment {
  const { dispatch, queue } = useOffline();
  const [answer, setAnswer] = useState<DeployResult | null>(null);
  const late = useQueue().results.find((op) => op.entity === 'deployInterventions');
  return {
    deploy: (works) => dispatch.deploy(works).then(setAnswer),
    pendingIds: usePendingInterventionIds(),
    result: answer ?? late?.reply ?? null,
    dismissResult: () => (answer || !late ? setAnswer(null) : queue.discard(late.id)),
  };
}
