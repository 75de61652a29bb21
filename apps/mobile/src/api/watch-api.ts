import { ApiError, type Api } from '@roundbook/contract';
import { noop, onlineManager } from '@tanstack/react-query';
import { isUnreachable } from './errors';
import { endSession, useSession } from '@/stores/session';

type Call = (...request: unknown[]) => Promise<unknown>;

function watchCall(call: Call, onUnreachable: () => void): Call {
  return async (...request) => {
    const token = useSession.getState().session?.token;
    try {
      const reply = await call(...request);
      onlineManager.setOnline(true);
      return reply;
    } catch (error) {
      if (isUnreachable(error)) onUnreachable();
      if (error instanceof ApiError) {
        onlineManager.setOnline(true);
        // A late refusal of an earlier token must not end the session that replaced it.
        if (error.status === 401 && token === useSession.getState().session?.token)
          void endSession(error.code === 'userDeactivated' ? 'deactivated' : 'expired');
      }
      throw error;
    }
  };
}

/** The same API, whose replies now decide whether the app is online and still signed in. */
export function watchApi(api: Api): Api {
  const getHealth = watchCall(api.getHealth as Call, () => onlineManager.setOnline(false));
  // One request can fail alone, such as a large upload, so a second and trivial one has to agree.
  function checkHealth(): void {
    if (onlineManager.isOnline()) void getHealth().catch(noop);
  }
  const calls = Object.entries(api).map(([name, call]) => [name, watchCall(call as Call, checkHealth)]);
  return { ...Object.fromEntries(calls), getHealth } as Api;
}
