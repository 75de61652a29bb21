import { useCallback } from 'react';
import { useOffline } from '@/offline';

/** For a button or a pull. It rejects, so that whoever asked is told when it did not work. */
export function useRefresh(): () => Promise<void> {
  const { sync, mirror } = useOffline();
  return useCallback(async () => {
    await sync();
    const { refreshError } = mirror.getState();
    if (refreshError) throw refreshError;
  }, [mirror, sync]);
}
