import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { API_PREFIX, LIVE_PATH, LIVE_UNAUTHENTICATED } from '@roundbook/contract';
import { suiteServer } from '@roundbook/test/support/suite-server';
import { WebSocket } from 'ws';

const server = suiteServer();
const MESSAGE_TOO_BIG = 1009;

it.each([
  ['is not JSON', '{', LIVE_UNAUTHENTICATED],
  ['exceeds the size limit', 'x'.repeat(2000), MESSAGE_TOO_BIG],
])('closes a socket whose first message %s', async (_, message, expectedCode) => {
  const socket = new WebSocket(server.url + API_PREFIX + LIVE_PATH);
  await once(socket, 'open');
  socket.send(message);
  const [code] = await once(socket, 'close');
  expect(code).toBe(expectedCode);
});

it.each([0, 500_000])(
  'serves a request that offers an h2c upgrade, with %i bytes of padding',
  async (size) => {
    const { login } = await server.newCompany();
    const signIn = request(`${server.url}${API_PREFIX}/sessions`, {
      method: 'POST',
      agent: false,
      headers: { connection: 'Upgrade, HTTP2-Settings', upgrade: 'h2c', 'http2-settings': '' },
    }).end(' '.repeat(size) + JSON.stringify(login));
    const [response] = await once(signIn, 'response');
    expect(await json(response)).toMatchObject({ user: { username: 'admin' } });
  },
);
