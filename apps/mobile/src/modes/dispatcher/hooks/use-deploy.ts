import { useRoute } from '@react-navigation/native';
import type { ApiReply, ApiRequest, Deployable, DeployResult } from '@roundbook/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useApiQuery } from '@/api';
import { useOffline, usePendingInterventionIds, useQueue } from '@/offline';

/** Work with no technician cannot be deployed, and would bury the work that can. */
function unassignedLast(list: ApiReply<'listDeployable'>): ApiReply<'listDeployable'> {
  const rank = ({ obstacle }: Deployable): number => Number(obstacle === 'noTechnician');
  return { ...list, items: [...list.items].sort((a, b) => rank(a) - rank(b)) };
}

export function useDeployable(
  query: ApiRequest<'listDeployable'>['query'],
): UseQueryResult<ApiReply<'listDeployable'>> {
  return useApiQuery('listDeployable', { query }, { select: unassignedLast });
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
  const { params } = useRoute();
  const [last, setLast] = useState<{ params: typeof params; reply: DeployResult | null }>();
  // Coming back from the board with other work to deploy shows that work, not the last summary.
  const answer = last?.params === params ? last?.reply : null;
  const late = useQueue().results.find((op) => op.entity === 'deployInterventions');
  return {
    deploy: (works) => dispatch.deploy(works).then((reply) => setLast({ params, reply })),
    pendingIds: usePendingInterventionIds(),
    result: answer ?? late?.reply ?? null,
    dismissResult: () => (answer || !late ? setLast(undefined) : queue.discard(late.id)),
  };
}
