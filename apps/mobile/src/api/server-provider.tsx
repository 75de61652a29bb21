import { ApiError } from '@roundbook/contract';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { ApiContext } from './api-context';
import type { Server } from './server';
import { useConnectivity } from './use-connectivity';
import { useLiveUpdates } from './use-live-updates';
import { watchApi } from './watch-api';
import { onSessionEnd } from '@/stores/session';

function createQueryClient(): QueryClient {
  return new QueryClient({
    // With no connection a call fails and says so, where by default it would wait in silence.
    defaultOptions: {
      mutations: { networkMode: 'always' },
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        staleTime: 15_000,
        retry: (failures, error) => failures < 1 && !(error instanceof ApiError && error.status < 500),
      },
    },
  });
}

export function ServerProvider({ server, children }: { server: Server; children: ReactNode }): ReactNode {
  const [queryClient] = useState(createQueryClient);
  const api = useMemo(() => watchApi(server.api), [server.api]);
  useConnectivity(api);
  useLiveUpdates(server.listen, api, queryClient);
  useEffect(() => onSessionEnd(() => queryClient.clear()), [queryClient]);

  return (
    <ApiContext value={api}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ApiContext>
  );
}
