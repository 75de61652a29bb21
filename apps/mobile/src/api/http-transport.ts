import { BACKGROUND_HEADER, type Transport } from '@roundbook/contract';
import type { Language } from '@roundbook/domain';
import axios from 'axios';

const TIMEOUT_MS = { read: 20_000, write: 60_000, file: 120_000 };

/** No reply came. The server may or may not have acted on the request. */
export class NoConnectionError extends Error {
  constructor(cause?: unknown) {
    super('The server could not be reached', { cause });
    this.name = 'NoConnectionError';
  }
}

interface TransportSettings {
  baseUrl: string;
  token(): string | null;
  language?(): Language;
  /** Whether nobody is using the app, so that the request must not keep the session alive. */
  isUnattended?(): boolean;
}

export function createHttpTransport(settings: TransportSettings): Transport {
  const client = axios.create({ baseURL: settings.baseUrl, validateStatus: null });

  return async ({ endpoint, url, headers, body, signal }) => {
    const token = endpoint.roles === 'public' ? null : settings.token();
    const plainKind = endpoint.method === 'GET' ? 'read' : 'write';
    const response = await client
      .request<string | ArrayBuffer>({
        method: endpoint.method,
        url,
        signal,
        // Given a view, axios would send the whole buffer behind it.
        data: body instanceof Uint8Array ? new Uint8Array(body).buffer : body,
        responseType: endpoint.download ? 'arraybuffer' : 'text',
        timeout: TIMEOUT_MS[endpoint.upload || endpoint.download ? 'file' : plainKind],
        headers: {
          ...headers,
          authorization: token && `Bearer ${token}`,
          'accept-language': settings.language?.(),
          [BACKGROUND_HEADER]: settings.isUnattended?.() ? '1' : null,
        },
      })
      .catch((cause: unknown) => {
        if (axios.isCancel(cause)) throw cause;
        throw new NoConnectionError(cause);
      });

    return {
      status: response.status,
      header: (name) => response.headers[name]?.toString() ?? null,
      body: typeof response.data === 'string' ? response.data : new Uint8Array(response.data),
    };
  };
}
