import type { IncomingMessage, Server } from 'node:http';
import type { Duplex } from 'node:stream';

/**
 * Serves a request as plain HTTP by parsing it again without its `Upgrade` header. Node passes every request
 * with that header to the `upgrade` listener, including the `h2c` offers of `curl --http2` and Java's HttpClient.
 */
export function declineUpgrade(server: Server, request: IncomingMessage, stream: Duplex, head: Buffer): void {
  const headerLines = Object.entries(request.headers)
    .filter(([name]) => name !== 'upgrade')
    .map(([name, value]) => `${name}: ${value}\r\n`);
  const requestHead = `${request.method} ${request.url} HTTP/${request.httpVersion}\r\n${headerLines.join('')}\r\n`;
  stream.unshift(Buffer.concat([Buffer.from(requestHead, 'latin1'), head]));
  server.emit('connection', stream);
}
