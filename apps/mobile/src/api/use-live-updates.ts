import { TOPICS, type Api, type Topic } from '@roundbook/contract';
import { focusManager, noop, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { Server } from './server';
import { createTopicRefresher } from './topics';
import { useLive } from './use-live';
import { useIsOnline } from '@/hooks/use-is-online';
import { useSession } from '@/stores/session';

const SLOW_POLL_MS = 60_000;

/** Keeps what is on screen fresh for as long as someone is signed in and online. */
export function useLiveUpdates(listen: Server['listen'], api: Api, queryClient: QueryClient): void {
  const token = useSession(({ session }) => (session?.user.mustChangePassword ? undefined : session?.token));
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!token || !isOnline) return;
    const refresh = createTopicRefresher(queryClient);
    function onChanged(topics: readonly Topic[]): void {
      refresh(topics);
      useLive.setState({ hint: { topics } });
    }
    const stopListening = listen(token, {
      onChanged,
      onConnected: (connected) => useLive.setState({ connected }),
      // The refusal of a request says why the session is over, and ends it.
      onRefused: () => void api.getMe().catch(noop),
    });
    const poll = setInterval(() => focusManager.isFocused() && onChanged(TOPICS), SLOW_POLL_MS);
    return () => {
      stopListening();
      clearInterval(poll);
    };
  }, [api, isOnline, listen, queryClient, token]);
}
