import { NoConnectionError } from '@/api/http-transport';
import type { LiveListener } from '@/api/live-connection';
import type { Server } from '@/api/server';
import {
  API_PREFIX,
  createApi,
  endpoints,
  errorCatalogue,
  TOPICS,
  type AnyRequest,
  type Api,
  type BacklogCall,
  type DownloadedFile,
  type Endpoint,
  type EndpointName,
  type ErrorCode,
  type HttpReply,
  type HttpRequest,
} from '@roundbook/contract';
import { dispatchHandlers } from './dispatch-handlers';
import { fieldHandlers } from './field-handlers';
import { kpiHandlers } from './kpi-handlers';
import { sessionHandlers } from './session-handlers';
import { Refusal, World, type FakeUser } from './world';

type Handler = (world: World, request: AnyRequest & { actor?: FakeUser }) => object | undefined;

const handlers = { ...sessionHandlers, ...fieldHandlers, ...dispatchHandlers, ...kpiHandlers };

function readRequest({ endpoint, url, body }: HttpRequest): AnyRequest {
  const [path, search] = url.slice(API_PREFIX.length).split('?');
  const sent = {
    params: new RegExp(`^${endpoint.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(path)?.groups,
    query: Object.fromEntries(new URLSearchParams(search)),
    body: typeof body === 'string' ? JSON.parse(body) : undefined,
  };
  const parts = (['params', 'query', 'body'] as const).map((part) => {
    const result = endpoint[part]?.safeParse(sent[part]);
    if (result?.error)
      throw new Refusal('invalidInput', {
        fieldPaths: result.error.issues.map((issue) => issue.path.join('.')),
      });
    return [part, result?.data];
  });
  return { ...Object.fromEntries(parts), file: body };
}

function replyOf(status: number, body: unknown): HttpReply {
  return { status, header: () => null, body: JSON.stringify(body) };
}

function refusalReply({ code, details, fieldPaths }: Refusal): HttpReply {
  const { status, en } = errorCatalogue[code];
  const message = en.replace(/{{(\w+)}}/g, (_, name: keyof object) => details[name]);
  const fields = fieldPaths.map((path) => ({ path, message: 'Not a valid value' }));
  return replyOf(status, { error: { code, message, details, fields } });
}

/** The main endpoints, in memory, behind the app's real typed client. Any other answers 404. */
export class FakeApi extends World {
  delayMs = 0;
  offline = false;
  /** Every request that got through, by endpoint. */
  readonly calls: EndpointName[] = [];

  private readonly replies = new Map<string, unknown>();
  private readonly refusals = new Map<EndpointName, ErrorCode>();
  private readonly listeners = new Set<LiveListener>();

  /** Answers every call to the endpoint with this error, until the returned function is called. */
  refuse(name: EndpointName, code: ErrorCode): () => void {
    this.refusals.set(name, code);
    return () => void this.refusals.delete(name);
  }

  expireSessions(): void {
    this.sessions.clear();
  }

  /** Tells open apps to refetch. */
  announceChange(): void {
    for (const listener of this.listeners) listener.onChanged(TOPICS);
  }

  apiWith(token: () => string | null | undefined): Api {
    return createApi((request) => this.carry(request, token()));
  }

  apiOf(user: FakeUser): Api {
    const token = this.openSession(user);
    return this.apiWith(() => token);
  }

  /** What `<App server>` takes. */
  serverWith(token: () => string | null | undefined): Server {
    return {
      api: this.apiWith(token),
      listen: (_, listener) => {
        this.listeners.add(listener);
        return () => void this.listeners.delete(listener);
      },
    };
  }

  async carry(request: HttpRequest, token: string | null | undefined): Promise<HttpReply> {
    if (this.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, this.delayMs));
    if (this.offline) throw new NoConnectionError();
    const { endpoint } = request;
    const name = (Object.keys(endpoints) as EndpointName[]).find((each) => endpoints[each] === endpoint)!;
    this.calls.push(name);
    try {
      const actor = this.authorise(endpoint, token);
      const result = this.answer(name, readRequest(request), actor);
      if (!endpoint.download) return replyOf(endpoint.response ? 200 : 204, result);
      const { bytes, contentType } = result as DownloadedFile;
      return {
        status: 200,
        body: bytes,
        header: (header) => (header === 'content-type' ? contentType : 'inline'),
      };
    } catch (error) {
      if (error instanceof Refusal) return refusalReply(error);
      throw error;
    }
  }

  private authorise({ roles }: Endpoint, token: string | null | undefined): FakeUser | undefined {
    if (roles === 'public') return undefined;
    const actor = this.sessions.get(token ?? '');
    if (!actor?.active) throw new Refusal(actor ? 'userDeactivated' : 'unauthenticated');
    if (!roles.includes(actor.role)) throw new Refusal('forbidden');
    return actor;
  }

  private answer(name: EndpointName, request: AnyRequest, actor: FakeUser | undefined): unknown {
    const refusal = this.refusals.get(name);
    if (refusal) throw new Refusal(refusal);
    if (name === 'sendBacklog') return this.answerBacklog(request, actor);

    const handler = handlers[name] as Handler | undefined;
    if (!handler) throw new Refusal('notFound');
    const { replayable, response }: Endpoint = endpoints[name];
    if (!replayable) return handler(this, { ...request, actor });
    const { operationId } = request.body as { operationId: string };
    if (!this.replies.has(operationId))
      this.replies.set(
        operationId,
        response?.parse({ ...handler(this, { ...request, actor }), operationId }),
      );
    return this.replies.get(operationId);
  }

  /** All or nothing, as in a transaction. */
  private answerBacklog({ body }: AnyRequest, actor: FakeUser | undefined): unknown {
    const { calls } = body as { calls: BacklogCall[] };
    const before = [...this.visits, ...this.interventions].map((record) => [record, { ...record }]);
    const fresh = calls.filter((call) => !this.replies.has(call.body.operationId));
    try {
      return { receipts: calls.map((call) => this.answer(call.endpoint, call, actor)) };
    } catch (error) {
      for (const [record, copy] of before) Object.assign(record, copy);
      for (const call of fresh) this.replies.delete(call.body.operationId);
      throw error;
    }
  }
}
