import { once } from 'node:events';
import { createServer, type IncomingMessage, type Server } from 'node:http';
import type { Socket } from 'node:net';
import { OperatorError } from '@roundbook/api/src/platform/operator-error';
import { createProxyMiddleware } from 'http-proxy-middleware';

/** One address for the API and Expo's server, as production has one for the API and the built app. */
export async function startGateway(
  port: number,
  host: string,
  { api, expo }: { api: string; expo: string },
): Promise<Server> {
  const proxy = createProxyMiddleware({
    router: ({ url = '' }: IncomingMessage) => (/^\/(api\/|dev\/notifications)/.test(url) ? api : expo),
  });
  const gateway = createServer(proxy).on('upgrade', (request, socket, head) =>
    proxy.upgrade(request, socket as Socket, head),
  );
  await once(gateway.listen(port, host), 'listening').catch((error: Error) => {
    throw new OperatorError(`Cannot listen on port ${port} (${error.message}): set PORT to a free one.`);
  });
  return gateway;
}
