import path from 'node:path';
import { webApp } from '@roundbook/api/src/platform/http/web-app';
import { startTestServer, type TestServer, type TestServerOptions } from './server';

/** A test server that also serves the web app as `npm run build` left it. */
export function startWebServer(options?: TestServerOptions): Promise<TestServer> {
  return startTestServer({ pages: webApp(path.join(__dirname, '../../apps/mobile/dist')), ...options });
}
