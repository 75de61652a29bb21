import { API_PREFIX, type DownloadedFile, type Endpoint } from './endpoint';
import { endpoints, type ApiReply, type ApiRequest, type EndpointName } from './endpoints';
import { ApiError, errorReply } from './errors';

export interface CallOptions {
  signal?: AbortSignal;
}

type CallArguments<Request> = keyof Request extends never
  ? [request?: Request, options?: CallOptions]
  : [request: Request, options?: CallOptions];

/** One function for each endpoint. */
export type Api = {
  [Name in EndpointName]: (...call: CallArguments<ApiRequest<Name>>) => Promise<ApiReply<Name>>;
};

export interface HttpRequest extends CallOptions {
  endpoint: Endpoint;
  /** Path and query string. */
  url: string;
  headers: Record<string, string>;
  body: string | Blob | Uint8Array | undefined;
}

export interface HttpReply {
  status: number;
  header(name: string): string | null;
  /** Bytes when the endpoint is a download; otherwise bytes or text. */
  body: string | Uint8Array;
}

/** Carries one request. It rejects only when no reply came. */
export type Transport = (request: HttpRequest) => Promise<HttpReply>;

/** Something answered, but not our server: a Wi-Fi portal, or a proxy's error page. */
export class UnexpectedReplyError extends Error {
  readonly status: number;

  constructor(status: number, cause?: unknown) {
    super(`Unexpected reply with status ${status}`, { cause });
    this.name = 'UnexpectedReplyError';
    this.status = status;
  }
}

export interface AnyRequest {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
  file?: Blob | Uint8Array;
}

export function urlOf(endpoint: Endpoint, { params = {}, query = {} }: AnyRequest): string {
  const path = endpoint.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(String(params[name])),
  );
  const search = Object.entries(query)
    .filter(([, value]) => value !== undefined && value !== null)
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`)
    .join('&');
  return `${API_PREFIX}${path}${search && `?${search}`}`;
}

function toHttp(endpoint: Endpoint, request: AnyRequest): HttpRequest {
  const url = urlOf(endpoint, request);
  if (endpoint.upload)
    return { endpoint, url, headers: { 'content-type': 'application/octet-stream' }, body: request.file };
  if (endpoint.body)
    return {
      endpoint,
      url,
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(request.body),
    };
  return { endpoint, url, headers: {}, body: undefined };
}

function readJson<Value>({ status, body }: HttpReply, schema: { parse(json: unknown): Value }): Value {
  try {
    return schema.parse(JSON.parse(typeof body === 'string' ? body : new TextDecoder().decode(body)));
  } catch (cause) {
    throw new UnexpectedReplyError(status, cause);
  }
}

function readFile(reply: HttpReply): DownloadedFile {
  const disposition = reply.header('content-disposition');
  if (!disposition) throw new UnexpectedReplyError(reply.status);
  return {
    bytes: reply.body as Uint8Array,
    contentType: reply.header('content-type') ?? '',
    filename: /filename="?([^";]+)/.exec(disposition)?.[1] ?? null,
  };
}

function readReply(endpoint: Endpoint, reply: HttpReply): unknown {
  if (reply.status >= 400) throw new ApiError(reply.status, readJson(reply, errorReply).error);
  if (endpoint.response) return readJson(reply, endpoint.response);
  if (endpoint.download) return readFile(reply);
  if (reply.status !== 204) throw new UnexpectedReplyError(reply.status);
}

export function createApi(transport: Transport): Api {
  const calls = Object.entries<Endpoint>(endpoints).map(([name, endpoint]) => [
    name,
    async (request: AnyRequest = {}, options: CallOptions = {}) =>
      readReply(endpoint, await transport({ ...toHttp(endpoint, request), ...options })),
  ]);
  return Object.fromEntries(calls) as Api;
}
