import type { Api } from '@roundbook/contract';
import { focusManager, noop, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { onNetworkChange } from '@/device/network';
import { useIsOnline } from '@/hooks/use-is-online';

const OFFLINE_PROBE_MS = 3000;

/** The device's view of its network only prompts a request: whether that gets through is what counts. */
export function useConnectivity(api: Api): void {
  const isOnline = useIsOnline();

  useEffect(() => {
    onlineManager.setEventListener(() => onNetworkChange(() => void api.getHealth().catch(noop)));
    focusManager.setEventListener((setFocused) => {
      const subscription = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
      return () => subscription.remove();
    });
  }, [api]);

  useEffect(() => {
    if (isOnline) return;
    const probe = setInterval(() => api.getHealth().catch(noop), OFFLINE_PROBE_MS);
    return () => clearInterval(probe);
  }, [api, isOnline]);
}
