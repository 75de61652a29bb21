import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { BACKGROUND_HEADER, createApi, UnexpectedReplyError } from '@roundbook/contract';
import { createHttpTransport, NoConnectionError } from '../http-transport';

let server;

async function transportTo(handler, settings = {}) {
  server = createServer(handler).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return createHttpTransport({
    baseUrl: `http://127.0.0.1:${server.address().port}`,
    token: () => 'abc',
    ...settings,
  });
}

afterEach(() => {
  server.close();
  server.closeAllConnections();
});

it('sends the token and the language, and marks only unattended requests', async () => {
  const seen = [];
  const isUnattended = jest.fn().mockReturnValueOnce(true);
  const answer = (request, response) => {
    seen.push(request.headers);
    response.writeHead(204).end();
  };
  const api = createApi(await transportTo(answer, { language: () => 'fr', isUnattended }));
  await api.signOut();
  await api.signOut();
  expect(seen[0]).toMatchObject({
    authorization: 'Bearer abc',
    'accept-language': 'fr',
    [BACKGROUND_HEADER]: '1',
  });
  expect(seen[1]).not.toHaveProperty(BACKGROUND_HEADER);
});

it('carries exactly a file’s bytes, both ways', async () => {
  const transport = await transportTo(async (request, response) => response.end(await buffer(request)));
  const endpoint = { method: 'PUT', roles: [], upload: { maxBytes: 10 }, download: 'image/jpeg' };
  const reply = await transport({
    endpoint,
    url: '/',
    headers: {},
    body: Uint8Array.of(1, 0, 255, 4).subarray(1, 3),
  });
  expect([...reply.body]).toEqual([0, 255]);
});

it('reports a dropped link as no connection', async () => {
  const api = createApi(await transportTo((request) => request.socket.destroy()));
  await expect(api.getMe()).rejects.toThrow(NoConnectionError);
});

it('does not take a Wi-Fi portal’s page for a reply', async () => {
  const api = createApi(await transportTo((_, response) => response.end('<h1>Welcome</h1>')));
  await expect(api.getMe()).rejects.toThrow(UnexpectedReplyError);
});
