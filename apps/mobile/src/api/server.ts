import { API_PREFIX, createApi, LIVE_PATH, type Api } from '@roundbook/contract';
import { createHttpTransport } from './http-transport';
import { openLiveConnection, type LiveListener } from './live-connection';
import { SERVER_ADDRESS } from './server-address';
import { currentLanguage } from '@/i18n';
import { isUnattended } from '@/stores/activity';
import { useSession } from '@/stores/session';

/** Everything that the app asks of its backend. */
export interface Server {
  api: Api;
  /** Listens for changes until the returned function is called. */
  listen(token: string, listener: LiveListener): () => void;
}

export const httpServer: Server = {
  api: createApi(
    createHttpTransport({
      baseUrl: SERVER_ADDRESS,
      token: () => useSession.getState().session?.token ?? null,
      language: currentLanguage,
      isUnattended,
    }),
  ),
  listen: (token, listener) =>
    openLiveConnection(`${SERVER_ADDRESS.replace(/^http/, 'ws')}${API_PREFIX}${LIVE_PATH}`, token, listener),
};
