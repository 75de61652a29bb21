import {
  BACKGROUND_HEADER,
  endpoints,
  type AnyRequest,
  type Endpoint,
  type EndpointName,
  type Endpoints,
} from '@roundbook/contract';
import { remembered } from '@roundbook/domain';
import { Router, type Request, type RequestHandler, type Response } from 'express';
import { z } from 'zod';
import { AppError } from '../app-error';
import type { Context, Services } from '../context';
import { authenticate, companyIdOf, noteRequest } from '../sessions';
import { inUnitOfWork } from '../unit-of-work';
import type { Handlers, PublicContext } from './handlers';
import { bodyReader, languageOf, tokenOf, validRequest } from './read-request';
import { onceOnly } from './replay-guard';
import { isStreamed, sendReply } from './send-reply';

interface Route {
  name: string;
  endpoint: Endpoint;
  handler(context: Context | PublicContext, request: AnyRequest): Promise<object | undefined>;
}

/** Opens the request's one transaction, and runs `work` in it if the caller may use the endpoint. */
function asCaller<Result>(
  services: Services,
  endpoint: Endpoint,
  request: Request,
  work: (context: Context) => Promise<Result>,
): Promise<Result> {
  const token = tokenOf(request);
  const language = languageOf(request);
  // Phones make most of the requests, each about one person's few rows.
  const reusePlans = endpoint.roles.includes('technician');
  return inUnitOfWork(services, companyIdOf(token), { log: request.log, reusePlans }, async (unit) => {
    const session = await authenticate(unit.db, token, unit.now);
    const { user: actor, company } = session;
    if (!endpoint.roles.includes(actor.role)) throw new AppError('forbidden');
    if (actor.mustChangePassword && !endpoint.beforePasswordChange)
      throw new AppError('passwordChangeRequired');
    noteRequest(unit, session, { background: request.get(BACKGROUND_HEADER) !== undefined, language });
    return work({ ...unit, actor, company, language, sessionId: session.id });
  });
}

const replySchema = remembered((name: string) =>
  z.compile((endpoints[name as EndpointName] as Endpoint).response!),
);

function answer({ name, endpoint, handler }: Route, context: Context, input: AnyRequest): Promise<unknown> {
  const operationId = endpoint.replayable && (input.body as { operationId?: string }).operationId;
  const work = async (): Promise<unknown> => {
    const result = await handler(context, input);
    if (endpoint.changes) context.announce(endpoint.changes);
    return endpoint.response
      ? replySchema(name).parse(operationId ? { ...result, operationId } : result)
      : result;
  };
  return operationId ? onceOnly(context, name, operationId, work) : work();
}

async function serve(services: Services, route: Route, request: Request, response: Response): Promise<void> {
  const { endpoint, handler } = route;
  if (endpoint.roles === 'public') {
    const result = await handler({ services, address: request.ip ?? '' }, validRequest(endpoint, request));
    return sendReply(response, endpoint, endpoint.response?.parse(result));
  }
  const reply = await asCaller(services, endpoint, request, async (context) => {
    const result = await answer(route, context, validRequest(endpoint, request));
    if (isStreamed(result)) await sendReply(response, endpoint, result);
    return result;
  });
  if (!isStreamed(reply)) await sendReply(response, endpoint, reply);
}

/** A body is read before the transaction opens, so that a slow link holds no database connection. */
function beforeServing(services: Services, endpoint: Endpoint): RequestHandler[] {
  const refuseStrangers: RequestHandler = (request, _, next) =>
    asCaller(services, endpoint, request, async () => {}).then(next);
  if (endpoint.upload) return [refuseStrangers, bodyReader(endpoint)];
  return endpoint.body ? [bodyReader(endpoint)] : [];
}

function parameterCount({ path }: Endpoint): number {
  return path.split(':').length;
}

export function apiRouter(services: Services, handlers: Handlers<Endpoints>): Router {
  const router = Router();
  router.use((_, response, next) => {
    response.set('cache-control', 'no-store');
    next();
  });
  // `/sites/nearby` must be tried before `/sites/:id`.
  const table = Object.entries<Endpoint>(endpoints).sort(
    ([, a], [, b]) => parameterCount(a) - parameterCount(b),
  );
  for (const [name, endpoint] of table) {
    const route = { name, endpoint, handler: handlers[name as EndpointName] } as Route;
    router[endpoint.method.toLowerCase() as Lowercase<Endpoint['method']>](
      endpoint.path,
      ...beforeServing(services, endpoint),
      (request, response) => serve(services, route, request, response),
    );
  }
  router.use(() => {
    throw new AppError('notFound');
  });
  return router;
}
