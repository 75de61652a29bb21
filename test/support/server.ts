import { randomBytes } from 'node:crypto';
import { jobs } from '@roundbook/api/src/features';
import { createCompany } from '@roundbook/api/src/features/access/operator-tasks';
import { readConfig } from '@roundbook/api/src/platform/config';
import type { CompanyContext, Services } from '@roundbook/api/src/platform/context';
import { createPasswords } from '@roundbook/api/src/platform/passwords';
import { runJob } from '@roundbook/api/src/platform/scheduler';
import { inCompany } from '@roundbook/api/src/platform/unit-of-work';
import { startServer, type ServerOptions } from '@roundbook/api/src/server';
import { toInstant } from '@roundbook/domain';
import { createThrowAwayDatabase } from './database';
import { signIn, type Person } from './people';
import { testRoadsDir } from './roads';

export interface TestServerOptions extends Partial<ServerOptions> {
  /** Settings as an operator writes them. With `DATABASE_URL`, it joins that database and leaves it be. */
  env?: Record<string, string>;
}

export interface TestServer {
  url: string;
  databaseUrl: string;
  services: Services;
  /** What the Notifier was asked to send. */
  notifications: { userId: string; message: string }[];
  /** Stops the server's clock at a moment, or with null lets it follow the real one. Sessions survive it. */
  setClock(moment: string | null): Promise<void>;
  /** Moves the clock on with nobody touching the app, so that sessions age. */
  idleFor(minutes: number): void;
  /** A new, empty company in Paris. Returns its admin. */
  newCompany(settings?: { name?: string; timezone?: string; currency?: string }): Promise<Person>;
  /** For what the API does not show or allow. */
  inCompanyOf<Result>(
    person: { companyId: string },
    work: (context: CompanyContext) => PromiseLike<Result>,
  ): Promise<Result>;
  runScheduledJobs(): Promise<void>;
  close(): Promise<void>;
}

/** The real server, on a throw-away database and the small test road network. */
export async function startTestServer({ env, ...options }: TestServerOptions = {}): Promise<TestServer> {
  const database = env?.DATABASE_URL ? undefined : await createThrowAwayDatabase();
  const config = readConfig({
    DATABASE_URL: database?.url,
    DATABASE_POOL_SIZE: '6',
    HOST: '127.0.0.1',
    PORT: '0',
    LOG_LEVEL: 'error',
    ROADS_DIR: env?.ROADS_DIR ?? (await testRoadsDir()),
    ...env,
  });
  const notifications: TestServer['notifications'] = [];
  let stoppedAt: number | null = null;
  const { port, services, close } = await startServer(config, {
    workerFile: require.resolve('@roundbook/api/worker-from-source.js'),
    passwords: createPasswords(4),
    notifier: { notify: (userId, message) => void notifications.push({ userId, message }) },
    clock: () => toInstant(stoppedAt ?? Date.now()),
    ...options,
  }).catch(async (error: unknown) => {
    await database?.drop();
    throw error;
  });
  const url = `http://127.0.0.1:${port}`;

  return {
    url,
    databaseUrl: config.databaseUrl,
    services,
    notifications,
    async setClock(moment) {
      stoppedAt = moment === null ? null : Date.parse(moment);
      for (const id of await services.pool('companies').pluck<string[]>('id')) {
        await inCompany(services, id, async ({ db, now }) =>
          db.table('sessions').update({ lastActiveAt: now }),
        );
      }
    },
    idleFor(minutes) {
      stoppedAt = (stoppedAt ?? Date.now()) + minutes * 60_000;
    },
    async newCompany(settings) {
      const code = `co-${randomBytes(4).toString('hex')}`;
      const password = await createCompany(services, {
        name: 'Northside Services',
        timezone: 'Europe/Paris',
        currency: 'EUR',
        ...settings,
        code,
        admin: 'admin',
      });
      return signIn(url, { companyCode: code, username: 'admin', password });
    },
    inCompanyOf: ({ companyId }, work) => inCompany(services, companyId, async (context) => work(context)),
    async runScheduledJobs() {
      for (const job of jobs) await runJob(services, job);
    },
    async close() {
      await close();
      await database?.drop();
    },
  };
}
