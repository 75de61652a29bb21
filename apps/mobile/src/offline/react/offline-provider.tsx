import { endpoints } from '@roundbook/contract';
import { useQueryClient } from '@tanstack/react-query';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import type { Offline } from '../open-offline';
import { announceDepartures } from './announce-departures';
import { startOffline } from './start-offline';
import { useApi } from '@/api';
import { useLiveTopics } from '@/api/use-live';
import { useIdentity } from '@/stores/session';

const OfflineContext = createContext<Offline | null>(null);

export function useOffline(): Offline {
  const offline = use(OfflineContext);
  if (!offline) throw new Error('useOffline needs an OfflineProvider');
  return offline;
}

export function OfflineProvider({ children }: { children: ReactNode }): ReactNode {
  const { id, role } = useIdentity().user;
  const api = useApi();
  const queryClient = useQueryClient();
  const [{ offline, error }, setOpened] = useState<{ offline?: Offline; error?: unknown }>({});

  useEffect(() => {
    const { opening, stop } = startOffline({ id, role }, api, queryClient);
    opening.then(
      (offline) => setOpened({ offline }),
      (error: unknown) => setOpened({ error }),
    );
    return stop;
  }, [api, id, queryClient, role]);
  useEffect(() => offline?.mirror.subscribe(announceDepartures), [offline]);
  useLiveTopics(endpoints.getMyWork.reads, () => role === 'technician' && offline?.sync());

  // The error boundary offers another try, which reads storage afresh.
  if (error) throw error;
  return offline && <OfflineContext value={offline}>{children}</OfflineContext>;
}
