import { startTestServer, type TestServer, type TestServerOptions } from './server';

/** One server for a Jest file. Tests keep apart by each making a company of their own. */
export function suiteServer(options?: TestServerOptions): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => void Object.assign(server, await startTestServer(options)));
  afterAll(() => server.close?.());
  return server;
}
