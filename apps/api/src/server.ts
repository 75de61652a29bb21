import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { API_PREFIX } from '@roundbook/contract';
import compression from 'compression';
import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import { handlers } from './features';
import type { Config } from './platform/config';
import type { Services } from './platform/context';
import { apiRouter } from './platform/http/api-router';
import { createExpressServer } from './platform/http/express-server';
import { requestLog } from './platform/http/request-log';
import { sendError } from './platform/http/send-error';
import { LiveSockets } from './platform/live/live-sockets';
import { OperatorError } from './platform/operator-error';
import { openServices, type Adapters } from './platform/services';

const DRAIN_MS = 20_000;

export interface ServerOptions extends Adapters {
  /** Answers whatever is outside the API. */
  pages?: RequestHandler;
}

export interface RunningServer {
  port: number;
  services: Services;
  /** Finishes the requests under way, then stops. */
  close(): Promise<void>;
}

function createApp(config: Config, services: Services, pages: RequestHandler | undefined): Express {
  const app = express().set('trust proxy', config.trustedProxies).set('etag', false);
  app.use(requestLog(services.log));
  // Google checks the origin of a map's page against its key.
  app.use(helmet({ referrerPolicy: { policy: 'strict-origin' } }), compression());
  app.use(API_PREFIX, apiRouter(services, handlers));
  if (pages) app.use(pages);
  return app.use(sendError);
}

async function drain(server: Server): Promise<void> {
  const sweep = setInterval(() => server.closeIdleConnections(), 50);
  const patience = setTimeout(() => server.closeAllConnections(), DRAIN_MS);
  await new Promise((resolve) => server.close(resolve));
  clearInterval(sweep);
  clearTimeout(patience);
}

export async function startServer(config: Config, options: ServerOptions): Promise<RunningServer> {
  const { services, hints, close: closeServices } = await openServices(config, options);
  const server = createExpressServer(createApp(config, services, options.pages));
  const sockets = new LiveSockets(server, services);
  await hints.listen(sockets);

  async function close(): Promise<void> {
    sockets.close();
    await drain(server);
    await closeServices();
  }

  try {
    await once(server.listen(config.port, config.host), 'listening');
  } catch (error) {
    await close();
    throw new OperatorError(
      `Cannot listen on port ${config.port} (${(error as Error).message}): set PORT to a free one.`,
    );
  }
  return { port: (server.address() as AddressInfo).port, services, close };
}
