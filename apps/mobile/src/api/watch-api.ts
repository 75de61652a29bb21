import { ApiError, type Api } from '@roundbook/contract';
import { onlineManager } from '@tanstack/react-query';
import { isUnreachable } from './errors';
import { endSession, useSession } from '@/stores/session';

type Call = (...request: unknown[]) => Promise<unknown>;

function watchCall(call: Call): Call {
  return async (...request) => {
    const token = useSession.getState().session?.token;
    try {
      const reply = await call(...request);
      onlineManager.setOnline(true);
      return reply;
    } catch (error) {
      if (isUnreachable(error)) onlineManager.setOnline(false);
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
  const calls = Object.entries(api).map(([name, call]) => [name, watchCall(call as Call)]);
  return Object.fromEntries(calls) as Api;
}
